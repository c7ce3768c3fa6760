export { DAY, HOUR, MINUTE, SECOND, systemClock, type TimeSource } from './base/clock.ts';
export {
  dateInZone,
  daysBetween,
  instantInZone,
  shiftDate,
  startOfDate,
  timeInZone,
  weekdayOf,
  type CalendarDate,
  type ClockTime,
  type Instant,
} from './base/club-time.ts';
export { commonErrors, defineErrors, type ErrorBody, type ErrorKind } from './base/errors.ts';
export {
  commonFieldCodes,
  failsAs,
  fieldErrorsOf,
  type FieldError,
  type FieldErrors,
} from './base/field-errors.ts';
export {
  calendarDateSchema,
  clockTimeSchema,
  emailSchema,
  idSchema,
  instantSchema,
  numberSchema,
  textSchema,
  wholeNumberSchema,
} from './base/fields.ts';
export { languages, languageSchema, pickLanguage, type Language } from './base/language.ts';
export {
  LIVE_HEARTBEAT,
  LIVE_PATH,
  LIVE_READY,
  LIVE_UNAUTHORIZED,
  liveHelloSchema,
  type LiveEvent,
  type LiveHello,
} from './base/live.ts';
export { listedOrOwn } from './base/own-word.ts';
export {
  MAX_PAGE_SIZE,
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from './base/paging.ts';
export { foldText, parseDecimal } from './base/typed-text.ts';
export { latestByWeek, mondayOf } from './base/weeks.ts';
