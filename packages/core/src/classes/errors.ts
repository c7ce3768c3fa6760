import { defineErrors } from '../index.ts';

export const classErrors = defineErrors({
  full: [409, 'The class is full.'],
  overlap: [409, 'The member holds a place in another class at that time.'],
  booking_not_open: [409, 'Booking is not open yet.'],
  booking_not_needed: [409, 'This class needs no booking.'],
  booking_cap_reached: [409, 'The member holds as many upcoming bookings as the club allows.'],
  booking_needs_membership: [403, 'The membership is not valid on the day of the class.'],
  cancel_cutoff: [403, 'It is too late to cancel. Only staff can release this place now.'],
  attendance_recorded: [409, 'Attendance has been recorded for this booking.'],
  attendance_too_early: [409, 'It is too early to record that.'],
  booking_has_no_place: [409, 'This booking holds no place in the class.'],
  session_cancelled: [409, 'The class was cancelled.'],
  session_started: [409, 'The class has started.'],
  session_over: [409, 'The class is over.'],
  class_type_in_use: [409, 'This class is still on the timetable. Cancel its sessions first.'],
});

/** Faults that the server reports beside a field, in a 422. */
export const classFieldErrors = {
  /** Its `params.min` is the number booked. */
  below_booked: { code: 'below_booked', message: 'More members than that have booked.' },
  in_the_past: { code: 'in_the_past', message: 'That time has passed.' },
  ends_before_start: { code: 'ends_before_start', message: 'The end is before the start.' },
  unknown_class_type: { code: 'unknown_class_type', message: 'There is no such class.' },
  not_staff: { code: 'not_staff', message: 'That account is not a coach or an admin.' },
} as const;
