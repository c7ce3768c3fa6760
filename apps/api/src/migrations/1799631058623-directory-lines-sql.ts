import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

/** The member list in the directory's order, with what its filters go by. Triggers keep it. */
export class DirectoryLinesSql1799631058623 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE directory_lines (
        "membershipId" uuid PRIMARY KEY,
        entry text COLLATE "C" NOT NULL,
        "validUntil" date NOT NULL,
        claimed boolean NOT NULL
      );

      -- An entry under no word starts with a space. It is the member's line.
      WITH moved AS (DELETE FROM directory_entries WHERE starts_with(entry, ' ') RETURNING *)
      INSERT INTO directory_lines
      SELECT m.id, entry, "validUntil", EXISTS (SELECT FROM users WHERE "membershipId" = m.id)
      FROM moved JOIN memberships m ON m.id = moved."membershipId";

      CREATE INDEX ON directory_lines (entry, "membershipId", "validUntil");
      CREATE INDEX ON directory_lines (claimed, entry, "membershipId");
      CREATE INDEX ON directory_lines ("validUntil");

      CREATE OR REPLACE FUNCTION keep_directory_entries() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF TG_OP <> 'INSERT' THEN
          DELETE FROM directory_entries
          WHERE entry = ANY(array(SELECT * FROM directory_entries_of(OLD))) AND "membershipId" = OLD.id;
        END IF;
        IF TG_OP = 'DELETE' THEN
          DELETE FROM directory_lines WHERE "membershipId" = OLD.id;
        ELSE
          WITH made AS (SELECT DISTINCT entry FROM directory_entries_of(NEW) entry), under_words AS (
            INSERT INTO directory_entries SELECT entry, NEW.id FROM made WHERE NOT starts_with(entry, ' ')
          )
          INSERT INTO directory_lines SELECT NEW.id, entry, NEW."validUntil", false
          FROM made WHERE starts_with(entry, ' ')
          ON CONFLICT ("membershipId") DO UPDATE SET entry = excluded.entry;
        END IF;
        RETURN NULL;
      END $$;

      -- EXECUTE plans afresh. A plan kept from when the list was short would take minutes on a long one.
      CREATE FUNCTION keep_directory_dates() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        EXECUTE 'UPDATE directory_lines l SET "validUntil" = m."validUntil" FROM changed m
          WHERE l."membershipId" = m.id AND l."validUntil" <> m."validUntil"';
        RETURN NULL;
      END $$;

      CREATE TRIGGER renewed AFTER UPDATE ON memberships REFERENCING NEW TABLE AS changed
      FOR EACH STATEMENT EXECUTE FUNCTION keep_directory_dates();

      -- An account keeps its membership for as long as it exists.
      CREATE FUNCTION keep_directory_claims() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        EXECUTE 'UPDATE directory_lines l SET claimed = $1 FROM changed u
          WHERE l."membershipId" = u."membershipId"' USING TG_OP = 'INSERT';
        RETURN NULL;
      END $$;

      CREATE TRIGGER claimed AFTER INSERT ON users REFERENCING NEW TABLE AS changed
      FOR EACH STATEMENT EXECUTE FUNCTION keep_directory_claims();

      CREATE TRIGGER unclaimed AFTER DELETE ON users REFERENCING OLD TABLE AS changed
      FOR EACH STATEMENT EXECUTE FUNCTION keep_directory_claims();

      ANALYZE directory_lines`);
  }
}
