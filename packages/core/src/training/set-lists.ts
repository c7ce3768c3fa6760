import type { ExerciseKind } from '../library/index.ts';
import type { SetLog } from './history.ts';

export type KindOf = (exerciseId: string) => ExerciseKind;
export type UnnumberedSet = Omit<SetLog, 'setNo'>;

export function workingSets<Set extends { warmUp: boolean }>(sets: readonly Set[]): Set[] {
  return sets.filter((set) => !set.warmUp);
}

/** The exercises come in the order of their first set. */
export function setsByExercise<Set extends { exerciseId: string }>(
  sets: readonly Set[],
): Map<string, Set[]> {
  const groups = new Map<string, Set[]>();
  for (const set of sets) groups.set(set.exerciseId, [...(groups.get(set.exerciseId) ?? []), set]);
  return groups;
}

export function numberSets(sets: readonly UnnumberedSet[]): SetLog[] {
  const counts = new Map<string, number>();
  return sets.map(({ exerciseId, weightKg, reps, durationSec, warmUp }) => {
    const series = `${exerciseId} ${warmUp}`;
    const setNo = (counts.get(series) ?? 0) + 1;
    counts.set(series, setNo);
    return { exerciseId, setNo, weightKg, reps, durationSec, warmUp };
  });
}

/** The kilograms moved. A machine's help is not weight lifted, and warm-ups do not count. */
export function volumeKg(sets: readonly UnnumberedSet[], kindOf: KindOf): number {
  return workingSets(sets)
    .filter((set) => kindOf(set.exerciseId) !== 'assisted')
    .reduce((sum, set) => sum + set.weightKg * (set.reps ?? 0), 0);
}
