import { trainingLimits, type Range } from './fields.ts';
import type { WeightUnit } from './own-records.ts';

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

/** What a stepper adds, and the next weight to try. */
export const weightSteps: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

export function roundTo(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/** Keeps enough decimals for the pounds to come back as they were typed. */
export function toKg(weight: number, unit: WeightUnit): number {
  return roundTo(weight * KG_PER_UNIT[unit], 4);
}

export function fromKg(weightKg: number, unit: WeightUnit): number {
  return roundTo(weightKg / KG_PER_UNIT[unit], 2);
}

export function weightRange(unit: WeightUnit): Range {
  const { min, max } = trainingLimits.weightKg;
  return { min, max: Math.floor(fromKg(max, unit)) };
}
