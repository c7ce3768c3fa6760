import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DAY } from '@spotset/core';
import { accountErrors, accountTopics, type SignedIn } from '@spotset/core/accounts';
import {
  DataSource,
  LessThan,
  MoreThan,
  Not,
  type EntityManager,
  type FindOptionsWhere,
} from 'typeorm';
import { Clock } from '../../platform/clock.js';
import { statement } from '../../platform/database/statement.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { Jobs } from '../../platform/jobs/jobs.service.js';
import { LiveEvents } from '../../platform/live/live-events.service.js';
import { AccessTokens } from '../access-tokens.js';
import { ErasedSignInEntity } from '../erased-sign-in.entity.js';
import { SignInEntity } from '../sign-in.entity.js';
import { viewUser } from '../user-view.js';
import { UserEntity } from '../user.entity.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { digest, randomToken, Secrets } from './secrets.service.js';

const IDLE_LIFETIME = 180 * DAY;

const stemOf = (refreshToken: string): string => refreshToken.replace(/\..*/s, '');

const eraseSignIns = statement(`
  WITH ended AS (DELETE FROM sign_ins WHERE "userId" = $1 RETURNING *)
  INSERT INTO erased_sign_ins ("tokenHash", "refreshedAt")
  SELECT unnest("tokenHashes"), "refreshedAt" FROM ended`);

/** Starts, refreshes and ends the sign-ins of devices. */
@Injectable()
export class SignIns {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly accessTokens: AccessTokens,
    private readonly secrets: Secrets,
    private readonly codes: OneTimeCodes,
    private readonly live: LiveEvents,
    jobs: Jobs,
  ) {
    jobs.repeat('end-idle-sign-ins', '23 3 * * *', () => this.endIdle());
  }

  async start(tx: EntityManager, user: UserEntity): Promise<SignedIn> {
    if (!user.active) throw new Refusal(accountErrors.account_deactivated);
    if (user.invited) {
      await tx.update(UserEntity, user.id, { invited: false });
      await this.live.publish(tx, { roles: ['admin'] }, { topic: accountTopics.staff });
    }
    const refreshToken = `${randomToken()}.${randomToken()}`;
    const signIn = {
      id: randomUUID(),
      userId: user.id,
      stemHash: digest(stemOf(refreshToken)),
      tokenHashes: [digest(refreshToken)],
      refreshedAt: this.clock.now(),
    };
    await tx.insert(SignInEntity, signIn);
    return this.answer(tx, signIn, refreshToken);
  }

  /**
   * A token always leads to the same next one, and works until that one is used, so an answer that
   * is lost or overtaken does no harm. An older token shows that a copy is about: the sign-in ends.
   */
  async refresh(token: string): Promise<SignedIn> {
    const signedIn = await this.database.transaction(async (tx) => {
      const signIn = await tx.findOne(SignInEntity, {
        where: { stemHash: digest(stemOf(token)), refreshedAt: MoreThan(this.idleSince()) },
        lock: { mode: 'for_no_key_update' },
      });
      if (!signIn) return null;
      if (!signIn.tokenHashes.includes(digest(token))) {
        await this.end(tx, { id: signIn.id });
        return null;
      }
      const next = `${stemOf(token)}.${this.secrets.derive('refresh', token)}`;
      await tx.update(SignInEntity, signIn.id, {
        tokenHashes: [digest(token), digest(next)],
        refreshedAt: this.clock.now(),
      });
      return this.answer(tx, signIn, next);
    });
    if (signedIn) return signedIn;
    const accountDeleted = await this.database.manager.existsBy(ErasedSignInEntity, {
      tokenHash: digest(token),
      refreshedAt: MoreThan(this.idleSince()),
    });
    const more = accountDeleted ? { details: { accountDeleted } } : {};
    throw new Refusal(accountErrors.refresh_refused, more);
  }

  async signOut(refreshToken: string): Promise<void> {
    await this.database.transaction((tx) =>
      this.end(tx, { stemHash: digest(stemOf(refreshToken)) }),
    );
  }

  /**
   * Also voids the codes that would start a new one. A device that is signed out gets no more
   * pushes; one that stays registers for them again.
   */
  async endAllOf(tx: EntityManager, userId: string, exceptId?: string): Promise<void> {
    await this.codes.voidFor(tx, { userId });
    await this.end(tx, exceptId ? { userId, id: Not(exceptId) } : { userId });
    await tx.update(UserEntity, userId, { pushTokens: [] });
    await this.live.publish(tx, { userIds: [userId] }, { topic: accountTopics.account });
  }

  /** For a deletion: each device learns of it from its next refresh, and erases its own copy. */
  async eraseAllOf(tx: EntityManager, userId: string): Promise<void> {
    await eraseSignIns(tx, userId);
    await this.live.disconnect(tx, [userId]);
  }

  async endIdle(): Promise<void> {
    const idle = { refreshedAt: LessThan(this.idleSince()) };
    await this.end(this.database.manager, idle);
    await this.database.manager.delete(ErasedSignInEntity, idle);
  }

  private async end(tx: EntityManager, where: FindOptionsWhere<SignInEntity>): Promise<void> {
    const { raw } = await tx
      .createQueryBuilder()
      .delete()
      .from(SignInEntity)
      .where(where)
      .returning('id')
      .execute();
    await this.live.disconnect(
      tx,
      (raw as Pick<SignInEntity, 'id'>[]).map(({ id }) => id),
    );
  }

  private async answer(
    tx: EntityManager,
    signIn: SignInEntity,
    refreshToken: string,
  ): Promise<SignedIn> {
    return {
      accessToken: this.accessTokens.sign(signIn.id, this.clock.now()),
      refreshToken,
      user: await viewUser(tx, signIn.userId, this.clock.timeZone),
    };
  }

  private idleSince(): Date {
    return new Date(this.clock.now().getTime() - IDLE_LIFETIME);
  }
}
