import { membershipCovers } from '../accounts/index.ts';
import { dateInZone, type CalendarDate } from '../index.ts';
import type { BookingPolicy, BookingRequest } from './booking.ts';
import {
  bookingOpensAt,
  cancelDeadline,
  changeRefusal,
  hasStarted,
  overlaps,
  placesLeft,
  type ClubMoment,
  type SessionFacts,
  type TimeSlot,
} from './session-rules.ts';
import type { BookingState } from './session.ts';
import { takesPlace } from './statuses.ts';

/** What the rules need to know of one of her bookings. A `Booking` is one. */
export interface HeldBooking extends BookingState {
  session: TimeSlot & { id: string };
}

export interface BookingFacts<Held extends HeldBooking = HeldBooking>
  extends ClubMoment, BookingPolicy {
  session: SessionFacts;
  /** Her booking of this session, unless it is cancelled. */
  myBooking: BookingState | null;
  /** Her upcoming bookings. One of this session is ignored. */
  upcoming: readonly Held[];
  membershipValidUntil: CalendarDate | null;
}

export type CancelRefusal = 'cancel_cutoff' | 'attendance_recorded';

export type BookingRefusal =
  | 'session_cancelled'
  | 'session_over'
  | 'session_started'
  | 'booking_not_needed'
  | 'booking_needs_membership'
  | 'booking_not_open'
  | 'booking_cap_reached'
  | 'full'
  | CancelRefusal;

type BookingDecision<Held> =
  | { outcome: 'exists'; booking: BookingState }
  | { outcome: 'book'; release: Held[] }
  | { outcome: 'queue' }
  | { outcome: 'overlap'; bookings: Held[] }
  | { outcome: 'refuse'; reason: BookingRefusal };

/** Why the member cannot cancel by herself, if she cannot. She may always leave a queue. */
export function cancelRefusal(
  { status, session }: Pick<HeldBooking, 'status' | 'session'>,
  now: Date,
): CancelRefusal | null {
  if (status === 'waitlisted' || status === 'cancelled') return null;
  if (now > cancelDeadline(session)) return 'cancel_cutoff';
  return status === 'booked' ? null : 'attendance_recorded';
}

/** Her places in other classes that run at the same time as this one. */
export function overlappingPlaces<Held extends HeldBooking>(
  session: HeldBooking['session'],
  bookings: readonly Held[],
): Held[] {
  return bookings.filter(
    (held) =>
      held.session.id !== session.id && takesPlace(held.status) && overlaps(held.session, session),
  );
}

export function membershipCoversSession(
  validUntil: CalendarDate | null,
  session: Pick<TimeSlot, 'startAt'>,
  timeZone: string,
): boolean {
  return membershipCovers(validUntil, dateInZone(session.startAt, timeZone));
}

function closedReason(facts: BookingFacts): BookingRefusal | null {
  const { session, now, timeZone } = facts;
  const gone = changeRefusal(session, now);
  if (gone) return gone;
  if (!session.bookingRequired) return 'booking_not_needed';
  if (hasStarted(session, now)) return 'session_started';
  if (!membershipCoversSession(facts.membershipValidUntil, session, timeZone)) {
    return 'booking_needs_membership';
  }
  return now < bookingOpensAt(session) ? 'booking_not_open' : null;
}

/** What a member's request to book comes to. The server acts on it, and the button foretells it. */
export function decideBooking<Held extends HeldBooking>(
  facts: BookingFacts<Held>,
  { waitlist = false, switchFrom = [] }: BookingRequest,
): BookingDecision<Held> {
  const { session, myBooking, now, maxUpcomingBookings } = facts;
  if (myBooking) return { outcome: 'exists', booking: myBooking };

  const closed = closedReason(facts);
  if (closed) return { outcome: 'refuse', reason: closed };

  const hasPlace = placesLeft(session) > 0;
  if (!hasPlace && !waitlist) return { outcome: 'refuse', reason: 'full' };

  const others = facts.upcoming.filter(
    (held) => held.session.id !== session.id && held.status !== 'cancelled',
  );
  const release = hasPlace ? others.filter((held) => switchFrom.includes(held.id)) : [];
  const [unreleasable] = release.flatMap((held) => cancelRefusal(held, now) ?? []);
  if (unreleasable) return { outcome: 'refuse', reason: unreleasable };

  const kept = others.filter((held) => !release.includes(held));
  const overlapping = hasPlace ? overlappingPlaces(session, kept) : [];
  if (overlapping.length > 0) return { outcome: 'overlap', bookings: overlapping };

  const counted = kept.filter((held) => !hasStarted(held.session, now));
  if (maxUpcomingBookings !== null && counted.length >= maxUpcomingBookings) {
    return { outcome: 'refuse', reason: 'booking_cap_reached' };
  }
  return hasPlace ? { outcome: 'book', release } : { outcome: 'queue' };
}
