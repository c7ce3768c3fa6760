import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

const ADDED = 'SELECT "sessionId", status, 1 AS step FROM added';
const REMOVED = 'SELECT "sessionId", status, -1 AS step FROM removed';

const triggers = [
  { event: 'insert', tables: 'NEW TABLE AS added', steps: ADDED },
  { event: 'delete', tables: 'OLD TABLE AS removed', steps: REMOVED },
  {
    event: 'update',
    tables: 'NEW TABLE AS added OLD TABLE AS removed',
    steps: `${ADDED} UNION ALL ${REMOVED}`,
  },
];

/** A session's counts follow its bookings, so its check on capacity binds whoever writes them. */
export class BookingCountsSql1799353993116 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    for (const { event, tables, steps } of triggers) {
      await runner.query(`
        CREATE FUNCTION count_bookings_on_${event}() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
          UPDATE class_sessions s
          SET "bookedCount" = "bookedCount" + booked, "waitlistCount" = "waitlistCount" + queued
          FROM (
            SELECT "sessionId",
              sum(step * (status IN ('booked', 'attended'))::int) AS booked,
              sum(step * (status = 'waitlisted')::int) AS queued
            FROM (${steps}) steps GROUP BY "sessionId"
          ) change
          WHERE s.id = change."sessionId" AND (booked <> 0 OR queued <> 0);
          RETURN NULL;
        END $$`);
      await runner.query(`
        CREATE TRIGGER count_bookings_on_${event} AFTER ${event} ON bookings REFERENCING ${tables}
        FOR EACH STATEMENT EXECUTE FUNCTION count_bookings_on_${event}()`);
    }
  }
}
