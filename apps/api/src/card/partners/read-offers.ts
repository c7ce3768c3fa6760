import type { Offer } from '@spotset/core/card';
import type { EntityManager } from 'typeorm';
import { statement } from '../../platform/database/statement.js';

const readRows = statement<Omit<Offer, 'usedAt'> & { partnerId: string; usedAt: Date[] }>(`
  SELECT id, "partnerId", title, terms, "startsOn", "endsOn", "limitPer", "limitCount",
    array(SELECT "redeemedAt" FROM redemptions
          WHERE "membershipId" = (SELECT "membershipId" FROM users WHERE id = $2)
            AND "offerId" = offers.id
          ORDER BY "redeemedAt" DESC LIMIT offers."limitCount") AS "usedAt"
  FROM offers WHERE "partnerId" = ANY($1) AND NOT removed ORDER BY position`);

/** These partners' offers, by partner, each with the latest uses on this member's membership. */
export async function readOffers(
  tx: EntityManager,
  partnerIds: string[],
  userId: string | null,
): Promise<Map<string, Offer[]>> {
  const offers = new Map<string, Offer[]>(partnerIds.map((id) => [id, []]));
  for (const { partnerId, usedAt, ...offer } of await readRows(tx, partnerIds, userId)) {
    offers.get(partnerId)?.push({ ...offer, usedAt: usedAt.map((at) => at.toISOString()) });
  }
  return offers;
}

export async function offersOf(
  tx: EntityManager,
  partnerId: string,
  userId: string | null = null,
): Promise<Offer[]> {
  return (await readOffers(tx, [partnerId], userId)).get(partnerId) ?? [];
}
