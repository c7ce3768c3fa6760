import type { NoticeTexts } from './wording.js';

const following = 'También se aplica a las semanas siguientes.';

export const es: NoticeTexts = {
  promoted: ({ session }, write) => [
    `Tienes plaza: ${session.className}`,
    `Ha quedado una plaza libre y ya es tuya: ${write.when(session.startAt)}.`,
    'Si no puedes venir, cédela a la siguiente persona.',
  ],
  overlap: ({ session, other }, write) => [
    'Dos clases a la misma hora',
    `Tienes plaza en ${write.sessions([session, other])}.`,
    'Libera una de las dos, por favor.',
  ],
  added: ({ session }, write) => [
    `Plaza reservada: ${session.className}`,
    `El club te ha reservado una plaza: ${write.when(session.startAt)}.`,
  ],
  removed: ({ session }, write) => [
    `Reserva cancelada: ${session.className}`,
    `El club te ha quitado de la lista del ${write.when(session.startAt)}.`,
  ],
  booking_open: ({ session }, write) => [
    `Reservas abiertas: ${session.className}`,
    `Ya puedes reservar para el ${write.when(session.startAt)}.`,
  ],
  moved: (notice, write) => [
    `Cambio de hora: ${notice.session.className}`,
    `Ahora empieza el ${write.when(notice.session.startAt)} en lugar del ${write.when(notice.previousStartAt)}.`,
    notice.session.room && `Sala: ${notice.session.room}.`,
    notice.following && following,
  ],
  changed: (notice, write) => [
    `Cambios en ${notice.session.className}`,
    `Inicio: ${write.when(notice.session.startAt)}.`,
    notice.newRoom && `Nueva sala: ${notice.newRoom}.`,
    notice.newCoachName && `La clase la dará ${notice.newCoachName}.`,
    notice.following && following,
  ],
  cancelled: (notice, write) => [
    `Clase cancelada: ${notice.session.className}`,
    `La clase del ${write.when(notice.session.startAt)} no se dará y sus reservas quedan anuladas.`,
    notice.following && following,
    notice.reason && `Motivo: ${notice.reason}`,
  ],
  closure: ({ from, to, reason, lost }, write) => [
    from === to
      ? `Club cerrado el ${write.date(from)}`
      : `Club cerrado del ${write.date(from)} al ${write.date(to)}`,
    lost ? `Se cancela tu reserva de ${write.sessions(lost)}.` : 'No habrá clases.',
    `Motivo: ${reason}`,
  ],
  reopened: ({ from, to }, write) => [
    'Al final el club abre',
    from === to
      ? `Se anula el cierre del ${write.date(from)}.`
      : `Se anula el cierre del ${write.date(from)} al ${write.date(to)}.`,
    'Vuelve a haber clases. Si se canceló tu reserva, reserva de nuevo.',
  ],
  reply: ({ subject, authorName, body }) => [
    `Respuesta del club: ${subject}`,
    authorName && `${authorName}:`,
    body,
  ],
  thread_new: ({ memberName, subject }) => [`Nuevo mensaje de ${memberName}`, subject],
  thread_waiting: ({ memberName, subject }) => [`${memberName} sigue esperando respuesta`, subject],
  thread_assigned: ({ memberName, subject }) => [`Se te ha asignado: ${memberName}`, subject],
  program_assigned: ({ coachName, programName }) => [
    'Un nuevo programa para ti',
    `${coachName} ha elegido «${programName}» para ti.`,
  ],
  membership_ending: ({ validUntil }, write) => [
    'Tu abono termina pronto',
    `Su último día es el ${write.date(validUntil)}.`,
    'Contacta con el club para renovarlo.',
  ],
  mail: {
    open: 'Abrir en Spotset',
    why: 'Recibes este correo porque no habías visto el aviso en la app. Puedes cambiarlo en sus ajustes de notificaciones.',
    unsubscribe: 'Darse de baja de los correos de eventos',
  },
  unsubscribe: {
    title: 'Correos de eventos',
    question:
      '¿Dejar de recibir correos sobre los eventos del club? Seguirás recibiendo los de tus clases.',
    button: 'Darse de baja',
    done: 'Ya no recibirás correos sobre los eventos del club. Puedes volver a activarlos en los ajustes de notificaciones de la app.',
    broken:
      'Este enlace está incompleto. Puedes desactivar estos correos en los ajustes de notificaciones de la app.',
  },
};
