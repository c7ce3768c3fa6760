import { z } from 'zod';

const CHANCE_MIN_TIMES = 5;
export const CHANCE_MAX_TIMES = 10;

/** "Got in `gotIn` of the last `times` times." */
export const chanceSchema = z.object({ gotIn: z.number(), times: z.number() });
export type Chance = z.infer<typeof chanceSchema>;

/** From whether a rank got a place in each past session of a series, the latest first. */
export function chanceFrom(outcomes: readonly boolean[]): Chance | null {
  const recent = outcomes.slice(0, CHANCE_MAX_TIMES);
  if (recent.length < CHANCE_MIN_TIMES) return null;
  return { gotIn: recent.filter(Boolean).length, times: recent.length };
}
