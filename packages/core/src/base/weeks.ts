import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { CalendarDate } from './club-time.ts';

/** An ISO week is named here by its Monday. */
export function mondayOf(date: CalendarDate): CalendarDate {
  return formatISO(startOfISOWeek(parseISO(date)), { representation: 'date' });
}

/** What a chart shows: each ISO week's latest item, oldest first. Within a day, the last given. */
export function latestByWeek<Item>(
  items: readonly Item[],
  dateOf: (item: Item) => CalendarDate,
): Item[] {
  const dated = items
    .map((item) => ({ item, date: dateOf(item) }))
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
  return [...new Map(dated.map(({ item, date }) => [mondayOf(date), item])).values()];
}
