import type { CalendarDate } from '@spotset/core';
import type { EntityManager } from 'typeorm';
import { statement } from '../platform/database/statement.js';

export const selectNamed = (ids: string): string =>
  `SELECT id FROM users WHERE id = ANY(${ids}::uuid[]) AND active`;

/**
 * Whom news for the whole club alerts: every member with an account and a valid membership, and the
 * named. Their ids stay in PostgreSQL, since reading and sending them would hold up other requests.
 */
export const selectEveryMember = (today: string, named: string): string => `
  SELECT u.id FROM users u JOIN memberships m ON m.id = u."membershipId"
  WHERE u.active AND m."validUntil" >= ${today} AND u.id <> ALL(${named}::uuid[])
  UNION ALL ${selectNamed(named)}`;

const count = statement<{ size: number }>(
  `SELECT count(*)::int AS size FROM (${selectEveryMember('$1', '$2')}) everyone`,
);

export async function countEveryMember(
  manager: EntityManager,
  today: CalendarDate,
  besides: string[] = [],
): Promise<number> {
  return (await count(manager, today, besides))[0]?.size ?? 0;
}
