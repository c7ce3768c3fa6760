import { MINUTE, type Instant } from '../index.ts';
import { heldUntil, wantsAlert, type Wishes } from './delivery-rules.ts';

interface RemindedBooking {
  status: string;
  session: { startAt: Instant };
}

/** When her phone should remind her of a booking, or null if it should not. */
export function reminderTime(
  { status, session }: RemindedBooking,
  wishes: Wishes,
  timeZone: string,
): Date | null {
  if (status !== 'booked' || !wantsAlert('reminder', wishes)) return null;
  const wanted = new Date(Date.parse(session.startAt) - wishes.settings.reminderLeadMin * MINUTE);
  return heldUntil(session.startAt, wishes.settings, wanted, timeZone) ?? wanted;
}
