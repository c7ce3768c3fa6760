import {
  cancelRefusal,
  decideBooking,
  type BookingFacts,
  type BookingRefusal,
  type HeldBooking,
} from './booking-rules.ts';
import { bookingOpensAt, changeRefusal } from './session-rules.ts';
import type { BookingState } from './session.ts';

/** The class's one button. Every `reason` is also the code of the error that the server gives. */
export type BookingAction<Held = HeldBooking> =
  | { kind: 'book' }
  /** Book with `switchFrom` set to the ids of `from`. */
  | { kind: 'switch'; from: Held[] }
  | { kind: 'join_waitlist'; ahead: number }
  | { kind: 'opens'; opensAt: Date }
  | { kind: 'cancel' }
  | { kind: 'leave_waitlist' }
  | { kind: 'unavailable'; reason: UnavailableReason };

/** `overlap`: she holds a place at the same time that it is too late to give up. */
export type UnavailableReason = Exclude<BookingRefusal, 'booking_not_open'> | 'overlap';

function actionOnOwn({ session, now }: BookingFacts, booking: BookingState): BookingAction<never> {
  const reason = changeRefusal(session, now) ?? cancelRefusal({ ...booking, session }, now);
  if (reason) return { kind: 'unavailable', reason };
  return { kind: booking.position === null ? 'cancel' : 'leave_waitlist' };
}

export function bookingAction<Held extends HeldBooking>(
  facts: BookingFacts<Held>,
): BookingAction<Held> {
  const decision = decideBooking(facts, { waitlist: true });
  switch (decision.outcome) {
    case 'exists':
      return actionOnOwn(facts, decision.booking);
    case 'book':
      return { kind: 'book' };
    case 'queue':
      return { kind: 'join_waitlist', ahead: facts.session.waitlistCount };
    case 'overlap': {
      const switchFrom = decision.bookings.map(({ id }) => id);
      return decideBooking(facts, { switchFrom }).outcome === 'book'
        ? { kind: 'switch', from: decision.bookings }
        : { kind: 'unavailable', reason: 'overlap' };
    }
    case 'refuse':
      return decision.reason === 'booking_not_open'
        ? { kind: 'opens', opensAt: bookingOpensAt(facts.session) }
        : { kind: 'unavailable', reason: decision.reason };
  }
}
