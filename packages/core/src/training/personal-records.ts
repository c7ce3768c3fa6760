import type { ExerciseKind } from '../library/index.ts';
import type { Effort } from './history.ts';

export function oneRepMax(weightKg: number, reps: number): number {
  return weightKg * (1 + reps / 30);
}

/** The ways in which one set can beat another. A higher score is always better. */
const scorers = {
  heaviest: ({ weightKg }) => weightKg,
  oneRepMax: ({ weightKg, reps }) => (reps === null ? 0 : oneRepMax(weightKg, reps)),
  mostReps: ({ reps }) => reps ?? 0,
  leastHelp: ({ weightKg }) => -weightKg,
  longest: ({ durationSec }) => durationSec ?? 0,
} satisfies Record<string, (set: Effort) => number>;

export type Measure = keyof typeof scorers;
export const measures = Object.keys(scorers) as Measure[];
export type Bests = Record<Measure, number>;

/** The first one decides which set is the best. */
export const measuresByKind: Record<ExerciseKind, readonly [Measure, ...Measure[]]> = {
  weighted: ['oneRepMax', 'heaviest'],
  bodyweight: ['mostReps', 'heaviest'],
  assisted: ['leastHelp'],
  timed: ['longest'],
};

/** Smaller differences come from arithmetic, such as converting pounds. */
const NOTICEABLE = 0.005;

export function scoreOf(set: Effort, measure: Measure): number {
  return scorers[measure](set);
}

export function bestsOf(sets: readonly Effort[], before?: Bests): Bests {
  const best = (measure: Measure): number =>
    Math.max(before?.[measure] ?? -Infinity, ...sets.map(scorers[measure]));
  return Object.fromEntries(measures.map((measure) => [measure, best(measure)])) as Bests;
}

/** Of equal sets, the first is the best. */
export function bestSet<Set extends Effort>(
  sets: readonly Set[],
  kind: ExerciseKind,
): Set | undefined {
  const order: Measure[] = [...measuresByKind[kind], 'mostReps'];
  const lead = (set: Set, other: Set): number =>
    order
      .map((measure) => scoreOf(set, measure) - scoreOf(other, measure))
      .find((difference) => Math.abs(difference) > NOTICEABLE) ?? 0;
  return sets.reduce<Set | undefined>(
    (best, set) => (!best || lead(set, best) > 0 ? set : best),
    undefined,
  );
}

export interface PersonalRecord<Set extends Effort = Effort> {
  measure: Measure;
  set: Set;
}

/** Each record that these working sets broke, in order. A first time has nothing to beat. */
export function recordsBroken<Set extends Effort>(
  sets: readonly Set[],
  before: Bests | undefined,
  kind: ExerciseKind,
): PersonalRecord<Set>[] {
  if (!before) return [];
  return sets.flatMap((set, index) => {
    const bests = bestsOf(sets.slice(0, index), before);
    return measuresByKind[kind]
      .filter((measure) => scoreOf(set, measure) > bests[measure] + NOTICEABLE)
      .map((measure) => ({ measure, set }));
  });
}

/** Of the records of one exercise, those that no later one has beaten. */
export function standingRecords<Each extends PersonalRecord>(records: readonly Each[]): Each[] {
  return [...new Map(records.map((record) => [record.measure, record])).values()];
}
