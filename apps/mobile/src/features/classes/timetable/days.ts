import { dateInZone, daysBetween, shiftDate, type CalendarDate } from '@spotset/core';
import type { ClassSession } from '@spotset/core/classes';

/** The seven days that hold the date, counted in whole weeks from today. */
export function stripDates(date: CalendarDate, today: CalendarDate): CalendarDate[] {
  const offset = Math.floor(daysBetween(today, date) / 7) * 7;
  return Array.from({ length: 7 }, (_, day) => shiftDate(today, offset + day));
}

export function byClubDate<Session extends Pick<ClassSession, 'startAt'>>(
  sessions: readonly Session[],
  timeZone: string,
): Partial<Record<CalendarDate, Session[]>> {
  const days: Partial<Record<CalendarDate, Session[]>> = {};
  for (const session of sessions)
    (days[dateInZone(session.startAt, timeZone)] ??= []).push(session);
  return days;
}
