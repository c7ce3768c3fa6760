import type { Instant } from '../index.ts';
import type { ExerciseKind } from '../library/index.ts';
import { clamp, DEFAULT_DURATION_SEC } from './fields.ts';
import type { Effort } from './history.ts';
import type { WeightUnit } from './own-records.ts';
import type { Bests } from './personal-records.ts';
import { workingSets } from './set-lists.ts';
import { fromKg, toKg, weightRange, weightSteps } from './units.ts';
import type { SessionItem } from './workout-session.ts';
import { loggedSets, type LoggedSet, type Workout } from './workout.ts';

/** All that the player needs to know of her history with one exercise. */
export interface ExercisePast {
  /** The latest entry that has working sets of it: its date, those sets, and their target. */
  date: Instant;
  sets: Effort[];
  target: SessionItem | null;
  bests: Bests;
}

/** What decides the next set of an exercise. */
export interface SetFacts {
  kind: ExerciseKind;
  target: SessionItem;
  /** Its working sets in the running workout. */
  today: readonly LoggedSet[];
  past: ExercisePast | undefined;
}

export function todaysSets(workout: Workout, exerciseId: string): LoggedSet[] {
  return workingSets(loggedSets(workout)).filter((set) => set.exerciseId === exerciseId);
}

/** An admin may have changed the exercise's kind since the set was logged. */
function asKind(set: Partial<Effort>, { kind, target }: SetFacts): Effort {
  if (kind !== 'timed') {
    return { weightKg: set.weightKg ?? 0, reps: set.reps ?? target.reps, durationSec: null };
  }
  const durationSec = set.durationSec ?? target.durationSec ?? DEFAULT_DURATION_SEC;
  return { weightKg: 0, reps: null, durationSec };
}

/** The most recent working set of the exercise, today's included; the first time, the target. */
export function prefillOf(facts: SetFacts): Effort {
  const { today, past } = facts;
  const latest = today.at(-1);
  const pastIsLater = past && (!latest || Date.parse(past.date) > latest.at);
  return asKind((pastIsLater ? past.sets.at(-1) : latest) ?? {}, facts);
}

/** The set of her last workout that had the number of the one she is about to do. */
export function sameSetLastTime(facts: SetFacts): Effort | undefined {
  const set = facts.past?.sets[facts.today.length];
  return set && asKind(set, facts);
}

export function isSameEffort(one: Effort, other: Effort): boolean {
  return (
    one.weightKg === other.weightKg &&
    one.reps === other.reps &&
    one.durationSec === other.durationSec
  );
}

/** Before today's first set: one step on, if she met every target rep last time. */
export function suggestedWeightKg(facts: SetFacts, unit: WeightUnit): number | undefined {
  const { kind, target, today, past } = facts;
  const sets = past?.sets.slice(0, target.sets) ?? [];
  const metTarget = sets.filter(({ reps }) => (reps ?? 0) >= target.reps).length === target.sets;
  if (!metTarget || today.length > 0 || kind === 'timed') return undefined;

  const weights = sets.map(({ weightKg }) => fromKg(weightKg, unit));
  const best = kind === 'assisted' ? Math.min(...weights) : Math.max(...weights);
  const step = kind === 'assisted' ? -weightSteps[unit] : weightSteps[unit];
  const next = clamp(best + step, weightRange(unit));
  return best === 0 || next === best ? undefined : toKg(next, unit);
}
