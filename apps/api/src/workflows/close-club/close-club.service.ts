import { Injectable } from '@nestjs/common';
import { classTopics } from '@spotset/core/classes';
import type { ClosedDays, Closure, NewClosure } from '@spotset/core/club';
import { closureFieldErrors, type ClosureImpact, type NoticeOf } from '@spotset/core/notices';
import { DataSource } from 'typeorm';
import { noticeSessionOf } from '../../classes/class-notices.service.js';
import { SeriesService } from '../../classes/series.service.js';
import {
  SessionCancellation,
  type Cancellation,
} from '../../classes/session-cancellation.service.js';
import { idsOf } from '../../classes/session.queries.js';
import { ClosuresService } from '../../club/closures.service.js';
import { countEveryMember } from '../../notices/every-member.queries.js';
import { NoticesService } from '../../notices/notices.service.js';
import { Clock } from '../../platform/clock.js';
import { statement } from '../../platform/database/statement.js';
import { Refusal } from '../../platform/errors/refusal.js';
import { LiveEvents } from '../../platform/live/live-events.service.js';

type ClosureNotice = NoticeOf<'closure'>;

const takeTurn = statement(`SELECT pg_advisory_xact_lock(hashtext('close-club'))`);

const rememberSessions = statement(`
  INSERT INTO closed_sessions ("closureId", "sessionId") SELECT $1, unnest($2::uuid[])`);

const restoreSessions = statement(`
  UPDATE class_sessions s SET status = CASE WHEN "movedFrom" IS NULL THEN 'scheduled' ELSE 'moved' END
  WHERE id IN (SELECT "sessionId" FROM closed_sessions WHERE "closureId" = $1) AND "startAt" > $2
    AND NOT EXISTS (SELECT FROM class_types WHERE id = s."classTypeId" AND retired)
    AND NOT EXISTS (
      SELECT FROM class_series
      WHERE id = s."seriesId" AND "endDate" < (s."startAt" AT TIME ZONE $3)::date)`);

function lossesByMember({ bookings }: Cancellation): Record<string, Partial<ClosureNotice>> {
  const losses: Record<string, Required<Pick<ClosureNotice, 'lost'>>> = {};
  for (const { userId, session } of bookings) {
    (losses[userId] ??= { lost: [] }).lost.push(noticeSessionOf(session));
  }
  return losses;
}

function coachesOf({ sessions }: Cancellation): string[] {
  return sessions.flatMap(({ coachId }) => coachId ?? []);
}

@Injectable()
export class CloseClubService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly closures: ClosuresService,
    private readonly cancellation: SessionCancellation,
    private readonly series: SeriesService,
    private readonly notices: NoticesService,
    private readonly live: LiveEvents,
  ) {}

  async impactOf({ date, lastDate }: ClosedDays): Promise<ClosureImpact> {
    const { manager } = this.database;
    const cancelled = await this.cancellation.between(manager, date, lastDate);
    return {
      sessions: cancelled.sessions.map(({ id, className, startAt, bookedCount }) => ({
        id,
        className,
        startAt,
        bookedCount,
      })),
      members: Object.keys(lossesByMember(cancelled)).length,
      told: await countEveryMember(manager, this.clock.today(), coachesOf(cancelled)),
    };
  }

  /** Sent twice, it answers the closure that exists. */
  close(wanted: NewClosure): Promise<Closure> {
    const { date: from, lastDate: to, reason } = wanted;
    return this.database.transaction(async (tx) => {
      await takeTurn(tx);
      const [other] = await this.closures.between(tx, from, to);
      if (other?.date === from && other.lastDate === to && other.reason === reason) return other;
      if (other) throw Refusal.onField('date', closureFieldErrors.already_closed);
      if (from < this.clock.today()) {
        throw Refusal.onField('date', closureFieldErrors.closure_in_the_past);
      }

      const closure = await this.closures.add(tx, wanted);
      const cancelled = await this.cancellation.cancelBetween(tx, from, to);
      await rememberSessions(tx, closure.id, idsOf(cancelled.sessions));
      const notice: ClosureNotice = { type: 'closure', from, to, reason };
      await this.notices.announceToAll(tx, notice, coachesOf(cancelled), lossesByMember(cancelled));
      return closure;
    });
  }

  /** Its sessions come back, without their bookings. */
  callOff(id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await takeTurn(tx);
      await this.series.lockRunning(tx);
      await restoreSessions(tx, id, this.clock.now(), this.clock.timeZone);
      const { date: from, lastDate: to } = await this.closures.remove(tx, id);
      const today = this.clock.today();
      if (to < today) return;
      await this.series.extendAll(tx);
      await this.live.publish(tx, 'everyone', { topic: classTopics.timetable });
      await this.notices.announceToAll(tx, { type: 'reopened', from, to });
    });
  }
}
