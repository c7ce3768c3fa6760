import type { NoticeTexts } from './wording.js';

const following = 'Cela vaut aussi pour les semaines suivantes.';

export const fr: NoticeTexts = {
  promoted: ({ session }, write) => [
    `Place obtenue\u00a0: ${session.className}`,
    `Une place s’est libérée et elle est à vous\u00a0: ${write.when(session.startAt)}.`,
    'Si vous ne pouvez pas venir, merci de la céder à la personne suivante.',
  ],
  overlap: ({ session, other }, write) => [
    'Deux cours en même temps',
    `Vous avez une place pour ${write.sessions([session, other])}.`,
    'Merci d’en libérer une.',
  ],
  added: ({ session }, write) => [
    `Place réservée\u00a0: ${session.className}`,
    `Le club vous a réservé une place\u00a0: ${write.when(session.startAt)}.`,
  ],
  removed: ({ session }, write) => [
    `Réservation annulée\u00a0: ${session.className}`,
    `Le club a retiré votre nom de la liste du ${write.when(session.startAt)}.`,
  ],
  booking_open: ({ session }, write) => [
    `Réservations ouvertes\u00a0: ${session.className}`,
    `Vous pouvez réserver pour le ${write.when(session.startAt)}.`,
  ],
  moved: (notice, write) => [
    `Cours déplacé\u00a0: ${notice.session.className}`,
    `Il commence désormais le ${write.when(notice.session.startAt)} au lieu du ${write.when(notice.previousStartAt)}.`,
    notice.session.room && `Salle\u00a0: ${notice.session.room}.`,
    notice.following && following,
  ],
  changed: (notice, write) => [
    `Cours modifié\u00a0: ${notice.session.className}`,
    `Début\u00a0: ${write.when(notice.session.startAt)}.`,
    notice.newRoom && `Nouvelle salle\u00a0: ${notice.newRoom}.`,
    notice.newCoachName && `Le cours sera assuré par ${notice.newCoachName}.`,
    notice.following && following,
  ],
  cancelled: (notice, write) => [
    `Cours annulé\u00a0: ${notice.session.className}`,
    `Le cours du ${write.when(notice.session.startAt)} n’aura pas lieu et ses réservations sont annulées.`,
    notice.following && following,
    notice.reason && `Motif\u00a0: ${notice.reason}`,
  ],
  closure: ({ from, to, reason, lost }, write) => [
    from === to
      ? `Club fermé le ${write.date(from)}`
      : `Club fermé du ${write.date(from)} au ${write.date(to)}`,
    lost
      ? `Cela annule votre réservation pour ${write.sessions(lost)}.`
      : 'Aucun cours n’aura lieu.',
    `Motif\u00a0: ${reason}`,
  ],
  reopened: ({ from, to }, write) => [
    'Le club sera finalement ouvert',
    from === to
      ? `La fermeture du ${write.date(from)} est annulée.`
      : `La fermeture du ${write.date(from)} au ${write.date(to)} est annulée.`,
    'Les cours sont rétablis. Si votre réservation avait été annulée, merci de réserver à nouveau.',
  ],
  reply: ({ subject, authorName, body }) => [
    `Réponse du club\u00a0: ${subject}`,
    authorName && `${authorName}\u00a0:`,
    body,
  ],
  thread_new: ({ memberName, subject }) => [`Nouveau message de ${memberName}`, subject],
  thread_waiting: ({ memberName, subject }) => [
    `${memberName} attend toujours une réponse`,
    subject,
  ],
  thread_assigned: ({ memberName, subject }) => [`À vous de répondre à ${memberName}`, subject],
  program_assigned: ({ coachName, programName }) => [
    'Un nouveau programme pour vous',
    `${coachName} a choisi «\u00a0${programName}\u00a0» pour vous.`,
  ],
  membership_ending: ({ validUntil }, write) => [
    'Votre abonnement se termine bientôt',
    `Il est valable jusqu’au ${write.date(validUntil)} inclus.`,
    'Contactez le club pour le renouveler.',
  ],
  mail: {
    open: 'Ouvrir dans Spotset',
    why: 'Vous recevez cet e-mail car vous n’aviez pas vu ce message dans l’application. Vous pouvez changer cela dans ses réglages de notifications.',
    unsubscribe: 'Se désabonner des e-mails d’événements',
  },
  unsubscribe: {
    title: 'E-mails d’événements',
    question:
      'Ne plus recevoir d’e-mails sur les événements du club\u00a0? Vous recevrez toujours ceux qui concernent vos cours.',
    button: 'Se désabonner',
    done: 'Vous ne recevrez plus d’e-mails sur les événements du club. Vous pouvez les réactiver dans les réglages de notifications de l’application.',
    broken:
      'Ce lien est incomplet. Vous pouvez désactiver ces e-mails dans les réglages de notifications de l’application.',
  },
};
