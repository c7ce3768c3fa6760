import fc from 'fast-check';
import { expect, it } from 'vitest';
import { chanceFrom, upcomingOccurrences } from '../../src/classes/index.ts';
import { DAY, timeInZone, weekdayOf } from '../../src/index.ts';

const tuesdays = { startDate: '2027-03-23', time: '18:30', endDate: null };

it('keeps twelve weeks ahead at the same wall-clock time, in any zone and season', () => {
  fc.assert(
    fc.property(
      fc.date({ min: new Date('2027-03-20'), max: new Date('2030-01-01'), noInvalidDate: true }),
      fc.constantFrom('Europe/Paris', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kolkata'),
      (now, timeZone) => {
        const occurrences = upcomingOccurrences(tuesdays, { now, timeZone });
        expect(occurrences).toHaveLength(12);
        const wait = occurrences[0]!.startAt.getTime() - now.getTime();
        expect(wait > 0 && wait < 7.1 * DAY).toBe(true);
        for (const { date, startAt } of occurrences) {
          expect([weekdayOf(date), timeInZone(startAt, timeZone)]).toEqual([2, '18:30']);
        }
      },
    ),
  );
});

it('includes the last day of a series that ends', () => {
  const occurrences = upcomingOccurrences(
    { ...tuesdays, endDate: '2027-03-30' },
    { now: new Date('2027-03-01'), timeZone: 'Europe/Paris' },
  );
  expect(occurrences.map(({ startAt }) => startAt.toISOString())).toEqual([
    '2027-03-23T17:30:00.000Z',
    '2027-03-30T16:30:00.000Z',
  ]);
});

it('states a chance from five to ten past times', () => {
  expect(chanceFrom([true, true, true, true])).toBeNull();
  expect(chanceFrom([true, false, true, false, true])).toEqual({ gotIn: 3, times: 5 });
  expect(chanceFrom([...Array(10).fill(false), true])).toEqual({ gotIn: 0, times: 10 });
});
