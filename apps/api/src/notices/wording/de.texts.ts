import type { NoticeTexts } from './wording.js';

const following = 'Das gilt auch für die folgenden Wochen.';

export const de: NoticeTexts = {
  promoted: ({ session }, write) => [
    `Du bist dabei: ${session.className}`,
    `Ein Platz ist frei geworden und gehört jetzt dir: ${write.when(session.startAt)}.`,
    'Wenn du nicht kommen kannst, gib ihn bitte für die nächste Person frei.',
  ],
  overlap: ({ session, other }, write) => [
    'Zwei Kurse zur selben Zeit',
    `Du hast einen Platz in ${write.sessions([session, other])}.`,
    'Bitte gib einen davon frei.',
  ],
  added: ({ session }, write) => [
    `Platz gebucht: ${session.className}`,
    `Der Club hat einen Platz für dich gebucht: ${write.when(session.startAt)}.`,
  ],
  removed: ({ session }, write) => [
    `Buchung storniert: ${session.className}`,
    `Der Club hat dich für ${write.when(session.startAt)} von der Liste genommen.`,
  ],
  booking_open: ({ session }, write) => [
    `Jetzt buchbar: ${session.className}`,
    `Du kannst jetzt für ${write.when(session.startAt)} buchen.`,
  ],
  moved: (notice, write) => [
    `${notice.session.className} wurde verschoben`,
    `Der Kurs beginnt jetzt am ${write.when(notice.session.startAt)} statt am ${write.when(notice.previousStartAt)}.`,
    notice.session.room && `Raum: ${notice.session.room}.`,
    notice.following && following,
  ],
  changed: (notice, write) => [
    `Änderung bei ${notice.session.className}`,
    `Beginn: ${write.when(notice.session.startAt)}.`,
    notice.newRoom && `Neuer Raum: ${notice.newRoom}.`,
    notice.newCoachName && `Den Kurs leitet jetzt ${notice.newCoachName}.`,
    notice.following && following,
  ],
  cancelled: (notice, write) => [
    `${notice.session.className} fällt aus`,
    `Der Kurs am ${write.when(notice.session.startAt)} findet nicht statt, die Buchungen sind storniert.`,
    notice.following && following,
    notice.reason && `Grund: ${notice.reason}`,
  ],
  closure: ({ from, to, reason, lost }, write) => [
    from === to
      ? `Club geschlossen am ${write.date(from)}`
      : `Club geschlossen von ${write.date(from)} bis ${write.date(to)}`,
    lost
      ? `Damit entfällt deine Buchung für ${write.sessions(lost)}.`
      : 'Es finden keine Kurse statt.',
    `Grund: ${reason}`,
  ],
  reopened: ({ from, to }, write) => [
    'Der Club hat doch geöffnet',
    from === to
      ? `Die Schließung am ${write.date(from)} ist aufgehoben.`
      : `Die Schließung von ${write.date(from)} bis ${write.date(to)} ist aufgehoben.`,
    'Die Kurse finden wieder statt. Wurde deine Buchung storniert, buche bitte neu.',
  ],
  reply: ({ subject, authorName, body }) => [
    `Antwort vom Club: ${subject}`,
    authorName && `${authorName}:`,
    body,
  ],
  thread_new: ({ memberName, subject }) => [`Neue Nachricht von ${memberName}`, subject],
  thread_waiting: ({ memberName, subject }) => [
    `${memberName} wartet noch auf eine Antwort`,
    subject,
  ],
  thread_assigned: ({ memberName, subject }) => [`Dir zugewiesen: ${memberName}`, subject],
  program_assigned: ({ coachName, programName }) => [
    'Ein neues Programm für dich',
    `${coachName} hat „${programName}“ für dich ausgewählt.`,
  ],
  membership_ending: ({ validUntil }, write) => [
    'Deine Mitgliedschaft endet bald',
    `Der letzte Tag ist ${write.date(validUntil)}.`,
    'Wende dich an den Club, um sie zu verlängern.',
  ],
  mail: {
    open: 'In Spotset öffnen',
    why: 'Du bekommst diese E-Mail, weil du die Mitteilung in der App nicht gesehen hattest. Das kannst du in den Mitteilungseinstellungen der App ändern.',
    unsubscribe: 'Event-E-Mails abbestellen',
  },
  unsubscribe: {
    title: 'Event-E-Mails',
    question:
      'Keine E-Mails mehr zu Events des Clubs? Über deine eigenen Kurse wirst du weiter informiert.',
    button: 'Abbestellen',
    done: 'Du bekommst keine E-Mails mehr zu Events des Clubs. In den Mitteilungseinstellungen der App kannst du sie wieder einschalten.',
    broken:
      'Dieser Link ist unvollständig. Du kannst Event-E-Mails in den Mitteilungseinstellungen der App ausschalten.',
  },
};
