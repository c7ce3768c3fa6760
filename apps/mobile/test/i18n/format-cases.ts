import { beforeEach, expect, it } from 'vitest';
import { ApiError, offlineError } from '../../src/data/api-error';
import { setTimeSource } from '../../src/data/clock';
import {
  currentFormat,
  deviceLanguage,
  errorText,
  fieldErrorText,
  setLanguage,
  setRegion,
} from '../../src/i18n';

const TUESDAY_CLASS = '2027-03-30T16:30:00.000Z';
const plain = (text: string) => text.replace(/\s/g, ' ');

function onDevice(tag: string, deviceTimeZone = 'Europe/Paris') {
  setRegion({ deviceLocales: [tag], deviceTimeZone });
  setLanguage(deviceLanguage());
  return currentFormat();
}

/** What must hold with the engine's own `Intl`, and with the polyfills that a phone uses. */
export function formatCases() {
  beforeEach(() => {
    setTimeSource({ now: () => new Date('2027-03-29T22:30:00Z') });
    setRegion({ clubTimeZone: 'Europe/Paris', uses24HourClock: null });
  });

  it.each([
    ['en-GB', 'Today · 18:30', '30 March 2027', '62.5'],
    ['ja-JP', 'Today · 18:30', '30 March 2027', '62.5'],
    ['en-US', 'Today · 6:30 PM', 'March 30, 2027', '62.5'],
    ['fr-BE', 'Aujourd’hui · 18:30', '30 mars 2027', '62,5'],
    ['es-ES', 'Hoy · 18:30', '30 de marzo de 2027', '62,5'],
    ['de-DE', 'Heute · 18:30', '30. März 2027', '62,5'],
  ])('writes for a device in %s', (tag, dayTime, date, number) => {
    const format = onDevice(tag);
    expect(plain(format.dayTime(TUESDAY_CLASS))).toBe(dayTime);
    expect(format.date(TUESDAY_CLASS, 'full')).toBe(date);
    expect(format.number(62.5)).toBe(number);
  });

  it('shows club time on a phone in New York, and marks it', () => {
    setRegion({ uses24HourClock: true });
    expect(onDevice('en-US', 'America/New_York').clubTime(TUESDAY_CLASS)).toBe('18:30 club time');
    expect(onDevice('en-US', 'Europe/Berlin').clubTime(TUESDAY_CLASS)).toBe('18:30');
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'never shifts a calendar date in %s',
    (zone) => {
      setRegion({ clubTimeZone: zone });
      expect(onDevice('en-GB', zone).date('2027-01-01')).toBe('1 Jan 2027');
    },
  );

  it('writes days, lengths and distances in time', () => {
    const format = onDevice('en-GB');
    expect(['2027-03-29', '2027-03-31', '2026-12-31'].map((date) => format.day(date))).toEqual([
      'Yesterday',
      'Tomorrow',
      '31 Dec 2026',
    ]);
    expect([1, 7].map((weekday) => format.weekday(weekday))).toEqual(['Monday', 'Sunday']);
    expect([45, 60, 75].map(format.minutes)).toEqual(['45 min', '1 h', '1 h 15 min']);
    expect([-1, 90, 3725].map(format.stopwatch)).toEqual(['0:00', '1:30', '1:02:05']);
    expect(format.relative(TUESDAY_CLASS)).toBe('in 18 h');
    expect(format.relative('2027-03-28T22:00:00Z')).toBe('1 day ago');
    expect(onDevice('de-DE').relative('2027-03-26T22:00:00Z')).toBe('vor 3 Tagen');
  });

  it("translates errors by their code, and never shows the server's words", () => {
    onDevice('fr-CA');
    expect(errorText(offlineError())).toBe('Vous êtes hors ligne');
    expect(errorText(new ApiError(418, { code: 'new_code', message: 'Raw' }))).toMatch(
      /^Un problème/,
    );
    const details = { retryAfterSeconds: 61 };
    expect(errorText(new ApiError(429, { code: 'rate_limited', message: 'Raw', details }))).toBe(
      'Trop de tentatives. Réessayez dans 2 min.',
    );
    expect(fieldErrorText({ code: 'out_of_range', params: { min: 0.5, max: 2027 } })).toBe(
      'Doit être compris entre 0,5 et 2027.',
    );
  });
}
