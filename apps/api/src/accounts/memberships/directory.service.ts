import { Injectable } from '@nestjs/common';
import { idSchema, type Page } from '@spotset/core';
import {
  memberSummarySchema,
  type MemberQuery,
  type Membership,
  type MemberSummary,
} from '@spotset/core/accounts';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../../platform/clock.js';
import { readCursor, toPage } from '../../platform/database/paging.js';
import { statement } from '../../platform/database/statement.js';
import { found } from '../../platform/errors/refusal.js';

const MEMBERSHIPS = `
  SELECT m.id, u.id AS "userId", m."memberNo", m."firstName", m."lastName", m."validUntil", m.email,
    u.email AS "accountEmail", m."coachId",
    (SELECT trim("firstName" || ' ' || "lastName") FROM users WHERE id = m."coachId") AS "coachName"
  FROM memberships m LEFT JOIN users u ON u."membershipId" = m.id`;

const membershipWithId = statement<Membership>(`${MEMBERSHIPS} WHERE m.id = $1`);

/**
 * `directory_entries` is a book's index: an entry is one of a member's words, or none, followed by
 * all of them. A page is read in order from the longest typed word on, however long the list is.
 * A member stands only under the first of her words that fits, so that she is found once.
 */
const directoryPage = statement<Membership & { entry: string }>(`
  WITH typed AS MATERIALIZED (
    SELECT words, coalesce((SELECT word FROM unnest(words) word ORDER BY length(word) DESC, word LIMIT 1), ' ') AS start
    FROM string_to_array(directory_words($1), ' ') words)
  SELECT page.* FROM typed, LATERAL (
    SELECT e.entry, member.*
    FROM directory_entries e, LATERAL (${MEMBERSHIPS} WHERE m.id = e."membershipId" LIMIT 1) member
    WHERE e.entry >= greatest(start, $2 COLLATE "C") AND e.entry < start || chr(1114111)
      AND (e.entry <> $2 OR e."membershipId" > $3)
      AND NOT EXISTS (SELECT FROM unnest(words) word WHERE strpos(e.entry, ' ' || word) = 0)
      AND (start = ' ' OR starts_with(e.entry, split_part(substr(e.entry, strpos(e.entry, ' ' || start)), ' ', 2) || ' '))
      AND CASE $4::text
        WHEN 'valid' THEN member."validUntil" >= $5
        WHEN 'expired' THEN member."validUntil" < $5
        WHEN 'claimed' THEN member."userId" IS NOT NULL
        WHEN 'unclaimed' THEN member."userId" IS NULL
        ELSE true END
    ORDER BY e.entry, e."membershipId" LIMIT $6) page`);

const cursorSchema = z.tuple([z.string().refine((entry) => !entry.includes('\0')), idSchema]);

/** Reads the member list. */
@Injectable()
export class Directory {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  async one(id: string, manager = this.database.manager): Promise<Membership> {
    return found((await membershipWithId(manager, id))[0]);
  }

  async search({ q = '', filter, cursor, limit }: MemberQuery): Promise<Page<Membership>> {
    const after = readCursor(cursor, cursorSchema) ?? ['', null];
    const rows = await directoryPage(
      this.database.manager,
      q,
      ...after,
      filter,
      this.clock.today(),
      limit + 1,
    );
    const { items, next } = toPage(rows, limit, ({ entry, id }) => [entry, id]);
    return { items: items.map(({ entry, ...membership }) => membership), next };
  }

  async summaries(query: MemberQuery): Promise<Page<MemberSummary>> {
    const { items, next } = await this.search(query);
    return { items: items.map((membership) => memberSummarySchema.parse(membership)), next };
  }
}
