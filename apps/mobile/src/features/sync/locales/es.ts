import type { en } from './en';

export const es: typeof en = {
  pending: 'Pendiente',
  refused: 'No aceptado',
  refusedTitle: 'Por ahora, solo en este dispositivo',
  keptHere: 'Guardado en este dispositivo. Se sincronizará cuando vuelvas a tener conexión.',
  retry: 'Reenviar',
  discard: 'Descartar',
  discardTitle: '¿Descartar lo que no se aceptó?',
  discardMessage: 'Vuelve la última versión sincronizada. Si nunca se sincronizó, se elimina.',
};
