import { daysBetween, shiftDate } from '@spotset/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { byClubDate, stripDates } from '../../src/features/classes/timetable/days';

it("gives seven days that hold the date and start on today's weekday", () => {
  const today = '2027-03-25';
  fc.assert(
    fc.property(fc.integer({ min: -400, max: 400 }), (offset) => {
      const date = shiftDate(today, offset);
      const dates = stripDates(date, today);
      expect(dates).toContain(date);
      expect(dates.map((day) => daysBetween(dates[0], day))).toEqual([0, 1, 2, 3, 4, 5, 6]);
      expect(Math.abs(daysBetween(today, dates[0]) % 7)).toBe(0);
    }),
  );
});

it("puts a class just after the club's midnight on the club's day", () => {
  const [late, early] = [{ startAt: '2027-03-23T22:30:00Z' }, { startAt: '2027-03-23T23:30:00Z' }];
  expect(byClubDate([late, early], 'Europe/Paris')).toEqual({
    '2027-03-23': [late],
    '2027-03-24': [early],
  });
});
