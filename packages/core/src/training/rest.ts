import { SECOND } from '../index.ts';
import { trainingLimits } from './fields.ts';
import type { Countdown, Workout } from './workout.ts';

export const REST_STEP_SEC = 15;

export function countdownOf(totalSec: number, now: Date): Countdown | null {
  return totalSec > 0 ? { endsAt: now.getTime() + totalSec * SECOND, totalSec } : null;
}

export function restLeftSec(rest: Countdown | null, now: Date): number {
  if (!rest) return 0;
  return Math.min(rest.totalSec, Math.max(0, Math.ceil((rest.endsAt - now.getTime()) / SECOND)));
}

export function endRest(workout: Workout): Workout {
  return { ...workout, rest: null };
}

export function adjustRest(workout: Workout, seconds: number, now: Date): Workout {
  const { rest } = workout;
  const left = restLeftSec(rest, now);
  if (!rest || left === 0 || left + seconds <= 0) return endRest(workout);
  const added = Math.min(seconds, trainingLimits.restSec.max - rest.totalSec);
  return {
    ...workout,
    rest: { endsAt: rest.endsAt + added * SECOND, totalSec: rest.totalSec + added },
  };
}
