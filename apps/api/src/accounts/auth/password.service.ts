import { Injectable } from '@nestjs/common';
import {
  accountErrors,
  accountFieldErrors,
  type LogIn,
  type PasswordChange,
  type SignedIn,
} from '@spotset/core/accounts';
import { DataSource, type EntityManager } from 'typeorm';
import { found, Refusal } from '../../platform/errors/refusal.js';
import type { Actor } from '../../platform/http/access.js';
import { UserEntity } from '../user.entity.js';
import { Attempts } from './attempts.service.js';
import { accountName, identify } from './identify.js';
import type { OneTimeCodeEntity } from './one-time-code.entity.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { hashPassword, isPassword } from './passwords.js';
import { SignIns } from './sign-ins.service.js';

const required = { code: 'required', message: 'A password is needed.' };

/** Checks and replaces passwords. */
@Injectable()
export class PasswordService {
  constructor(
    private readonly database: DataSource,
    private readonly attempts: Attempts,
    private readonly codes: OneTimeCodes,
    private readonly signIns: SignIns,
  ) {}

  async logIn({ password, ...identity }: LogIn): Promise<SignedIn> {
    const { manager } = this.database;
    const { email, memberNo } = identity;
    const { user: named } = await identify(manager, identity);
    const user = named ?? (memberNo ? null : await manager.findOneBy(UserEntity, { email }));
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

  /** Spends the code of a reset or an invitation, and signs her in. */
  async reset(code: OneTimeCodeEntity, password: string | undefined): Promise<SignedIn> {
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
    await this.signIns.endAllOf(tx, userId, keptSignInId);
  }
}
