import { z } from 'zod';
import { calendarDateSchema, idSchema, pageQuerySchema } from '../index.ts';

export const enrolmentSchema = z.object({
  id: idSchema,
  userId: idSchema,
  programId: idSchema,
  startedAt: calendarDateSchema,
  /** The next session, counted from 0. It equals the program's length once all are done. */
  currentIndex: z.number(),
  assignedBy: idSchema.nullable(),
  assignedByName: z.string().nullable(),
  /** She follows one program at a time. False once she has left it or started another. */
  active: z.boolean(),
});
export type Enrolment = z.infer<typeof enrolmentSchema>;

/** With a `userId`, that member's coach or an admin assigns the program to her. */
export const newEnrolmentSchema = z.object({ programId: idSchema, userId: idSchema.optional() });
export type NewEnrolment = z.infer<typeof newEnrolmentSchema>;

export const enrolmentQuerySchema = pageQuerySchema.extend({ userId: idSchema.optional() });
export type EnrolmentQuery = z.infer<typeof enrolmentQuerySchema>;
