import type { en } from './en';

export const de: typeof en = {
  greeting: 'Hallo, {{name}}',
  offline: 'Karte, Kursplan und Workouts funktionieren weiter.',
};
