import { Injectable } from '@nestjs/common';
import {
  accountFieldErrors,
  type Forgot,
  type PasswordChange,
  type ResetPassword,
  type SignedIn,
} from '@spotset/core/accounts';
import { DataSource, In, type EntityManager } from 'typeorm';
import { statement } from '../../platform/database/statement.js';
import { found, Refusal } from '../../platform/errors/refusal.js';
import type { Actor } from '../../platform/http/access.js';
import type { MembershipEntity } from '../membership.entity.js';
import { UserEntity } from '../user.entity.js';
import { AccountMails } from './account-mails.service.js';
import { Attempts } from './attempts.service.js';
import type { OneTimeCodeEntity } from './one-time-code.entity.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { hashPassword, isPassword } from './passwords.js';
import { SignIns } from './sign-ins.service.js';

/** A family shares an address; a list that gives hundreds the desk's must not flood it. */
const MOST_SHARING_AN_ADDRESS = 10;

const required = { code: 'required', message: 'A password is needed.' };

const unclaimedWithEmail = statement<Pick<MembershipEntity, 'memberNo' | 'firstName'>>(`
  SELECT "memberNo", "firstName" FROM memberships m
  WHERE email = $1 AND NOT EXISTS (SELECT FROM users WHERE "membershipId" = m.id)
  LIMIT ${MOST_SHARING_AN_ADDRESS}`);

@Injectable()
export class PasswordService {
  constructor(
    private readonly database: DataSource,
    private readonly attempts: Attempts,
    private readonly codes: OneTimeCodes,
    private readonly mails: AccountMails,
    private readonly signIns: SignIns,
  ) {}

  /** Mails each person at that address her number and, if she has an account, a way back into it. */
  async forgot({ email, language = 'en' }: Forgot): Promise<void> {
    await this.attempts.countMail(email);
    await this.database.transaction(async (tx) => {
      const users = await tx.find(UserEntity, {
        where: { email, active: true },
        relations: { membership: true },
        take: MOST_SHARING_AN_ADDRESS,
      });
      for (const user of users) {
        const issued = await this.codes.issue(tx, {
          purpose: 'reset',
          userId: user.id,
          sentTo: email,
        });
        await this.mails.sendCode(tx, user, issued, user.membership?.memberNo);
      }
      for (const { memberNo, firstName } of await unclaimedWithEmail(tx, email)) {
        await this.mails.sendNumber(tx, { email, firstName, language }, memberNo);
      }
    });
  }

  async resetWithCode({ email, code: typed, password }: ResetPassword): Promise<SignedIn> {
    const code = await this.codes.findByCode(
      { sentTo: email, purpose: In(['reset', 'invite']) },
      typed,
    );
    return this.resetWithLink(code, password);
  }

  async resetWithLink(code: OneTimeCodeEntity, password: string | undefined): Promise<SignedIn> {
    if (!password) throw Refusal.onField('password', required);
    const passwordHash = await hashPassword(password);
    const signedIn = await this.database.transaction(async (tx) => {
      const user = await this.codes.spendForUser(tx, code);
      await this.replace(tx, user.id, passwordHash);
      return this.signIns.start(tx, user);
    });
    await this.attempts.forgivePasswords(signedIn.user.id);
    return signedIn;
  }

  async change(actor: Actor, { currentPassword, password }: PasswordChange): Promise<void> {
    await this.confirm(actor, currentPassword);
    const passwordHash = await hashPassword(password);
    await this.database.transaction((tx) =>
      this.replace(tx, actor.id, passwordHash, actor.signInId),
    );
  }

  /** Before a step that cannot be undone: a phone left unlocked is not enough. */
  async confirm({ id }: Actor, given: string | undefined): Promise<void> {
    const { passwordHash } = found(await this.database.manager.findOneBy(UserEntity, { id }));
    if (!passwordHash) return;
    if (!given) throw Refusal.onField('currentPassword', required);
    if (!(await this.attempts.tryPassword(id, () => isPassword(passwordHash, given)))) {
      throw Refusal.onField('currentPassword', accountFieldErrors.password_wrong);
    }
  }

  private async replace(
    tx: EntityManager,
    userId: string,
    passwordHash: string,
    keptSignInId?: string,
  ): Promise<void> {
    await tx.update(UserEntity, userId, { passwordHash });
    await this.codes.voidFor(tx, { userId });
    await this.signIns.endAllOf(tx, userId, keptSignInId);
  }
}
