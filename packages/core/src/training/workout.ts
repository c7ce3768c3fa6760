import { z } from 'zod';
import { historyKindSchema, type HistoryRecord } from './history.ts';
import { workingSets } from './set-lists.ts';
import { sessionItemSchema, type SessionItem } from './workout-session.ts';

const loggedSetSchema = z.object({
  weightKg: z.number(),
  reps: z.number().nullable(),
  durationSec: z.number().nullable(),
  warmUp: z.boolean(),
  /** No two sets of a workout share it, so it also names the set. */
  at: z.number(),
});
export type LoggedSet = z.infer<typeof loggedSetSchema>;

const workoutExerciseSchema = sessionItemSchema.extend({
  /** Names it within the workout, where one exercise may come twice. */
  key: z.number(),
  logged: z.array(loggedSetSchema),
  skipped: z.boolean(),
});
export type WorkoutExercise = z.infer<typeof workoutExerciseSchema>;

/** It is a deadline, so nothing that happens to the app can pause it. */
const countdownSchema = z.object({ endsAt: z.number(), totalSec: z.number() });
export type Countdown = z.infer<typeof countdownSchema>;

/**
 * A running workout, as the phone stores it after every change. Times are in milliseconds. A field
 * added later needs a default, or the workout of someone who updates mid-session is lost.
 */
export const workoutSchema = z.object({
  /** The id that its history entry will have. */
  id: z.string(),
  title: z.string(),
  kind: historyKindSchema,
  refId: z.string().nullable(),
  programIndex: z.number().nullable(),
  startedAt: z.number(),
  exercises: z.array(workoutExerciseSchema),
  currentKey: z.number(),
  /** She asked for one set beyond the current exercise's target. */
  extraSet: z.boolean(),
  rest: countdownSchema.nullable(),
  /** A timed set under way. She may hold on past its end. */
  hold: countdownSchema.nullable(),
});
export type Workout = z.infer<typeof workoutSchema>;

export interface WorkoutStart extends Partial<
  Pick<HistoryRecord, 'kind' | 'refId' | 'programIndex'>
> {
  title: string;
  items: readonly SessionItem[];
}

export function plannedExercise(item: SessionItem, key: number): WorkoutExercise {
  return { ...item, key, logged: [], skipped: false };
}

export function startWorkout(id: string, start: WorkoutStart, now: Date): Workout {
  const { title, items, kind = 'workout', refId = null, programIndex = null } = start;
  return {
    id,
    title,
    kind,
    refId,
    programIndex,
    startedAt: now.getTime(),
    exercises: items.map(plannedExercise),
    currentKey: 0,
    extraSet: false,
    rest: null,
    hold: null,
  };
}

export function currentExercise(workout: Workout): WorkoutExercise | undefined {
  return workout.exercises.find(({ key }) => key === workout.currentKey);
}

/** The filled beads: warm-ups do not count. */
export function setsDone(exercise: WorkoutExercise): number {
  return workingSets(exercise.logged).length;
}

export function isDone(exercise: WorkoutExercise): boolean {
  return setsDone(exercise) >= exercise.sets;
}

export function setsLeft(exercise: WorkoutExercise): number {
  return exercise.skipped ? 0 : Math.max(0, exercise.sets - setsDone(exercise));
}

/** Every set of the workout, in the order in which they were done. */
export function loggedSets(workout: Workout): (LoggedSet & { exerciseId: string; key: number })[] {
  return workout.exercises
    .flatMap(({ logged, exerciseId, key }) => logged.map((set) => ({ ...set, exerciseId, key })))
    .sort((a, b) => a.at - b.at);
}

export function changeExercise(
  workout: Workout,
  key: number,
  changes: Partial<WorkoutExercise>,
): Workout {
  const exercises = workout.exercises.map((each) =>
    each.key === key ? { ...each, ...changes } : each,
  );
  return { ...workout, exercises };
}

export function goTo(workout: Workout, key: number): Workout {
  return { ...workout, currentKey: key, extraSet: false, hold: null };
}
