import { sessionItemSchema, type SessionItem, type SessionPlan } from '@spotset/core/training';
import { exerciseIdOf, type ExerciseKey } from '../../library/content/index.js';

/** A session's id is made from its key, so a key never changes. */
export type BuiltInSessions = Record<string, SessionPlan>;

export function lift(key: ExerciseKey, sets: number, reps: number, restSec: number): SessionItem {
  return sessionItemSchema.parse({ exerciseId: exerciseIdOf(key), sets, reps, restSec });
}

export function timed(
  key: ExerciseKey,
  sets: number,
  durationSec: number,
  restSec: number,
): SessionItem {
  return sessionItemSchema.parse({ exerciseId: exerciseIdOf(key), sets, durationSec, restSec });
}

/** One unbroken stretch of cardio. */
export function steady(key: ExerciseKey, minutes: number): SessionItem {
  return timed(key, 1, minutes * 60, 60);
}

export function superset(first: SessionItem, second: SessionItem): SessionItem[] {
  return [{ ...first, supersetWithNext: true }, second];
}
