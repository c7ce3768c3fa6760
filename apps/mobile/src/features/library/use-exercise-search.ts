import {
  createNameSearch,
  equipmentKinds,
  muscleGroupIds,
  type Exercise,
  type NameSearch,
} from '@spotset/core/library';
import { useMemo } from 'react';
import { useT } from './locales';

/** Searches names, and muscles and equipment as the reader's language calls them. */
export function useExerciseSearch(
  exercises: readonly Exercise[] | undefined,
): NameSearch<Exercise> {
  const t = useT();
  return useMemo(() => {
    const names = new Map<string, string>([
      ...muscleGroupIds.map((group) => [group, t(`muscle.${group}`)] as const),
      ...equipmentKinds.map((kind) => [kind, t(`equipment.${kind}`)] as const),
    ]);
    return createNameSearch(exercises ?? [], (exercise) =>
      [...exercise.muscleGroupIds, exercise.equipmentName || exercise.equipment].map(
        (key) => names.get(key) ?? key,
      ),
    );
  }, [exercises, t]);
}
