import { getISOWeek, getISOWeekYear, parseISO } from 'date-fns';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  authorAfter,
  latestDateAnywhere,
  measurementSchemaUntil,
  metricRecordSchema,
  weeklyPoints,
} from '../../src/assessment/index.ts';
import { dateInZone, fieldErrorsOf, shiftDate } from '../../src/index.ts';

const entry = (date, values) => metricRecordSchema.parse({ date, ...values });
const weights = (entries) => weeklyPoints(entries, 'weightKg').map(({ value }) => value);

describe('the weekly chart', () => {
  test('an ISO week runs across the new year', () => {
    const entries = [
      entry('2026-12-31', { weightKg: 80 }),
      entry('2027-01-03', { weightKg: 79 }),
      entry('2027-01-04', { weightKg: 78 }),
    ];
    expect(weights(entries)).toEqual([79, 78]);
  });

  test("a later entry with only a waist leaves the week's weight", () => {
    const entries = [entry('2027-01-04', { weightKg: 78 }), entry('2027-01-06', { waistCm: 80 })];
    expect(weights(entries)).toEqual([78]);
    expect(weeklyPoints(entries, 'waistCm')).toEqual([{ date: '2027-01-06', value: 80 }]);
  });

  test('has the last entered value of each ISO week, in whatever order the entries come', () => {
    const drawn = fc.record({
      day: fc.nat(40),
      minute: fc.nat(1000),
      weightKg: fc.option(fc.integer({ min: 20, max: 300 })),
    });
    fc.assert(
      fc.property(fc.uniqueArray(drawn, { selector: ({ minute }) => minute }), (draws) => {
        const dateOf = ({ day }) => shiftDate('2026-12-10', day);
        const byWeek = new Map();
        for (const draw of draws.toSorted((a, b) => a.day - b.day || a.minute - b.minute)) {
          const date = parseISO(dateOf(draw));
          if (draw.weightKg)
            byWeek.set(`${getISOWeekYear(date)} ${getISOWeek(date)}`, draw.weightKg);
        }
        const entries = draws.map((draw) =>
          entry(dateOf(draw), {
            weightKg: draw.weightKg,
            waistCm: 80,
            createdAt: new Date(draw.minute * 60_000).toISOString(),
          }),
        );
        expect(weights(entries)).toEqual([...byWeek.values()]);
      }),
    );
  });
});

describe('an entry', () => {
  const faults = (values) => {
    const { error } = measurementSchemaUntil('2027-01-07').safeParse({
      date: '2027-01-07',
      ...values,
    });
    return fieldErrorsOf(error?.issues ?? []);
  };

  test.each([
    ['weightKg', 20, 300],
    ['bodyFatPct', 2, 70],
    ...['waistCm', 'hipCm', 'chestCm', 'armCm', 'thighCm'].map((length) => [length, 10, 250]),
    ['restingHr', 30, 220],
  ])('takes a %s from %i to %i', (metric, min, max) => {
    for (const value of [min, max]) expect(faults({ [metric]: value })).toEqual({});
    for (const value of [min - 1, max + 1]) {
      expect(faults({ [metric]: value })).toMatchObject({
        [metric]: { code: 'out_of_range', params: { min, max } },
      });
    }
  });

  test('needs a value, and a day that has begun', () => {
    expect(faults({ note: 'Felt fine' }).body.code).toBe('metric_value_missing');
    expect(faults({ weightKg: 70, date: '2027-01-08' }).date.code).toBe('metric_date_ahead');
  });

  test("is never ahead when it bears today's date of some zone", () => {
    const instants = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2040-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(instants, fc.constantFrom(...Intl.supportedValuesOf('timeZone')), (now, zone) => {
        expect(dateInZone(now, zone) <= latestDateAnywhere(now)).toBe(true);
      }),
    );
  });

  test('changes its author with a value or the date, but not with the note', () => {
    const before = entry('2027-01-04', { weightKg: 78, authorId: crypto.randomUUID() });
    expect(authorAfter(before, { ...before, note: 'After breakfast' }, 'her')).toBe(
      before.authorId,
    );
    expect(authorAfter(before, { ...before, weightKg: 75 }, 'her')).toBe('her');
    expect(authorAfter(before, { ...before, date: '2027-01-03' }, 'her')).toBe('her');
    expect(authorAfter(null, before, 'her')).toBe('her');
  });
});
