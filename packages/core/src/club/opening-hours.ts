import { z } from 'zod';
import { clockTimeSchema, failsAs, wholeNumberSchema, type ClockTime } from '../index.ts';

export const weekdays = [1, 2, 3, 4, 5, 6, 7] as const;
export const MAX_PERIODS_A_DAY = 4;

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

/**
 * `day` is the ISO weekday on which the period begins. A `close` that is not after `open` falls on
 * the next day, so 00:00 to 00:00 is the whole day. A split day has several periods.
 */
const openingPeriodSchema = z.object({
  day: wholeNumberSchema(1, 7),
  open: clockTimeSchema,
  close: clockTimeSchema,
});
export type OpeningPeriod = z.infer<typeof openingPeriodSchema>;

export function closesNextDay(period: OpeningPeriod): boolean {
  return period.close <= period.open;
}

export function isAllDay(period: OpeningPeriod): boolean {
  return period.open === '00:00' && period.close === '00:00';
}

export function periodsOn(hours: readonly OpeningPeriod[], day: number): OpeningPeriod[] {
  return hours
    .filter((period) => period.day === day)
    .sort((a, b) => minuteOfDay(a.open) - minuteOfDay(b.open));
}

function minuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function startsDuring(period: OpeningPeriod, other: OpeningPeriod): boolean {
  const start = ({ day, open }: OpeningPeriod): number => day * DAY_MINUTES + minuteOfDay(open);
  const length =
    minuteOfDay(other.close) - minuteOfDay(other.open) + (closesNextDay(other) ? DAY_MINUTES : 0);
  return (start(period) - start(other) + WEEK_MINUTES) % WEEK_MINUTES < length;
}

/** The periods that begin while another is still running, Sunday night into Monday included. */
export function overlappingPeriods(hours: readonly OpeningPeriod[]): OpeningPeriod[] {
  return hours.filter((period, at) =>
    hours.some((other, otherAt) => otherAt !== at && startsDuring(period, other)),
  );
}

export const openingHoursSchema = z
  .array(openingPeriodSchema)
  .max(weekdays.length * MAX_PERIODS_A_DAY, { abort: true })
  .refine(
    (hours) => overlappingPeriods(hours).length === 0,
    failsAs({ code: 'hours_overlap', message: 'Two opening periods overlap.' }),
  );
