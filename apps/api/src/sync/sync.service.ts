import { Injectable } from '@nestjs/common';
import {
  SYNC_PAGE_SIZE,
  type Change,
  type ChangeResult,
  type SyncAnswer,
  type SyncRequest,
} from '@spotset/core/sync';
import { DataSource } from 'typeorm';
import type { Actor } from '../platform/http/access.js';
import { IncomingChanges } from './incoming-changes.service.js';
import { SyncLedger } from './ledger.service.js';
import { RecordTypes } from './record-type.js';
import type { SyncVersionEntity } from './sync-version.entity.js';

@Injectable()
export class SyncService {
  constructor(
    private readonly database: DataSource,
    private readonly types: RecordTypes,
    private readonly ledger: SyncLedger,
    private readonly incoming: IncomingChanges,
  ) {}

  async sync(actor: Actor, request: SyncRequest): Promise<SyncAnswer> {
    const results: ChangeResult[] = [];
    for (const change of request.changes) results.push(await this.incoming.receive(actor, change));

    const cursor = request.cursor ?? '0';
    const news = await this.ledger.after(
      this.database.manager,
      actor.id,
      cursor,
      SYNC_PAGE_SIZE + 1,
    );
    const page = news.slice(0, SYNC_PAGE_SIZE);
    return {
      results,
      changes: await this.withRecords(page),
      cursor: page.at(-1)?.seq ?? cursor,
      more: news.length > page.length,
    };
  }

  /** A record that changes between the two reads has a later number by then, and comes again. */
  private async withRecords(versions: SyncVersionEntity[]): Promise<Change[]> {
    const records = new Map<string, unknown>();
    for (const [name, type] of this.types.byName) {
      const ids = versions
        .filter((each) => each.type === name && !each.deleted)
        .map(({ id }) => id);
      const loaded = ids.length > 0 ? await type.load(this.database.manager, ids) : [];
      for (const { id, ...record } of loaded) records.set(`${name} ${id}`, record);
    }
    return versions.map(({ type, id, updatedAt }) => {
      const record = records.get(`${type} ${id}`);
      return {
        type,
        id,
        updatedAt: updatedAt.toISOString(),
        ...(record ? { record } : { deleted: true }),
      };
    });
  }
}
