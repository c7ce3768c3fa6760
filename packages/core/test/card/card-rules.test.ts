import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  cardLink,
  cardValidity,
  isTokenCurrent,
  pinPauseMinutes,
  readCardToken,
  tillName,
  tokenDates,
} from '../../src/card/index.ts';
import { dateInZone, instantInZone, shiftDate, timeInZone } from '../../src/index.ts';

describe('validity', () => {
  it.each([
    ['2027-01-23', { status: 'valid' }],
    ['2027-01-22', { status: 'ending', daysLeft: 14 }],
    ['2027-01-08', { status: 'ending', daysLeft: 0 }],
    ['2027-01-07', { status: 'expired' }],
    [null, { status: 'expired' }],
  ])('of a card until %s, on 8 January', (validUntil, validity) => {
    expect(cardValidity(validUntil, '2027-01-08')).toEqual(validity);
  });

  it('gives tokens for today and seven more days, never past the last valid day', () => {
    expect(tokenDates('2030-01-01', '2027-01-08')).toHaveLength(8);
    expect(tokenDates('2027-01-09', '2027-01-08')).toEqual(['2027-01-08', '2027-01-09']);
    expect(tokenDates('2027-01-07', '2027-01-08')).toEqual([]);
  });
});

describe("a day's token", () => {
  it.each([
    ['2027-01-07', '23:54', false],
    ['2027-01-07', '23:55', true],
    ['2027-01-08', '12:00', true],
    ['2027-01-09', '00:04', true],
    ['2027-01-09', '00:05', false],
  ])('for 8 January, on %s at %s', (date, time, current) => {
    const zone = 'Pacific/Auckland';
    expect(isTokenCurrent('2027-01-08', instantInZone(date, time, zone), zone)).toBe(current);
  });

  it('is the only good one, except around midnight, in any zone and season', () => {
    const zones = fc.constantFrom('Europe/Paris', 'America/Los_Angeles', 'Asia/Kathmandu');
    const instants = fc.date({ min: new Date('2026'), max: new Date('2030'), noInvalidDate: true });
    fc.assert(
      fc.property(zones, instants, (zone, now) => {
        const time = timeInZone(now, zone);
        const good = [-1, 0, 1].map((days) =>
          isTokenCurrent(shiftDate(dateInZone(now, zone), days), now, zone),
        );
        expect(good).toEqual([time < '00:05', true, time >= '23:55']);
      }),
    );
  });
});

describe('reading a scan', () => {
  const token = 'cbdefghijklnrtuvvutrnlkjihgfedbc';

  it.each([
    ['the link', cardLink('https://club.example', token)],
    ['the token alone', ` ${token}\r\n`],
    ['with Caps Lock', `HTTPS://CLUB.EXAMPLE/C/${token.toUpperCase()}`],
    ['on a German keyboard', `httpsÖ--club.example-c-${token}`],
    ['on a French keyboard', `httpsM!!club:exq,ple!c!${token}`],
  ])('finds the token: %s', (_, scanned) => {
    expect(readCardToken(scanned)).toBe(token);
  });

  it.each(['Léa Martin', 'https://example.com/menu', token.slice(1)])(
    'finds none in %s',
    (text) => {
      expect(readCardToken(text)).toBeNull();
    },
  );
});

it.each([
  ['Martin', 'Léa M.'],
  ['’t Hart', 'Léa T.'],
  ['E\u0301mond', 'Léa E\u0301.'],
  ['', 'Léa'],
])('shows Léa %s to a till as %s', (lastName, shown) => {
  expect(tillName({ firstName: 'Léa', lastName })).toBe(shown);
});

it('pauses from the fifth wrong PIN, for longer each time', () => {
  expect([4, 5, 6, 10, 11, 5000].map(pinPauseMinutes)).toEqual([0, 1, 2, 32, 60, 60]);
});
