import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

const ADDED = 'SELECT *, 1 AS step FROM added';
const REMOVED = 'SELECT *, -1 AS step FROM removed';

const triggers = [
  { event: 'insert', tables: 'NEW TABLE AS added', steps: ADDED },
  { event: 'delete', tables: 'OLD TABLE AS removed', steps: REMOVED },
  {
    event: 'update',
    tables: 'NEW TABLE AS added OLD TABLE AS removed',
    steps: `${ADDED} UNION ALL ${REMOVED}`,
  },
];

const changeBy = (steps: string): string => `
  SELECT * FROM (
    SELECT "announcementId", sum(step) AS recipients,
      sum(step * (coalesce("receivedAt", "pushedAt", "mailedAt") IS NOT NULL)::int) AS received,
      sum(step * ("readAt" IS NOT NULL)::int) AS read
    FROM (${steps}) steps GROUP BY 1
  ) sums
  WHERE (recipients, received, read) <> (0, 0, 0)
    AND (SELECT notice ->> 'type' FROM announcements WHERE id = "announcementId") IN ('info', 'event')`;

/**
 * How many a broadcast reached is the sum of its rows here. Each writer adds its change to the rows
 * that nobody else holds, so they stay few, and no receipt waits for another.
 */
export class BroadcastReachSql1799631058624 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE broadcast_reach (
        "announcementId" uuid NOT NULL REFERENCES announcements ON DELETE CASCADE,
        recipients int NOT NULL,
        received int NOT NULL,
        read int NOT NULL,
        part bigint GENERATED ALWAYS AS IDENTITY,
        PRIMARY KEY ("announcementId", part)
      )`);
    for (const { event, tables, steps } of triggers) {
      await runner.query(`
        CREATE FUNCTION count_reach_on_${event}() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE change record;
        BEGIN
          FOR change IN ${changeBy(steps)} LOOP
            WITH taken AS (
              DELETE FROM broadcast_reach WHERE "announcementId" = change."announcementId"
                AND part = ANY(array(
                  SELECT part FROM broadcast_reach WHERE "announcementId" = change."announcementId"
                  FOR UPDATE SKIP LOCKED))
              RETURNING *
            )
            INSERT INTO broadcast_reach
            SELECT change."announcementId", change.recipients + coalesce(sum(recipients), 0),
              change.received + coalesce(sum(received), 0), change.read + coalesce(sum(read), 0)
            FROM taken;
          END LOOP;
          RETURN NULL;
        END $$`);
      await runner.query(`
        CREATE TRIGGER count_reach_on_${event} AFTER ${event} ON notice_recipients
        REFERENCING ${tables} FOR EACH STATEMENT EXECUTE FUNCTION count_reach_on_${event}()`);
    }
    await runner.query(
      `INSERT INTO broadcast_reach ${changeBy('SELECT *, 1 AS step FROM notice_recipients')}`,
    );
  }
}
