import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { shiftDate, type CalendarDate } from '../index.ts';
import { membershipCovers } from './user.ts';

/** A renewal follows on from a running membership, and starts today for one that has expired. */
export function renewedUntil(
  validUntil: CalendarDate,
  today: CalendarDate,
  months: number,
): CalendarDate {
  const start = membershipCovers(validUntil, today) ? shiftDate(validUntil, 1) : today;
  return shiftDate(formatISO(addMonths(parseISO(start), months), { representation: 'date' }), -1);
}
