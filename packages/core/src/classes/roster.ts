import { z } from 'zod';
import { idSchema } from '../index.ts';
import { bookingStateSchema, classSessionSchema } from './session.ts';
import { bookingStatusSchema } from './statuses.ts';

export const RECENT_NO_SHOW_DAYS = 60;

/** Its `id` is the booking's. */
const rosterEntrySchema = bookingStateSchema.extend({
  userId: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  memberNo: z.string().nullable(),
  recentNoShows: z.number(),
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

export const rosterSchema = z.object({
  session: classSessionSchema,
  /** Booked, attended and no-show, by name. */
  booked: z.array(rosterEntrySchema),
  /** By rank. */
  waitlist: z.array(rosterEntrySchema),
});
export type Roster = z.infer<typeof rosterSchema>;

export const walkInSchema = z.object({ userId: idSchema });
export type WalkIn = z.infer<typeof walkInSchema>;

/** `booked` takes a mark back. */
export const attendanceSchema = z.object({
  status: bookingStatusSchema.extract(['attended', 'no_show', 'booked']),
});
export type Attendance = z.infer<typeof attendanceSchema>;
export type AttendanceMark = Attendance['status'];
