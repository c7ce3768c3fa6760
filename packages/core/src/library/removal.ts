import { z } from 'zod';

/** What removing an exercise, a machine or a program did: one that is in use is only archived. */
export const removalSchema = z.object({ outcome: z.enum(['deleted', 'archived']) });
export type Removal = z.infer<typeof removalSchema>;
