import type { Instant, Language } from '@spotset/core';
import {
  classTimeOf,
  kindOf,
  sessionOf,
  type Announcement,
  type Notice,
} from '@spotset/core/notices';
import { noticeTexts } from './notices.texts.js';
import type { Lines, Writer } from './wording.js';

/** A notice as it is stored for one reader. */
export interface StoredNotice extends Pick<Announcement, 'id' | 'concernsMe' | 'read'> {
  notice: Notice;
  sentAt: Date | Instant;
}

const locales: Record<Language, string> = { en: 'en-GB', fr: 'fr', es: 'es', de: 'de' };
const writers = new Map<string, Writer>();

function createWriter(locale: string, timeZone: string): Writer {
  const dates = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, { timeZone, ...options });
  const day = dates({ weekday: 'short', day: 'numeric', month: 'short' });
  const time = dates({ timeStyle: 'short' });
  const date = dates({ weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' });
  const list = new Intl.ListFormat(locale);
  const writer: Writer = {
    when: (instant) => `${day.format(new Date(instant))}, ${time.format(new Date(instant))}`,
    date: (calendarDate) => date.format(new Date(calendarDate)),
    session: ({ className, startAt }) => `${className} (${writer.when(startAt)})`,
    sessions: (sessions) => list.format(sessions.map(writer.session)),
  };
  return writer;
}

function wordsOf(notice: Notice, language: Language, timeZone: string): Lines {
  if (notice.type === 'event' || notice.type === 'info') return [notice.title, notice.body];
  const key = `${language} ${timeZone}`;
  const writer = writers.get(key) ?? createWriter(locales[language], timeZone);
  writers.set(key, writer);
  const word = noticeTexts[language][notice.type] as (notice: Notice, write: Writer) => Lines;
  return word(notice, writer);
}

export function toAnnouncement(
  { id, notice, sentAt, concernsMe, read }: StoredNotice,
  language: Language,
  timeZone: string,
): Announcement {
  const [title, ...sentences] = wordsOf(notice, language, timeZone);
  return {
    id,
    kind: kindOf(notice),
    title: title.replace(/\s*[\r\n]\s*/g, ' '),
    body: sentences.filter(Boolean).join(' '),
    sentAt: new Date(sentAt).toISOString(),
    concernsMe,
    read,
    sessionId: sessionOf(notice)?.id ?? null,
    threadId: 'threadId' in notice ? notice.threadId : null,
    programId: 'programId' in notice ? notice.programId : null,
    classTime: classTimeOf(notice),
  };
}
