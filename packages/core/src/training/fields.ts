import { numberSchema, textSchema, wholeNumberSchema } from '../index.ts';

export interface Range {
  min: number;
  max: number;
}

export const trainingLimits = {
  weightKg: { min: 0, max: 500 },
  reps: { min: 1, max: 100 },
  durationSec: { min: 1, max: 14_400 },
  restSec: { min: 0, max: 600 },
  targetSets: { min: 1, max: 20 },
  durationMin: { min: 0, max: 1440 },
} as const satisfies Record<string, Range>;

export const DEFAULT_REST_SEC = 90;
export const DEFAULT_SETS = 3;
export const DEFAULT_REPS = 10;
export const DEFAULT_DURATION_SEC = 30;
export const MAX_EXERCISES = 50;
export const MAX_SETS_PER_ENTRY = 300;
const MAX_TITLE_LENGTH = 120;

const { weightKg, reps, durationSec, restSec, targetSets, durationMin } = trainingLimits;

export const weightKgSchema = numberSchema(weightKg.min, weightKg.max);
export const repsSchema = wholeNumberSchema(reps.min, reps.max);
export const durationSecSchema = wholeNumberSchema(durationSec.min, durationSec.max);
export const restSecSchema = wholeNumberSchema(restSec.min, restSec.max);
export const targetSetsSchema = wholeNumberSchema(targetSets.min, targetSets.max);
export const durationMinSchema = wholeNumberSchema(durationMin.min, durationMin.max);
export const titleSchema = textSchema(MAX_TITLE_LENGTH);

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}
