import { HOUR } from '@spotset/core';
import { bookingOpensAt, hasStarted, type ClassSession } from '@spotset/core/classes';
import type { BookingEntity } from '../../src/classes/booking.entity.js';
import type { DemoSlot } from './classes-plan.js';
import type { Dice } from './dice.js';

export type DemoBooking = Omit<BookingEntity, 'id'>;

export interface Goers {
  /** The ids of the two members with a sign-in button, while their memberships last. */
  member?: string;
  secondMember?: string;
  /** The others who have no class yet that day. Those who get one are taken off the list. */
  crowd: string[];
}

// Less than 72 hours apart, so that the first member always has a place and a queue place ahead.
const BOOKS_ON = [1, 3, 6];
const QUEUES_ON = [2, 4, 7];

/** Who asked for a place, in order. The first member heads a queue that the second can move. */
function askers(
  { capacity }: ClassSession,
  slot: DemoSlot,
  goers: Goers,
  dice: Dice,
  started: boolean,
): string[] {
  const count = {
    queue: capacity + (started ? dice.between(4, 6) : 3),
    'last place': capacity - 1,
    some: dice.between(Math.ceil(capacity * 0.3), capacity - 3),
  }[slot.demand];
  const ids: (string | undefined)[] = goers.crowd.splice(0, count);
  if (slot.demand === 'last place' && BOOKS_ON.includes(slot.weekday)) {
    ids[0] = goers.member ?? ids[0];
  }
  if (slot.demand === 'queue' && QUEUES_ON.includes(slot.weekday)) {
    ids[capacity - 1] = goers.secondMember ?? ids[capacity - 1];
    ids[capacity] = goers.member ?? ids[capacity];
  }
  return ids.filter((id) => id !== undefined);
}

/** A session's bookings as they stand now. In a past one, some cancelled and the queue moved up. */
export function demoBookings(
  session: ClassSession,
  slot: DemoSlot,
  goers: Goers,
  dice: Dice,
  now: Date,
): DemoBooking[] {
  const started = hasStarted(session, now);
  const cancellations = started && slot.demand === 'queue' ? dice.pick([0, 0, 1, 2, 3, 4, 5]) : 0;
  const opened = bookingOpensAt(session).getTime();
  const gap = Math.min(HOUR, (now.getTime() - opened) / 30);

  return askers(session, slot, goers, dice, started).map((userId, index): DemoBooking => {
    const rank = index + 1 - session.capacity;
    const booking: DemoBooking = {
      sessionId: session.id,
      sessionStartAt: new Date(session.startAt),
      userId,
      status: 'booked',
      position: null,
      joinedPosition: rank > 0 ? rank : null,
      createdAt: new Date(opened + index * gap),
      promotedAt: null,
      releaseCause: null,
    };
    if (index < cancellations) return { ...booking, status: 'cancelled', releaseCause: 'member' };
    if (rank > cancellations)
      return { ...booking, status: 'waitlisted', position: rank - cancellations };
    if (!started) return booking;
    return {
      ...booking,
      status: dice.roll() < 0.02 ? 'no_show' : 'attended',
      promotedAt: rank > 0 ? new Date(Date.parse(session.startAt) - 5 * HOUR) : null,
    };
  });
}
