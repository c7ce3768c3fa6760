import { Injectable } from '@nestjs/common';
import { promotionsDue, type AttendanceMark, type ReleaseCause } from '@spotset/core/classes';
import type { EntityManager } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { AttendanceHooks } from './attendance-hooks.service.js';
import { BookingEntity } from './booking.entity.js';
import { insertBookings, membersOf, type Place } from './booking.queries.js';
import { ClassFeed } from './class-feed.service.js';
import { ClassNotices } from './class-notices.service.js';
import { idsOf, lockSessions } from './session.queries.js';

const cancel = statement(`
  UPDATE bookings SET status = 'cancelled', position = NULL, "releaseCause" = $2
  WHERE id = ANY($1::uuid[]) AND status <> 'cancelled'`);

/** Gives a place to the first `due` of each queue, and ranks the rest from 1. */
const advanceQueues = statement<{ sessionId: string; userId: string; promoted: boolean }>(`
  UPDATE bookings b SET
    status = CASE WHEN queued.rank > 0 THEN 'waitlisted' ELSE 'booked' END,
    position = CASE WHEN queued.rank > 0 THEN queued.rank END,
    "promotedAt" = CASE WHEN queued.rank <= 0 THEN $3::timestamptz END
  FROM (
    SELECT w.id, row_number() OVER (PARTITION BY w."sessionId" ORDER BY w.position) - due AS rank
    FROM unnest($1::uuid[], $2::int[]) AS queue ("sessionId", due)
    JOIN bookings w ON w."sessionId" = queue."sessionId" AND w.position IS NOT NULL
  ) queued
  WHERE b.id = queued.id AND b.position <> queued.rank
  RETURNING b."sessionId", b."userId", queued.rank <= 0 AS promoted`);

const sessionIdsOf = (places: readonly Place[]): string[] =>
  places.map(({ session }) => session.id);

/**
 * Every write to bookings goes through here, with all that must follow from it. The caller has
 * applied the rules, and holds the sessions' locks.
 */
@Injectable()
export class Places {
  constructor(
    private readonly clock: Clock,
    private readonly feed: ClassFeed,
    private readonly notices: ClassNotices,
    private readonly attendance: AttendanceHooks,
  ) {}

  async add(tx: EntityManager, places: readonly Place[]): Promise<void> {
    if (places.length === 0) return;
    await insertBookings(tx, places, this.clock.now());
    await this.reportAttendance(tx, places, true);
    this.feed.bookingsChanged(tx, sessionIdsOf(places), membersOf(places));
  }

  async mark(tx: EntityManager, place: Place, status: AttendanceMark): Promise<Place> {
    const marked = { ...place, status, position: null };
    if (place.status === status) return marked;
    await tx.update(BookingEntity, place.id, { status, position: null });
    await this.reportAttendance(tx, [place], false);
    await this.reportAttendance(tx, [marked], true);
    this.feed.bookingsChanged(tx, [place.session.id], [place.userId]);
    await this.settleQueues(tx, [place.session.id]);
    return marked;
  }

  async release(tx: EntityManager, places: readonly Place[], cause: ReleaseCause): Promise<void> {
    if (places.length === 0) return;
    await cancel(tx, idsOf(places), cause);
    await this.reportAttendance(tx, places, false);
    this.feed.bookingsChanged(tx, sessionIdsOf(places), membersOf(places));
    await this.settleQueues(tx, sessionIdsOf(places));
  }

  /** Promotes into every free place, in order, and closes the gaps in the ranks. */
  async settleQueues(tx: EntityManager, sessionIds: readonly string[]): Promise<void> {
    const sessions = (await lockSessions(tx, sessionIds)).filter((one) => one.waitlistCount > 0);
    if (sessions.length === 0) return;

    const now = this.clock.now();
    const ids = idsOf(sessions);
    const due = sessions.map((session) => promotionsDue(session, now));
    const advanced = await advanceQueues(tx, ids, due, now);
    this.feed.bookingsChanged(tx, ids, membersOf(advanced));

    for (const session of sessions) {
      const promoted = advanced.filter((one) => one.promoted && one.sessionId === session.id);
      if (promoted.length > 0)
        await this.notices.placed(tx, 'promoted', session, membersOf(promoted));
    }
  }

  private async reportAttendance(
    tx: EntityManager,
    places: readonly Place[],
    attended: boolean,
  ): Promise<void> {
    for (const { status, userId, session } of places) {
      if (status === 'attended') await this.attendance.run(tx, { userId, session, attended });
    }
  }
}
