import {
  calendarDateSchema,
  foldText,
  languages,
  shiftDate,
  type CalendarDate,
} from '@spotset/core';
import { dateOrders, type DateOrder } from '@spotset/core/accounts';

const LONGEST_DATE = 60;
const TIME_OF_DAY = /[t ,]+\d{1,2}:\d\d.*$/;
const SPREADSHEET_EPOCH = '1899-12-30';

const monthNames = languages.flatMap((language) => {
  const format = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => ({
    name: foldText(format.format(Date.UTC(2000, index))),
    month: String(index + 1),
  }));
});

/** "Sept" and "déc" are months; "jui" could be two, so it is none. */
function monthNamed(word: string): string | undefined {
  const named = monthNames.filter(({ name }) => name.startsWith(word));
  return new Set(named.map(({ month }) => month)).size === 1 ? named[0]?.month : undefined;
}

function calendarDate(year = '', month = '', day = ''): CalendarDate | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).success ? date : null;
}

/** A date as people and spreadsheets write it. `order` matters only for `03/06/2030` and its like. */
export function readDate(written: string, order: DateOrder): CalendarDate | null {
  if (written.length > LONGEST_DATE) return null;
  const text = foldText(written).replace(TIME_OF_DAY, '');
  if (/^[3-7]\d{4}([.,]\d+)?$/.test(text)) return shiftDate(SPREADSHEET_EPOCH, parseInt(text));
  if (/^\d{8}$/.test(text)) return calendarDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));

  const numbers = text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const month = text
    .match(/[a-z]{3,}/g)
    ?.map(monthNamed)
    .findLast(Boolean);
  if (numbers.length !== (month ? 2 : 3)) return null;
  if (first?.length === 4) return calendarDate(first, month ?? second, third ?? second);
  if (month) return calendarDate(second, month, first);
  return order === 'dmy' ? calendarDate(third, second, first) : calendarDate(third, first, second);
}

/**
 * The order that a column's dates show; null if none of them needs one. When no date settles it, or
 * some disagree, it gives one of them to ask the admin about.
 */
export function findDateOrder(dates: string[]): { order: DateOrder | null } | { example: string } {
  const shown = new Map<DateOrder, string>();
  let open: string | undefined;
  for (const written of new Set(dates)) {
    const [dayFirst, monthFirst] = dateOrders.map((order) => readDate(written, order));
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) open ??= written;
    else shown.set(dayFirst ? 'dmy' : 'mdy', written);
  }
  const example = shown.size === 1 ? undefined : (open ?? shown.get('mdy'));
  return example ? { example } : { order: [...shown.keys()][0] ?? null };
}
