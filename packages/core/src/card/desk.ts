import { z } from 'zod';
import { bookingSchema } from '../classes/index.ts';
import { calendarDateSchema, idSchema, textSchema } from '../index.ts';

/** Whatever the camera or the desk scanner read. */
export const cardScanSchema = z.object({ scanned: textSchema(8000) });
export type CardScan = z.infer<typeof cardScanSchema>;

/** A member as staff see her at the desk. */
export const cardHolderSchema = z.object({
  userId: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  memberNo: z.string().nullable(),
  validUntil: calendarDateSchema.nullable(),
  /** Her places and queue places of the club's day, earliest first. */
  bookings: z.array(bookingSchema),
});
export type CardHolder = z.infer<typeof cardHolderSchema>;
