import type { CalendarDate } from '@spotset/core';
import type { EntityManager } from 'typeorm';
import { statement } from '../platform/database/statement.js';

// As JSON, since pg reads a long array slowly enough to hold up other requests.
const read = statement<{ ids: string[] | null }>(`
  SELECT json_agg(u.id) AS ids FROM users u JOIN memberships m ON m.id = u."membershipId"
  WHERE u.active AND m."validUntil" >= $1`);

/** Whom news for the whole club alerts: every member with an account and a valid membership. */
export async function everyMember(manager: EntityManager, today: CalendarDate): Promise<string[]> {
  return (await read(manager, today))[0]?.ids ?? [];
}
