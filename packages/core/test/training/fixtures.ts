import {
  bestsOf,
  logSet,
  sessionItemSchema,
  startWorkout,
  type Effort,
  type NewSet,
  type SessionItem,
  type Workout,
} from '../../src/training/index.ts';

export const BENCH = '00000000-0000-4000-8000-000000000001';
export const ROW = '00000000-0000-4000-8000-000000000002';
export const SQUAT = '00000000-0000-4000-8000-000000000003';

export const after = (seconds: number) => new Date(Date.UTC(2027, 0, 7, 18, 0, seconds));

export const item = (exerciseId: string, more: Partial<SessionItem> = {}) =>
  sessionItemSchema.parse({ exerciseId, ...more });

export const lift = (weightKg: number, reps: number): Effort => ({
  weightKg,
  reps,
  durationSec: null,
});
export const set = (weightKg: number, reps: number) => ({ ...lift(weightKg, reps), warmUp: false });
export const warmUp = (weightKg: number, reps: number) => ({
  ...lift(weightKg, reps),
  warmUp: true,
});

export const begin = (...items: SessionItem[]) =>
  startWorkout('w', { title: 'Push', items }, after(0));

/** Logs each set two minutes after the one before. */
export const perform = (workout: Workout, ...sets: NewSet[]) =>
  sets.reduce((running, each, index) => logSet(running, each, after(120 * (index + 1))), workout);

export const pastOf = (...sets: Effort[]) => ({
  date: '2027-01-04T18:00:00.000Z',
  sets,
  target: null,
  bests: bestsOf(sets),
});
