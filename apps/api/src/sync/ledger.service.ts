import { Injectable } from '@nestjs/common';
import { syncTopics, type SyncNews, type Version } from '@spotset/core/sync';
import type { EntityManager } from 'typeorm';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import type { RecordKey } from './record-type.js';
import type { SyncVersionEntity } from './sync-version.entity.js';

type LedgerKey = RecordKey & { type: string };

// A number is never below the time, so cursors from before a restored backup miss nothing new.
const advanceHead = statement<{ seq: string }>(`
  INSERT INTO sync_heads ("ownerId", seq) VALUES ($1, $2)
  ON CONFLICT ("ownerId") DO UPDATE SET seq = greatest(sync_heads.seq + 1, excluded.seq)
  RETURNING seq`);

const selectVersion = statement<SyncVersionEntity>(
  'SELECT * FROM sync_versions WHERE type = $1 AND id = $2',
);

const selectAfter = statement<SyncVersionEntity>(
  'SELECT * FROM sync_versions WHERE "ownerId" = $1 AND seq > $2 ORDER BY seq LIMIT $3',
);

const upsertVersion = statement<{ seq: string }>(`
  INSERT INTO sync_versions AS old (type, id, "ownerId", seq, "updatedAt", deleted, claims)
  SELECT $1, $2, "ownerId", seq, $4, $5, $6 FROM sync_heads WHERE "ownerId" = $3
  ON CONFLICT (type, id) DO UPDATE
  SET (seq, "updatedAt", deleted, claims) =
      (excluded.seq, excluded."updatedAt", excluded.deleted, excluded.claims)
  WHERE old."ownerId" = excluded."ownerId"
  RETURNING seq`);

/** The order in which each owner's records changed. A cursor is a place in it. */
@Injectable()
export class SyncLedger {
  constructor(
    private readonly clock: Clock,
    private readonly live: LiveEvents,
  ) {}

  /**
   * For a write that does not come through `POST /sync`: sends the record to its owner's phones.
   * Call it before the write itself, in the same transaction.
   */
  async stamp(tx: EntityManager, key: LedgerKey, { deleted = false } = {}): Promise<void> {
    await this.takeTurn(tx, key.ownerId);
    const claims = (await this.find(tx, key))?.claims ?? [];
    await this.write(tx, key, { updatedAt: this.clock.now().getTime(), deleted, claims });
  }

  /** Holds back other changes to this owner's records until the transaction ends. */
  async takeTurn(tx: EntityManager, ownerId: string): Promise<void> {
    await advanceHead(tx, ownerId, this.clock.now().getTime());
  }

  async find(
    manager: EntityManager,
    { type, id }: Omit<LedgerKey, 'ownerId'>,
  ): Promise<(Version & { ownerId: string }) | undefined> {
    const [row] = await selectVersion(manager, type, id);
    return row && { ...row, updatedAt: row.updatedAt.getTime() };
  }

  /** Once for each turn taken. False if the id has become someone else's meanwhile. */
  async write(
    tx: EntityManager,
    { type, id, ownerId }: LedgerKey,
    version: Version,
  ): Promise<boolean> {
    const { updatedAt, deleted, claims } = version;
    const [row] = await upsertVersion(tx, type, id, ownerId, new Date(updatedAt), deleted, claims);
    if (!row) return false;
    const data: SyncNews = { cursor: row.seq };
    await this.live.publish(tx, { userIds: [ownerId] }, { topic: syncTopics.changed, data });
    return true;
  }

  after(
    manager: EntityManager,
    ownerId: string,
    cursor: string,
    limit: number,
  ): Promise<SyncVersionEntity[]> {
    return selectAfter(manager, ownerId, cursor, limit);
  }
}
