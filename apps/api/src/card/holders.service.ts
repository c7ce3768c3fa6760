import { Injectable } from '@nestjs/common';
import type { CalendarDate } from '@spotset/core';
import { isTokenCurrent, readCardToken, type CardHolder } from '@spotset/core/card';
import type { EntityManager } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { found } from '../platform/errors/refusal.js';

export type Holder = Omit<CardHolder, 'bookings'> & { membershipId: string };

const HOLDERS = `
  SELECT u.id AS "userId", u."membershipId", u."firstName", u."lastName", m."memberNo", m."validUntil"
  FROM users u JOIN memberships m ON m.id = u."membershipId" AND u.active`;

const readById = statement<Holder>(`${HOLDERS} WHERE u.id = $1`);
const readByToken = statement<Holder & { date: CalendarDate }>(`
  SELECT holder.*, date FROM card_tokens JOIN (${HOLDERS}) holder USING ("userId")
  WHERE "cardToken" = $1`);

/** Finds whose card it is. Her validity is read afresh each time: no token carries it. */
@Injectable()
export class Holders {
  constructor(private readonly clock: Clock) {}

  async withId(tx: EntityManager, userId: string): Promise<Holder> {
    const [holder] = await readById(tx, userId);
    return found(holder);
  }

  /** Null unless the text is, or ends in, a token that is good right now. */
  async showing(tx: EntityManager, scanned: string): Promise<Holder | null> {
    const token = readCardToken(scanned);
    const [row] = token ? await readByToken(tx, token) : [];
    if (!row) return null;
    const { date, ...holder } = row;
    return isTokenCurrent(date, this.clock.now(), this.clock.timeZone) ? holder : null;
  }
}
