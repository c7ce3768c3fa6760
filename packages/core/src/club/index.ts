export {
  closureOn,
  closureSchema,
  comingClosures,
  newClosureSchema,
  withLastDay,
  type ClosedDays,
  type Closure,
  type NewClosure,
} from './closure.ts';
export {
  clubChangeSchema,
  clubDetailsSchema,
  clubHoursSchema,
  clubInfoSchema,
  clubTopics,
  type ClubChange,
  type ClubInfo,
} from './club-info.ts';
export { addressSchema, dialledNumber, phoneSchema, websiteSchema } from './contact-details.ts';
export {
  closesNextDay,
  isAllDay,
  MAX_PERIODS_A_DAY,
  openingHoursSchema,
  overlappingPeriods,
  periodsOn,
  weekdays,
  type OpeningPeriod,
} from './opening-hours.ts';
export { openingState, openSpansOn, type ClubSchedule, type OpenSpan } from './opening-state.ts';
