import { Injectable } from '@nestjs/common';
import { commonErrors, DAY, HOUR, MINUTE, SECOND } from '@spotset/core';
import { DataSource, LessThan } from 'typeorm';
import { Clock } from '../../platform/clock.js';
import { statement } from '../../platform/database/statement.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { Jobs } from '../../platform/jobs/jobs.service.js';
import { AttemptCountEntity } from './attempt-count.entity.js';
import { digest } from './secrets.service.js';

const limits = {
  password: { most: 10, period: 15 * MINUTE },
  mail: { most: 5, period: 15 * MINUTE },
  dailyMail: { most: 20, period: DAY },
  numberGuess: { most: 100, period: HOUR },
};
type Limit = keyof typeof limits;

const countAttempt = statement<AttemptCountEntity>(`
  INSERT INTO attempt_counts AS a (key, count, "endsAt") VALUES ($1, 1, $3)
  ON CONFLICT (key) DO UPDATE SET
    count = CASE WHEN a."endsAt" > $2 THEN a.count + 1 ELSE 1 END,
    "endsAt" = CASE WHEN a."endsAt" > $2 THEN a."endsAt" ELSE $3 END
  RETURNING *`);

const keyOf = (limit: Limit, who: string): string => digest(`${limit} ${who}`);

/**
 * Rate limits, counted in the database so that they hold across servers. Call it outside any
 * transaction: a refused try must stay counted.
 */
@Injectable()
export class Attempts {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.repeat('forget-attempts', '7 * * * *', () =>
      database.manager.delete(AttemptCountEntity, { endsAt: LessThan(clock.now()) }),
    );
  }

  /** Each mail allows a few guesses at its code, so this bounds guessing as well as mail. */
  async countMail(account: string): Promise<void> {
    await this.count('mail', account);
    await this.count('dailyMail', account);
  }

  countNumberGuess(network: string): Promise<void> {
    return this.count('numberGuess', network);
  }

  /** Counts before it checks, so that guesses made at once cannot pass the limit. */
  async tryPassword<Result>(account: string, check: () => Promise<Result>): Promise<Result> {
    await this.count('password', account);
    const result = await check();
    if (result) await this.forgivePasswords(account);
    return result;
  }

  async forgivePasswords(account: string): Promise<void> {
    await this.database.manager.delete(AttemptCountEntity, { key: keyOf('password', account) });
  }

  private async count(limit: Limit, who: string): Promise<void> {
    const { most, period } = limits[limit];
    const now = this.clock.now();
    const endsAt = new Date(now.getTime() + period);
    const [counted] = await countAttempt(this.database.manager, keyOf(limit, who), now, endsAt);
    if (counted && counted.count > most) {
      const retryAfterSeconds = Math.ceil((counted.endsAt.getTime() - now.getTime()) / SECOND);
      throw new Refusal(commonErrors.rate_limited, { details: { retryAfterSeconds } });
    }
  }
}
