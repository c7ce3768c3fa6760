import { z } from 'zod';
import { idSchema, instantSchema, pageQuerySchema, wholeNumberSchema } from '../index.ts';
import { chanceSchema } from './chance.ts';
import { bookingStateSchema, classSessionSchema } from './session.ts';
import { releaseCauseSchema } from './statuses.ts';

export const bookingRequestSchema = z
  .object({
    /** Queue if there is no place. */
    waitlist: z.boolean().optional(),
    /** Her bookings to give up for this one. They are released only if she gets a place. */
    switchFrom: z.array(idSchema).max(10).optional(),
  })
  .default({});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

export const bookingSchema = bookingStateSchema.extend({
  sessionId: idSchema,
  userId: idSchema,
  createdAt: instantSchema,
  promotedAt: instantSchema.nullable(),
  releaseCause: releaseCauseSchema.nullable(),
  chance: chanceSchema.nullable(),
  session: classSessionSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

/**
 * `upcoming`: her places and queue places in classes that are not over, the soonest first.
 * `past`: all the others, cancelled ones too, the latest first. Without `when`: both, latest first.
 */
export const bookingsQuerySchema = pageQuerySchema.extend({
  when: z.enum(['upcoming', 'past']).optional(),
});
export type BookingsQuery = z.infer<typeof bookingsQuerySchema>;

export const bookingPolicySchema = z.object({
  /** How many upcoming places and queue places a member may hold together. Null is no cap. */
  maxUpcomingBookings: wholeNumberSchema(1, 100).nullable(),
});
export type BookingPolicy = z.infer<typeof bookingPolicySchema>;
