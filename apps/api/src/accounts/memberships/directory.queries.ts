import type { MemberQuery, Membership } from '@spotset/core/accounts';
import { statement, type Statement } from '../../platform/database/statement.js';

const MEMBERSHIPS = `
  SELECT m.id, u.id AS "userId", m."memberNo", m."firstName", m."lastName", m."validUntil", m.email,
    u.email AS "accountEmail", m."coachId",
    (SELECT trim("firstName" || ' ' || "lastName") FROM users WHERE id = m."coachId") AS "coachName"
  FROM memberships m LEFT JOIN users u ON u."membershipId" = m.id`;

export const membershipWithId = statement<Membership>(`${MEMBERSHIPS} WHERE m.id = $1`);

const conditions = {
  all: 'true',
  valid: '"validUntil" >= today',
  expired: '"validUntil" < today',
  claimed: 'claimed',
  unclaimed: 'NOT claimed',
};

/** `directory_lines` has an index for each filter, so a page costs the same however few fit. */
const listed = (condition: string): string => `
  SELECT entry, "membershipId" FROM directory_lines
  WHERE (entry, "membershipId") > ($2, $3::uuid) AND ${condition}
  ORDER BY entry, "membershipId" LIMIT $5`;

/**
 * `directory_entries` is a book's index: an entry is one of a member's words, followed by all of
 * them. A page is read in order from the longest typed word on, however long the list is.
 * A member stands only under the first of her words that fits, so that she is found once.
 */
const searched = (condition: string): string => `
  WITH typed AS MATERIALIZED (
    SELECT words, (SELECT word FROM unnest(words) word ORDER BY length(word) DESC, word LIMIT 1) AS start
    FROM string_to_array(directory_words(q), ' ') words)
  SELECT matches.* FROM typed, LATERAL (
    SELECT entry, "membershipId" FROM directory_entries e
    WHERE entry >= greatest(start, $2 COLLATE "C") AND entry < start || chr(1114111)
      AND (entry <> $2 OR "membershipId" > $3::uuid)
      AND NOT EXISTS (SELECT FROM unnest(words) word WHERE strpos(entry, ' ' || word) = 0)
      AND starts_with(entry, split_part(substr(entry, strpos(entry, ' ' || start)), ' ', 2) || ' ')
      AND (SELECT ${condition} FROM directory_lines WHERE "membershipId" = e."membershipId")
    ORDER BY entry, "membershipId" LIMIT $5) matches`;

/** Takes what was typed, the cursor's entry and id, today's date and the page's length. */
export function directoryPage(
  typed: boolean,
  filter: MemberQuery['filter'],
): Statement<Membership & { entry: string }> {
  return statement(`
    SELECT page.entry, member.*
    FROM (SELECT $1::text AS q, $4::date AS today) asked,
      LATERAL (${(typed ? searched : listed)(conditions[filter ?? 'all'])}) page,
      LATERAL (${MEMBERSHIPS} WHERE m.id = page."membershipId" LIMIT 1) member
    ORDER BY page.entry, page."membershipId"`);
}
