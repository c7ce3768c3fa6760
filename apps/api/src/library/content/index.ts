import type { Exercise } from '@spotset/core/library';
import { builtInId } from '../built-in-id.js';
import type { BuiltInExercise } from './built-in-exercise.js';
import { abductors } from './abductors.js';
import { abs } from './abs.js';
import { adductors } from './adductors.js';
import { biceps } from './biceps.js';
import { calves } from './calves.js';
import { chest } from './chest.js';
import { forearms } from './forearms.js';
import { glutes } from './glutes.js';
import { hamstrings } from './hamstrings.js';
import { lats } from './lats.js';
import { lowerBack } from './lower-back.js';
import { obliques } from './obliques.js';
import { quadriceps } from './quadriceps.js';
import { shoulders } from './shoulders.js';
import { traps } from './traps.js';
import { triceps } from './triceps.js';
import { upperBack } from './upper-back.js';

const byKey = {
  ...abductors,
  ...abs,
  ...adductors,
  ...biceps,
  ...calves,
  ...chest,
  ...forearms,
  ...glutes,
  ...hamstrings,
  ...lats,
  ...lowerBack,
  ...obliques,
  ...quadriceps,
  ...shoulders,
  ...traps,
  ...triceps,
  ...upperBack,
};

export type ExerciseKey = keyof typeof byKey;

export function exerciseIdOf(key: ExerciseKey): string {
  return builtInId('exercise', key);
}

/** The library that a new club starts with. */
export const builtInExercises: readonly Exercise[] = Object.entries<BuiltInExercise>(byKey).map(
  ([key, { primary, secondary, ...texts }]) => ({
    id: builtInId('exercise', key),
    ...texts,
    muscleGroupIds: primary,
    secondaryMuscleGroupIds: secondary,
    equipmentName: '',
    mediaUrl: null,
    machineId: null,
    archived: false,
  }),
);
