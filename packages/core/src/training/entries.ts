import { z } from 'zod';
import type { ClassSession } from '../classes/index.ts';
import {
  calendarDateSchema,
  clockTimeSchema,
  dateInZone,
  failsAs,
  type CalendarDate,
} from '../index.ts';
import type { Exercise } from '../library/index.ts';
import { trainingFieldErrors } from './errors.ts';
import { durationMinSchema, MAX_SETS_PER_ENTRY, titleSchema } from './fields.ts';
import { historyRecordSchema, type HistoryRecord } from './history.ts';
import { numberSets } from './set-lists.ts';
import type { NewSet } from './workout-sets.ts';

type AttendedClass = Pick<ClassSession, 'id' | 'className' | 'startAt' | 'durationMin'>;

/** The same entry whether the roster or her own "I went" puts it there. */
export function classEntry({ id, className, startAt, durationMin }: AttendedClass): HistoryRecord {
  return historyRecordSchema.parse({
    kind: 'class',
    refId: id,
    title: className,
    date: startAt,
    durationMin,
  });
}

interface StoredEntry {
  id: string;
  record: HistoryRecord;
}

interface QuickSet {
  exercise: Pick<Exercise, 'id' | 'name'>;
  set: NewSet;
  /** Her latest quick log of that exercise. */
  latest: StoredEntry | undefined;
  newId: string;
}

/** Sets of one exercise that are logged outside a workout share one entry a day. */
export function quickLog(
  { exercise, set, latest, newId }: QuickSet,
  now: Date,
  timeZone: string,
): StoredEntry {
  const isOpen = ({ record }: StoredEntry): boolean =>
    dateInZone(record.date, timeZone) === dateInZone(now, timeZone) &&
    record.sets.length < MAX_SETS_PER_ENTRY;
  const today = latest && isOpen(latest) ? latest : undefined;
  const record = historyRecordSchema.parse({
    kind: 'manual',
    refId: exercise.id,
    title: exercise.name,
    ...today?.record,
    date: now.toISOString(),
    sets: numberSets([...(today?.record.sets ?? []), { ...set, exerciseId: exercise.id }]),
  });
  return { id: today?.id ?? newId, record };
}

const detailsSchema = z.object({
  title: titleSchema,
  day: calendarDateSchema,
  time: clockTimeSchema,
  durationMin: durationMinSchema,
});
export type EntryDetails = z.infer<typeof detailsSchema>;

/** What she types for a manual entry, or changes in any other. */
export function entryDetailsSchema(today: CalendarDate): z.ZodType<EntryDetails> {
  return detailsSchema.extend({
    day: calendarDateSchema.refine(
      (day) => day <= today,
      failsAs(trainingFieldErrors.not_yet_happened),
    ),
  });
}
