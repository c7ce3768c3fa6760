import { dateInZone, latestByWeek, type CalendarDate } from '../index.ts';
import { metrics, type Measurement, type Metric, type MetricRecord } from './metric-entry.ts';

const FIRST_ZONE_OF_THE_DAY = 'Pacific/Kiritimati';

/** An entry bears the date of wherever she is, so only a day that has begun nowhere is ahead. */
export function latestDateAnywhere(now: Date): CalendarDate {
  return dateInZone(now, FIRST_ZONE_OF_THE_DAY);
}

/** For `sort`: by date, and within a day as they were entered. */
export function oldestFirst(a: MetricRecord, b: MetricRecord): number {
  const enteredAt = ({ createdAt }: MetricRecord): number => new Date(createdAt ?? 0).getTime();
  return Date.parse(a.date) - Date.parse(b.date) || enteredAt(a) - enteredAt(b);
}

export interface WeeklyPoint {
  date: CalendarDate;
  value: number;
}

/** Each ISO week's latest value, oldest first. An entry without this metric does not count. */
export function weeklyPoints(entries: readonly MetricRecord[], metric: Metric): WeeklyPoint[] {
  const points = [...entries]
    .sort(oldestFirst)
    .flatMap(({ date, [metric]: value }) => (value === null ? [] : { date, value }));
  return latestByWeek(points, ({ date }) => date);
}

/** An entry's author is whoever last set its date or a value. A changed note leaves her in place. */
export function authorAfter(
  before: (Measurement & Pick<MetricRecord, 'authorId'>) | null | undefined,
  after: Measurement,
  writerId: string,
): string | null {
  const isSame = before?.date === after.date && metrics.every((key) => before[key] === after[key]);
  return isSame ? (before.authorId ?? null) : writerId;
}

export function isByCoach({ userId, authorId }: MetricRecord): boolean {
  return authorId !== userId;
}
