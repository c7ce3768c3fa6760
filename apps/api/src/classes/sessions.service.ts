import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type {
  ChangeScope,
  ClassSession,
  Impact,
  NewSession,
  SessionChange,
} from '@spotset/core/classes';
import { DataSource } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { bookingsOfSessions, membersOf } from './booking.queries.js';
import { lockScope } from './change-scope.js';
import { ClassFeed } from './class-feed.service.js';
import { ClassSessionEntity } from './class-session.entity.js';
import { SessionCancellation } from './session-cancellation.service.js';
import { SessionEditing } from './session-editing.service.js';
import { checkedSetup } from './session-setup.js';
import { readSession } from './session.queries.js';

/** What an admin does to the timetable. */
@Injectable()
export class SessionsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly editing: SessionEditing,
    private readonly cancellation: SessionCancellation,
    private readonly feed: ClassFeed,
  ) {}

  create({ id = randomUUID(), ...fields }: NewSession): Promise<ClassSession> {
    return this.database.transaction(async (tx) => {
      const row = { ...(await checkedSetup(tx, fields)), id };
      await tx
        .createQueryBuilder()
        .insert()
        .into(ClassSessionEntity)
        .values(row)
        .orIgnore()
        .execute();
      await this.feed.timetableChanged(tx);
      return readSession(tx, id);
    });
  }

  impact(id: string, scope: ChangeScope): Promise<Impact> {
    return this.database.transaction(async (tx) => {
      const { sessions } = await lockScope(tx, id, scope, this.clock.now());
      const bookings = await bookingsOfSessions(tx, sessions);
      const waitlisted = bookings.filter(({ status }) => status === 'waitlisted').length;
      return {
        sessions: sessions.length,
        booked: bookings.length - waitlisted,
        waitlisted,
        members: membersOf(bookings).length,
      };
    });
  }

  change(
    id: string,
    { scope = 'one', status, reason, ...edit }: SessionChange,
  ): Promise<ClassSession> {
    return this.database.transaction(async (tx) => {
      const locked = await lockScope(tx, id, scope, this.clock.now());
      if (status === 'cancelled') await this.cancellation.cancel(tx, locked, reason);
      else await this.editing.edit(tx, locked, edit);
      return readSession(tx, id);
    });
  }
}
