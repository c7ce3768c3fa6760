import { Injectable } from '@nestjs/common';
import type { CalendarDate } from '@spotset/core';
import { bookingOpensAt, membershipCoversSession, type ClassSession } from '@spotset/core/classes';
import { DataSource, type EntityManager } from 'typeorm';
import { noticeSessionOf } from '../classes/class-notices.service.js';
import { SELECT_SESSIONS } from '../classes/session.queries.js';
import { NoticesService } from '../notices/notices.service.js';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { Jobs } from '../platform/jobs/jobs.service.js';

const readUntold = statement<ClassSession>(`${SELECT_SESSIONS}
  WHERE s."startAt" > $1 AND s.status <> 'cancelled' AND t."bookingRequired"
    AND NOT EXISTS (SELECT FROM opened_sessions WHERE "sessionId" = s.id)
  ORDER BY s."startAt"`);

const claim = statement<{ sessionId: string }>(`
  INSERT INTO opened_sessions SELECT id FROM class_sessions WHERE id = $1
  ON CONFLICT DO NOTHING RETURNING "sessionId"`);

const readFollowers = statement<{ id: string; validUntil: CalendarDate }>(`
  SELECT u.id, m."validUntil" FROM users u JOIN memberships m ON m.id = u."membershipId"
  WHERE u.id IN (SELECT "userId" FROM follows WHERE "classTypeId" = $2 OR "seriesId" = $3)
    AND NOT EXISTS (SELECT FROM bookings WHERE "sessionId" = $1 AND "userId" = u.id)`);

/** Tells followers that a session's booking has opened, once for each session. */
@Injectable()
export class BookingOpenings {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly notices: NoticesService,
    jobs: Jobs,
  ) {
    jobs.repeat('tell-of-opened-bookings', '* * * * *', () => this.tellFollowers());
  }

  async tellFollowers(): Promise<void> {
    const now = this.clock.now();
    const untold = await readUntold(this.database.manager, now);
    for (const session of untold.filter((each) => bookingOpensAt(each) <= now)) {
      await this.database.transaction((tx) => this.tellOf(tx, session));
    }
  }

  private async tellOf(tx: EntityManager, session: ClassSession): Promise<void> {
    const { id, classTypeId, seriesId } = session;
    if ((await claim(tx, id)).length === 0) return;
    const userIds = (await readFollowers(tx, id, classTypeId, seriesId))
      .filter(({ validUntil }) => membershipCoversSession(validUntil, session, this.clock.timeZone))
      .map((follower) => follower.id);
    await this.notices.tell(tx, userIds, {
      type: 'booking_open',
      session: noticeSessionOf(session),
    });
  }
}
