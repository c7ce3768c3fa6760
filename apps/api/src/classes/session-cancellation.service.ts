import { Injectable } from '@nestjs/common';
import { shiftDate, type CalendarDate } from '@spotset/core';
import { hasStarted, occurrenceOf, type ClassSession } from '@spotset/core/classes';
import { In, type EntityManager } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { bookingsOfSessions, type Place } from './booking.queries.js';
import type { Scope } from './change-scope.js';
import { ClassFeed } from './class-feed.service.js';
import { ClassNotices } from './class-notices.service.js';
import { ClassSeriesEntity } from './class-series.entity.js';
import { ClassSessionEntity } from './class-session.entity.js';
import { spanOf } from './club-time.js';
import { Places } from './places.service.js';
import { SeriesService } from './series.service.js';
import { idsOf, lockSessions, SELECT_SESSIONS } from './session.queries.js';

/** Sessions with their places and queue places, each the earliest first. */
export interface Cancellation {
  sessions: ClassSession[];
  bookings: Place[];
}

const selectRunningBetween = statement<ClassSession>(`${SELECT_SESSIONS}
  WHERE s."startAt" >= $1 AND s."startAt" < $2 AND s.status <> 'cancelled'
  ORDER BY s."startAt", s.id`);

const deleteNeverBooked = statement(`
  DELETE FROM class_sessions s
  WHERE id = ANY($1::uuid[]) AND NOT EXISTS (SELECT FROM bookings WHERE "sessionId" = s.id)`);

@Injectable()
export class SessionCancellation {
  constructor(
    private readonly clock: Clock,
    private readonly places: Places,
    private readonly series: SeriesService,
    private readonly notices: ClassNotices,
    private readonly feed: ClassFeed,
  ) {}

  /** What closing the club on these dates, both included, would cancel. */
  async between(tx: EntityManager, from: CalendarDate, to: CalendarDate): Promise<Cancellation> {
    const sessions = await this.toCome(tx, from, to);
    return { sessions, bookings: await bookingsOfSessions(tx, sessions) };
  }

  /** It tells nobody, so that the caller can tell each member once. */
  async cancelBetween(
    tx: EntityManager,
    from: CalendarDate,
    to: CalendarDate,
  ): Promise<Cancellation> {
    await this.series.lockRunning(tx);
    await lockSessions(tx, idsOf(await this.toCome(tx, from, to)));
    const sessions = await this.toCome(tx, from, to);
    return { sessions, bookings: await this.cancelQuietly(tx, sessions) };
  }

  /** Cancels locked sessions and tells their members. With "the following", the series ends. */
  async cancel(tx: EntityManager, scope: Scope, reason?: string): Promise<void> {
    const { chosen, sessions, series } = scope;
    const bookings = await this.cancelQuietly(tx, sessions);
    await this.notices.cancelled(tx, scope, bookings, reason);
    if (!series) return;

    const { date } = occurrenceOf(series, chosen.week, this.clock.timeZone);
    await tx.update(ClassSeriesEntity, series.id, { endDate: shiftDate(date, -1) });
    // Weeks that nobody booked leave the timetable, rather than stand there as cancelled for months.
    await deleteNeverBooked(tx, idsOf(sessions.filter((session) => session !== chosen)));
  }

  private async cancelQuietly(
    tx: EntityManager,
    sessions: readonly ClassSession[],
  ): Promise<Place[]> {
    await tx.update(ClassSessionEntity, { id: In(idsOf(sessions)) }, { status: 'cancelled' });
    const bookings = await bookingsOfSessions(tx, sessions);
    await this.places.release(tx, bookings, 'session_cancelled');
    await this.feed.timetableChanged(tx);
    return bookings;
  }

  private async toCome(
    tx: EntityManager,
    from: CalendarDate,
    to: CalendarDate,
  ): Promise<ClassSession[]> {
    const sessions = await selectRunningBetween(tx, ...spanOf(from, to, this.clock.timeZone));
    return sessions.filter((session) => !hasStarted(session, this.clock.now()));
  }
}
