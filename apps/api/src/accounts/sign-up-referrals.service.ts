import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { MembershipEntity } from './membership.entity.js';

export interface ReferredSignUp {
  /** As she typed it, trimmed. */
  referralCode: string;
  membership: MembershipEntity;
}

export interface ReferralHook {
  /** Runs before the sign-up's code is mailed. Throw a refusal on the field `referralCode` here. */
  check(manager: EntityManager, signUp: ReferredSignUp): Promise<void>;
  /** Runs in the transaction that makes the account. Throwing undoes the sign-up. */
  record(tx: EntityManager, signUp: ReferredSignUp & { userId: string }): Promise<void>;
}

/** Hands a referral code given at sign-up to the subject that knows what it means. */
@Injectable()
export class SignUpReferrals implements ReferralHook {
  private hook?: ReferralHook;

  register(hook: ReferralHook): void {
    this.hook = hook;
  }

  async check(manager: EntityManager, signUp: ReferredSignUp): Promise<void> {
    await this.hook?.check(manager, signUp);
  }

  async record(tx: EntityManager, signUp: ReferredSignUp & { userId: string }): Promise<void> {
    await this.hook?.record(tx, signUp);
  }
}
