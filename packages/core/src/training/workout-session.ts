import { z } from 'zod';
import { failsAs, idSchema, pageQuerySchema } from '../index.ts';
import type { Exercise } from '../library/index.ts';
import { trainingFieldErrors } from './errors.ts';
import {
  DEFAULT_DURATION_SEC,
  DEFAULT_REPS,
  DEFAULT_REST_SEC,
  DEFAULT_SETS,
  durationSecSchema,
  MAX_EXERCISES,
  repsSchema,
  restSecSchema,
  targetSetsSchema,
  titleSchema,
} from './fields.ts';

export const sessionItemSchema = z.object({
  exerciseId: idSchema,
  sets: targetSetsSchema.default(DEFAULT_SETS),
  reps: repsSchema.default(DEFAULT_REPS),
  /** The target of a timed exercise, in place of `reps`. */
  durationSec: durationSecSchema.nullable().default(null),
  restSec: restSecSchema.default(DEFAULT_REST_SEC),
  /** Its sets alternate with those of the next item. */
  supersetWithNext: z.boolean().default(false),
});
export type SessionItem = z.infer<typeof sessionItemSchema>;

/** What the session builder makes: a member's sync record, or the body for a club session. */
export const sessionPlanSchema = z.object({
  name: titleSchema,
  items: z
    .array(sessionItemSchema)
    .max(MAX_EXERCISES)
    .refine((items) => items.length > 0, failsAs(trainingFieldErrors.no_exercises)),
});
export type SessionPlan = z.infer<typeof sessionPlanSchema>;

export const workoutSessionSchema = sessionPlanSchema.extend({
  id: idSchema,
  /** Null for a club session. */
  ownerId: idSchema.nullable(),
  /** A removed club session is no longer offered, but the programs that hold it keep it. */
  archived: z.boolean(),
});
export type WorkoutSession = z.infer<typeof workoutSessionSchema>;

/** `PATCH /workout-sessions/:id`. */
export const clubSessionChangeSchema = workoutSessionSchema.pick({ archived: true });
export type ClubSessionChange = z.infer<typeof clubSessionChangeSchema>;

/** Without `owner`, both the club's sessions and the caller's own. */
export const workoutSessionQuerySchema = pageQuerySchema.extend({
  owner: z.enum(['club', 'me']).optional(),
});
export type WorkoutSessionQuery = z.infer<typeof workoutSessionQuerySchema>;

export function itemFor({ id, kind }: Pick<Exercise, 'id' | 'kind'>): SessionItem {
  const durationSec = kind === 'timed' ? DEFAULT_DURATION_SEC : null;
  return sessionItemSchema.parse({ exerciseId: id, durationSec });
}
