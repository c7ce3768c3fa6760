import { Injectable } from '@nestjs/common';
import { commonErrors } from '@spotset/core';
import {
  cancelRefusal,
  classErrors,
  isOver,
  managesRoster,
  type BookingRequest,
  type BookingState,
} from '@spotset/core/classes';
import DataLoader from 'dataloader';
import { DataSource } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { Refusal } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { BookingRound, type Claim } from './booking-round.js';
import { lockStandings, membersOf, readBooking } from './booking.queries.js';
import { ClassNotices } from './class-notices.service.js';
import { gatherDuring } from './gathering.js';
import { Places } from './places.service.js';
import { lockSession, lockSessions } from './session.queries.js';
import { momentOf } from './club-time.js';

@Injectable()
export class BookingService {
  private latestRound?: Promise<unknown>;

  /** Claims that arrive together share one transaction, so a rush takes each lock once. */
  private readonly claims = new DataLoader<Claim, BookingState>(
    (claims) => (this.latestRound = this.runRound(claims)),
    {
      cache: false,
      maxBatchSize: 200,
      batchScheduleFn: (start) => void gatherDuring(this.latestRound).then(start),
    },
  );

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly places: Places,
    private readonly notices: ClassNotices,
  ) {}

  async book(actor: Actor, sessionId: string, request: BookingRequest): Promise<BookingState> {
    const claim = { ...request, userId: actor.id, sessionId };
    if (!request.switchFrom?.length) return this.claims.load(claim);

    // A switch runs alone: the promotion that follows it would outdate the rest of a round.
    const [answer] = await this.runRound([claim]);
    if (!answer || answer instanceof Refusal) throw answer;
    return answer;
  }

  async cancel(actor: Actor, bookingId: string): Promise<void> {
    await this.database.transaction(async (tx) => {
      const { userId, session } = await readBooking(tx, bookingId);
      const byStaff = managesRoster(actor, session);
      if (!byStaff && userId !== actor.id) throw new Refusal(commonErrors.not_found);

      await lockSession(tx, session.id);
      const booking = await readBooking(tx, bookingId);
      if (booking.status === 'cancelled') return;
      const now = this.clock.now();
      const refusal = byStaff ? null : cancelRefusal(booking, now);
      if (refusal) throw new Refusal(classErrors[refusal]);

      await this.places.release(tx, [booking], byStaff ? 'staff' : 'member');
      if (byStaff && !isOver(booking.session, now)) await this.notices.removed(tx, [booking]);
    });
  }

  private runRound(claims: readonly Claim[]): Promise<(BookingState | Refusal)[]> {
    return this.database.transaction(async (tx) => {
      const standings = await lockStandings(tx, membersOf(claims), this.clock.now());
      const sessionIds = claims.flatMap(({ userId, sessionId, switchFrom }) => {
        const leaving = standings
          .get(userId)
          ?.upcoming.filter(({ id }) => switchFrom?.includes(id));
        return [sessionId, ...(leaving ?? []).map(({ session }) => session.id)];
      });
      const sessions = await lockSessions(tx, sessionIds);

      const round = new BookingRound(sessions, standings, momentOf(this.clock));
      const answers = claims.map((claim) => round.decide(claim));
      await this.places.release(tx, round.released, 'switch');
      await this.places.add(tx, round.added);
      return answers;
    });
  }
}
