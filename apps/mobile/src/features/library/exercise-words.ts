import type { Equipment, Exercise, MuscleGroupId } from '@spotset/core/library';
import { t } from './locales';

export function muscleName(group: MuscleGroupId): string {
  return t(`muscle.${group}`);
}

export function muscleNames(groups: readonly MuscleGroupId[]): string {
  return groups.map(muscleName).join(', ');
}

export function equipmentName(equipment: Equipment): string {
  return t(`equipment.${equipment}`);
}

/** "Chest, Triceps · Barbell" */
export function exerciseSummary({ muscleGroupIds, equipment }: Exercise): string {
  return `${muscleNames(muscleGroupIds)} · ${equipmentName(equipment)}`;
}
