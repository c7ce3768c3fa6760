import { Injectable } from '@nestjs/common';
import { referralFieldErrors } from '@spotset/core/referrals';
import type { EntityManager } from 'typeorm';
import type { ReferralHook, ReferredSignUp } from '../accounts/sign-up-referrals.service.js';
import { Refusal } from '../platform/errors/refusal.js';
import { ownerOfCode } from './referral-codes.js';
import { ReferralEntity } from './referral.entity.js';
import { ReferralsService } from './referrals.service.js';

/** A code goes with its account, so whoever signs up has none of her own to give. */
@Injectable()
export class ReferredSignUps implements ReferralHook {
  constructor(private readonly referrals: ReferralsService) {}

  /** The desk may have entered this very referral already, which is no reason to stop her. */
  async check(manager: EntityManager, { referralCode, membership }: ReferredSignUp): Promise<void> {
    const referrerId = await ownerOfCode(manager, referralCode);
    const standing = await manager.findOneBy(ReferralEntity, { membershipId: membership.id });
    if (standing && standing.referrerId !== referrerId)
      throw Refusal.onField('referralCode', referralFieldErrors.referral_code_too_late);
  }

  /** A referral entered since the check stands, and she still gets her account. */
  async record(tx: EntityManager, { referralCode, membership }: ReferredSignUp): Promise<void> {
    const referrerId = await ownerOfCode(tx, referralCode);
    await this.referrals.addUnlessReferred(tx, { referrerId, membershipId: membership.id });
  }
}
