import { Injectable } from '@nestjs/common';
import { dateInZone, MINUTE } from '@spotset/core';
import { membershipCovers } from '@spotset/core/accounts';
import {
  cardTopics,
  offerAvailability,
  tillName,
  type Offer,
  type OfferAvailability,
  type Redemption,
} from '@spotset/core/card';
import { DataSource, MoreThan, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.js';
import { statement } from '../../platform/database/statement.js';
import { LiveEvents } from '../../platform/live/live-events.service.js';
import { Holders, type Holder } from '../holders.service.js';
import { offersOf } from '../partners/read-offers.js';
import { RedemptionEntity } from '../redemptions/redemption.entity.js';
import type { TillPartner } from './till-access.service.js';

export type TillOffer = Offer & { availability: OfferAvailability };

/** All that a till may learn from a card. */
export type CardCheck =
  | { verdict: 'unknown' | 'expired' }
  | { verdict: 'valid'; name: string; offers: TillOffer[]; redeemed?: RedemptionEntity };

export interface RedeemRequest {
  id: string;
  offerId: string;
}

/** A page that is reloaded later must not look like a fresh redemption. */
const CONFIRMED_FOR = 5 * MINUTE;

const lockHerRedemptions = statement(
  `SELECT pg_advisory_xact_lock(hashtextextended('redemptions ' || $1, 0))`,
);

/** Checks cards and redeems offers for a partner's till. */
@Injectable()
export class TillService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly live: LiveEvents,
    private readonly holders: Holders,
  ) {}

  /** Changes nothing. `redemptionId` is confirmed only if it is hers and this partner's. */
  async check(cardToken: string, partner?: TillPartner, redemptionId?: string): Promise<CardCheck> {
    const { manager } = this.database;
    const holder = await this.holders.showing(manager, cardToken);
    if (!holder) return { verdict: 'unknown' };
    if (!membershipCovers(holder.validUntil, this.clock.today())) return { verdict: 'expired' };

    const now = this.clock.now();
    const offers = await this.offersFor(manager, holder, partner, now);
    const redeemedAt = MoreThan(new Date(now.getTime() - CONFIRMED_FOR));
    const named =
      redemptionId &&
      (await manager.findOneBy(RedemptionEntity, {
        id: redemptionId,
        userId: holder.userId,
        redeemedAt,
      }));
    const redeemed = named && offers.some(({ id }) => id === named.offerId) ? named : undefined;
    return { verdict: 'valid', name: tillName(holder), offers, redeemed };
  }

  /** Says whether the redemption stands. The same request sent again changes nothing. */
  redeem(
    cardToken: string,
    partner: TillPartner,
    { id, offerId }: RedeemRequest,
  ): Promise<boolean> {
    return this.database.transaction(async (tx) => {
      const holder = await this.holders.showing(tx, cardToken);
      if (!holder) return false;
      const { userId, membershipId } = holder;
      await lockHerRedemptions(tx, userId);

      const now = this.clock.now();
      const offer = (await this.offersFor(tx, holder, partner, now)).find(
        (each) => each.id === offerId,
      );
      if (!offer) return false;
      const earlier = await tx.findOneBy(RedemptionEntity, { id });
      if (earlier) return earlier.userId === userId && earlier.offerId === offerId;
      if (offer.availability.status !== 'available') return false;

      const use = { id, offerId, offerTitle: offer.title };
      await tx.insert(RedemptionEntity, {
        ...use,
        userId,
        membershipId,
        redeemedAt: now,
        date: dateInZone(now, this.clock.timeZone),
      });
      const data: Redemption = {
        ...use,
        partnerId: partner.id,
        partnerName: partner.name,
        redeemedAt: now.toISOString(),
      };
      await this.live.publish(tx, { userIds: [userId] }, { topic: cardTopics.redeemed, data });
      return true;
    });
  }

  private async offersFor(
    tx: EntityManager,
    { userId, validUntil }: Holder,
    partner: TillPartner | undefined,
    now: Date,
  ): Promise<TillOffer[]> {
    if (!partner?.active) return [];
    const { timeZone } = this.clock;
    const moment = { validUntil, today: dateInZone(now, timeZone), timeZone };
    return (await offersOf(tx, partner.id, userId))
      .map((offer) => ({ ...offer, availability: offerAvailability(offer, moment) }))
      .filter(({ availability }) => availability.status !== 'ended');
  }
}
