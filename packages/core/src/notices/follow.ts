import { z } from 'zod';
import { clockTimeSchema, idSchema } from '../index.ts';

/** A class type or a weekly series whose member wants to hear that booking is open. */
export const followSchema = z.object({
  /** The class type's id, or the series'. */
  id: idSchema,
  className: z.string(),
  /** Null when she follows every session of the class. */
  weekly: z.object({ weekday: z.number(), time: clockTimeSchema }).nullable(),
});
export type Follow = z.infer<typeof followSchema>;
