import type { Exercise, MuscleGroupId } from '@spotset/core/library';
import { t } from './locales';

export function muscleName(group: MuscleGroupId): string {
  return t(`muscle.${group}`);
}

export function muscleNames(groups: readonly MuscleGroupId[]): string {
  return groups.map(muscleName).join(', ');
}

export function equipmentOf({ equipment, equipmentName }: Exercise): string {
  return equipmentName || t(`equipment.${equipment}`);
}

/** "Chest, Triceps · Barbell" */
export function exerciseSummary(exercise: Exercise): string {
  return `${muscleNames(exercise.muscleGroupIds)} · ${equipmentOf(exercise)}`;
}
