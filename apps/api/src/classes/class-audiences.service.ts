import { Injectable } from '@nestjs/common';
import { DAY } from '@spotset/core';
import type { EntityManager } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { bookingsOfSessions, membersOf } from './booking.queries.js';

const REGULAR = { bookings: 2, withinDays: 60 };

const selectRegulars = statement<{ userId: string }>(`
  SELECT b."userId" FROM class_sessions s JOIN bookings b ON b."sessionId" = s.id
  WHERE s."classTypeId" = $1 AND s."startAt" >= $2 AND b.status <> 'cancelled'
  GROUP BY b."userId" HAVING count(*) >= ${REGULAR.bookings}`);

/** The members whom news of a class concerns, as user ids. */
@Injectable()
export class ClassAudiences {
  constructor(private readonly clock: Clock) {}

  async ofSession(tx: EntityManager, id: string): Promise<string[]> {
    return membersOf(await bookingsOfSessions(tx, [{ id }]));
  }

  /** Those with two bookings of the class or more, in the last sixty days or still to come. */
  async regularsOf(tx: EntityManager, classTypeId: string): Promise<string[]> {
    const since = new Date(this.clock.now().getTime() - REGULAR.withinDays * DAY);
    return membersOf(await selectRegulars(tx, classTypeId, since));
  }
}
