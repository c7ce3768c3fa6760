import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  newClosureSchema,
  openingHoursSchema,
  openingState,
  weekdays,
  type Closure,
  type OpeningPeriod,
} from '../../src/club/index.ts';
import { fieldErrorsOf, instantInZone, MINUTE } from '../../src/index.ts';

const timeZone = 'Europe/Paris';
// 2027-01-08 is a Friday.
const at = (date: string, time: string) => instantInZone(date, time, timeZone);
const period = (day: number, open: string, close: string) => ({ day, open, close });
const everyDay = (open: string, close: string) => weekdays.map((day) => period(day, open, close));
const closure = (date: string, lastDate = date) => ({ id: date, date, lastDate, reason: 'Works' });
const state = (hours: OpeningPeriod[], now: Date, closures: Closure[] = []) =>
  openingState({ hours, closures, timeZone }, now);

describe('whether the club is open', () => {
  it('is open until 01:00 on Saturday at 00:30, when Friday runs 18:00–01:00', () => {
    expect(state([period(5, '18:00', '01:00')], at('2027-01-09', '00:30'))).toEqual({
      status: 'open',
      until: at('2027-01-09', '01:00'),
    });
  });

  it('closes at the closing time exactly, and names the next opening', () => {
    const hours = [period(5, '18:00', '01:00'), period(1, '06:30', '22:00')];
    expect(state(hours, at('2027-01-09', '01:00'))).toEqual({
      status: 'closed',
      opensAt: at('2027-01-11', '06:30'),
    });
  });

  it('is closed in the gap of a split day', () => {
    const hours = [period(5, '16:00', '22:00'), period(5, '06:30', '13:00')];
    expect(state(hours, at('2027-01-08', '06:30'))).toMatchObject({
      until: at('2027-01-08', '13:00'),
    });
    expect(state(hours, at('2027-01-08', '14:00'))).toMatchObject({
      opensAt: at('2027-01-08', '16:00'),
    });
  });

  it('runs through midnight when the days touch', () => {
    const allWeek = everyDay('00:00', '00:00');
    const now = at('2027-01-05', '12:00');
    expect(state(allWeek, now)).toEqual({ status: 'open', until: null });
    expect(state(allWeek.slice(0, 5), now)).toMatchObject({ until: at('2027-01-09', '00:00') });
    expect(state(allWeek, now, [closure('2027-01-07')])).toMatchObject({
      until: at('2027-01-07', '00:00'),
    });
  });

  it('names the closure, and opens after it however long it is', () => {
    const works = closure('2027-01-08', '2027-06-30');
    expect(state(everyDay('07:00', '22:00'), at('2027-01-08', '12:00'), [works])).toEqual({
      status: 'closed',
      opensAt: at('2027-07-01', '07:00'),
      closure: works,
    });
  });

  it('counts the small hours with the evening before', () => {
    const hours = everyDay('18:00', '01:00');
    const now = at('2027-01-09', '00:30');
    expect(state(hours, now, [closure('2027-01-09')]).status).toBe('open');
    expect(state(hours, now, [closure('2027-01-08')]).status).toBe('closed');
  });

  it('keeps the wall clock when the clocks change', () => {
    expect(state([period(6, '20:00', '04:00')], at('2027-03-27', '23:00'))).toMatchObject({
      until: new Date('2027-03-28T02:00:00Z'),
    });
  });

  it('says nothing without hours', () => {
    expect(state([], at('2027-01-08', '12:00'))).toEqual({ status: 'unknown' });
  });

  it('changes exactly at the time that it names', () => {
    const time = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);
    const hours = fc
      .array(fc.record({ day: fc.constantFrom(...weekdays), open: time, close: time }), {
        minLength: 1,
        maxLength: 6,
      })
      .filter((periods) => openingHoursSchema.safeParse(periods).success);
    fc.assert(
      fc.property(hours, fc.nat(14 * 24 * 60), (periods, minutes) => {
        const now = new Date(at('2027-01-04', '00:00').getTime() + minutes * MINUTE);
        const current = state(periods, now);
        if (current.status === 'unknown') return expect.unreachable();
        const change = current.status === 'open' ? current.until! : current.opensAt;
        expect(change.getTime()).toBeGreaterThan(now.getTime());
        expect(state(periods, new Date(change.getTime() - 1))).toEqual(current);
        expect(state(periods, change).status).not.toBe(current.status);
      }),
    );
  });
});

describe('what an admin may enter', () => {
  it.each([
    ['on one day', [period(1, '06:00', '14:00'), period(1, '13:00', '22:00')]],
    ['twice', [period(1, '06:00', '14:00'), period(1, '06:00', '14:00')]],
    ['across midnight', [period(5, '18:00', '07:00'), period(6, '06:00', '12:00')]],
    ['from Sunday into Monday', [period(7, '18:00', '07:00'), period(1, '06:00', '12:00')]],
  ])('refuses periods that overlap %s', (_, hours) => {
    const { error } = openingHoursSchema.safeParse(hours);
    expect(fieldErrorsOf(error!.issues).body?.code).toBe('hours_overlap');
  });

  it('reads a closure without a last day as one day', () => {
    const closure = { date: '2027-01-08', reason: 'Works' };
    expect(newClosureSchema.parse(closure)).toEqual({ ...closure, lastDate: '2027-01-08' });
  });

  it.each([
    ['2027-01-07', 'closure_ends_before_start'],
    ['2028-01-09', 'closure_too_long'],
  ])('refuses a closure from 2027-01-08 to %s', (lastDate, code) => {
    const { error } = newClosureSchema.safeParse({ date: '2027-01-08', lastDate, reason: 'Works' });
    expect(fieldErrorsOf(error!.issues).lastDate?.code).toBe(code);
  });
});
