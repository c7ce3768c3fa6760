import { Injectable } from '@nestjs/common';
import { overlappingPlaces, takesPlace, type ClassSession } from '@spotset/core/classes';
import type { NoticeSession } from '@spotset/core/notices';
import type { EntityManager } from 'typeorm';
import { NoticesService } from '../notices/notices.service.js';
import { Clock } from '../platform/clock.js';
import { membersOf, upcomingBookings, type Place } from './booking.queries.js';
import type { Scope } from './change-scope.js';

export function noticeSessionOf({ id, className, startAt, room }: ClassSession): NoticeSession {
  return { id, className, startAt, room };
}

interface Edit {
  before: ClassSession;
  after: ClassSession;
}

/** Decides who is told what about a class. */
@Injectable()
export class ClassNotices {
  constructor(
    private readonly notices: NoticesService,
    private readonly clock: Clock,
  ) {}

  /** Tells members that they were given a place, and of any other that they hold at that time. */
  async placed(
    tx: EntityManager,
    type: 'promoted' | 'added',
    session: ClassSession,
    userIds: string[],
  ): Promise<void> {
    await this.notices.tell(tx, userIds, { type, session: noticeSessionOf(session) });
    await this.overlaps(
      tx,
      userIds.map((userId) => ({ userId, session })),
    );
  }

  async removed(tx: EntityManager, places: readonly Place[]): Promise<void> {
    for (const session of new Map(places.map(({ session }) => [session.id, session])).values()) {
      const userIds = membersOf(places.filter((place) => place.session.id === session.id));
      await this.notices.tell(tx, userIds, { type: 'removed', session: noticeSessionOf(session) });
    }
  }

  /** However many weeks changed, there is one notice of a move and one of a new room or coach. */
  async edited(
    tx: EntityManager,
    { sessions, series }: Scope,
    edited: readonly ClassSession[],
    bookings: readonly Place[],
  ): Promise<void> {
    const edits = sessions
      .toSorted((one, other) => one.week - other.week)
      .map((before) => ({ before, after: edited.find(({ id }) => id === before.id) ?? before }));
    const differing = (...fields: (keyof ClassSession)[]): Edit[] =>
      edits.filter(({ before, after }) => fields.some((field) => before[field] !== after[field]));
    const bookingsOf = (some: Edit[]): Place[] =>
      bookings.filter(({ session }) => some.some(({ after }) => after.id === session.id));
    const following = series !== null;

    const moves = differing('startAt');
    if (moves[0]) {
      await this.notices.announce(tx, membersOf(bookingsOf(moves)), {
        type: 'moved',
        session: noticeSessionOf(moves[0].after),
        previousStartAt: moves[0].before.startAt,
        following,
      });
      await this.overlaps(
        tx,
        bookingsOf(moves).filter(({ status }) => takesPlace(status)),
      );
    }

    const changes = differing('room', 'coachName');
    if (changes[0]) {
      const { after } = changes[0];
      await this.notices.announce(tx, membersOf(bookingsOf(changes)), {
        type: 'changed',
        session: noticeSessionOf(after),
        newRoom: differing('room').length > 0 ? after.room : undefined,
        newCoachName: differing('coachName').length > 0 ? after.coachName : undefined,
        following,
      });
    }
  }

  async cancelled(
    tx: EntityManager,
    { chosen, series }: Scope,
    bookings: readonly Place[],
    reason?: string,
  ): Promise<void> {
    await this.notices.announce(tx, membersOf(bookings), {
      type: 'cancelled',
      session: noticeSessionOf(chosen),
      following: series !== null,
      reason: reason || undefined,
    });
  }

  private async overlaps(
    tx: EntityManager,
    places: readonly Pick<Place, 'userId' | 'session'>[],
  ): Promise<void> {
    const upcoming = await upcomingBookings(tx, membersOf(places), this.clock.now());
    for (const { userId, session } of places) {
      const hers = upcoming.filter((booking) => booking.userId === userId);
      const [other] = overlappingPlaces(session, hers);
      if (!other) continue;
      await this.notices.tell(tx, [userId], {
        type: 'overlap',
        session: noticeSessionOf(session),
        other: noticeSessionOf(other.session),
      });
    }
  }
}
