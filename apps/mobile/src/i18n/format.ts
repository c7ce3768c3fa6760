import { tzOffset } from '@date-fns/tz';
import {
  DAY,
  HOUR,
  MINUTE,
  dateInZone,
  daysBetween,
  shiftDate,
  timeInZone,
  type CalendarDate,
  type ClockTime,
  type Instant,
  type Language,
} from '@spotset/core';
import { clock } from '../data/clock';
import { dateFormatter, numberFormatter, writeNumber } from './intl';
import { currentLanguage, useLanguage } from './language';
import { t } from './locales';
import { localeOf, useRegion, type Region } from './region';

const dateStyles = {
  dayOfMonth: { day: 'numeric' },
  weekdayShort: { weekday: 'short' },
  weekday: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;
type Moment = Date | Instant;

const A_SUNDAY: CalendarDate = '2023-01-01';

/** Writes values for people. Every instant is shown on the club's clock and calendar. */
export interface Format {
  locale: string;
  date(when: Moment | CalendarDate, style?: DateStyle): string;
  /** "Today", "Tomorrow" or "Yesterday"; else the date, with its year if that is not this one. */
  day(when: Moment | CalendarDate, style?: DateStyle): string;
  /** The name of an ISO weekday: 1 is Monday. */
  weekday(weekday: number, style?: 'weekday' | 'weekdayShort'): string;
  time(when: Moment | ClockTime): string;
  /** The time, marked as the club's where the phone's clock shows another. */
  clubTime(when: Moment): string;
  /** `day` and `clubTime` together. */
  dayTime(when: Moment): string;
  /** The short date and `clubTime`, for use inside a sentence. */
  dateTime(when: Moment): string;
  /** Whether the phone's clock differs from the club's at that moment. */
  awayFromClub(when?: Moment): boolean;
  /** "5 min ago", "in 2 h". */
  relative(when: Moment, now?: Date): string;
  /** "45 min", "1 h 15 min". */
  minutes(minutes: number): string;
  /** "1:30", "1:02:05". */
  stopwatch(seconds: number): string;
  number(value: number, maxDecimals?: number): string;
  /** 0.72 is "72%". */
  percent(share: number): string;
}

function relative(when: Moment, now: Date = clock.now()): string {
  const ahead = new Date(when).getTime() - now.getTime();
  const gap = Math.abs(ahead);
  if (gap < MINUTE) return t('relative.now');
  const side = ahead > 0 ? 'ahead' : 'ago';
  if (gap < HOUR) return t(`relative.${side}.minutes`, { count: Math.floor(gap / MINUTE) });
  if (gap < DAY) return t(`relative.${side}.hours`, { count: Math.floor(gap / HOUR) });
  return t(`relative.${side}.days`, { count: Math.round(gap / DAY) });
}

function minutes(total: number): string {
  const whole = Math.round(total);
  const parts = { hours: Math.floor(whole / 60), minutes: whole % 60 };
  if (parts.hours === 0) return t('length.minutes', parts);
  return t(parts.minutes === 0 ? 'length.hours' : 'length.hoursAndMinutes', parts);
}

function stopwatch(total: number): string {
  const whole = Math.max(0, Math.floor(total));
  const two = (part: number): string => String(part % 60).padStart(2, '0');
  const allMinutes = Math.floor(whole / 60);
  return allMinutes < 60
    ? `${allMinutes}:${two(whole)}`
    : `${Math.floor(allMinutes / 60)}:${two(allMinutes)}:${two(whole)}`;
}

function createFormat(language: Language, region: Region): Format {
  const { clubTimeZone, deviceTimeZone, uses24HourClock } = region;
  const locale = localeOf(language, region);
  const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? 'h23' : 'h12';

  const isInstant = (when: Date | string): boolean => when instanceof Date || when.includes('T');
  const clubDate = (when: Moment | CalendarDate): CalendarDate =>
    isInstant(when) ? dateInZone(when, clubTimeZone) : String(when);
  /** The club's wall clock is already in the text, so the formatter must not shift it. */
  const write = (wallClock: string, options: Intl.DateTimeFormatOptions): string =>
    dateFormatter(locale, { ...options, timeZone: 'UTC' }).format(new Date(`${wallClock}:00Z`));

  const format: Format = {
    locale,
    date: (when, style = 'medium') => write(`${clubDate(when)}T12:00`, dateStyles[style]),
    day(when, style = 'short') {
      const [date, today] = [clubDate(when), clubDate(clock.now())];
      const name = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, date) + 1];
      if (name) return t(`days.${name}`);
      return format.date(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'medium');
    },
    weekday: (weekday, style = 'weekday') => format.date(shiftDate(A_SUNDAY, weekday), style),
    time(when) {
      const time = isInstant(when) ? timeInZone(when, clubTimeZone) : String(when);
      return write(`${A_SUNDAY}T${time}`, { timeStyle: 'short', hourCycle });
    },
    clubTime(when) {
      const time = format.time(when);
      return format.awayFromClub(when) ? t('clubTime', { time }) : time;
    },
    dayTime: (when) => `${format.day(when)} · ${format.clubTime(when)}`,
    dateTime: (when) => `${format.date(when, 'short')}, ${format.clubTime(when)}`,
    awayFromClub(when = clock.now()) {
      const at = new Date(when);
      return tzOffset(clubTimeZone, at) !== tzOffset(deviceTimeZone, at);
    },
    relative,
    minutes,
    stopwatch,
    number: (value, maxDecimals) => writeNumber(locale, value, maxDecimals),
    percent: (share) => numberFormatter(locale, { style: 'percent' }).format(share),
  };
  return format;
}

let latest: { language: Language; region: Region; format: Format } | undefined;

/** Every component shares one, until the language or the region changes. */
function formatFor(language: Language, region: Region): Format {
  if (latest?.language !== language || latest.region !== region) {
    latest = { language, region, format: createFormat(language, region) };
  }
  return latest.format;
}

/** For code outside components. */
export function currentFormat(): Format {
  return formatFor(currentLanguage(), useRegion.getState());
}

export function useFormat(): Format {
  return formatFor(useLanguage(), useRegion());
}
