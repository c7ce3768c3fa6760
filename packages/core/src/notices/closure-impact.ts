import { z } from 'zod';
import { calendarDateSchema, defineErrors, idSchema, instantSchema } from '../index.ts';

/** The days of a closure that is being thought of. */
export const closedDaysSchema = z
  .object({ date: calendarDateSchema, lastDate: calendarDateSchema })
  .refine(({ date, lastDate }) => date <= lastDate, { path: ['lastDate'] });

/** Faults that the server reports beside a field of a new closure. */
export const closureFieldErrors = defineErrors({
  closure_in_the_past: [422, 'That day has passed.'],
  already_closed: [422, 'The club is already closed on these days.'],
});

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
