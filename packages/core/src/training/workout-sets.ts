import { SECOND } from '../index.ts';
import { clamp, MAX_SETS_PER_ENTRY, trainingLimits } from './fields.ts';
import { countdownOf } from './rest.ts';
import { groupOf } from './supersets.ts';
import {
  changeExercise,
  currentExercise,
  goTo,
  isDone,
  loggedSets,
  setsLeft,
  type Countdown,
  type LoggedSet,
  type Workout,
} from './workout.ts';

export type NewSet = Omit<LoggedSet, 'at'>;

export function isFull(workout: Workout): boolean {
  return loggedSets(workout).length >= MAX_SETS_PER_ENTRY;
}

/** Past the target, a set needs `allowExtraSet` first: nobody does one too many by accident. */
export function mayLogSet(workout: Workout): boolean {
  const exercise = currentExercise(workout);
  return exercise !== undefined && (!isDone(exercise) || workout.extraSet) && !isFull(workout);
}

export function allowExtraSet(workout: Workout): Workout {
  return { ...workout, extraSet: true };
}

export function cancelExtraSet(workout: Workout): Workout {
  return { ...workout, extraSet: false };
}

/** In a superset the next exercise follows at once, and the rest comes after the round. */
function afterWorkingSet(workout: Workout): Workout {
  const exercise = currentExercise(workout);
  if (!exercise) return workout;
  const group = groupOf(workout.exercises, exercise);
  const inThisRound = group.slice(group.indexOf(exercise) + 1).find(setsLeft);
  if (inThisRound) return { ...goTo(workout, inThisRound.key), rest: null };
  return goTo(workout, (group.find(setsLeft) ?? exercise).key);
}

/** Logs a set of the current exercise and starts the rest. */
export function logSet(workout: Workout, set: NewSet, now: Date): Workout {
  const exercise = currentExercise(workout);
  if (!exercise || !mayLogSet(workout)) return workout;

  const { weightKg, reps, durationSec, warmUp } = set;
  const at = Math.max(now.getTime(), (loggedSets(workout).at(-1)?.at ?? 0) + 1);
  const logged = [...exercise.logged, { weightKg, reps, durationSec, warmUp, at }];
  const resting = {
    ...changeExercise(workout, exercise.key, { logged, skipped: false }),
    rest: countdownOf(exercise.restSec, now),
    hold: null,
  };
  return warmUp ? resting : afterWorkingSet(resting);
}

function changeSets(workout: Workout, change: (logged: LoggedSet[]) => LoggedSet[]): Workout {
  const exercises = workout.exercises.map((each) => ({ ...each, logged: change(each.logged) }));
  return { ...workout, exercises };
}

export function editSet(workout: Workout, at: number, set: NewSet): Workout {
  return changeSets(workout, (sets) => sets.map((old) => (old.at === at ? { ...set, at } : old)));
}

export function deleteSet(workout: Workout, at: number): Workout {
  return changeSets(workout, (sets) => sets.filter((set) => set.at !== at));
}

/** Takes back the latest set and its rest, and returns to its exercise. */
export function undoSet(workout: Workout): Workout {
  const last = loggedSets(workout).at(-1);
  return last ? { ...goTo(deleteSet(workout, last.at), last.key), rest: null } : workout;
}

export function startHold(workout: Workout, targetSec: number, now: Date): Workout {
  return { ...workout, hold: countdownOf(targetSec, now), rest: null };
}

export function cancelHold(workout: Workout): Workout {
  return { ...workout, hold: null };
}

/** The duration that a timed set has if it is logged now. */
export function heldSec({ endsAt, totalSec }: Countdown, now: Date): number {
  const seconds = totalSec + Math.floor((now.getTime() - endsAt) / SECOND);
  return clamp(seconds, trainingLimits.durationSec);
}
