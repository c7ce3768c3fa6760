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

      CREATE FUNCTION keep_directory_date() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE directory_lines SET "validUntil" = NEW."validUntil" WHERE "membershipId" = NEW.id;
        RETURN NULL;
      END $$;

      CREATE TRIGGER renewed AFTER UPDATE ON memberships FOR EACH ROW
      WHEN (OLD."validUntil" <> NEW."validUntil") EXECUTE FUNCTION keep_directory_date();

      CREATE FUNCTION keep_directory_claim() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE directory_lines SET claimed = "membershipId" IS NOT DISTINCT FROM NEW."membershipId"
        WHERE "membershipId" IN (OLD."membershipId", NEW."membershipId");
        RETURN NULL;
      END $$;

      CREATE TRIGGER claimed AFTER INSERT OR DELETE OR UPDATE OF "membershipId" ON users
      FOR EACH ROW EXECUTE FUNCTION keep_directory_claim();

      ANALYZE directory_lines`);
  }
}
