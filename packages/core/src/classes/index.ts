export { bookingAction, type BookingAction, type UnavailableReason } from './booking-action.ts';
export {
  cancelRefusal,
  decideBooking,
  membershipCoversSession,
  overlappingPlaces,
  type BookingFacts,
  type HeldBooking,
} from './booking-rules.ts';
export {
  bookingPolicySchema,
  bookingRequestSchema,
  bookingSchema,
  bookingsQuerySchema,
  type Booking,
  type BookingPolicy,
  type BookingRequest,
  type BookingsQuery,
} from './booking.ts';
export { CHANCE_MAX_TIMES, chanceFrom, type Chance } from './chance.ts';
export {
  classIcons,
  classIconSchema,
  classTypeChangeSchema,
  classTypeSchema,
  MAX_CLASS_MINUTES,
  newClassTypeSchema,
  type ClassIcon,
  type ClassType,
  type ClassTypeChange,
  type NewClassType,
} from './class-type.ts';
export { classErrors, classFieldErrors } from './errors.ts';
export { classTopics, type SessionPlaces } from './live.ts';
export { managesRoster, markRefusal, walkInRefusal, walkInStatus } from './roster-rules.ts';
export {
  attendanceSchema,
  RECENT_NO_SHOW_DAYS,
  rosterSchema,
  walkInSchema,
  type Attendance,
  type AttendanceMark,
  type Roster,
  type RosterEntry,
  type WalkIn,
} from './roster.ts';
export {
  movedSeries,
  newSeriesSchema,
  occurrenceOf,
  SERIES_WEEKS_AHEAD,
  seriesSchema,
  upcomingOccurrences,
  type NewSeries,
  type Series,
} from './series.ts';
export {
  bookingOpensAt,
  CANCEL_CUTOFF_HOURS,
  cancelDeadline,
  changeRefusal,
  hasStarted,
  isOver,
  movedSession,
  overlaps,
  placesLeft,
  promotionsDue,
  sessionEndsAt,
  type ClubMoment,
  type SessionFacts,
} from './session-rules.ts';
export {
  bookingStateSchema,
  changeScopes,
  classSessionSchema,
  DEFAULT_BOOKING_OPENS_HOURS,
  DEFAULT_CAPACITY,
  impactQuerySchema,
  impactSchema,
  newSessionSchema,
  sessionChangeSchema,
  sessionDetailSchema,
  timetableQuerySchema,
  timetableSessionSchema,
  type BookingState,
  type ChangeScope,
  type ClassSession,
  type Impact,
  type ImpactQuery,
  type NewSession,
  type SessionChange,
  type SessionDetail,
  type SessionSetup,
  type TimetableQuery,
  type TimetableSession,
} from './session.ts';
export {
  takesPlace,
  type BookingStatus,
  type ReleaseCause,
  type SessionStatus,
} from './statuses.ts';
