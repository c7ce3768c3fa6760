import { Injectable } from '@nestjs/common';
import { shiftDate, timeInZone, type CalendarDate } from '@spotset/core';
import { CARD_ENDING_DAYS } from '@spotset/core/card';
import { DataSource } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { Jobs } from '../platform/jobs/jobs.service.js';
import { NoticesService } from './notices.service.js';

/** On the club's clock. */
const DAYTIME = { from: '09:00', to: '20:00' };

const takeTurn = statement(`SELECT pg_advisory_xact_lock(hashtext('membership-ending'))`);

const readUntold = statement<{ validUntil: CalendarDate; userIds: string[] }>(`
  SELECT m."validUntil", array_agg(u.id) AS "userIds"
  FROM memberships m JOIN users u ON u."membershipId" = m.id AND u.active
  WHERE m."validUntil" BETWEEN $1 AND $2 AND NOT EXISTS (
    SELECT FROM notice_recipients r JOIN announcements a ON a.id = r."announcementId"
    WHERE r."userId" = u.id
      AND a.notice @> jsonb_build_object('type', 'membership_ending', 'validUntil', m."validUntil"))
  GROUP BY m."validUntil"`);

/** Tells a member once for each last day that her membership has. */
@Injectable()
export class MembershipEnding {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly notices: NoticesService,
    jobs: Jobs,
  ) {
    jobs.repeat('tell-of-ending-memberships', '0 * * * *', () => this.tellThoseDue());
  }

  async tellThoseDue(): Promise<void> {
    const time = timeInZone(this.clock.now(), this.clock.timeZone);
    if (time < DAYTIME.from || time >= DAYTIME.to) return;
    const today = this.clock.today();
    await this.database.transaction(async (tx) => {
      await takeTurn(tx);
      const untold = await readUntold(tx, today, shiftDate(today, CARD_ENDING_DAYS));
      for (const { validUntil, userIds } of untold) {
        await this.notices.tell(tx, userIds, { type: 'membership_ending', validUntil });
      }
    });
  }
}
