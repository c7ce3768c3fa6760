import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { commonErrors, DAY } from '@spotset/core';
import {
  classErrors,
  managesRoster,
  markRefusal,
  RECENT_NO_SHOW_DAYS,
  takesPlace,
  walkInRefusal,
  walkInStatus,
  type AttendanceMark,
  type BookingState,
  type ClassSession,
  type Roster,
  type RosterEntry,
} from '@spotset/core/classes';
import { DataSource } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { bookingsOfSessions, lockStandings, readBooking, stateOf } from './booking.queries.js';
import { ClassNotices } from './class-notices.service.js';
import { momentOf } from './club-time.js';
import { Places } from './places.service.js';
import { lockSession, readSession } from './session.queries.js';

const selectEntries = statement<RosterEntry>(`
  SELECT b.id, b.status, b.position, b."userId", u."firstName", u."lastName", m."memberNo",
    (SELECT count(*)::int FROM bookings missed
      WHERE missed."userId" = b."userId" AND missed."sessionStartAt" >= $2
        AND missed.status = 'no_show' AND missed.id <> b.id) AS "recentNoShows"
  FROM bookings b JOIN users u ON u.id = b."userId" LEFT JOIN memberships m ON m.id = u."membershipId"
  WHERE b."sessionId" = $1 AND b.status <> 'cancelled'
  ORDER BY b.position, lower(u."firstName"), lower(u."lastName"), b.id`);

function assertManages(actor: Actor, session: ClassSession): void {
  if (!managesRoster(actor, session)) throw new Refusal(commonErrors.forbidden);
}

@Injectable()
export class RosterService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly places: Places,
    private readonly notices: ClassNotices,
  ) {}

  async read(actor: Actor, sessionId: string): Promise<Roster> {
    const session = await readSession(this.database.manager, sessionId);
    assertManages(actor, session);
    const recently = new Date(this.clock.now().getTime() - RECENT_NO_SHOW_DAYS * DAY);
    const entries = await selectEntries(this.database.manager, sessionId, recently);
    return {
      session,
      booked: entries.filter(({ status }) => status !== 'waitlisted'),
      waitlist: entries.filter(({ status }) => status === 'waitlisted'),
    };
  }

  addWalkIn(actor: Actor, sessionId: string, userId: string): Promise<BookingState> {
    return this.database.transaction(async (tx) => {
      assertManages(actor, await readSession(tx, sessionId));
      const standing = (await lockStandings(tx, [userId], this.clock.now())).get(userId);
      if (!standing) throw new Refusal(commonErrors.not_found);
      const session = await lockSession(tx, sessionId);

      const hers = (await bookingsOfSessions(tx, [session])).find((one) => one.userId === userId);
      if (hers && takesPlace(hers.status)) return stateOf(hers);
      const { now, timeZone } = momentOf(this.clock);
      const refusal = walkInRefusal(session, standing.membershipValidUntil, timeZone);
      if (refusal) throw new Refusal(classErrors[refusal]);

      const status = walkInStatus(session, now);
      if (hers) return stateOf(await this.places.mark(tx, hers, status));
      const place = { id: randomUUID(), status, position: null, userId, session };
      await this.places.add(tx, [place]);
      if (status === 'booked') await this.notices.placed(tx, 'added', session, [userId]);
      return stateOf(place);
    });
  }

  mark(actor: Actor, bookingId: string, mark: AttendanceMark): Promise<BookingState> {
    return this.database.transaction(async (tx) => {
      const { session } = await readBooking(tx, bookingId);
      assertManages(actor, session);

      await lockSession(tx, session.id);
      const booking = await readBooking(tx, bookingId);
      const refusal = markRefusal(booking, mark, momentOf(this.clock));
      if (refusal) throw new Refusal(classErrors[refusal]);
      return stateOf(await this.places.mark(tx, booking, mark));
    });
  }
}
