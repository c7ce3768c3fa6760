import { dateInZone, instantInZone, shiftDate, weekdayOf, type CalendarDate } from '../index.ts';
import { closureOn, type Closure } from './closure.ts';
import type { ClubInfo } from './club-info.ts';
import { closesNextDay, periodsOn } from './opening-hours.ts';

export type ClubSchedule = Pick<ClubInfo, 'hours' | 'closures' | 'timeZone'>;

export interface OpenSpan {
  opensAt: Date;
  closesAt: Date;
}

type OpeningState =
  /** The club has set no hours. */
  | { status: 'unknown' }
  /** `until` is null when it stays open for the coming week. */
  | { status: 'open'; until: Date | null }
  | { status: 'closed'; opensAt: Date; closure?: Closure };

/** The periods that begin on the date. A closure takes them whole, their small hours included. */
export function openSpansOn(club: ClubSchedule, date: CalendarDate): OpenSpan[] {
  if (closureOn(club.closures, date)) return [];
  return periodsOn(club.hours, weekdayOf(date)).map((period) => ({
    opensAt: instantInZone(date, period.open, club.timeZone),
    closesAt: instantInZone(
      closesNextDay(period) ? shiftDate(date, 1) : date,
      period.close,
      club.timeZone,
    ),
  }));
}

/** The span that is running, or else the next. The club must have some hours. */
function currentSpan(club: ClubSchedule, now: Date): OpenSpan {
  for (let date = shiftDate(dateInZone(now, club.timeZone), -1); ; date = shiftDate(date, 1)) {
    const span = openSpansOn(club, date).find(({ closesAt }) => closesAt > now);
    if (span) return span;
  }
}

/** Periods that touch count as one, so a club that is open round the clock never "closes". */
function closingTime(club: ClubSchedule, running: OpenSpan): Date | null {
  const firstDate = dateInZone(running.opensAt, club.timeZone);
  let until = running.closesAt;
  for (let days = 0; days <= 8; days++) {
    const date = shiftDate(firstDate, days);
    if (dateInZone(until, club.timeZone) < date) return until;
    for (const span of openSpansOn(club, date)) {
      if (span.opensAt <= until && span.closesAt > until) until = span.closesAt;
    }
  }
  return null;
}

export function openingState(club: ClubSchedule, now: Date): OpeningState {
  if (club.hours.length === 0) return { status: 'unknown' };
  const span = currentSpan(club, now);
  if (span.opensAt <= now) return { status: 'open', until: closingTime(club, span) };
  const closure = closureOn(club.closures, dateInZone(now, club.timeZone));
  return { status: 'closed', opensAt: span.opensAt, closure };
}
