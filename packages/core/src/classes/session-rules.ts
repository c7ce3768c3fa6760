import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import type { Instant } from '../index.ts';
import type { ClassSession } from './session.ts';

export const CANCEL_CUTOFF_HOURS = 2;

/** The time, and the zone in which the club counts its days. */
export interface ClubMoment {
  now: Date;
  timeZone: string;
}

interface Starting {
  startAt: Date | Instant;
}

export interface TimeSlot extends Starting {
  durationMin: number;
}

/** What the rules need to know of a session. */
export type SessionFacts = TimeSlot &
  Pick<
    ClassSession,
    | 'id'
    | 'status'
    | 'bookingRequired'
    | 'bookingOpensHours'
    | 'capacity'
    | 'bookedCount'
    | 'waitlistCount'
  >;

export function bookingOpensAt(session: Starting & { bookingOpensHours: number }): Date {
  return subHours(session.startAt, session.bookingOpensHours);
}

/** The last instant at which a member may give up her place. */
export function cancelDeadline(session: Starting): Date {
  return subHours(session.startAt, CANCEL_CUTOFF_HOURS);
}

export function sessionEndsAt(session: TimeSlot): Date {
  return addMinutes(session.startAt, session.durationMin);
}

export function hasStarted(session: Starting, now: Date): boolean {
  return now >= new Date(session.startAt);
}

export function isOver(session: TimeSlot, now: Date): boolean {
  return now >= sessionEndsAt(session);
}

/** A class that starts as another ends does not overlap it. */
export function overlaps(one: TimeSlot, other: TimeSlot): boolean {
  return !isOver(one, new Date(other.startAt)) && !isOver(other, new Date(one.startAt));
}

export function placesLeft(session: Pick<SessionFacts, 'capacity' | 'bookedCount'>): number {
  return session.capacity - session.bookedCount;
}

/** How many members at the head of the queue must be given a place now. */
export function promotionsDue(session: SessionFacts, now: Date): number {
  if (session.status === 'cancelled' || hasStarted(session, now)) return 0;
  return Math.min(placesLeft(session), session.waitlistCount);
}

/** Why an admin can no longer edit or cancel the session, if she cannot. */
export function changeRefusal(
  session: TimeSlot & Pick<SessionFacts, 'status'>,
  now: Date,
): 'session_cancelled' | 'session_over' | null {
  if (session.status === 'cancelled') return 'session_cancelled';
  return isOver(session, now) ? 'session_over' : null;
}

type Timing = Pick<ClassSession, 'startAt' | 'movedFrom' | 'status'>;

/** The old time shown is always the one first published. Moving back to it clears the mark. */
export function movedSession(session: Timing, to: Date): Timing {
  const published = session.movedFrom ?? session.startAt;
  const startAt = to.toISOString();
  return Date.parse(published) === to.getTime()
    ? { startAt, movedFrom: null, status: 'scheduled' }
    : { startAt, movedFrom: published, status: 'moved' };
}
