import type { en } from './en';

export const es: typeof en = {
  greeting: 'Hola, {{name}}',
  offline: 'Tu tarjeta, el horario y tus entrenamientos siguen disponibles.',
};
