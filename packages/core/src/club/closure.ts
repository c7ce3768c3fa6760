import { z } from 'zod';
import {
  calendarDateSchema,
  daysBetween,
  failsAs,
  idSchema,
  textSchema,
  type CalendarDate,
} from '../index.ts';

const MAX_CLOSURE_DAYS = 366;

/** Whole days on which the club does not open, from `date` to `lastDate`, both included. */
export const closureSchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  lastDate: calendarDateSchema,
  reason: textSchema(200),
});
export type Closure = z.infer<typeof closureSchema>;
export type ClosedDays = Pick<Closure, 'date' | 'lastDate'>;

/** Without a last day, it is a closure of one day. */
export function withLastDay<Days extends { date?: string | null; lastDate?: string | null }>(
  days: Days,
): Days & { lastDate: Days['date'] } {
  return { ...days, lastDate: days.lastDate ?? days.date };
}

export const newClosureSchema = closureSchema
  .omit({ id: true })
  .extend({ lastDate: calendarDateSchema.nullish() })
  .transform(withLastDay)
  .refine(
    ({ date, lastDate }) => date <= lastDate,
    failsAs(
      { code: 'closure_ends_before_start', message: 'The last day is before the first.' },
      { path: ['lastDate'] },
    ),
  )
  .refine(
    ({ date, lastDate }) => !(daysBetween(date, lastDate) >= MAX_CLOSURE_DAYS),
    failsAs(
      { code: 'closure_too_long', message: `A closure lasts ${MAX_CLOSURE_DAYS} days at most.` },
      { path: ['lastDate'], max: MAX_CLOSURE_DAYS },
    ),
  );
export type NewClosure = z.infer<typeof newClosureSchema>;

export function closureOn<Days extends ClosedDays>(
  closures: readonly Days[],
  date: CalendarDate,
): Days | undefined {
  return closures.find((closure) => closure.date <= date && date <= closure.lastDate);
}

export function comingClosures(closures: readonly Closure[], today: CalendarDate): Closure[] {
  return closures.filter((closure) => closure.lastDate >= today);
}
