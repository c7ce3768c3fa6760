import { z } from 'zod';
import {
  calendarDateSchema,
  clockTimeSchema,
  dateInZone,
  daysBetween,
  failsAs,
  idSchema,
  instantInZone,
  shiftDate,
  timeInZone,
  type CalendarDate,
} from '../index.ts';
import { classFieldErrors } from './errors.ts';
import type { ClubMoment } from './session-rules.ts';
import { sessionSetupSchema } from './session.ts';

export const SERIES_WEEKS_AHEAD = 12;

/** A class on the weekday of `startDate`, every week, at `time` on the club's clocks. */
export const newSeriesSchema = sessionSetupSchema
  .extend({
    startDate: calendarDateSchema,
    time: clockTimeSchema,
    endDate: calendarDateSchema.nullable().default(null),
  })
  .refine(
    ({ startDate, endDate }) => endDate === null || startDate <= endDate,
    failsAs(classFieldErrors.ends_before_start, { path: ['endDate'] }),
  );
export type NewSeries = z.infer<typeof newSeriesSchema>;

export const seriesSchema = newSeriesSchema.safeExtend({ id: idSchema });
export type Series = z.infer<typeof seriesSchema>;

type SeriesSchedule = Pick<Series, 'startDate' | 'time' | 'endDate'>;

interface Occurrence {
  /** Weeks since `startDate`. It names the session within its series, wherever that is moved. */
  week: number;
  date: CalendarDate;
  startAt: Date;
}

export function occurrenceOf(
  series: Pick<Series, 'startDate' | 'time'>,
  week: number,
  timeZone: string,
): Occurrence {
  const date = shiftDate(series.startDate, week * 7);
  return { week, date, startAt: instantInZone(date, series.time, timeZone) };
}

/** The series' next twelve weeks, or as many of them as come before its end. */
export function upcomingOccurrences(
  series: SeriesSchedule,
  { now, timeZone }: ClubMoment,
): Occurrence[] {
  const daysRun = daysBetween(series.startDate, dateInZone(now, timeZone));
  const firstWeek = Math.max(0, Math.ceil(daysRun / 7));
  return Array.from({ length: SERIES_WEEKS_AHEAD + 1 }, (_, index) =>
    occurrenceOf(series, firstWeek + index, timeZone),
  )
    .filter(({ date, startAt }) => startAt > now && date <= (series.endDate ?? date))
    .slice(0, SERIES_WEEKS_AHEAD);
}

/** The schedule on which that week's session starts at `startAt`. It keeps its number of weeks. */
export function movedSeries(
  series: SeriesSchedule,
  week: number,
  startAt: Date,
  timeZone: string,
): SeriesSchedule {
  const startDate = shiftDate(dateInZone(startAt, timeZone), -week * 7);
  const endDate =
    series.endDate && shiftDate(series.endDate, daysBetween(series.startDate, startDate));
  return { startDate, time: timeInZone(startAt, timeZone), endDate };
}
