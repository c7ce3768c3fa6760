import { dateInZone, DAY } from '@spotset/core';
import {
  bookingOpensAt,
  cancelDeadline,
  CANCEL_CUTOFF_HOURS,
  cancelRefusal,
  hasStarted,
  isOver,
  placesLeft,
  sessionEndsAt,
  type BookingState,
  type ClassSession,
  type TimetableSession,
} from '@spotset/core/classes';
import { joined, type Format } from '../../../i18n';
import type { BadgeProps } from '../../../ui';
import { t } from '../locales';

const FEW_PLACES = 3;
const NO_BREAK_SPACE = '\u00a0';

/** "Tomorrow · 18:30 – 19:15" */
export function whenText(session: ClassSession, format: Format): string {
  const hours = `${format.time(session.startAt)} – ${format.clubTime(sessionEndsAt(session))}`;
  return joined(format.day(session.startAt), hours);
}

export function whereText({ room, coachName }: ClassSession): string {
  return joined(room, coachName.replaceAll(' ', NO_BREAK_SPACE));
}

/** "Yoga (18:00), Pilates (18:45)" */
export function namesOf(bookings: readonly { session: ClassSession }[], format: Format): string {
  return bookings
    .map(({ session }) => `${session.className} (${format.time(session.startAt)})`)
    .join(', ');
}

export function movedText(session: ClassSession, format: Format, timeZone: string): string | null {
  const { movedFrom, startAt, status } = session;
  if (!movedFrom || status === 'cancelled') return null;
  const sameDay = dateInZone(movedFrom, timeZone) === dateInZone(startAt, timeZone);
  const day = sameDay ? '' : `${format.date(movedFrom, 'short')}, `;
  return t('session.movedFrom', { when: day + format.time(movedFrom) });
}

/** Until when a place in this session can be given up. */
export function deadlineText(session: ClassSession, now: Date, format: Format): string {
  return cancelRefusal({ status: 'booked', session }, now)
    ? t('booking.final', { hours: CANCEL_CUTOFF_HOURS })
    : t('booking.cancelUntil', { when: format.dateTime(cancelDeadline(session)) });
}

const NAMED_BY_WEEKDAY = 6 * DAY;

/** "Opens Tue 18:30", with the date once a weekday alone could mean two days. */
export function opensText(opensAt: Date, now: Date, format: Format): string {
  const soon = opensAt.getTime() - now.getTime() < NAMED_BY_WEEKDAY;
  const day = format.date(opensAt, soon ? 'weekdayShort' : 'dayMonth');
  return t('session.opens', { when: `${day} ${format.time(opensAt)}` });
}

export function bookingBadge({ status, position }: BookingState): BadgeProps {
  switch (status) {
    case 'booked':
    case 'attended':
      return { label: t(`status.${status}`), tone: 'good', icon: 'checkmark' };
    case 'waitlisted':
      return { label: t('status.waitlisted', { position }), tone: 'wait' };
    case 'no_show':
      return { label: t('status.no_show'), tone: 'bad' };
    case 'cancelled':
      return { label: t('status.cancelled') };
  }
}

/** Where the session stands in time, if that is all there is to say of it. */
function phaseBadge(session: ClassSession, now: Date): BadgeProps | null {
  if (session.status === 'cancelled') return { label: t('session.cancelled'), tone: 'bad' };
  if (isOver(session, now)) return { label: t('session.over') };
  return hasStarted(session, now) ? { label: t('session.running'), tone: 'accent' } : null;
}

/** What a member who has not booked wants to know first. */
export function availabilityBadge(session: ClassSession, now: Date, format: Format): BadgeProps {
  const phase = phaseBadge(session, now);
  if (phase) return phase;
  if (!session.bookingRequired) return { label: t('session.noBooking') };
  const opensAt = bookingOpensAt(session);
  if (now < opensAt) return { label: opensText(opensAt, now, format) };
  const count = placesLeft(session);
  if (count > 0) {
    return { label: t('session.left', { count }), tone: count <= FEW_PLACES ? 'wait' : undefined };
  }
  return { label: joined(t('session.full'), waitingText(session)), tone: 'neutral' };
}

export function memberBadge(session: TimetableSession, now: Date, format: Format): BadgeProps {
  const { myBooking } = session;
  return myBooking ? bookingBadge(myBooking) : availabilityBadge(session, now, format);
}

function waitingText({ waitlistCount: count }: ClassSession): string | false {
  return count > 0 && t('session.waiting', { count });
}

/** What staff want to know first. */
export function occupancyBadge(session: ClassSession, now: Date): BadgeProps {
  const phase = phaseBadge(session, now);
  if (phase && session.status === 'cancelled') return phase;
  if (!session.bookingRequired) return phase ?? { label: t('session.noBooking') };
  const taken = `${session.bookedCount}/${session.capacity}`;
  if (phase) return { ...phase, label: joined(phase.label, taken) };
  return {
    label: joined(taken, waitingText(session)),
    tone: placesLeft(session) > 0 ? 'neutral' : 'wait',
  };
}
