import type { z } from 'zod';
import { memberSummarySchema, userSchema } from '../accounts/index.ts';

/** What her coach knows of a member. The profile is null until she has filled it in. */
export const coachedMemberSchema = memberSummarySchema.extend(
  userSchema.pick({ sex: true, birthYear: true, goal: true }).shape,
);
export type CoachedMember = z.infer<typeof coachedMemberSchema>;
