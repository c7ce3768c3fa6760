import type { Instant } from '@spotset/core';
import {
  bestsOf,
  measures,
  setsByExercise,
  workingSets,
  type Bests,
  type Effort,
  type ExercisePast,
  type HistoryRecord,
} from '@spotset/core/training';
import type { Sql, Tables } from '../../data';
import type { RecordStore, RecordUpdate } from '../../data/sync';

// History by exercise, so that five years of it cost the player no more than ten workouts do.
export const exerciseDayTables: Tables = {
  owner: 'exercise-days',
  migrations: [
    `CREATE TABLE exercise_days (
     accountId TEXT NOT NULL, entryId TEXT NOT NULL, exerciseId TEXT NOT NULL, date TEXT NOT NULL,
     bests TEXT NOT NULL, sets TEXT NOT NULL, target TEXT NOT NULL,
     PRIMARY KEY (accountId, entryId, exerciseId));
   CREATE INDEX exercise_days_in_order ON exercise_days (accountId, exerciseId, date);
   CREATE TABLE exercise_bests (
     accountId TEXT NOT NULL, exerciseId TEXT NOT NULL, bests TEXT NOT NULL,
     PRIMARY KEY (accountId, exerciseId))`,
  ],
};

/** One exercise's working sets in one history entry. `bests` are those of that day alone. */
export interface ExerciseDay extends ExercisePast {
  entryId: string;
  exerciseId: string;
}

type DayRow = Record<keyof ExerciseDay, string>;

function eachMeasure(score: (measure: string) => string): string {
  return `json_object(${measures.map((measure) => `'${measure}', ${score(measure)}`).join()})`;
}

const BEST_OF_GROUP = eachMeasure((name) => `max(bests ->> '${name}')`);
const BEST_OF_BOTH = eachMeasure(
  (name) => `max(bests ->> '${name}', excluded.bests ->> '${name}')`,
);

function daysOf({ id, record }: RecordUpdate<HistoryRecord>): ExerciseDay[] {
  if (!record) return [];
  return [...setsByExercise(workingSets(record.sets))].map(([exerciseId, sets]) => ({
    entryId: id,
    exerciseId,
    date: record.date,
    bests: bestsOf(sets),
    sets: sets
      .sort((a, b) => a.setNo - b.setNo)
      .map(({ weightKg, reps, durationSec }): Effort => ({ weightKg, reps, durationSec })),
    target: record.plan.find((item) => item.exerciseId === exerciseId) ?? null,
  }));
}

async function removeDays(tx: Sql, accountId: string, entryIds: string[]): Promise<void> {
  const removed = await tx.all<{ exerciseId: string }>(
    `DELETE FROM exercise_days
     WHERE accountId = ? AND entryId IN (SELECT value FROM json_each(?)) RETURNING exerciseId`,
    [accountId, JSON.stringify(entryIds)],
  );
  if (removed.length === 0) return;
  const affected = 'accountId = ? AND exerciseId IN (SELECT value FROM json_each(?))';
  const params = [accountId, JSON.stringify([...new Set(removed.map((row) => row.exerciseId))])];
  await tx.run(`DELETE FROM exercise_bests WHERE ${affected}`, params);
  await tx.run(
    `INSERT INTO exercise_bests
     SELECT accountId, exerciseId, ${BEST_OF_GROUP} FROM exercise_days
     WHERE ${affected} GROUP BY exerciseId`,
    params,
  );
}

async function addDays(tx: Sql, accountId: string, days: ExerciseDay[]): Promise<void> {
  if (days.length === 0) return;
  const params = [accountId, JSON.stringify(days)];
  await tx.run(
    `INSERT INTO exercise_days
     SELECT ?, value ->> 'entryId', value ->> 'exerciseId', value ->> 'date',
            value -> 'bests', value -> 'sets', value -> 'target'
     FROM json_each(?)`,
    params,
  );
  await tx.run(
    `INSERT INTO exercise_bests
     SELECT ?, exerciseId, ${BEST_OF_GROUP}
     FROM (SELECT value ->> 'exerciseId' AS exerciseId, value -> 'bests' AS bests FROM json_each(?))
     GROUP BY exerciseId
     ON CONFLICT DO UPDATE SET bests = ${BEST_OF_BOTH}`,
    params,
  );
}

export async function projectExerciseDays(
  tx: Sql,
  accountId: string,
  updates: RecordUpdate<HistoryRecord>[],
): Promise<void> {
  const entryIds = updates.map(({ id }) => id);
  await removeDays(tx, accountId, entryIds);
  await addDays(tx, accountId, updates.flatMap(daysOf));
}

function readDay({ bests, sets, target, ...row }: DayRow): ExerciseDay {
  return { ...row, bests: JSON.parse(bests), sets: JSON.parse(sets), target: JSON.parse(target) };
}

/** For each exercise that she has ever done: its latest day, with the bests of all days. */
export async function readPasts({
  database,
  accountId,
}: RecordStore): Promise<Record<string, ExercisePast>> {
  const rows = await database.all<DayRow>(
    `SELECT day.entryId, day.exerciseId, day.date, day.sets, day.target, ever.bests
     FROM exercise_bests ever
     JOIN exercise_days day ON day.rowid = (
       SELECT rowid FROM exercise_days
       WHERE accountId = ever.accountId AND exerciseId = ever.exerciseId
       ORDER BY date DESC LIMIT 1)
     WHERE ever.accountId = ?`,
    [accountId],
  );
  return Object.fromEntries(rows.map((row) => [row.exerciseId, readDay(row)]));
}

/** The oldest first. */
export async function readDays(
  { database, accountId }: RecordStore,
  exerciseId: string,
): Promise<ExerciseDay[]> {
  const rows = await database.all<DayRow>(
    `SELECT entryId, exerciseId, date, sets, target, bests FROM exercise_days
     WHERE accountId = ? AND exerciseId = ? ORDER BY date`,
    [accountId, exerciseId],
  );
  return rows.map(readDay);
}

/** By exercise, what a set had to beat at that moment to be a record. */
export async function readBestsBefore(
  { database, accountId }: RecordStore,
  exerciseIds: string[],
  date: Instant,
): Promise<Record<string, Bests>> {
  const rows = await database.all<Pick<DayRow, 'exerciseId' | 'bests'>>(
    `SELECT exerciseId, ${BEST_OF_GROUP} AS bests FROM exercise_days
     WHERE accountId = ? AND exerciseId IN (SELECT value FROM json_each(?)) AND date < ?
     GROUP BY exerciseId`,
    [accountId, JSON.stringify(exerciseIds), date],
  );
  return Object.fromEntries(rows.map((row) => [row.exerciseId, JSON.parse(row.bests) as Bests]));
}
