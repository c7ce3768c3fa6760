import type { QueryRunner } from 'typeorm';
import { ForwardMigration } from '../platform/database/forward-migration.js';

/** The member directory's index, which triggers keep in step with the member list. */
export class MemberDirectorySql1799354021610 extends ForwardMigration {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(String.raw`
      CREATE UNIQUE INDEX memberships_number_in_any_case ON memberships (upper("memberNo" COLLATE "C"));

      -- Text as the search compares it: no case, accents or apostrophes, and one space between words.
      CREATE FUNCTION directory_words(text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
        SELECT trim(regexp_replace(
          replace(lower(regexp_replace(normalize($1, NFKD), '[\u0300-\u036f''’]', '', 'g')), 'ß', 'ss'),
          '[\s,-]+', ' ', 'g'))
      $$;

      -- The lengths keep an entry within what an index row can hold.
      CREATE FUNCTION directory_entries_of(m memberships) RETURNS SETOF text LANGUAGE sql IMMUTABLE AS $$
        SELECT left(word, 100) || ' ' || words
        FROM left(directory_words(
            m."lastName" || ' ' || m."firstName" || ' ' || m."memberNo" || ' ' ||
            coalesce(nullif(ltrim(m."memberNo", '0'), m."memberNo"), '') || ' ' || coalesce(m.email, '')
          ), 500) words,
          unnest(string_to_array(' ' || words, ' ')) word
      $$;

      CREATE TABLE directory_entries (
        entry text COLLATE "C",
        "membershipId" uuid,
        PRIMARY KEY (entry, "membershipId")
      );

      CREATE FUNCTION keep_directory_entries() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        IF TG_OP <> 'INSERT' THEN
          DELETE FROM directory_entries
          WHERE entry = ANY(array(SELECT * FROM directory_entries_of(OLD))) AND "membershipId" = OLD.id;
        END IF;
        IF TG_OP <> 'DELETE' THEN
          INSERT INTO directory_entries SELECT entry, NEW.id FROM directory_entries_of(NEW) entry
          ON CONFLICT DO NOTHING;
        END IF;
        RETURN NULL;
      END $$;

      CREATE TRIGGER listed AFTER INSERT OR DELETE ON memberships
      FOR EACH ROW EXECUTE FUNCTION keep_directory_entries();

      CREATE TRIGGER renamed AFTER UPDATE ON memberships FOR EACH ROW
      WHEN ((OLD."memberNo", OLD."firstName", OLD."lastName", OLD.email)
        IS DISTINCT FROM (NEW."memberNo", NEW."firstName", NEW."lastName", NEW.email))
      EXECUTE FUNCTION keep_directory_entries();

      INSERT INTO directory_entries SELECT DISTINCT directory_entries_of(m), m.id FROM memberships m`);
  }
}
