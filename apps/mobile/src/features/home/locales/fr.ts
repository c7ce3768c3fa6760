import type { en } from './en';

export const fr: typeof en = {
  greeting: 'Bonjour {{name}}',
  offline: 'Votre carte, le planning et vos séances restent disponibles.',
};
