import { cardErrors, MAX_OFFERS_A_PARTNER, type OfferInput } from '@spotset/core/card';
import type { EntityManager } from 'typeorm';
import { Refusal } from '../../platform/errors/refusal.js';
import { OfferEntity } from './offer.entity.js';

/** The caller holds the partner's lock. */
export async function addOffer(
  tx: EntityManager,
  partnerId: string,
  offer: OfferInput,
): Promise<void> {
  if ((await tx.countBy(OfferEntity, { partnerId, removed: false })) >= MAX_OFFERS_A_PARTNER) {
    throw new Refusal(cardErrors.too_many_offers, { details: { max: MAX_OFFERS_A_PARTNER } });
  }
  await tx.insert(OfferEntity, { ...offer, partnerId });
}
