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
  unsent_one:
    '{{count}} cambio aún no se ha enviado. Se queda en este dispositivo y se enviará cuando vuelvas a iniciar sesión aquí.',
  unsent_other:
    '{{count}} cambios aún no se han enviado. Se quedan en este dispositivo y se enviarán cuando vuelvas a iniciar sesión aquí.',
};
