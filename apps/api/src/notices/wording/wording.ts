import type { CalendarDate, Instant } from '@spotset/core';
import type { NoticeOf, NoticeSession, NoticeType } from '@spotset/core/notices';

/** Writes dates in one language, on the club's clock. */
export interface Writer {
  /** "Tue 12 Jan, 18:30" */
  when(instant: Instant): string;
  /** "Tuesday 12 January" */
  date(date: CalendarDate): string;
  /** "Yoga (Tue 12 Jan, 18:30)" */
  session(session: NoticeSession): string;
  /** "Yoga (…) and Boxing (…)" */
  sessions(sessions: NoticeSession[]): string;
}

/** A title, then the sentences of the body. Those that are not text are left out. */
export type Lines = [title: string, ...sentences: (string | false | undefined)[]];

export type NoticeTexts = {
  [Type in Exclude<NoticeType, 'event' | 'info'>]: (notice: NoticeOf<Type>, write: Writer) => Lines;
} & {
  mail: { open: string; why: string; unsubscribe: string };
  unsubscribe: { title: string; question: string; button: string; done: string; broken: string };
};
