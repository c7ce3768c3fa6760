import { HOUR, MINUTE } from '../index.ts';
import { clamp, DEFAULT_REPS, MAX_EXERCISES, trainingLimits } from './fields.ts';
import type { HistoryRecord } from './history.ts';
import { numberSets, setsByExercise, workingSets } from './set-lists.ts';
import { sessionItemSchema, type SessionItem } from './workout-session.ts';
import { loggedSets, type Workout } from './workout.ts';

/** So long without a set, and the workout was left running. */
const FORGOTTEN_AFTER = 3 * HOUR;

export function lastActivity(workout: Workout): Date {
  return new Date(loggedSets(workout).at(-1)?.at ?? workout.startedAt);
}

export function isForgotten(workout: Workout, now: Date): boolean {
  const last = loggedSets(workout).at(-1);
  return last !== undefined && now.getTime() - last.at >= FORGOTTEN_AFTER;
}

/** Milliseconds of training so far. A stretch in which it was forgotten does not count. */
export function activeTime(workout: Workout, now: Date): number {
  const moments = [workout.startedAt, ...loggedSets(workout).map(({ at }) => at), now.getTime()];
  return moments
    .map((moment, index) => moment - (moments[index - 1] ?? moment))
    .filter((gap) => gap > 0 && gap < FORGOTTEN_AFTER)
    .reduce((sum, gap) => sum + gap, 0);
}

/** One opened in the evening and trained the next morning belongs to that morning. */
function beganAt(workout: Workout): Date {
  const first = loggedSets(workout)[0]?.at ?? workout.startedAt;
  return new Date(first - workout.startedAt < FORGOTTEN_AFTER ? workout.startedAt : first);
}

export function finishWorkout(workout: Workout, now: Date): HistoryRecord {
  const { kind, refId, programIndex, title, exercises } = workout;
  const minutes = Math.max(1, Math.round(activeTime(workout, now) / MINUTE));
  return {
    kind,
    refId,
    programIndex,
    title,
    date: beganAt(workout).toISOString(),
    durationMin: clamp(minutes, trainingLimits.durationMin),
    sets: numberSets(loggedSets(workout)),
    plan: exercises.map((exercise) => sessionItemSchema.parse(exercise)),
  };
}

/** The plan for doing a past entry again: its own, or else one read from its sets. */
export function planOf({ plan, sets }: HistoryRecord): SessionItem[] {
  if (plan.length > 0) return plan;
  return [...setsByExercise(workingSets(sets))]
    .slice(0, MAX_EXERCISES)
    .map(([exerciseId, done]) => ({
      ...sessionItemSchema.parse({ exerciseId }),
      sets: clamp(done.length, trainingLimits.targetSets),
      reps: done[0]?.reps ?? DEFAULT_REPS,
      durationSec: done[0]?.durationSec ?? null,
    }));
}
