import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dateInZone,
  daysBetween,
  instantInZone,
  mondayOf,
  shiftDate,
  timeInZone,
  weekdayOf,
} from '../../src/index.ts';

test('18:30 in Paris follows the change to summer time', () => {
  expect(instantInZone('2027-03-23', '18:30', 'Europe/Paris').toISOString()).toBe(
    '2027-03-23T17:30:00.000Z',
  );
  expect(instantInZone('2027-03-30', '18:30', 'Europe/Paris').toISOString()).toBe(
    '2027-03-30T16:30:00.000Z',
  );
});

test('a time that the clocks skip moves forward', () => {
  expect(timeInZone(instantInZone('2027-03-28', '02:30', 'Europe/Paris'), 'Europe/Paris')).toBe(
    '03:30',
  );
});

test('a wall-clock time comes back unchanged in any zone', () => {
  const zones = fc.constantFrom(
    'Europe/Paris',
    'America/St_Johns',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  );
  fc.assert(
    fc.property(
      zones,
      fc.nat(3000),
      fc.constantFrom('00:00', '06:15', '23:59'),
      (zone, days, time) => {
        const date = shiftDate('2024-01-01', days);
        const instant = instantInZone(date, time, zone);
        expect([dateInZone(instant, zone), timeInZone(instant, zone)]).toEqual([date, time]);
        expect(daysBetween('2024-01-01', date)).toBe(days);
        expect(weekdayOf(date)).toBe((days % 7) + 1);
        expect(mondayOf(date)).toBe(shiftDate(date, -(days % 7)));
      },
    ),
  );
});
