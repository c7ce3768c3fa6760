import type { Database, Sql, Tables } from '../database';
import type { RecordType, RecordUpdate, SyncState } from './record-type';

export const recordTables: Tables = {
  owner: 'sync',
  migrations: [
    `CREATE TABLE records (
     accountId TEXT NOT NULL, type TEXT NOT NULL, id TEXT NOT NULL,
     state TEXT NOT NULL, updatedAt TEXT NOT NULL, sortKey TEXT NOT NULL, refId TEXT,
     refusal TEXT, record TEXT, serverCopy TEXT,
     PRIMARY KEY (accountId, type, id));
   CREATE INDEX records_in_order ON records (accountId, type, sortKey, id);
   CREATE INDEX records_by_ref ON records (accountId, type, refId, sortKey, id);
   CREATE INDEX records_by_state ON records (accountId, state, updatedAt);
   CREATE TABLE sync_cursors (
     accountId TEXT PRIMARY KEY, cursor TEXT NOT NULL, types TEXT NOT NULL)`,
  ],
};

/** One account's records in one database. */
export interface RecordStore {
  database: Database;
  accountId: string;
}

export interface RecordRow {
  type: string;
  id: string;
  state: SyncState;
  updatedAt: string;
  refusal: string | null;
  /** What the phone shows, as JSON. Null while its deletion waits to be sent. */
  record: string | null;
  /** While it is not synced: the server's `Copy` as JSON, if the server has one. */
  serverCopy: string | null;
}

export interface Copy extends RecordUpdate {
  updatedAt: string;
}

export function keysOf(type: RecordType, record: unknown): [sortKey: string, refId: string | null] {
  return record === null
    ? ['', null]
    : [type.sortKey?.(record) ?? '', type.refId?.(record) ?? null];
}

export function findRow(
  sql: Sql,
  accountId: string,
  type: string,
  id: string,
): Promise<RecordRow | undefined> {
  const where = [accountId, type, id];
  return sql.first('SELECT * FROM records WHERE accountId = ? AND type = ? AND id = ?', where);
}

/** Makes the phone's records equal to the server's copies, in two statements however many. */
export async function adoptCopies(
  tx: Sql,
  accountId: string,
  type: RecordType,
  copies: Copy[],
): Promise<void> {
  if (copies.length === 0) return;
  const rows = copies
    .filter(({ record }) => record !== null)
    .map(({ id, updatedAt, record }) => [id, updatedAt, ...keysOf(type, record), record]);
  await tx.run(
    `DELETE FROM records
     WHERE accountId = ? AND type = ? AND id IN (SELECT value FROM json_each(?))`,
    [accountId, type.name, JSON.stringify(copies.map(({ id }) => id))],
  );
  await tx.run(
    `INSERT INTO records (accountId, type, state, id, updatedAt, sortKey, refId, record)
     SELECT ?, ?, 'synced', value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4
     FROM json_each(?)`,
    [accountId, type.name, JSON.stringify(rows)],
  );
  await type.project?.(tx, accountId, copies);
}

/** What the row goes back to once its own change is dropped. */
export function serverCopyOf({ id, updatedAt, serverCopy }: RecordRow): Copy {
  return serverCopy === null ? { id, updatedAt, record: null } : (JSON.parse(serverCopy) as Copy);
}
