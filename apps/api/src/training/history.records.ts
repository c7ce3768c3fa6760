import {
  historyRecordSchema,
  trainingRecordTypes,
  type HistoryRecord,
} from '@spotset/core/training';
import type { RecordType } from '../sync/record-type.js';
import type { ClassEntries } from './class-entries.service.js';
import { HistoryEntryEntity } from './history-entry.entity.js';
import { entriesById, storeEntry } from './history.queries.js';
import { requireKnownExercises } from './known-exercises.js';

export function historyRecords(classEntries: ClassEntries): RecordType<HistoryRecord> {
  return {
    name: trainingRecordTypes.history,
    schema: historyRecordSchema,
    async save(tx, key, record) {
      await requireKnownExercises(tx, record.sets);
      if (record.kind === 'class' && record.refId)
        await classEntries.removeTwins(tx, key, record.refId);
      await storeEntry(tx, key, record);
    },
    async remove(tx, { id, ownerId }) {
      await tx.delete(HistoryEntryEntity, { id, userId: ownerId });
    },
    load: entriesById,
  };
}
