import { Injectable } from '@nestjs/common';
import {
  accountErrors,
  accountFieldErrors,
  memberNoKey,
  type LogIn,
  type Magic,
  type SignedIn,
} from '@spotset/core/accounts';
import { DataSource, IsNull } from 'typeorm';
import { Refusal } from '../../platform/errors/refusal.js';
import { typedMembership } from '../find-membership.js';
import { UserEntity } from '../user.entity.js';
import { AccountMails } from './account-mails.service.js';
import { Attempts } from './attempts.service.js';
import type { OneTimeCodeEntity } from './one-time-code.entity.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { isPassword } from './passwords.js';
import { SignIns } from './sign-ins.service.js';
import { SignUpService } from './sign-up.service.js';

/** Families share addresses, so a member is her address and her number; staff are their address. */
interface Identity {
  email: string;
  memberNo?: string;
}

/** What rate limits count by. It is the same whether or not the account exists. */
function accountName({ email, memberNo }: Identity): string {
  return `${email} ${memberNoKey(memberNo ?? '')}`;
}

@Injectable()
export class LogInService {
  constructor(
    private readonly database: DataSource,
    private readonly attempts: Attempts,
    private readonly codes: OneTimeCodes,
    private readonly mails: AccountMails,
    private readonly signIns: SignIns,
    private readonly signUp: SignUpService,
  ) {}

  async withPassword({ password, ...identity }: LogIn): Promise<SignedIn> {
    const { email, memberNo } = identity;
    const { user: named } = await this.identify(identity);
    const user =
      named ?? (memberNo ? null : await this.database.manager.findOneBy(UserEntity, { email }));
    // A member's guesses count in one place, with her number or without it.
    const right = await this.attempts.tryPassword(user?.id ?? accountName(identity), () =>
      isPassword(user?.passwordHash, password),
    );
    if (!user || !right) throw new Refusal(accountErrors.wrong_credentials);
    if (!named) throw Refusal.onField('memberNo', accountFieldErrors.member_no_required);

    return this.database.transaction(async (tx) => {
      // A change of password that commits meanwhile must not leave this device signed in.
      const current = await tx.findOne(UserEntity, {
        where: { id: user.id },
        lock: { mode: 'for_no_key_update' },
      });
      if (current?.passwordHash !== user.passwordHash)
        throw new Refusal(accountErrors.wrong_credentials);
      return this.signIns.start(tx, current);
    });
  }

  /** Says nothing of whether the account exists. A member who has none yet gets the sign-up's mail. */
  async mailLink(request: Magic): Promise<void> {
    const { user, numberToClaim } = await this.identify(request);
    await this.attempts.countMail(accountName(request));
    if (numberToClaim) await this.signUp.start({ ...request, memberNo: numberToClaim });
    if (!user?.active) return;
    await this.database.transaction(async (tx) => {
      const facts = { userId: user.id, sentTo: user.email };
      await this.mails.sendCode(
        tx,
        user,
        await this.codes.issue(tx, { purpose: 'signin', ...facts }),
      );
    });
  }

  async withCode(request: Magic, typed: string): Promise<SignedIn> {
    const { user, numberToClaim } = await this.identify(request);
    if (numberToClaim)
      return this.signUp.finishWithCode({ ...request, memberNo: numberToClaim }, typed);
    if (!user) throw Refusal.onField('code', accountFieldErrors.code_wrong);
    return this.withLink(
      await this.codes.findByCode({ purpose: 'signin', userId: user.id }, typed),
    );
  }

  withLink(code: OneTimeCodeEntity): Promise<SignedIn> {
    return this.database.transaction(async (tx) =>
      this.signIns.start(tx, await this.codes.spendForUser(tx, code)),
    );
  }

  private async identify({
    email,
    memberNo,
  }: Identity): Promise<{ user: UserEntity | null; numberToClaim?: string }> {
    const { manager } = this.database;
    if (!memberNo) {
      return {
        user: await manager.findOneBy(UserEntity, { email, membershipId: IsNull() }),
      };
    }
    const membership = await typedMembership(manager, memberNo);
    const owner = await manager.findOneBy(UserEntity, { membershipId: membership.id });
    return {
      user: owner?.email === email ? owner : null,
      numberToClaim: !owner && membership.email === email ? memberNo : undefined,
    };
  }
}
