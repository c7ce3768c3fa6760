import { stampAfter } from '@spotset/core/sync';
import type { Sql } from '../database';
import {
  adoptCopies,
  findRow,
  keysOf,
  serverCopyOf,
  type Copy,
  type RecordRow,
  type RecordStore,
} from './record-table';
import { recordTypes, type RecordType, type RecordUpdate } from './record-type';

function serverCopyToKeep(row: RecordRow | undefined): string | null {
  if (row?.state !== 'synced') return row?.serverCopy ?? null;
  const { id, updatedAt, record } = row;
  return JSON.stringify({ id, updatedAt, record: JSON.parse(record ?? 'null') } satisfies Copy);
}

/** Stores a record, or with null its deletion, and queues it for the server. */
export function writeRecord<Fields>(
  { database, accountId }: RecordStore,
  type: RecordType<Fields>,
  { id, record }: RecordUpdate<Fields>,
  now: Date,
): Promise<void> {
  const write = async (tx: Sql): Promise<void> => {
    const row = await findRow(tx, accountId, type.name, id);
    const isDeleted = row?.record === null;
    if (isDeleted) return;
    await tx.run(
      `INSERT OR REPLACE INTO records
         (accountId, type, id, state, updatedAt, sortKey, refId, record, serverCopy)
       VALUES (?, ?, ?, 'pending', ?, ?, ?, ?, ?)`,
      [
        accountId,
        type.name,
        id,
        stampAfter(now, row?.updatedAt),
        ...keysOf(type, record),
        record === null ? null : JSON.stringify(record),
        serverCopyToKeep(row),
      ],
    );
    await type.project?.(tx, accountId, [{ id, record }]);
  };
  return database.transaction(write, { urgent: true });
}

/** Gives up a refused change: the record is the server's again, or goes if the server has none. */
export function discardRefused(
  { database, accountId }: RecordStore,
  type: RecordType,
  id: string,
): Promise<void> {
  return database.transaction(async (tx) => {
    const row = await findRow(tx, accountId, type.name, id);
    if (row?.state === 'refused') await adoptCopies(tx, accountId, type, [serverCopyOf(row)]);
  });
}

/** Leaves only what the server does not have. The next sync brings the rest down again. */
export function forgetSynced({ database, accountId }: RecordStore): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.run('DELETE FROM sync_cursors WHERE accountId = ?', [accountId]);
    for (const type of recordTypes.values()) {
      const gone = await tx.all<Copy>(
        `SELECT id, updatedAt, NULL AS record FROM records
         WHERE accountId = ? AND type = ? AND state = 'synced'`,
        [accountId, type.name],
      );
      await adoptCopies(tx, accountId, type, gone);
    }
  });
}
