import { Injectable } from '@nestjs/common';
import { DAY } from '@spotset/core';
import { FIGURES_DAYS, type Correspondent, type DeskFigures } from '@spotset/core/contact';
import { DataSource } from 'typeorm';
import { upcomingBookings } from '../../classes/booking.queries.js';
import { withChances } from '../../classes/chance.queries.js';
import { Clock } from '../../platform/clock.js';
import { statement } from '../../platform/database/statement.js';
import { found } from '../../platform/errors/refusal.js';
import type { Actor } from '../../platform/http/access.js';
import { findMember } from '../find-member.js';
import { findThread } from '../thread-access.js';

const BOOKINGS_SHOWN = 3;

const readFigures = statement<Omit<DeskFigures, 'waitingSince'> & { waitingSince: Date | null }>(`
  SELECT * FROM
    (SELECT count(*)::int AS open, min("waitingSince") AS "waitingSince"
      FROM threads WHERE status = 'open') waiting,
    (SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY "firstReplySec") AS "medianFirstReplySec",
        avg(helped::int)::float8 AS "helpedShare"
      FROM threads WHERE "createdAt" BETWEEN $1 AND $2) recent`);

/** What the desk sees around its threads. */
@Injectable()
export class MessageDesk {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  async figures(): Promise<DeskFigures> {
    const now = this.clock.now();
    const since = new Date(now.getTime() - FIGURES_DAYS * DAY);
    const figures = found((await readFigures(this.database.manager, since, now))[0]);
    return { ...figures, waitingSince: figures.waitingSince?.toISOString() ?? null };
  }

  async correspondent(actor: Actor, threadId: string): Promise<Correspondent> {
    const [{ manager }, now] = [this.database, this.clock.now()];
    const { userId } = await findThread(manager, actor, threadId);
    const { firstName, membership } = await findMember(manager, userId);
    const upcoming = await upcomingBookings(manager, [userId], now);
    return {
      firstName,
      membershipId: membership.id,
      memberNo: membership.memberNo,
      validUntil: membership.validUntil,
      bookings: await withChances(manager, upcoming.slice(0, BOOKINGS_SHOWN), now),
    };
  }
}
