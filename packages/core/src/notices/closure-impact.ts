import { z } from 'zod';
import { idSchema, instantSchema } from '../index.ts';

/** What closing the club on some days would cancel. */
export const closureImpactSchema = z.object({
  sessions: z.array(
    z.object({
      id: idSchema,
      className: z.string(),
      startAt: instantSchema,
      bookedCount: z.number(),
    }),
  ),
  /** Those who would lose a place or a queue place, each counted once. */
  members: z.number(),
  /** Everyone who would be told. */
  told: z.number(),
});
export type ClosureImpact = z.infer<typeof closureImpactSchema>;
