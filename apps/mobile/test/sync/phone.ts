import { historyRecordSchema } from '@spotset/core/training';
import type { ApiClient } from '../../src/data/api-client';
import { openDatabase, type SqlDriver } from '../../src/data/database';
import { exchange } from '../../src/data/sync/exchange';
import { listRecords } from '../../src/data/sync/read-records';
import { recordTables } from '../../src/data/sync/record-table';
import { addRecordTypes } from '../../src/data/sync/record-type';
import { writeRecord } from '../../src/data/sync/write-records';
import { exerciseDayTables } from '../../src/features/training/exercise-days';
import { historyRecords } from '../../src/features/training/record-types';
import { memorySqlite } from '../support/memory-sqlite';

addRecordTypes([historyRecords]);

/** The app's real queue on real SQLite. Hand in another phone's `driver` to restart that phone. */
export async function openPhone(
  api: Pick<ApiClient, 'post'>,
  {
    driver,
    accountId = 'ana',
    now = () => new Date(),
  }: { driver?: SqlDriver; accountId?: string; now?: () => Date } = {},
) {
  driver ??= await memorySqlite();
  const store = {
    database: await openDatabase(driver, [recordTables, exerciseDayTables]),
    accountId,
  };
  return {
    driver,
    store,
    save(id: string, title: string, more = {}) {
      const record = historyRecordSchema.parse({
        kind: 'workout',
        date: '2027-01-04T18:00:00.000Z',
        title,
        ...more,
      });
      return writeRecord(store, historyRecords, { id, record }, now());
    },
    remove: (id: string) => writeRecord(store, historyRecords, { id, record: null }, now()),
    sync: () => exchange(store, api),
    list: () => listRecords(store, historyRecords),
  };
}
