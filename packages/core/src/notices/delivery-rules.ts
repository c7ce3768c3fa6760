import { dateInZone, DAY, HOUR, instantInZone, MINUTE, shiftDate, timeInZone } from '../index.ts';
import type { Announcement } from './announcement.ts';
import { kindOf, type Notice, type NoticeType } from './notice.ts';
import type { AlertKind, NoticeSettings, QuietHours } from './settings.ts';

/** How long a member has to see a notice in the app before it is mailed. */
export const MAIL_AFTER = 2 * MINUTE;
/** News of a class that starts this soon after quiet hours end does not wait for them. */
const SOON_AFTER_QUIET = 2 * HOUR;
/** How long a push or a mail that cannot be sent is tried again. */
const GIVE_UP_AFTER = 3 * DAY;

/** What a user has said about being disturbed. */
export interface Wishes {
  notificationConsent: boolean;
  settings: NoticeSettings;
}

const mailedTypes: readonly NoticeType[] = [
  'promoted',
  'moved',
  'changed',
  'cancelled',
  'removed',
  'closure',
  'event',
  'booking_open',
  'reply',
];

export function isMailed(notice: Pick<Notice, 'type'>): boolean {
  return mailedTypes.includes(notice.type);
}

/** A banner inside the app needs no consent: she is looking at it. */
export function wantsBanner(kind: AlertKind, { settings }: Wishes): boolean {
  return !settings.mutedKinds.includes(kind);
}

/** A push or a system notification. */
export function wantsAlert(kind: AlertKind, wishes: Wishes): boolean {
  return wishes.notificationConsent && wantsBanner(kind, wishes);
}

export function wantsMail(notice: Pick<Notice, 'type'>, wishes: Wishes): boolean {
  const { settings, notificationConsent } = wishes;
  if (!isMailed(notice) || !settings.email || !wantsBanner(kindOf(notice), wishes)) return false;
  return notice.type !== 'event' || (notificationConsent && settings.eventEmail);
}

/** Whether it is too late to push or mail it. It stays in the inbox. */
export function isOutdated(notice: Notice, sentAt: Date, now: Date): boolean {
  if (now.getTime() - sentAt.getTime() > GIVE_UP_AFTER) return true;
  const offersPlace = notice.type === 'promoted' || notice.type === 'booking_open';
  return offersPlace && now > new Date(notice.session.startAt);
}

/** The end of the quiet hours that `at` falls in, or null outside them. */
export function quietUntil(quiet: QuietHours | null, at: Date, timeZone: string): Date | null {
  if (!quiet) return null;
  const time = timeInZone(at, timeZone);
  const [started, unfinished] = [time >= quiet.from, time < quiet.to];
  if (!(quiet.from < quiet.to ? started && unfinished : started || unfinished)) return null;
  const endDate = shiftDate(dateInZone(at, timeZone), unfinished ? 0 : 1);
  const end = instantInZone(endDate, quiet.to, timeZone);
  // In the hour that autumn repeats, the end may have passed once already.
  return end > at ? end : null;
}

/** Until when quiet hours hold a notice back, or null if it may go out at `at`. */
export function heldUntil(
  classTime: Announcement['classTime'],
  { quietHours }: Pick<NoticeSettings, 'quietHours'>,
  at: Date,
  timeZone: string,
): Date | null {
  const end = quietUntil(quietHours, at, timeZone);
  if (!end) return null;
  const urgent = classTime !== null && Date.parse(classTime) <= end.getTime() + SOON_AFTER_QUIET;
  return urgent ? null : end;
}
