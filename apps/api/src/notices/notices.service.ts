import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { SECOND } from '@spotset/core';
import { INBOX_TOPIC, type InboxEvent, type Notice } from '@spotset/core/notices';
import type { EntityManager } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement, type Statement } from '../platform/database/statement.js';
import { found } from '../platform/errors/refusal.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import { Deliveries } from './delivery/deliveries.service.js';
import { selectEveryMember, selectNamed } from './every-member.queries.js';

/** Up to this many recipients are called by name, and fetch the notice at once. */
const MAX_CALLED = 300;
/** Any more fetch it over a while, so that they do not hold up those who are booking. */
const SPREAD = { leastMs: 2 * SECOND, mostMs: 30 * SECOND, msEach: 0.6 };

interface Recipients {
  size: number;
  /** Null if they are too many to call by name. */
  userIds: string[] | null;
}

/** In the order of ids, which is the indexes' own, a large audience costs less for each member. */
const storeFor = (recipients: string): Statement<Recipients> =>
  statement(`
    WITH announcement AS (
      INSERT INTO announcements (id, notice, "clubWide", "sentAt", "transactionId", "aboutUserId")
      VALUES ($1, $2::jsonb, $3, $4, pg_current_xact_id()::text::bigint, ($2::jsonb ->> 'memberId')::uuid)
    ), stored AS (
      INSERT INTO notice_recipients ("announcementId", "userId", "ownFacts")
      SELECT $1, id, $6::jsonb -> id::text FROM (${recipients}) recipient
      ORDER BY id RETURNING "userId"
    )
    SELECT count(*)::int AS size,
      CASE WHEN count(*) <= ${MAX_CALLED} THEN array(TABLE stored) END AS "userIds"
    FROM stored`);

const storeForNamed = storeFor(selectNamed('$5'));
const storeForEveryMember = storeFor(selectEveryMember('$7', '$5'));

interface Telling {
  userIds: string[];
  notice: Notice;
  clubWide: boolean;
  alertsEveryMember?: boolean;
  ownFacts?: Record<string, Partial<Notice>>;
}

/**
 * How every subject tells people something. The notice, its live event, its push and its mail all
 * commit with the caller's transaction, or none does.
 */
@Injectable()
export class NoticesService {
  constructor(
    private readonly clock: Clock,
    private readonly live: LiveEvents,
    private readonly deliveries: Deliveries,
  ) {}

  /** For these users alone. Answers the announcement's id, or null if there is nobody to tell. */
  async tell(tx: EntityManager, userIds: string[], notice: Notice): Promise<string | null> {
    return userIds.length > 0 ? this.write(tx, { userIds, notice, clubWide: false }) : null;
  }

  /** For everyone's inbox, alerting only these users. `ownFacts` adds to the notice, by user id. */
  announce<Told extends Notice>(
    tx: EntityManager,
    userIds: string[],
    notice: Told,
    ownFacts?: Record<string, Partial<Told>>,
  ): Promise<string> {
    return this.write(tx, { userIds, notice, clubWide: true, ownFacts });
  }

  /** The same, alerting every member, and the users in `besides`. */
  announceToAll<Told extends Notice>(
    tx: EntityManager,
    notice: Told,
    besides: string[] = [],
    ownFacts?: Record<string, Partial<Told>>,
  ): Promise<string> {
    const telling = { userIds: besides, notice, ownFacts };
    return this.write(tx, { ...telling, clubWide: true, alertsEveryMember: true });
  }

  private async write(tx: EntityManager, telling: Telling): Promise<string> {
    const { userIds, notice, clubWide, alertsEveryMember, ownFacts } = telling;
    const id = randomUUID();
    const values = [id, notice, clubWide, this.clock.now(), userIds, ownFacts];
    const [stored] = await (alertsEveryMember
      ? storeForEveryMember(tx, ...values, this.clock.today())
      : storeForNamed(tx, ...values));
    const recipients = found(stored);
    await this.wakeApps(tx, recipients, clubWide);
    if (recipients.size > 0) await this.deliveries.start(tx, id, notice);
    return id;
  }

  private async wakeApps(
    tx: EntityManager,
    { size, userIds }: Recipients,
    clubWide: boolean,
  ): Promise<void> {
    if (userIds) await this.live.publish(tx, { userIds }, { topic: INBOX_TOPIC });
    if (userIds && !clubWide) return;
    const wanted = Math.max(SPREAD.leastMs, size * SPREAD.msEach);
    const data: InboxEvent = { spreadMs: Math.min(wanted, SPREAD.mostMs) };
    await this.live.publish(tx, 'everyone', { topic: INBOX_TOPIC, data });
  }
}
