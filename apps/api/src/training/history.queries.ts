import type { HistoryRecord, OwnedHistoryRecord } from '@spotset/core/training';
import type { EntityManager } from 'typeorm';
import { statement, type Statement } from '../platform/database/statement.js';
import type { RecordKey } from '../sync/record-type.js';

function entries(conditions: string): Statement<OwnedHistoryRecord> {
  return statement<OwnedHistoryRecord>(`
    SELECT id, "userId", kind, "refId", "programIndex", "durationMin", title, plan,
      to_char(date AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS date,
      (SELECT coalesce(json_agg(logged), '[]')
       FROM (SELECT "exerciseId", "setNo", "weightKg", reps, "durationSec", "warmUp" FROM set_logs
             WHERE "historyEntryId" = entry.id ORDER BY position) logged) AS sets
    FROM history_entries entry ${conditions}`);
}

export const entriesById = entries('WHERE id = ANY($1)');

export const entriesOfUser = entries('WHERE "userId" = $1 ORDER BY entry.date');

export const entriesBefore = entries(`
  WHERE "userId" = $1 AND (entry.date, id) < ($2, $3) AND ($4::text IS NULL OR kind = $4)
  ORDER BY entry.date DESC, id DESC LIMIT $5`);

const upsertEntry = statement(`
  WITH emptied AS (DELETE FROM set_logs WHERE "historyEntryId" = $1)
  INSERT INTO history_entries
    (id, "userId", kind, "refId", "programIndex", date, "durationMin", title, plan)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
  ON CONFLICT (id) DO UPDATE
  SET (kind, "refId", "programIndex", date, "durationMin", title, plan) =
      ($3, $4, $5, $6, $7, $8, $9)`);

const insertSets = statement(
  'INSERT INTO set_logs SELECT * FROM json_populate_recordset(NULL::set_logs, $1)',
);

export async function storeEntry(
  tx: EntityManager,
  { id, ownerId }: RecordKey,
  record: HistoryRecord,
): Promise<void> {
  const { kind, refId, programIndex, date, durationMin, title, plan, sets } = record;
  const columns = [kind, refId, programIndex, new Date(date), durationMin, title];
  await upsertEntry(tx, id, ownerId, ...columns, JSON.stringify(plan));
  const rows = sets.map((set, position) => ({ ...set, historyEntryId: id, position }));
  if (rows.length > 0) await insertSets(tx, JSON.stringify(rows));
}
