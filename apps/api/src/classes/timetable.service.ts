import { Injectable } from '@nestjs/common';
import { shiftDate } from '@spotset/core';
import {
  placesLeft,
  type BookingState,
  type ClassSession,
  type SessionDetail,
  type TimetableQuery,
  type TimetableSession,
} from '@spotset/core/classes';
import { DataSource } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { toPage } from '../platform/database/paging.js';
import { statement } from '../platform/database/statement.js';
import type { Actor } from '../platform/http/access.js';
import { SharedPage } from '../platform/http/shared-page.js';
import { stateOf } from './booking.queries.js';
import { chanceOf } from './chance.queries.js';
import { spanOf } from './club-time.js';
import { gatherDuring } from './gathering.js';
import { readSession, readStartCursor, SELECT_SESSIONS } from './session.queries.js';

type OwnBooking = BookingState & { userId: string; sessionId: string };

interface Reading {
  /** As someone without bookings sees it. */
  page: SharedPage<TimetableSession>;
  bookings: OwnBooking[];
}

const selectSessions = statement<ClassSession>(`${SELECT_SESSIONS}
  WHERE s."startAt" >= $1 AND s."startAt" < $2
    AND ($3::uuid IS NULL OR s."classTypeId" = $3)
    AND ($4::uuid IS NULL OR s."coachId" = $4)
    AND ($5::timestamptz IS NULL OR (s."startAt", s.id) > ($5, $6::uuid))
  ORDER BY s."startAt", s.id LIMIT $7`);

const selectOwn = statement<OwnBooking>(`
  SELECT "userId", "sessionId", id, status, position FROM bookings
  WHERE "userId" = ANY($1::uuid[]) AND "sessionStartAt" BETWEEN $2 AND $3
    AND status <> 'cancelled'`);

function unbooked(session: ClassSession): TimetableSession {
  return { myBooking: null, ...session };
}

function withOwn(session: TimetableSession, own: readonly OwnBooking[]): TimetableSession {
  const booking = own.find(({ sessionId }) => sessionId === session.id);
  return booking ? { ...session, myBooking: stateOf(booking) } : session;
}

@Injectable()
export class TimetableService {
  /** By query: the readings that have not begun, which more members may still join. */
  private readonly gathering = new Map<string, { userIds: string[]; reading: Promise<Reading> }>();
  private latestReading?: Promise<Reading>;

  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  /** The JSON of a `Page<TimetableSession>`. */
  async list(actor: Actor, query: TimetableQuery): Promise<Buffer> {
    const { page, bookings } = await this.readTogether(actor.id, query);
    const own = bookings.filter(({ userId }) => userId === actor.id);
    return page.jsonWith((session) => withOwn(session, own));
  }

  async detail(actor: Actor, id: string): Promise<SessionDetail> {
    const found = await readSession(this.database.manager, id);
    const session = withOwn(unbooked(found), await this.ownBookings([actor.id], [found]));
    const nextRank = placesLeft(session) > 0 ? null : session.waitlistCount + 1;
    const rank = session.myBooking ? session.myBooking.position : nextRank;
    return {
      ...session,
      chance: await chanceOf(this.database.manager, session, rank, this.clock.now()),
    };
  }

  /** Members who ask the same at the same moment share the queries. No answer is ever reused. */
  private readTogether(userId: string, query: TimetableQuery): Promise<Reading> {
    const key = JSON.stringify(query);
    const open = this.gathering.get(key);
    if (open) {
      open.userIds.push(userId);
      return open.reading;
    }
    const userIds = [userId];
    const reading = gatherDuring(this.latestReading).then(() => {
      this.gathering.delete(key);
      return (this.latestReading = this.read(userIds, query));
    });
    this.gathering.set(key, { userIds, reading });
    return reading;
  }

  private async read(userIds: string[], query: TimetableQuery): Promise<Reading> {
    const { from = this.clock.today(), to = shiftDate(from, 6), limit } = query;
    const rows = await selectSessions(
      this.database.manager,
      ...spanOf(from, to, this.clock.timeZone),
      query.classTypeId,
      query.coachId,
      ...readStartCursor(query.cursor),
      limit + 1,
    );
    const page = toPage(rows.map(unbooked), limit, ({ startAt, id }) => [startAt, id]);
    return { page: new SharedPage(page), bookings: await this.ownBookings(userIds, page.items) };
  }

  private ownBookings(userIds: string[], sessions: readonly ClassSession[]): Promise<OwnBooking[]> {
    return selectOwn(
      this.database.manager,
      userIds,
      sessions.at(0)?.startAt,
      sessions.at(-1)?.startAt,
    );
  }
}
