import { Injectable } from '@nestjs/common';
import { DAY, MINUTE } from '@spotset/core';
import { accountErrors, accountFieldErrors, type MailedLink } from '@spotset/core/accounts';
import { DataSource, LessThan, MoreThan, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { Clock } from '../../platform/clock.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { Jobs } from '../../platform/jobs/jobs.service.js';
import { UserEntity } from '../user.entity.js';
import { OneTimeCodeEntity } from './one-time-code.entity.js';
import { digest, randomCode, randomToken, Secrets } from './secrets.service.js';

export const codeLifetimes = { mailed: 15 * MINUTE, desk: DAY, invitation: 7 * DAY };
const TRIES = 5;

interface IssuedCode extends MailedLink {
  code: string;
  expiresAt: Date;
}

export type CodeFacts = Pick<OneTimeCodeEntity, 'purpose' | 'sentTo'> &
  Partial<Pick<OneTimeCodeEntity, 'membershipId' | 'userId' | 'language' | 'referralCode'>>;

function lifetimeOf({ purpose, sentTo }: CodeFacts): number {
  if (purpose === 'invite') return codeLifetimes.invitation;
  return sentTo ? codeLifetimes.mailed : codeLifetimes.desk;
}

@Injectable()
export class OneTimeCodes {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly secrets: Secrets,
    jobs: Jobs,
  ) {
    jobs.repeat('forget-expired-codes', '11 * * * *', () =>
      database.manager.delete(OneTimeCodeEntity, { expiresAt: LessThan(clock.now()) }),
    );
  }

  /** Earlier codes stay good: mail is slow at times, and the first to arrive is the one she types. */
  async issue(tx: EntityManager, facts: CodeFacts): Promise<IssuedCode> {
    const [code, token] = [randomCode(), randomToken()];
    const expiresAt = new Date(this.clock.now().getTime() + lifetimeOf(facts));
    await tx.insert(OneTimeCodeEntity, {
      ...facts,
      codeHash: this.secrets.derive('code', code),
      tokenHash: digest(token),
      triesLeft: TRIES,
      expiresAt,
    });
    return { purpose: facts.purpose, code, token, expiresAt };
  }

  /** Costs each of these codes a try, so call it outside any transaction. */
  async findByCode(
    among: FindOptionsWhere<OneTimeCodeEntity>,
    typed: string,
  ): Promise<OneTimeCodeEntity> {
    const { raw } = await this.database
      .createQueryBuilder()
      .update(OneTimeCodeEntity, { triesLeft: () => '"triesLeft" - 1' })
      .where({ ...among, triesLeft: MoreThan(0), expiresAt: MoreThan(this.clock.now()) })
      .returning('*')
      .execute();
    const tried = raw as OneTimeCodeEntity[];
    const typedHash = this.secrets.derive('code', typed);
    const match = tried.find((code) => code.codeHash === typedHash);
    if (match) return match;
    // For an account's code, telling the two apart would show that the account exists.
    const expired = among.membershipId && tried.every((code) => code.triesLeft === 0);
    throw Refusal.onField('code', accountFieldErrors[expired ? 'code_expired' : 'code_wrong']);
  }

  async findByLink(token: string): Promise<OneTimeCodeEntity> {
    const code = await this.database.manager.findOneBy(OneTimeCodeEntity, {
      tokenHash: digest(token),
      expiresAt: MoreThan(this.clock.now()),
    });
    if (!code) throw new Refusal(accountErrors.link_expired);
    return code;
  }

  /** Also spends the others that were asked for to the same end. Of two calls at once, one wins. */
  async spend(
    tx: EntityManager,
    { purpose, membershipId, userId }: OneTimeCodeEntity,
  ): Promise<void> {
    const { affected } = await tx.delete(OneTimeCodeEntity, {
      purpose,
      ...(userId ? { userId } : { membershipId }),
    });
    if (!affected) throw new Refusal(accountErrors.link_expired);
  }

  /** Spends an account's code, and answers that account, locked. */
  async spendForUser(tx: EntityManager, code: OneTimeCodeEntity): Promise<UserEntity> {
    const lock = { mode: 'for_no_key_update' } as const;
    const user =
      code.userId && (await tx.findOne(UserEntity, { where: { id: code.userId }, lock }));
    if (!user) throw new Refusal(accountErrors.link_expired);
    await this.spend(tx, code);
    return user;
  }

  async voidFor(tx: EntityManager, where: FindOptionsWhere<OneTimeCodeEntity>): Promise<void> {
    await tx.delete(OneTimeCodeEntity, where);
  }
}
