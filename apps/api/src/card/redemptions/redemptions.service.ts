import { Injectable } from '@nestjs/common';
import { idSchema, instantSchema, type Page, type PageQuery } from '@spotset/core';
import type { Redemption } from '@spotset/core/card';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { PersonalData } from '../../accounts/personal-data.service.js';
import { Clock } from '../../platform/clock.js';
import { readCursor, toPage } from '../../platform/database/paging.js';
import { statement } from '../../platform/database/statement.js';

const cursorSchema = z.tuple([instantSchema, idSchema]);

const readRows = statement<Omit<Redemption, 'redeemedAt'> & { redeemedAt: Date }>(`
  SELECT r.id, r."offerId", r."offerTitle", r."redeemedAt", o."partnerId", p.name AS "partnerName"
  FROM redemptions r JOIN offers o ON o.id = r."offerId" JOIN partners p ON p.id = o."partnerId"
  WHERE r."userId" = $1 AND ($3::timestamptz IS NULL OR (r."redeemedAt", r.id) < ($3, $4::uuid))
  ORDER BY r."redeemedAt" DESC, r.id DESC LIMIT $2`);

/** Of a deleted account's uses, the membership keeps only those that a limit can still count. */
const detachUncounted = statement(`
  UPDATE redemptions r SET "membershipId" = NULL FROM offers o
  WHERE r."userId" = $1 AND o.id = r."offerId"
    AND (o.removed OR o."endsOn" < $2::date OR o."limitPer" IS NULL
      OR (o."limitPer" <> 'ever' AND r.date < $2::date - 31))`);

async function readRedemptions(
  tx: EntityManager,
  userId: string,
  limit?: number,
  before?: [string, string],
): Promise<Redemption[]> {
  const rows = await readRows(tx, userId, limit, before && new Date(before[0]), before?.[1]);
  return rows.map((row) => ({ ...row, redeemedAt: row.redeemedAt.toISOString() }));
}

/** The offers that a member has used. */
@Injectable()
export class RedemptionsService {
  constructor(
    private readonly database: DataSource,
    clock: Clock,
    personalData: PersonalData,
  ) {
    personalData.register('redemptions', {
      export: readRedemptions,
      erase: async (tx, userId) => void (await detachUncounted(tx, userId, clock.today())),
    });
  }

  async list(userId: string, { cursor, limit }: PageQuery): Promise<Page<Redemption>> {
    const before = readCursor(cursor, cursorSchema);
    const rows = await readRedemptions(this.database.manager, userId, limit + 1, before);
    return toPage(rows, limit, ({ redeemedAt, id }) => [redeemedAt, id]);
  }
}
