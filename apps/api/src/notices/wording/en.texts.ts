import type { NoticeTexts } from './wording.js';

const following = 'This also applies to the following weeks.';

export const en: NoticeTexts = {
  promoted: ({ session }, write) => [
    `You’re in: ${session.className}`,
    `A place came free and is now yours: ${write.when(session.startAt)}.`,
    'If you can’t come, please give it up for the next person.',
  ],
  overlap: ({ session, other }, write) => [
    'Two classes at the same time',
    `You have a place in ${write.sessions([session, other])}.`,
    'Please give one of them up.',
  ],
  added: ({ session }, write) => [
    `You’re booked: ${session.className}`,
    `The club booked a place for you: ${write.when(session.startAt)}.`,
  ],
  removed: ({ session }, write) => [
    `Booking cancelled: ${session.className}`,
    `The club took you off the list for ${write.when(session.startAt)}.`,
  ],
  booking_open: ({ session }, write) => [
    `Booking is open: ${session.className}`,
    `You can now book for ${write.when(session.startAt)}.`,
  ],
  moved: (notice, write) => [
    `${notice.session.className} has moved`,
    `It now starts on ${write.when(notice.session.startAt)} instead of ${write.when(notice.previousStartAt)}.`,
    notice.session.room && `Room: ${notice.session.room}.`,
    notice.following && following,
  ],
  changed: (notice, write) => [
    `${notice.session.className} has changed`,
    `It starts on ${write.when(notice.session.startAt)}.`,
    notice.newRoom && `New room: ${notice.newRoom}.`,
    notice.newCoachName && `New coach: ${notice.newCoachName}.`,
    notice.following && following,
  ],
  cancelled: (notice, write) => [
    `${notice.session.className} is cancelled`,
    `The class on ${write.when(notice.session.startAt)} will not take place, and its bookings are released.`,
    notice.following && following,
    notice.reason && `Reason: ${notice.reason}`,
  ],
  closure: ({ from, to, reason, lost }, write) => [
    from === to
      ? `Club closed on ${write.date(from)}`
      : `Club closed from ${write.date(from)} to ${write.date(to)}`,
    lost ? `This cancels your booking for ${write.sessions(lost)}.` : 'No classes will take place.',
    `Reason: ${reason}`,
  ],
  reopened: ({ from, to }, write) => [
    'The club is open after all',
    from === to
      ? `The closure on ${write.date(from)} is called off.`
      : `The closure from ${write.date(from)} to ${write.date(to)} is called off.`,
    'Classes are back on. If it cancelled a booking of yours, please book again.',
  ],
  reply: ({ subject, authorName, body }) => [
    `Reply from the club: ${subject}`,
    authorName && `${authorName}:`,
    body,
  ],
  thread_new: ({ memberName, subject }) => [`New message from ${memberName}`, subject],
  thread_waiting: ({ memberName, subject }) => [
    `${memberName} is still waiting for a reply`,
    subject,
  ],
  thread_assigned: ({ memberName, subject }) => [`Assigned to you: ${memberName}`, subject],
  program_assigned: ({ coachName, programName }) => [
    'A new program for you',
    `${coachName} chose “${programName}” for you.`,
  ],
  membership_ending: ({ validUntil }, write) => [
    'Your membership ends soon',
    `Its last day is ${write.date(validUntil)}.`,
    'Contact the club to renew it.',
  ],
  mail: {
    open: 'Open in Spotset',
    why: 'You get this e-mail because you had not seen this in the app. You can change that in the app’s notification settings.',
    unsubscribe: 'Unsubscribe from event e-mails',
  },
  unsubscribe: {
    title: 'Event e-mails',
    question: 'Stop e-mails about club events? You will still hear about your own classes.',
    button: 'Unsubscribe',
    done: 'You will get no more e-mails about club events. You can switch them back on in the app’s notification settings.',
    broken:
      'This link is not complete. You can switch event e-mails off in the app’s notification settings.',
  },
};
