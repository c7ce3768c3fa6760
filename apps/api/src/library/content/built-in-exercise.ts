import type { Exercise, MuscleGroupId } from '@spotset/core/library';

export interface BuiltInExercise extends Pick<
  Exercise,
  'name' | 'equipment' | 'kind' | 'steps' | 'mistake'
> {
  primary: MuscleGroupId[];
  secondary: MuscleGroupId[];
}

/** The texts are model-written. An exercise's id is made from its key, so a key never changes. */
export type BuiltInExercises = Record<string, BuiltInExercise>;
