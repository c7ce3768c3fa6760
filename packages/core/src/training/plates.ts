import type { TrainingPreferences, WeightUnit } from './own-records.ts';
import { fromKg, roundTo } from './units.ts';

export const plateSizes: Record<WeightUnit, readonly number[]> = {
  kg: [25, 20, 15, 10, 5, 2.5, 1.25],
  lb: [45, 35, 25, 10, 5, 2.5],
};

/** The standard bar comes first. */
export const barWeights: Record<WeightUnit, readonly [number, ...number[]]> = {
  kg: [20, 15, 10],
  lb: [45, 35, 25],
};

/** In her unit. */
export function barWeight({ barKg, unit }: Pick<TrainingPreferences, 'barKg' | 'unit'>): number {
  return barKg === null ? barWeights[unit][0] : fromKg(barKg, unit);
}

interface Loading {
  /** The plates of one side, the heaviest first. */
  perSide: number[];
  /** What the plates cannot make up, of the whole weight. */
  short: number;
}

/** All weights are in `unit`. Null when the bar alone is heavier. */
export function platesFor(weight: number, bar: number, unit: WeightUnit): Loading | null {
  if (weight < bar) return null;
  const perSide: number[] = [];
  let short = roundTo(weight - bar, 2);
  for (const plate of plateSizes[unit]) {
    for (; short >= 2 * plate; short = roundTo(short - 2 * plate, 2)) perSide.push(plate);
  }
  return { perSide, short };
}
