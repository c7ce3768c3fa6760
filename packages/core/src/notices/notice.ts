import type { CalendarDate, Instant } from '../index.ts';

/** A class as it stood when the notice was written. */
export interface NoticeSession {
  id: string;
  className: string;
  startAt: Instant;
  room: string;
}

interface SessionChange {
  session: NoticeSession;
  /** The change also holds for the following weeks of the series. */
  following?: boolean;
}

interface ThreadFacts {
  threadId: string;
  /** Whose thread it is. The notice is erased with her account. */
  memberId: string;
  subject: string;
}

/**
 * Everything that the product tells, as facts. They are stored as they are and worded for each
 * reader, so a type may gain optional fields but never lose or rename one.
 */
export type Notice =
  | { type: 'promoted'; session: NoticeSession }
  | { type: 'overlap'; session: NoticeSession; other: NoticeSession }
  | { type: 'added'; session: NoticeSession }
  | { type: 'removed'; session: NoticeSession }
  | { type: 'booking_open'; session: NoticeSession }
  | ({ type: 'moved'; previousStartAt: Instant } & SessionChange)
  | ({ type: 'changed'; newRoom?: string; newCoachName?: string } & SessionChange)
  | ({ type: 'cancelled'; reason?: string } & SessionChange)
  | {
      type: 'closure';
      from: CalendarDate;
      to: CalendarDate;
      reason: string;
      /** The reader's own classes that it cancelled, earliest first. */
      lost?: NoticeSession[];
    }
  | { type: 'reopened'; from: CalendarDate; to: CalendarDate }
  | { type: 'event'; title: string; body: string; session?: NoticeSession }
  | { type: 'info'; title: string; body: string; session?: NoticeSession }
  | ({ type: 'reply'; authorName: string; body: string } & ThreadFacts)
  | ({ type: 'thread_new'; memberName: string } & ThreadFacts)
  | ({ type: 'thread_waiting'; memberName: string } & ThreadFacts)
  | ({ type: 'thread_assigned'; memberName: string } & ThreadFacts)
  | { type: 'program_assigned'; programId: string; programName: string; coachName: string }
  | { type: 'membership_ending'; validUntil: CalendarDate };

export type NoticeType = Notice['type'];
export type NoticeOf<Type extends NoticeType> = Extract<Notice, { type: Type }>;

/** How the inbox, the settings and Android's channels sort notices. */
export const noticeKinds = [
  'promotion',
  'moved',
  'closure',
  'booking',
  'booking_open',
  'event',
  'info',
  'reply',
  'program',
  'membership',
  'desk',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

const kinds: Record<NoticeType, NoticeKind> = {
  promoted: 'promotion',
  overlap: 'booking',
  added: 'booking',
  removed: 'booking',
  booking_open: 'booking_open',
  moved: 'moved',
  changed: 'moved',
  cancelled: 'closure',
  closure: 'closure',
  reopened: 'info',
  event: 'event',
  info: 'info',
  reply: 'reply',
  thread_new: 'desk',
  thread_waiting: 'desk',
  thread_assigned: 'desk',
  program_assigned: 'program',
  membership_ending: 'membership',
};

export function kindOf(notice: Pick<Notice, 'type'>): NoticeKind {
  return kinds[notice.type];
}

export function sessionOf(notice: Notice): NoticeSession | undefined {
  return 'session' in notice ? notice.session : undefined;
}

/** The earliest time at which the reader might turn up for a class that the notice is about. */
export function classTimeOf(notice: Notice): Instant | null {
  const times = [
    sessionOf(notice)?.startAt,
    notice.type === 'moved' ? notice.previousStartAt : undefined,
    notice.type === 'overlap' ? notice.other.startAt : undefined,
    notice.type === 'closure' ? notice.lost?.[0]?.startAt : undefined,
  ].flatMap((time) => (time ? [Date.parse(time)] : []));
  return times.length > 0 ? new Date(Math.min(...times)).toISOString() : null;
}
