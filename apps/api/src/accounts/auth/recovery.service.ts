import { Injectable } from '@nestjs/common';
import type { Forgot, ResetPassword, SignedIn } from '@spotset/core/accounts';
import { In } from 'typeorm';
import { statement } from '../../platform/database/statement.js';
import type { MembershipEntity } from '../membership.entity.js';
import { UserEntity } from '../user.entity.js';
import { AccountMails } from './account-mails.service.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { PasswordService } from './password.service.js';

/** A family shares an address; a list that gives hundreds the desk's must not flood it. */
const MOST_SHARING_AN_ADDRESS = 10;

const unclaimedWithEmail = statement<Pick<MembershipEntity, 'memberNo' | 'firstName'>>(`
  SELECT "memberNo", "firstName" FROM memberships m
  WHERE email = $1 AND NOT EXISTS (SELECT FROM users WHERE "membershipId" = m.id)
  LIMIT ${MOST_SHARING_AN_ADDRESS}`);

/** The way back in for someone who knows only her address. */
@Injectable()
export class RecoveryService {
  constructor(
    private readonly codes: OneTimeCodes,
    private readonly mails: AccountMails,
    private readonly passwords: PasswordService,
  ) {}

  /** Mails each person at that address her number and, if she has an account, a way back into it. */
  start({ email, language = 'en' }: Forgot): Promise<void> {
    return this.mails.limitedFor(email, async (tx) => {
      const users = await tx.find(UserEntity, {
        where: { email, active: true },
        relations: { membership: true },
        take: MOST_SHARING_AN_ADDRESS,
      });
      for (const user of users) {
        const recipient = { ...user, memberNo: user.membership?.memberNo };
        await this.mails.sendCode(tx, recipient, { purpose: 'reset', userId: user.id });
      }
      for (const { memberNo, firstName } of await unclaimedWithEmail(tx, email)) {
        await this.mails.sendNumber(tx, { email, firstName, language, memberNo });
      }
    });
  }

  async finishWithCode({ email, code: typed, password }: ResetPassword): Promise<SignedIn> {
    const among = { sentTo: email, purpose: In(['reset', 'invite']) };
    return this.passwords.reset(await this.codes.findByCode(among, typed), password);
  }
}
