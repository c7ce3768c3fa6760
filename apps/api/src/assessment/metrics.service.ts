import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { calendarDateSchema, idSchema, instantSchema, type Page } from '@spotset/core';
import type { MetricEntry, MetricQuery, NewMetricEntry } from '@spotset/core/assessment';
import { DataSource, type EntityManager } from 'typeorm';
import { z } from 'zod';
import { checkActsFor } from '../accounts/act-for.js';
import { readCursor, toPage } from '../platform/database/paging.js';
import { statement } from '../platform/database/statement.js';
import type { Actor } from '../platform/http/access.js';
import { SyncLedger } from '../sync/ledger.service.js';
import { MetricEntryEntity } from './metric-entry.entity.js';
import { MetricRecords, viewEntry } from './metric-records.service.js';

const entriesBefore = statement<MetricEntryEntity>(`
  SELECT * FROM metric_entries WHERE "userId" = $1 AND (date, "createdAt", id) < ($2, $3, $4)
  ORDER BY date DESC, "createdAt" DESC, id DESC LIMIT $5`);

const cursorSchema = z.tuple([calendarDateSchema, instantSchema.pipe(z.coerce.date()), idSchema]);
const FROM_THE_LATEST = ['infinity', null, null];

@Injectable()
export class MetricsService {
  constructor(
    private readonly database: DataSource,
    private readonly ledger: SyncLedger,
    private readonly records: MetricRecords,
  ) {}

  async list(
    actor: Actor,
    { userId = actor.id, cursor, limit }: MetricQuery,
  ): Promise<Page<MetricEntry>> {
    const { manager } = this.database;
    await checkActsFor(manager, actor, userId);
    const before = readCursor(cursor, cursorSchema) ?? FROM_THE_LATEST;
    const rows = await entriesBefore(manager, userId, ...before, limit + 1);
    return toPage(rows.map(viewEntry), limit, ({ date, createdAt, id }) => [date, createdAt, id]);
  }

  add(actor: Actor, { userId = actor.id, ...measurement }: NewMetricEntry): Promise<MetricEntry> {
    return this.database.transaction(async (tx) => {
      await checkActsFor(tx, actor, userId);
      const key = { type: this.records.name, id: randomUUID(), ownerId: userId };
      await this.ledger.stamp(tx, key);
      await this.records.save(tx, key, measurement, actor);
      return viewEntry(await tx.findOneByOrFail(MetricEntryEntity, { id: key.id }));
    });
  }

  async export(manager: EntityManager, userId: string): Promise<MetricEntry[]> {
    return (await entriesBefore(manager, userId, ...FROM_THE_LATEST, null)).map(viewEntry);
  }
}
