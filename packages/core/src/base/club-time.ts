import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY, MINUTE } from './clock.ts';

/** A day on the calendar, `YYYY-MM-DD`. It names no instant, and two compare as strings. */
export type CalendarDate = string;
/** A time on the wall clock, `HH:mm`. */
export type ClockTime = string;
/** An instant as the API spells it: ISO 8601 in UTC. */
export type Instant = string;

function wallClock(instant: Date | Instant, timeZone: string): string {
  const at = new Date(instant);
  return new Date(at.getTime() + tzOffset(timeZone, at) * MINUTE).toISOString();
}

export function dateInZone(instant: Date | Instant, timeZone: string): CalendarDate {
  return wallClock(instant, timeZone).slice(0, 10);
}

export function timeInZone(instant: Date | Instant, timeZone: string): ClockTime {
  return wallClock(instant, timeZone).slice(11, 16);
}

/** The instant at which the zone's clocks show that time. One skipped in spring moves forward. */
export function instantInZone(date: CalendarDate, time: ClockTime, timeZone: string): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime());
}

export function startOfDate(date: CalendarDate, timeZone: string): Date {
  return instantInZone(date, '00:00', timeZone);
}

function dayNumber(date: CalendarDate): number {
  return Date.parse(date) / DAY;
}

export function shiftDate(date: CalendarDate, days: number): CalendarDate {
  return new Date((dayNumber(date) + days) * DAY).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayNumber(to) - dayNumber(from);
}

/** The ISO weekday: 1 is Monday, 7 is Sunday. */
export function weekdayOf(date: CalendarDate): number {
  return new Date(dayNumber(date) * DAY).getUTCDay() || 7;
}
