import { MAX_EXERCISES } from './fields.ts';
import { groupOf, moveItem, removeItem } from './supersets.ts';
import type { SessionItem } from './workout-session.ts';
import {
  changeExercise,
  currentExercise,
  goTo,
  plannedExercise,
  setsLeft,
  type Workout,
  type WorkoutExercise,
} from './workout.ts';

function exerciseOf(workout: Workout, key: number): WorkoutExercise | undefined {
  return workout.exercises.find((each) => each.key === key);
}

function unusedKey({ exercises }: Workout): number {
  return Math.max(-1, ...exercises.map(({ key }) => key)) + 1;
}

/** The next exercise with sets left: those after the current one, then any passed over. */
export function nextExercise({ exercises, currentKey }: Workout): WorkoutExercise | undefined {
  const index = exercises.findIndex(({ key }) => key === currentKey);
  return [...exercises.slice(index + 1), ...exercises.slice(0, Math.max(0, index))].find(setsLeft);
}

export function skipExercise(workout: Workout, key: number): Workout {
  const skipped = changeExercise(workout, key, { skipped: true });
  return key === workout.currentKey ? goTo(skipped, nextExercise(skipped)?.key ?? key) : skipped;
}

/** Adds at the end. She stays where she is while her exercise has sets left. */
export function addExercises(workout: Workout, items: readonly SessionItem[]): Workout {
  const firstKey = unusedKey(workout);
  const added = items
    .slice(0, MAX_EXERCISES - workout.exercises.length)
    .map((item, index) => plannedExercise({ ...item, supersetWithNext: false }, firstKey + index));
  const last = workout.exercises.at(-1);
  const closed = last ? changeExercise(workout, last.key, { supersetWithNext: false }) : workout;
  const longer = { ...closed, exercises: [...closed.exercises, ...added] };

  const current = currentExercise(workout);
  const isBusy = current !== undefined && setsLeft(current) > 0;
  return isBusy || added.length === 0 ? longer : goTo(longer, firstKey);
}

export function removeExercise(workout: Workout, key: number): Workout {
  const exercise = exerciseOf(workout, key);
  if (!exercise) return workout;
  const shorter = { ...workout, exercises: removeItem(workout.exercises, exercise) };
  if (key !== workout.currentKey) return shorter;
  return goTo(shorter, (nextExercise(workout) ?? shorter.exercises.at(-1))?.key ?? 0);
}

export function moveExercise(workout: Workout, key: number, step: 1 | -1): Workout {
  const exercise = exerciseOf(workout, key);
  if (!exercise) return workout;
  return { ...workout, exercises: moveItem(workout.exercises, exercise, step) };
}

/** The other exercise takes over the sets that are left. Those done stay with the first. */
export function swapExercise(workout: Workout, key: number, exerciseId: string): Workout {
  const old = exerciseOf(workout, key);
  if (!old) return workout;
  const sets = setsLeft(old) || old.sets;
  const substitute = plannedExercise({ ...old, exerciseId, sets }, unusedKey(workout));
  const supersetWithNext = groupOf(workout.exercises, old).length > 1;
  const kept = old.logged.length > 0 ? [{ ...old, skipped: true, supersetWithNext }] : [];
  const exercises = workout.exercises.flatMap((each) =>
    each === old ? [...kept, substitute] : [each],
  );
  if (exercises.length > MAX_EXERCISES) return workout;
  return goTo({ ...workout, exercises }, substitute.key);
}
