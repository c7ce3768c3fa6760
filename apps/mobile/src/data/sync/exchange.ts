import type { Change, ChangeResult, SyncAnswer, SyncRequest } from '@spotset/core/sync';
import type { ApiClient } from '../api-client';
import type { Sql } from '../database';
import {
  adoptCopies,
  findRow,
  serverCopyOf,
  type Copy,
  type RecordRow,
  type RecordStore,
} from './record-table';
import { recordTypes } from './record-type';

/** Small enough for a weak signal, and for the server's body limit with the largest records. */
const BATCH_SIZE = 10;

/** A release that knows more types has passed over their records, so its cursor starts afresh. */
const knownTypes = (): string => [...recordTypes.keys()].sort().join();

export async function readCursor({
  database,
  accountId,
}: RecordStore): Promise<string | undefined> {
  const row = await database.first<{ cursor: string }>(
    'SELECT cursor FROM sync_cursors WHERE accountId = ? AND types = ?',
    [accountId, knownTypes()],
  );
  return row?.cursor;
}

async function waitingChanges({ database, accountId }: RecordStore): Promise<Change[]> {
  const rows = await database.all<RecordRow>(
    `SELECT * FROM records
     WHERE accountId = ? AND state = 'pending' AND +type IN (SELECT value FROM json_each(?))
     ORDER BY updatedAt LIMIT ?`,
    [accountId, JSON.stringify([...recordTypes.keys()]), BATCH_SIZE],
  );
  return rows.map(({ type, id, updatedAt, record }) => ({
    type,
    id,
    updatedAt,
    ...(record === null ? { deleted: true } : { record: JSON.parse(record) as unknown }),
  }));
}

/** A record with an unsent change keeps showing it, unless the server's news is its deletion. */
async function receive(tx: Sql, accountId: string, changes: Change[]): Promise<void> {
  const unsent = await tx.all<Pick<RecordRow, 'type' | 'id'>>(
    `SELECT type, id FROM records WHERE accountId = ? AND state IN ('pending', 'refused')`,
    [accountId],
  );
  for (const type of recordTypes.values()) {
    const unsentIds = new Set(unsent.filter((row) => row.type === type.name).map(({ id }) => id));
    const copies = changes
      .filter((change) => change.type === type.name)
      .map(({ id, updatedAt, record }): Copy => ({ id, updatedAt, record: record ?? null }));
    const isCovered = (copy: Copy): boolean => copy.record !== null && unsentIds.has(copy.id);

    for (const copy of copies.filter(isCovered)) {
      await tx.run(
        'UPDATE records SET serverCopy = ? WHERE accountId = ? AND type = ? AND id = ?',
        [JSON.stringify(copy), accountId, type.name, copy.id],
      );
    }
    const shown = copies.filter((copy) => !isCovered(copy));
    await adoptCopies(tx, accountId, type, shown);
  }
}

async function settle(
  tx: Sql,
  accountId: string,
  sent: Change,
  result?: ChangeResult,
): Promise<void> {
  const type = recordTypes.get(sent.type);
  const row = await findRow(tx, accountId, sent.type, sent.id);
  const editedSince = row?.state !== 'pending' || row.updatedAt !== sent.updatedAt;
  if (!type || !result || editedSince) return;

  if (result.status === 'refused' && !sent.deleted) {
    await tx.run(
      `UPDATE records SET state = 'refused', refusal = ? WHERE accountId = ? AND type = ? AND id = ?`,
      [JSON.stringify(result.error ?? null), accountId, sent.type, sent.id],
    );
  } else {
    await adoptCopies(tx, accountId, type, [serverCopyOf(row)]);
  }
}

/**
 * Sends all that waits and brings down all that is new. It may fail at any point and be run again,
 * but only one may run at a time for a store.
 */
export async function exchange(
  store: RecordStore,
  api: Pick<ApiClient, 'post'>,
  onChange: (types: Set<string>) => unknown = () => undefined,
): Promise<void> {
  const { database, accountId } = store;
  let cursor = await readCursor(store);
  let sent = await waitingChanges(store);

  async function call(changes: Change[]): Promise<SyncAnswer> {
    const answer = await api.post<SyncAnswer>('/sync', { changes, cursor } satisfies SyncRequest);
    if (answer.cursor === cursor) return answer;
    cursor = answer.cursor;
    await database.transaction(async (tx) => {
      await receive(tx, accountId, answer.changes);
      const row = [accountId, answer.cursor, knownTypes()];
      await tx.run('INSERT OR REPLACE INTO sync_cursors VALUES (?, ?, ?)', row);
    });
    onChange(new Set(answer.changes.map(({ type }) => type)));
    return answer;
  }

  do {
    const first = await call(sent);
    // A sent change gives way to the server's copy, so first have every copy.
    for (let { more } = first; more;) ({ more } = await call([]));
    if (sent.length === 0) return;

    await database.transaction(async (tx) => {
      for (const [index, change] of sent.entries()) {
        await settle(tx, accountId, change, first.results[index]);
      }
    });
    onChange(new Set(sent.map(({ type }) => type)));
    sent = await waitingChanges(store);
  } while (sent.length > 0);
}
