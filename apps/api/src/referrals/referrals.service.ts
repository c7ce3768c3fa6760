import { Injectable } from '@nestjs/common';
import {
  mayRemoveReferral,
  referralErrors,
  referralFieldErrors,
  referralLink,
  referralTopics,
  statusAfter,
  type NewReferral,
  type Referral,
  type ReferralChange,
  type ReferralPage,
  type ReferralQuery,
} from '@spotset/core/referrals';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { typedMembership } from '../accounts/find-membership.js';
import { Clock } from '../platform/clock.js';
import { readCursor, toPage } from '../platform/database/paging.js';
import { statement } from '../platform/database/statement.js';
import { found, Refusal } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { Settings } from '../platform/settings.js';
import { checkReferrer, type ReferralPair } from './check-referrer.js';
import { codeOf, ownerOfCode } from './referral-codes.js';
import { ReferralEntity } from './referral.entity.js';
import { findReferrals, viewReferral } from './referrals.queries.js';

const insertFirst = statement<{ id: string }>(`
  INSERT INTO referrals ("referrerId", "membershipId", status, "createdAt")
  VALUES ($1, $2, 'pending', $3) ON CONFLICT ("membershipId") DO NOTHING RETURNING id`);

@Injectable()
export class ReferralsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly live: LiveEvents,
    private readonly settings: Settings,
  ) {}

  async list(actor: Actor, { status, cursor, limit }: ReferralQuery): Promise<ReferralPage> {
    const { manager } = this.database;
    const referrerId = actor.role === 'admin' ? undefined : actor.id;
    const beforeSerial = readCursor(cursor, z.int32());
    const rows = await findReferrals(manager, {
      referrerId,
      status,
      beforeSerial,
      limit: limit + 1,
    });
    const { items, next } = toPage(rows, limit, ({ serial }) => serial);
    const page = { items: items.map(viewReferral), next };
    if (!referrerId) return page;

    const referralCode = await codeOf(manager, referrerId);
    return { ...page, referralCode, link: referralLink(this.settings.publicUrl, referralCode) };
  }

  enter({ memberNo, referralCode = '', referrerId }: NewReferral): Promise<Referral> {
    return this.database.transaction(async (tx) => {
      const pair = {
        membershipId: (await typedMembership(tx, memberNo)).id,
        referrerId: referrerId ?? (await ownerOfCode(tx, referralCode)),
      };
      await checkReferrer(tx, pair, referrerId ? 'referrerId' : 'referralCode');
      const id = await this.addUnlessReferred(tx, pair);
      if (!id) throw Refusal.onField('memberNo', referralFieldErrors.already_referred);
      return this.one(tx, id);
    });
  }

  /** The new referral's id, or nothing if the membership has one already. */
  async addUnlessReferred(
    tx: EntityManager,
    { referrerId, membershipId }: ReferralPair,
  ): Promise<string | undefined> {
    const [added] = await insertFirst(tx, referrerId, membershipId, this.clock.now());
    if (added) await this.tell(tx, referrerId);
    return added?.id;
  }

  /** Repeating a step changes nothing. */
  advance(id: string, { status, rewardLabel }: ReferralChange): Promise<Referral> {
    return this.database.transaction(async (tx) => {
      const before = await this.hold(tx, id);
      const after = { status, rewardLabel: (status === 'rewarded' && rewardLabel) || null };
      if (status === statusAfter(before.status)) {
        await tx.update(ReferralEntity, id, after);
        await this.tell(tx, before.referrerId);
      } else if (status !== before.status || after.rewardLabel !== before.rewardLabel) {
        throw new Refusal(referralErrors.referral_out_of_turn);
      }
      return this.one(tx, id);
    });
  }

  remove(id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { status, referrerId } = await this.hold(tx, id);
      if (!mayRemoveReferral(status)) throw new Refusal(referralErrors.referral_rewarded);
      await tx.delete(ReferralEntity, id);
      await this.tell(tx, referrerId);
    });
  }

  private async one(manager: EntityManager, id: string): Promise<Referral> {
    return viewReferral(found((await findReferrals(manager, { id }))[0]));
  }

  private async hold(tx: EntityManager, id: string): Promise<ReferralEntity> {
    const lock = { mode: 'pessimistic_write' } as const;
    return found(await tx.findOne(ReferralEntity, { where: { id }, lock }));
  }

  private async tell(tx: EntityManager, referrerId: string | null): Promise<void> {
    const event = { topic: referralTopics.changed };
    await this.live.publish(tx, { roles: ['admin'] }, event);
    if (referrerId) await this.live.publish(tx, { userIds: [referrerId] }, event);
  }
}
