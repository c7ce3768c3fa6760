import { Injectable } from '@nestjs/common';
import { shiftDate } from '@spotset/core';
import { cardTopics, tokenDates, tokenOn, type Card, type DayToken } from '@spotset/core/card';
import { DataSource, LessThan } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import type { Actor } from '../platform/http/access.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { Settings } from '../platform/settings.js';
import { CardTokenEntity } from './card-token.entity.js';
import { Holders } from './holders.service.js';
import { randomToken } from './random-token.js';

const readTokens = statement<DayToken>(`
  SELECT date, "cardToken" FROM card_tokens WHERE "userId" = $1 AND date = ANY($2) ORDER BY date`);

const addMissingTokens = statement(`
  INSERT INTO card_tokens ("userId", date, "cardToken")
  SELECT $1, * FROM unnest($2::date[], $3::text[])
  ON CONFLICT ("userId", date) DO NOTHING`);

/** Gives out a member's tokens, and voids them. */
@Injectable()
export class CardsService {
  constructor(
    private readonly database: DataSource,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly live: LiveEvents,
    private readonly holders: Holders,
  ) {}

  async cardOf({ id: userId, membershipValidUntil: validUntil }: Actor): Promise<Card> {
    const { manager } = this.database;
    const today = this.clock.today();
    const dates = tokenDates(validUntil, today);

    let tokens = await readTokens(manager, userId, dates);
    if (tokens.length < dates.length) {
      await manager.delete(CardTokenEntity, { userId, date: LessThan(shiftDate(today, -1)) });
      await addMissingTokens(manager, userId, dates, dates.map(randomToken));
      tokens = await readTokens(manager, userId, dates);
    }
    return {
      cardToken: tokenOn(tokens, today),
      validUntil,
      tokens,
      publicUrl: this.settings.publicUrl,
    };
  }

  async resetOwn(actor: Actor): Promise<Card> {
    await this.reset(actor.id);
    return this.cardOf(actor);
  }

  reset(userId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await this.holders.withId(tx, userId);
      await tx.delete(CardTokenEntity, { userId });
      await this.live.publish(tx, { userIds: [userId] }, { topic: cardTopics.reset });
    });
  }
}
