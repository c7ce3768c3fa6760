import { openSpansOn, type ClubSchedule, type OpenSpan } from '../club/index.ts';
import { dateInZone, DAY, shiftDate } from '../index.ts';

function lengthOf(spans: OpenSpan[]): number {
  return spans.reduce((sum, span) => sum + span.closesAt.getTime() - span.opensAt.getTime(), 0);
}

/**
 * When a thread will have waited a whole opening day: the club has then been open for as long as it
 * is on the first opening day of the wait. For a club without hours, a day is 24 hours.
 */
export function reminderDueAt(club: ClubSchedule, waitingSince: Date): Date {
  const since = waitingSince.getTime();
  if (club.hours.length === 0) return new Date(since + DAY);
  let left: number | undefined;
  for (
    let date = shiftDate(dateInZone(waitingSince, club.timeZone), -1);
    ;
    date = shiftDate(date, 1)
  ) {
    const spans = openSpansOn(club, date);
    for (const { opensAt, closesAt } of spans.filter((span) => span.closesAt > waitingSince)) {
      left ??= lengthOf(spans);
      const from = Math.max(opensAt.getTime(), since);
      if (from + left <= closesAt.getTime()) return new Date(from + left);
      left -= closesAt.getTime() - from;
    }
  }
}
