import { Injectable } from '@nestjs/common';
import {
  assessmentTopics,
  authorAfter,
  latestDateAnywhere,
  METRIC_RECORD_TYPE,
  metricFieldErrors,
  metricRecordSchema,
  type MetricEntry,
  type MetricNews,
  type MetricRecord,
} from '@spotset/core/assessment';
import { In, type EntityManager } from 'typeorm';
import { mayActFor } from '../accounts/act-for.js';
import { Clock } from '../platform/clock.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/errors/refusal.js';
import { LiveEvents } from '../platform/live/live-events.service.js';
import type { RecordKey, RecordType, Writer } from '../sync/record-type.js';
import { MetricEntryEntity } from './metric-entry.entity.js';

const coachOf = statement<{ coachId: string | null }>(
  'SELECT "coachId" FROM users u JOIN memberships m ON m.id = u."membershipId" WHERE u.id = $1',
);

export function viewEntry(entry: MetricEntryEntity): MetricEntry {
  return { ...entry, createdAt: entry.createdAt.toISOString() };
}

/** Stores entries, by whichever route they come. The caller has checked the writer's access. */
@Injectable()
export class MetricRecords implements RecordType<MetricRecord> {
  readonly name = METRIC_RECORD_TYPE;
  readonly schema = metricRecordSchema;
  readonly mayWriteFor = mayActFor;

  constructor(
    private readonly clock: Clock,
    private readonly live: LiveEvents,
  ) {}

  async save(
    tx: EntityManager,
    { id, ownerId }: RecordKey,
    record: MetricRecord,
    writer: Writer,
  ): Promise<void> {
    const now = this.clock.now();
    if (record.date > latestDateAnywhere(now))
      throw Refusal.onField('date', metricFieldErrors.metric_date_ahead);

    const before = await tx.findOneBy(MetricEntryEntity, { id });
    const enteredAt = Math.min(new Date(record.createdAt ?? now).getTime(), now.getTime());
    const entry: MetricEntryEntity = {
      ...record,
      id,
      userId: ownerId,
      authorId: authorAfter(before, record, writer.id),
      createdAt: before?.createdAt ?? new Date(enteredAt),
    };
    await tx.upsert(MetricEntryEntity, entry, ['id']);
    await this.tellStaff(tx, ownerId);
  }

  async remove(tx: EntityManager, { id, ownerId }: RecordKey): Promise<void> {
    await tx.delete(MetricEntryEntity, { id, userId: ownerId });
    await this.tellStaff(tx, ownerId);
  }

  async load(manager: EntityManager, ids: string[]): Promise<MetricEntry[]> {
    return (await manager.findBy(MetricEntryEntity, { id: In(ids) })).map(viewEntry);
  }

  private async tellStaff(tx: EntityManager, userId: string): Promise<void> {
    const event = { topic: assessmentTopics.changed, data: { userId } satisfies MetricNews };
    const userIds = (await coachOf(tx, userId)).flatMap(({ coachId }) => coachId ?? []);
    await this.live.publish(tx, { userIds }, event);
    await this.live.publish(tx, { roles: ['admin'] }, event);
  }
}
