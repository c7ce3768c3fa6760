import { z } from 'zod';

/** A moved session still runs, so every rule treats it as a scheduled one. */
const sessionStatuses = ['scheduled', 'moved', 'cancelled'] as const;
export const sessionStatusSchema = z.enum(sessionStatuses);
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

const bookingStatuses = ['booked', 'waitlisted', 'cancelled', 'attended', 'no_show'] as const;
export const bookingStatusSchema = z.enum(bookingStatuses);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

/** Why a booking was cancelled. */
const releaseCauses = [
  'member',
  'switch',
  'staff',
  'session_cancelled',
  'membership_ended',
] as const;
export const releaseCauseSchema = z.enum(releaseCauses);
export type ReleaseCause = z.infer<typeof releaseCauseSchema>;

/** Whether the booking counts in `bookedCount`. A no-show's place is free for a walk-in. */
export function takesPlace(status: BookingStatus): boolean {
  return status === 'booked' || status === 'attended';
}
