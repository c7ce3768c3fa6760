import { shiftDate, startOfDate, type CalendarDate } from '@spotset/core';
import type { ClubMoment } from '@spotset/core/classes';
import type { Clock } from '../platform/clock.js';

export function momentOf(clock: Clock): ClubMoment {
  return { now: clock.now(), timeZone: clock.timeZone };
}

/** The first instant of `from`, and the first one after `to`. */
export function spanOf(from: CalendarDate, to: CalendarDate, timeZone: string): [Date, Date] {
  return [startOfDate(from, timeZone), startOfDate(shiftDate(to, 1), timeZone)];
}
