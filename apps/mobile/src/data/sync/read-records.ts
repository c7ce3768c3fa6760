import type { ErrorBody } from '@spotset/core';
import { findRow, type RecordRow, type RecordStore } from './record-table';
import type { LocalRecord, RecordType } from './record-type';

export interface RecordFilter {
  refId?: string;
  limit?: number;
  offset?: number;
}

/** One that only a later release can read is left out. */
function readRows<Fields>(type: RecordType<Fields>, rows: RecordRow[]): LocalRecord<Fields>[] {
  return rows.flatMap(({ id, state, record, refusal }) => {
    const { success, data } = type.schema.safeParse(JSON.parse(record ?? 'null'));
    if (!success) return [];
    return { id, state, record: data, refusal: JSON.parse(refusal ?? 'null') as ErrorBody | null };
  });
}

export async function findRecord<Fields>(
  { database, accountId }: RecordStore,
  type: RecordType<Fields>,
  id: string,
): Promise<LocalRecord<Fields> | null> {
  const row = await findRow(database, accountId, type.name, id);
  return readRows(type, row ? [row] : [])[0] ?? null;
}

export async function listRecords<Fields>(
  { database, accountId }: RecordStore,
  type: RecordType<Fields>,
  { refId, limit = -1, offset = 0 }: RecordFilter = {},
): Promise<LocalRecord<Fields>[]> {
  const ofRef = refId === undefined ? [] : [refId];
  const rows = await database.all<RecordRow>(
    `SELECT * FROM records
     WHERE accountId = ? AND type = ? ${ofRef.length > 0 ? 'AND refId = ?' : ''} AND record IS NOT NULL
     ORDER BY sortKey DESC, id DESC LIMIT ? OFFSET ?`,
    [accountId, type.name, ...ofRef, limit, offset],
  );
  return readRows(type, rows);
}

export async function countUnsent({ database, accountId }: RecordStore): Promise<number> {
  const row = await database.first<{ count: number }>(
    `SELECT count(*) AS count FROM records WHERE accountId = ? AND state IN ('pending', 'refused')`,
    [accountId],
  );
  return row?.count ?? 0;
}
