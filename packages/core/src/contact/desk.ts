import { z } from 'zod';
import { bookingSchema } from '../classes/index.ts';
import { calendarDateSchema, idSchema, instantSchema } from '../index.ts';

export const FIGURES_DAYS = 30;

export const deskFiguresSchema = z.object({
  open: z.number(),
  /** When the longest wait began. */
  waitingSince: instantSchema.nullable(),
  /** This and `helpedShare` are of the threads started in the last `FIGURES_DAYS` days. */
  medianFirstReplySec: z.number().nullable(),
  /** From 0 to 1, among those whose member has said. */
  helpedShare: z.number().nullable(),
});
export type DeskFigures = z.infer<typeof deskFiguresSchema>;

/** What the desk sees of a member beside her thread. */
export const correspondentSchema = z.object({
  membershipId: idSchema,
  firstName: z.string(),
  memberNo: z.string(),
  validUntil: calendarDateSchema,
  /** Her next three places and queue places. */
  bookings: z.array(bookingSchema),
});
export type Correspondent = z.infer<typeof correspondentSchema>;
