import type { Exercise } from '@spotset/core/library';
import { addExercises, itemFor } from '@spotset/core/training';
import { changeWorkout } from '../running-workout';
import { usePasts } from '../use-history';

/** Adds to the running workout, with the targets and rest that each had last time. */
export function useAddExercises(): (exercises: readonly Exercise[]) => void {
  const { data: pasts } = usePasts();
  return (exercises) => {
    const items = exercises.map((exercise) => pasts?.[exercise.id]?.target ?? itemFor(exercise));
    changeWorkout((workout) => addExercises(workout, items));
  };
}
