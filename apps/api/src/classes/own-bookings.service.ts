import { Injectable } from '@nestjs/common';
import type { Page } from '@spotset/core';
import type { Booking, BookingsQuery } from '@spotset/core/classes';
import { DataSource } from 'typeorm';
import { PersonalData } from '../accounts/personal-data.service.js';
import { Clock } from '../platform/clock.js';
import { toPage } from '../platform/database/paging.js';
import { statement } from '../platform/database/statement.js';
import type { Actor } from '../platform/http/access.js';
import { SELECT_BOOKINGS, upcomingBookings, type BookingRow } from './booking.queries.js';
import { withChances } from './chance.queries.js';
import { idsOf, readStartCursor } from './session.queries.js';

const selectLatestFirst = statement<BookingRow>(`${SELECT_BOOKINGS}
  WHERE b."userId" = $1 AND b.id <> ALL($2::uuid[])
    AND ($3::timestamptz IS NULL OR (b."sessionStartAt", b.id) < ($3, $4::uuid))
  ORDER BY b."sessionStartAt" DESC, b.id DESC LIMIT $5`);

@Injectable()
export class OwnBookingsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    personalData: PersonalData,
  ) {
    personalData.register('bookings', {
      export: (manager, userId) => selectLatestFirst(manager, userId, [], null, null, null),
    });
  }

  async list(actor: Actor, query: BookingsQuery): Promise<Page<Booking>> {
    const rows = await this.rows(actor.id, query);
    const { items, next } = toPage(rows, query.limit, ({ session, id }) => [session.startAt, id]);
    return { items: await withChances(this.database.manager, items, this.clock.now()), next };
  }

  private async rows(
    userId: string,
    { when, cursor, limit }: BookingsQuery,
  ): Promise<BookingRow[]> {
    const { manager } = this.database;
    const [startAt, id] = readStartCursor(cursor);
    const upcoming = when ? await upcomingBookings(manager, [userId], this.clock.now()) : [];
    if (when !== 'upcoming') {
      return selectLatestFirst(manager, userId, idsOf(upcoming), startAt, id, limit + 1);
    }
    return upcoming.filter((row) => !startAt || row.session.startAt + row.id > startAt + id);
  }
}
