import { Injectable } from '@nestjs/common';
import {
  accountErrors,
  accountFieldErrors,
  accountTopics,
  type SignedIn,
  type SignUp,
  type SignUpStarted,
} from '@spotset/core/accounts';
import { DataSource, type EntityManager } from 'typeorm';
import { Clock } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { LiveEvents } from '../../platform/live/live-events.service.js';
import { typedMembership } from '../find-membership.js';
import { MembershipEntity } from '../membership.entity.js';
import { SignUpReferrals } from '../sign-up-referrals.service.js';
import { UserEntity } from '../user.entity.js';
import { AccountMails } from './account-mails.service.js';
import type { OneTimeCodeEntity } from './one-time-code.entity.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { hashPassword } from './passwords.js';
import { SignIns } from './sign-ins.service.js';

type AccountFacts = Omit<SignUp, 'memberNo' | 'code'>;

/** Enough for its owner to recognise, and of no use to someone who guessed the number. */
function masked(email: string): string {
  return email.replace(/^(.).*@(.).*(\.[^.]+)$/, '$1•••@$2•••$3');
}

/**
 * Claims a membership. Anyone can start that, so nothing that gives access is kept from the first
 * step: the address and password are those of whoever shows the code or the link.
 */
@Injectable()
export class SignUpService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly codes: OneTimeCodes,
    private readonly mails: AccountMails,
    private readonly signIns: SignIns,
    private readonly referrals: SignUpReferrals,
    private readonly live: LiveEvents,
  ) {}

  async start({ memberNo, referralCode, language = 'en' }: SignUp): Promise<SignUpStarted> {
    const membership = await this.unclaimed(memberNo);
    if (referralCode)
      await this.referrals.check(this.database.manager, { referralCode, membership });
    const { id: membershipId, email, firstName } = membership;
    if (!email) return { sentTo: null };

    const facts = { purpose: 'signup', membershipId, language, referralCode } as const;
    await this.mails.limitedFor(membershipId, (tx) =>
      this.mails.sendCode(tx, { email, firstName, language }, facts),
    );
    return { sentTo: masked(email) };
  }

  async finishWithCode({ memberNo, ...facts }: SignUp, typed: string): Promise<SignedIn> {
    const membership = await this.unclaimed(memberNo);
    const code = await this.codes.findByCode({ membershipId: membership.id }, typed);
    return this.claim(membership, code, facts);
  }

  async finishWithLink(code: OneTimeCodeEntity, password: string | undefined): Promise<SignedIn> {
    const { membershipId: id, sentTo, language, referralCode } = code;
    const membership = id && (await this.database.manager.findOneBy(MembershipEntity, { id }));
    if (!membership || !sentTo) throw new Refusal(accountErrors.link_expired);
    return this.claim(membership, code, {
      email: sentTo,
      password,
      language: language ?? undefined,
      referralCode: referralCode ?? undefined,
    });
  }

  private async unclaimed(memberNo: string): Promise<MembershipEntity> {
    const membership = await typedMembership(this.database.manager, memberNo);
    await this.refuseClaimed(this.database.manager, membership);
    return membership;
  }

  private async refuseClaimed(manager: EntityManager, membership: MembershipEntity): Promise<void> {
    if (await manager.existsBy(UserEntity, { membershipId: membership.id })) {
      throw Refusal.onField('memberNo', accountFieldErrors.member_no_claimed);
    }
  }

  private async claim(
    membership: MembershipEntity,
    code: OneTimeCodeEntity,
    facts: AccountFacts,
  ): Promise<SignedIn> {
    const { email, password, language, referralCode } = facts;
    const passwordHash = password ? await hashPassword(password) : null;
    return this.database.transaction(async (tx) => {
      await this.codes.spend(tx, code);
      await this.refuseClaimed(tx, membership);
      const user = await tx.save(
        tx.create(UserEntity, {
          role: 'member',
          membershipId: membership.id,
          firstName: membership.firstName,
          lastName: membership.lastName,
          email,
          passwordHash,
          language,
          createdAt: this.clock.now(),
        }),
      );
      if (referralCode)
        await this.referrals.record(tx, { referralCode, membership, userId: user.id });
      await this.live.publish(
        tx,
        { roles: ['coach', 'admin'] },
        { topic: accountTopics.memberships },
      );
      return this.signIns.start(tx, user);
    });
  }
}
