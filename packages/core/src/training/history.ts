import { z } from 'zod';
import { failsAs, idSchema, instantSchema, pageQuerySchema, wholeNumberSchema } from '../index.ts';
import {
  durationMinSchema,
  durationSecSchema,
  MAX_EXERCISES,
  MAX_SETS_PER_ENTRY,
  repsSchema,
  titleSchema,
  weightKgSchema,
} from './fields.ts';
import { sessionItemSchema } from './workout-session.ts';

const historyKinds = ['class', 'program', 'workout', 'manual'] as const;
export const historyKindSchema = z.enum(historyKinds);
export type HistoryKind = z.infer<typeof historyKindSchema>;

const setLogSchema = z
  .object({
    exerciseId: idSchema,
    /** From 1 for each exercise. Warm-ups are numbered apart. */
    setNo: wholeNumberSchema(1, MAX_SETS_PER_ENTRY),
    /** The load; the added weight of a bodyweight exercise; the help of an assisted one. */
    weightKg: weightKgSchema.default(0),
    /** Null for a timed set. */
    reps: repsSchema.nullable().default(null),
    durationSec: durationSecSchema.nullable().default(null),
    warmUp: z.boolean().default(false),
  })
  .refine(
    (set) => set.reps !== null || set.durationSec !== null,
    failsAs({ code: 'required', message: 'A set needs reps or a duration.' }, { path: ['reps'] }),
  );
export type SetLog = z.infer<typeof setLogSchema>;

/** What was done in one set. */
export type Effort = Pick<SetLog, 'weightKg' | 'reps' | 'durationSec'>;

export const historyRecordSchema = z.object({
  kind: historyKindSchema,
  /** What it came from: a class session, a program, a workout session or a quick log's exercise. */
  refId: idSchema.nullable().default(null),
  /** Which of a program's sessions it was, from 0. */
  programIndex: wholeNumberSchema(0, 9999).nullable().default(null),
  date: instantSchema,
  durationMin: durationMinSchema.default(0),
  title: titleSchema,
  /** Each exercise's sets are in the order in which they were done. */
  sets: z.array(setLogSchema).max(MAX_SETS_PER_ENTRY).default([]),
  /** The targets, rests and supersets of that day, so that the workout can be repeated. */
  plan: z.array(sessionItemSchema).max(MAX_EXERCISES).default([]),
});
export type HistoryRecord = z.infer<typeof historyRecordSchema>;

export const historyEntrySchema = historyRecordSchema.extend({
  id: idSchema,
  userId: idSchema,
  sets: z.array(setLogSchema.safeExtend({ id: z.string(), historyEntryId: idSchema })),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;
export type OwnedHistoryRecord = HistoryRecord & Pick<HistoryEntry, 'id' | 'userId'>;

/** An entry is always written whole, so a set's id is only its place there. */
export function historyEntryOf(record: OwnedHistoryRecord): HistoryEntry {
  const sets = record.sets.map((set, index) => ({
    id: `${record.id}-${index + 1}`,
    historyEntryId: record.id,
    ...set,
  }));
  return { ...record, sets };
}

export const historyQuerySchema = pageQuerySchema.extend({ kind: historyKindSchema.optional() });
export type HistoryQuery = z.infer<typeof historyQuerySchema>;
