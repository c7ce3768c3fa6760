import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { classTopics, type SessionPlaces } from '@spotset/core/classes';
import {
  DataSource,
  type EntityManager,
  type EntitySubscriberInterface,
  type TransactionCommitEvent,
} from 'typeorm';
import { statement } from '../platform/database/statement.js';
import { LiveEvents } from '../platform/live/live-events.service.js';

const GATHER_MS = 100;
const SESSIONS_AN_EVENT = 25;

interface Change {
  sessionIds: readonly string[];
  userIds: readonly string[];
}

const selectPlaces = statement<SessionPlaces>(`
  SELECT id, capacity, "bookedCount", "waitlistCount" FROM class_sessions
  WHERE id = ANY($1::uuid[])`);

/**
 * Keeps open screens current. PostgreSQL commits transactions that notify one at a time, so news
 * of bookings is gathered after their commits and goes out a moment later, all together.
 */
@Injectable()
export class ClassFeed implements EntitySubscriberInterface, OnModuleDestroy {
  private readonly logger = new Logger('Classes');
  private readonly uncommitted = new WeakMap<EntityManager, Change[]>();
  private readonly committed: Change[] = [];
  private timer?: NodeJS.Timeout;

  constructor(
    private readonly database: DataSource,
    private readonly live: LiveEvents,
  ) {
    database.subscribers.push(this);
  }

  timetableChanged(tx: EntityManager): Promise<void> {
    return this.live.publish(tx, 'everyone', { topic: classTopics.timetable });
  }

  bookingsChanged(
    tx: EntityManager,
    sessionIds: readonly string[],
    userIds: readonly string[],
  ): void {
    this.uncommitted.set(tx, [...(this.uncommitted.get(tx) ?? []), { sessionIds, userIds }]);
  }

  afterTransactionCommit({ manager, queryRunner }: TransactionCommitEvent): void {
    const changes = this.uncommitted.get(manager);
    if (!changes || queryRunner.isTransactionActive) return;
    this.uncommitted.delete(manager);
    this.committed.push(...changes);
    this.timer ??= setTimeout(() => void this.flush(), GATHER_MS);
  }

  async onModuleDestroy(): Promise<void> {
    if (this.timer) await this.flush();
  }

  private async flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    await this.publish(this.committed.splice(0)).catch((error: Error) =>
      this.logger.warn(`Live events were dropped: ${error.message}`),
    );
  }

  private async publish(changes: readonly Change[]): Promise<void> {
    const { manager } = this.database;
    const sessionIds = [...new Set(changes.flatMap((change) => change.sessionIds))];
    const userIds = [...new Set(changes.flatMap((change) => change.userIds))];
    const places = await selectPlaces(manager, sessionIds);
    while (places.length > 0) {
      const data = places.splice(0, SESSIONS_AN_EVENT);
      await this.live.publish(manager, 'everyone', { topic: classTopics.places, data });
    }
    await this.live.publish(manager, { userIds }, { topic: classTopics.bookings });
  }
}
