import { MINUTE, type CalendarDate } from '@spotset/core';
import {
  isOver,
  MAX_CLASS_MINUTES,
  type Booking,
  type BookingPolicy,
  type BookingState,
  type ClassSession,
} from '@spotset/core/classes';
import type { EntityManager } from 'typeorm';
import { lockUsers } from '../accounts/lock-users.js';
import { statement } from '../platform/database/statement.js';
import { found } from '../platform/errors/refusal.js';
import { asInstant, idsOf, SELECT_SESSIONS } from './session.queries.js';

export type BookingRow = Omit<Booking, 'chance'>;

export interface Place extends BookingState {
  userId: string;
  session: ClassSession;
}

/** What decides whether a member may book, apart from the session itself. */
export interface Standing extends BookingPolicy {
  membershipValidUntil: CalendarDate | null;
  upcoming: Place[];
}

/** Selects `BookingRow`s. The table of bookings is `b`. */
export const SELECT_BOOKINGS = `
  SELECT b.id, b."sessionId", b."userId", b.status, b.position, b."releaseCause",
    ${asInstant('b."createdAt"')} AS "createdAt", ${asInstant('b."promotedAt"')} AS "promotedAt",
    (SELECT to_json(found) FROM (${SELECT_SESSIONS} WHERE s.id = b."sessionId") found) AS session
  FROM bookings b`;

const selectById = statement<BookingRow>(`${SELECT_BOOKINGS} WHERE b.id = $1`);

export async function readBooking(tx: EntityManager, id: string): Promise<BookingRow> {
  return found((await selectById(tx, id))[0]);
}

const selectOfSessions = statement<BookingRow>(`${SELECT_BOOKINGS}
  WHERE b."sessionId" = ANY($1::uuid[]) AND b.status <> 'cancelled'
  ORDER BY b."sessionStartAt", b.id`);

/** The sessions' bookings that are not cancelled, the earliest class first. */
export function bookingsOfSessions(
  tx: EntityManager,
  sessions: readonly { id: string }[],
): Promise<BookingRow[]> {
  return selectOfSessions(tx, idsOf(sessions));
}

const selectOfMembersSince = statement<BookingRow>(`${SELECT_BOOKINGS}
  WHERE b."userId" = ANY($1::uuid[]) AND b."sessionStartAt" > $2 AND b.status <> 'cancelled'
  ORDER BY b."sessionStartAt", b.id`);

/** The members' bookings that are not cancelled, of classes not over at that time, soonest first. */
export async function upcomingBookings(
  tx: EntityManager,
  userIds: readonly string[],
  at: Date,
): Promise<BookingRow[]> {
  const earliestStart = new Date(at.getTime() - MAX_CLASS_MINUTES * MINUTE);
  const bookings = await selectOfMembersSince(tx, userIds, earliestStart);
  return bookings.filter(({ session }) => !isOver(session, at));
}

const selectStandings = statement<Omit<Standing, 'upcoming'> & { id: string }>(`
  SELECT u.id, m."validUntil"::text AS "membershipValidUntil",
    (SELECT "maxUpcomingBookings" FROM booking_policies)
  FROM users u LEFT JOIN memberships m ON m.id = u."membershipId"
  WHERE u.id = ANY($1::uuid[])`);

/**
 * Locks the members, so that two requests of one member take turns and so does the end of her
 * membership. Only statements that begin after the lock is granted see what its last holder wrote.
 */
export async function lockStandings(
  tx: EntityManager,
  userIds: readonly string[],
  now: Date,
): Promise<Map<string, Standing>> {
  await lockUsers(tx, userIds);
  const standings = new Map<string, Standing>();
  for (const { id, ...member } of await selectStandings(tx, userIds)) {
    standings.set(id, { ...member, upcoming: [] });
  }
  for (const booking of await upcomingBookings(tx, userIds, now)) {
    standings.get(booking.userId)?.upcoming.push(booking);
  }
  return standings;
}

const insert = statement(`
  INSERT INTO bookings
    (id, "sessionId", "sessionStartAt", "userId", status, position, "joinedPosition", "createdAt")
  SELECT id, "sessionId", "sessionStartAt", "userId", status, position, position, $2
  FROM json_populate_recordset(NULL::bookings, $1)`);

export async function insertBookings(
  tx: EntityManager,
  places: readonly Place[],
  now: Date,
): Promise<void> {
  const rows = places.map(({ session, ...place }) => ({
    ...place,
    sessionId: session.id,
    sessionStartAt: session.startAt,
  }));
  await insert(tx, JSON.stringify(rows), now);
}

export function stateOf({ id, status, position }: BookingState): BookingState {
  return { id, status, position };
}

export function membersOf(bookings: readonly { userId: string }[]): string[] {
  return [...new Set(bookings.map(({ userId }) => userId))];
}
