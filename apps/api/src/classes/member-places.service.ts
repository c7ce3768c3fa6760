import { Injectable } from '@nestjs/common';
import { dateInZone, startOfDate, type CalendarDate } from '@spotset/core';
import { hasStarted, membershipCoversSession, type Booking } from '@spotset/core/classes';
import type { EntityManager } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { membersOf, upcomingBookings, type BookingRow } from './booking.queries.js';
import { withChances } from './chance.queries.js';
import { ClassNotices } from './class-notices.service.js';
import { momentOf } from './club-time.js';
import { Places } from './places.service.js';
import { lockSessions } from './session.queries.js';

interface MembershipEnd {
  userId: string;
  /** The last valid day. Null ends everything that has not started. */
  validUntil: CalendarDate | null;
}

interface LostPlace {
  userId: string;
  className: string;
  startAt: Date;
  status: 'booked' | 'waitlisted';
}

function lostPlaceOf({ userId, session, status }: BookingRow): LostPlace {
  return {
    userId,
    className: session.className,
    startAt: new Date(session.startAt),
    status: status === 'waitlisted' ? 'waitlisted' : 'booked',
  };
}

/** Members' bookings, for the subjects and workflows that deal with members. */
@Injectable()
export class MemberPlaces {
  constructor(
    private readonly clock: Clock,
    private readonly places: Places,
    private readonly notices: ClassNotices,
  ) {}

  /** Her bookings of the club's day that are not cancelled, earliest first. */
  async today(tx: EntityManager, userId: string): Promise<Booking[]> {
    const { now, timeZone } = momentOf(this.clock);
    const today = dateInZone(now, timeZone);
    const bookings = await upcomingBookings(tx, [userId], startOfDate(today, timeZone));
    const todays = bookings.filter(
      ({ session }) => dateInZone(session.startAt, timeZone) === today,
    );
    return withChances(tx, todays, now);
  }

  /** What `release` would release. */
  async after(tx: EntityManager, ends: readonly MembershipEnd[]): Promise<LostPlace[]> {
    return (await this.uncovered(tx, ends)).map(lostPlaceOf);
  }

  /**
   * Releases the places and queue places after each last day, promotes the queues and tells all
   * concerned. The caller has locked the members' `users` rows, so they book nothing meanwhile.
   */
  async release(tx: EntityManager, ends: readonly MembershipEnd[]): Promise<LostPlace[]> {
    const seen = await this.uncovered(tx, ends);
    if (seen.length === 0) return [];
    await lockSessions(
      tx,
      seen.map(({ sessionId }) => sessionId),
    );
    const bookings = await this.uncovered(tx, ends);
    await this.places.release(tx, bookings, 'membership_ended');
    await this.notices.removed(tx, bookings);
    return bookings.map(lostPlaceOf);
  }

  private async uncovered(
    tx: EntityManager,
    ends: readonly MembershipEnd[],
  ): Promise<BookingRow[]> {
    const { now, timeZone } = momentOf(this.clock);
    const lastDays = new Map(ends.map(({ userId, validUntil }) => [userId, validUntil]));
    return (await upcomingBookings(tx, membersOf(ends), now)).filter(
      ({ userId, session }) =>
        !hasStarted(session, now) &&
        !membershipCoversSession(lastDays.get(userId) ?? null, session, timeZone),
    );
  }
}
