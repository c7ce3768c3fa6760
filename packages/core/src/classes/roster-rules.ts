import type { Role } from '../accounts/index.ts';
import { dateInZone, type CalendarDate } from '../index.ts';
import { membershipCoversSession } from './booking-rules.ts';
import type { AttendanceMark } from './roster.ts';
import {
  cancelDeadline,
  hasStarted,
  placesLeft,
  type ClubMoment,
  type SessionFacts,
} from './session-rules.ts';
import { takesPlace, type BookingStatus } from './statuses.ts';

/** A roster is for admins and the session's own coach. */
export function managesRoster(
  user: { id: string; role: Role },
  session: { coachId: string | null },
): boolean {
  return user.role === 'admin' || (user.role === 'coach' && session.coachId === user.id);
}

/** From the day of the class, or from its cancellation deadline when that is the evening before. */
function isCheckInOpen(session: SessionFacts, { now, timeZone }: ClubMoment): boolean {
  return (
    now >= cancelDeadline(session) ||
    dateInZone(now, timeZone) === dateInZone(session.startAt, timeZone)
  );
}

/** Why staff cannot give the booking this mark, if they cannot. */
export function markRefusal(
  { status, session }: { status: BookingStatus; session: SessionFacts },
  mark: AttendanceMark,
  moment: ClubMoment,
): 'booking_has_no_place' | 'attendance_too_early' | 'full' | null {
  if (status === 'waitlisted' || status === 'cancelled') return 'booking_has_no_place';
  if (mark === 'attended' && !isCheckInOpen(session, moment)) return 'attendance_too_early';
  if (mark === 'no_show') return hasStarted(session, moment.now) ? null : 'attendance_too_early';
  return takesPlace(status) || placesLeft(session) > 0 ? null : 'full';
}

/** Staff may add a member outside the booking window and past her cap, but never past capacity. */
export function walkInRefusal(
  session: SessionFacts,
  membershipValidUntil: CalendarDate | null,
  timeZone: string,
): 'session_cancelled' | 'booking_needs_membership' | 'full' | null {
  if (session.status === 'cancelled') return 'session_cancelled';
  if (!membershipCoversSession(membershipValidUntil, session, timeZone)) {
    return 'booking_needs_membership';
  }
  return placesLeft(session) > 0 ? null : 'full';
}

/** Someone who is added once the class has started is there. */
export function walkInStatus(session: SessionFacts, now: Date): 'attended' | 'booked' {
  return hasStarted(session, now) ? 'attended' : 'booked';
}
