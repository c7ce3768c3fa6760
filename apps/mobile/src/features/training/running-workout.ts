import { workoutSchema, type Workout } from '@spotset/core/training';
import { clock, defineStored } from '../../data';

/** On screen at once, and in SQLite after every change. */
export const runningWorkout = defineStored('training.workout', workoutSchema.nullable(), null);

export function changeWorkout(change: (workout: Workout, now: Date) => Workout): void {
  const workout = runningWorkout.get();
  if (workout) runningWorkout.set(change(workout, clock.now()));
}
