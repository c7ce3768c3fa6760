import { Injectable } from '@nestjs/common';
import {
  classErrors,
  classFieldErrors,
  hasStarted,
  movedSeries,
  movedSession,
  occurrenceOf,
  type SessionChange,
} from '@spotset/core/classes';
import { closureOn } from '@spotset/core/club';
import type { EntityManager } from 'typeorm';
import { ClosuresService } from '../club/closures.service.js';
import { Clock } from '../platform/clock.js';
import { Refusal } from '../platform/errors/refusal.js';
import { bookingsOfSessions, membersOf } from './booking.queries.js';
import type { Scope, ScopedSession } from './change-scope.js';
import { ClassFeed } from './class-feed.service.js';
import { ClassNotices } from './class-notices.service.js';
import { ClassSeriesEntity } from './class-series.entity.js';
import { ClassSessionEntity } from './class-session.entity.js';
import { Places } from './places.service.js';
import { SessionCancellation } from './session-cancellation.service.js';
import { checkedCoach } from './session-setup.js';
import { idsOf, lockSessions } from './session.queries.js';

type SessionEdit = Omit<SessionChange, 'status' | 'reason' | 'scope'>;

/** Moves locked sessions, and changes their room, coach, capacity or booking window. */
@Injectable()
export class SessionEditing {
  constructor(
    private readonly clock: Clock,
    private readonly places: Places,
    private readonly closures: ClosuresService,
    private readonly cancellation: SessionCancellation,
    private readonly notices: ClassNotices,
    private readonly feed: ClassFeed,
  ) {}

  async edit(tx: EntityManager, scope: Scope, { startAt, ...setup }: SessionEdit): Promise<void> {
    await this.changeSetup(tx, scope, setup);
    if (startAt && Date.parse(startAt) !== Date.parse(scope.chosen.startAt)) {
      await this.move(tx, scope, new Date(startAt));
    }

    const ids = idsOf(scope.sessions);
    const bookings = await bookingsOfSessions(tx, scope.sessions);
    await this.notices.edited(tx, scope, await lockSessions(tx, ids), bookings);
    await this.places.settleQueues(tx, ids);
    this.feed.bookingsChanged(tx, ids, membersOf(bookings));
    await this.feed.timetableChanged(tx);
  }

  private async changeSetup(
    tx: EntityManager,
    { sessions, series }: Scope,
    setup: Omit<SessionEdit, 'startAt'>,
  ): Promise<void> {
    if (Object.keys(setup).length === 0) return;
    const min = Math.max(...sessions.map(({ bookedCount }) => bookedCount));
    if (setup.capacity !== undefined && setup.capacity < min) {
      throw Refusal.onField('capacity', { ...classFieldErrors.below_booked, params: { min } });
    }
    const fields = { ...setup, ...(await checkedCoach(tx, setup)) };
    await tx.update(ClassSessionEntity, idsOf(sessions), fields);
    if (series) await tx.update(ClassSeriesEntity, series.id, fields);
  }

  private async move(
    tx: EntityManager,
    { chosen, sessions, series }: Scope,
    startAt: Date,
  ): Promise<void> {
    const { timeZone } = this.clock;
    if (hasStarted(chosen, this.clock.now())) throw new Refusal(classErrors.session_started);
    if (hasStarted({ startAt }, this.clock.now())) {
      throw Refusal.onField('startAt', classFieldErrors.in_the_past);
    }
    if (!series) return this.moveOne(tx, chosen, startAt);

    const schedule = movedSeries(series, chosen.week, startAt, timeZone);
    await tx.update(ClassSeriesEntity, series.id, { ...schedule, fromWeek: chosen.week });
    const closures = await this.closures.between(tx, this.clock.today());
    for (const session of sessions) {
      const occurrence = occurrenceOf(schedule, session.week, timeZone);
      if (session === chosen) await this.moveOne(tx, session, startAt);
      else if (!closureOn(closures, occurrence.date))
        await this.moveOne(tx, session, occurrence.startAt);
      else
        await this.cancellation.cancel(tx, { chosen: session, sessions: [session], series: null });
    }
  }

  private async moveOne(tx: EntityManager, session: ScopedSession, startAt: Date): Promise<void> {
    await tx.update(ClassSessionEntity, session.id, movedSession(session, startAt));
  }
}
