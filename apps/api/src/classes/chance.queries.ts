import {
  CHANCE_MAX_TIMES,
  chanceFrom,
  hasStarted,
  type Booking,
  type Chance,
  type ClassSession,
} from '@spotset/core/classes';
import type { EntityManager } from 'typeorm';
import { statement } from '../platform/database/statement.js';
import type { BookingRow } from './booking.queries.js';

/** One outcome a session: that of the first member who joined at the rank and did not give up. */
const selectOutcomes = statement<{ gotIn: boolean }>(`
  SELECT queued."gotIn" FROM class_sessions s
  CROSS JOIN LATERAL (
    SELECT b.status <> 'waitlisted' AS "gotIn" FROM bookings b
    WHERE b."sessionId" = s.id AND b."joinedPosition" = $2
      AND (b.status <> 'cancelled' OR b."promotedAt" IS NOT NULL)
    ORDER BY b."createdAt" LIMIT 1
  ) queued
  WHERE s."seriesId" = $1 AND s.status <> 'cancelled'
    AND s."startAt" BETWEEN $3::timestamptz - interval '1 year' AND $3
  ORDER BY s."seriesWeek" DESC LIMIT ${CHANCE_MAX_TIMES}`);

/** How often that rank got a place in the past weeks of the session's series. */
export async function chanceOf(
  tx: EntityManager,
  session: ClassSession,
  position: number | null,
  now: Date,
): Promise<Chance | null> {
  if (position === null || session.seriesId === null || hasStarted(session, now)) return null;
  const outcomes = await selectOutcomes(tx, session.seriesId, position, now);
  return chanceFrom(outcomes.map(({ gotIn }) => gotIn));
}

export async function withChances(
  tx: EntityManager,
  rows: readonly BookingRow[],
  now: Date,
): Promise<Booking[]> {
  const bookings: Booking[] = [];
  for (const row of rows) {
    bookings.push({ ...row, chance: await chanceOf(tx, row.session, row.position, now) });
  }
  return bookings;
}
