import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { classEntry, trainingRecordTypes } from '@spotset/core/training';
import { Not, type EntityManager, type FindOptionsWhere } from 'typeorm';
import type { AttendanceChange } from '../classes/attendance-hooks.service.js';
import { SyncLedger } from '../sync/ledger.service.js';
import type { RecordKey } from '../sync/record-type.js';
import { HistoryEntryEntity } from './history-entry.entity.js';
import { storeEntry } from './history.queries.js';

const type = trainingRecordTypes.history;

/** A class is in a member's history once, whether the roster or she herself put it there. */
@Injectable()
export class ClassEntries {
  constructor(private readonly ledger: SyncLedger) {}

  async followRoster(
    tx: EntityManager,
    { userId, session, attended }: AttendanceChange,
  ): Promise<void> {
    const ofClass = { userId, kind: 'class', refId: session.id } as const;
    await this.ledger.takeTurn(tx, userId);
    if (!attended) return this.remove(tx, { ...ofClass, fromRoster: true });
    if (await tx.existsBy(HistoryEntryEntity, ofClass)) return;

    const key = { type, id: randomUUID(), ownerId: userId };
    await this.ledger.stamp(tx, key);
    await storeEntry(tx, key, classEntry(session));
    await tx.update(HistoryEntryEntity, key.id, { fromRoster: true });
  }

  /** She may have said "I went" on a phone that had not heard of the other entry. */
  removeTwins(tx: EntityManager, { id, ownerId }: RecordKey, sessionId: string): Promise<void> {
    return this.remove(tx, { userId: ownerId, kind: 'class', refId: sessionId, id: Not(id) });
  }

  private async remove(
    tx: EntityManager,
    where: FindOptionsWhere<HistoryEntryEntity>,
  ): Promise<void> {
    for (const { id, userId } of await tx.findBy(HistoryEntryEntity, where)) {
      await this.ledger.stamp(tx, { type, id, ownerId: userId }, { deleted: true });
      await tx.delete(HistoryEntryEntity, id);
    }
  }
}
