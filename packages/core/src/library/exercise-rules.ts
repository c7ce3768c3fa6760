import type { Exercise } from './exercise.ts';
import type { MuscleGroupId } from './muscle-groups.ts';

type Muscles = Pick<Exercise, 'muscleGroupIds' | 'secondaryMuscleGroupIds'>;

/** Names each muscle once: one that is primary is not secondary as well. */
export function distinctMuscles({ muscleGroupIds, secondaryMuscleGroupIds }: Muscles): Muscles {
  const helpers = secondaryMuscleGroupIds.filter((group) => !muscleGroupIds.includes(group));
  return {
    muscleGroupIds: [...new Set(muscleGroupIds)],
    secondaryMuscleGroupIds: [...new Set(helpers)],
  };
}

/** The exercises on offer that have the group as a primary muscle; those that aim at it first. */
export function exercisesForMuscle(
  exercises: readonly Exercise[],
  group: MuscleGroupId,
): Exercise[] {
  const working = exercises.filter((each) => !each.archived && each.muscleGroupIds.includes(group));
  return [
    ...working.filter((each) => each.muscleGroupIds[0] === group),
    ...working.filter((each) => each.muscleGroupIds[0] !== group),
  ];
}

function likeness(one: Exercise, other: Exercise): number {
  const shared = (key: keyof Muscles): number =>
    one[key].filter((group) => other[key].includes(group)).length;
  return (
    4 * Number(one.muscleGroupIds[0] === other.muscleGroupIds[0]) +
    2 * shared('muscleGroupIds') +
    2 * Number(one.kind === other.kind) +
    shared('secondaryMuscleGroupIds')
  );
}

/** What to do when the machine is taken: others for the same muscle, the closest first. */
export function alternativesTo(exercise: Exercise, exercises: readonly Exercise[]): Exercise[] {
  const [main] = exercise.muscleGroupIds;
  return (main ? exercisesForMuscle(exercises, main) : [])
    .filter(({ id }) => id !== exercise.id)
    .filter(({ machineId }) => machineId === null || machineId !== exercise.machineId)
    .sort((a, b) => likeness(exercise, b) - likeness(exercise, a));
}
