import { randomUUID } from 'node:crypto';
import { commonErrors } from '@spotset/core';
import {
  classErrors,
  decideBooking,
  type BookingRequest,
  type BookingState,
  type ClassSession,
  type ClubMoment,
} from '@spotset/core/classes';
import { Refusal } from '../platform/errors/refusal.js';
import { stateOf, type Place, type Standing } from './booking.queries.js';

export interface Claim extends BookingRequest {
  userId: string;
  sessionId: string;
}

/** Decides claims one after another, in memory, each seeing what the earlier ones took. */
export class BookingRound {
  readonly added: Place[] = [];
  readonly released: Place[] = [];
  private readonly sessions: Map<string, ClassSession>;

  constructor(
    sessions: readonly ClassSession[],
    private readonly standings: ReadonlyMap<string, Standing>,
    private readonly moment: ClubMoment,
  ) {
    this.sessions = new Map(sessions.map((session) => [session.id, { ...session }]));
  }

  decide(claim: Claim): BookingState | Refusal {
    const session = this.sessions.get(claim.sessionId);
    const standing = this.standings.get(claim.userId);
    if (!standing) return new Refusal(commonErrors.unauthorized);
    if (!session) return new Refusal(commonErrors.not_found);

    const myBooking = standing.upcoming.find((held) => held.session.id === session.id) ?? null;
    const decision = decideBooking({ session, myBooking, ...standing, ...this.moment }, claim);
    const add = (status: Place['status'], position: number | null): BookingState => {
      const place = { id: randomUUID(), status, position, userId: claim.userId, session };
      this.added.push(place);
      standing.upcoming.push(place);
      return stateOf(place);
    };

    switch (decision.outcome) {
      case 'exists':
        return stateOf(decision.booking);
      case 'refuse':
        return new Refusal(classErrors[decision.reason]);
      case 'overlap':
        return new Refusal(classErrors.overlap, {
          details: { switchFrom: decision.bookings.map(({ id }) => id) },
        });
      case 'queue':
        session.waitlistCount += 1;
        return add('waitlisted', session.waitlistCount);
      case 'book':
        session.bookedCount += 1;
        this.released.push(...decision.release);
        return add('booked', null);
    }
  }
}
