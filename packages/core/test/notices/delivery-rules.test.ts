import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { HOUR } from '../../src/index.ts';
import {
  classTimeOf,
  defaultNoticeSettings,
  heldUntil,
  quietUntil,
  reminderTime,
  wantsAlert,
  wantsMail,
} from '../../src/notices/index.ts';

const PARIS = 'Europe/Paris';
const night = { from: '22:00', to: '07:00' };
const wishes = (settings = {}, notificationConsent = true) => ({
  notificationConsent,
  settings: { ...defaultNoticeSettings, ...settings },
});

const clockTime = fc
  .integer({ min: 0, max: 95 })
  .map((quarter) => new Date((quarter * HOUR) / 4).toISOString().slice(11, 16));
const anyQuietHours = fc
  .record({ from: clockTime, to: clockTime })
  .filter(({ from, to }) => from !== to);
/** Within a day of either change of the clocks. */
const aroundClockChange = fc
  .tuple(
    fc.constantFrom('2027-03-28T01:00Z', '2027-10-31T01:00Z'),
    fc.integer({ min: -96, max: 96 }),
  )
  .map(([change, quarters]) => new Date(Date.parse(change) + (quarters * HOUR) / 4));

describe('quiet hours', () => {
  test.each([
    [night, '2027-01-12T21:59+01:00', null],
    [night, '2027-01-12T22:00+01:00', '2027-01-13T07:00+01:00'],
    [night, '2027-01-13T06:59+01:00', '2027-01-13T07:00+01:00'],
    [night, '2027-01-13T07:00+01:00', null],
    [night, '2027-03-27T23:00+01:00', '2027-03-28T07:00+02:00'],
    [{ from: '13:00', to: '15:00' }, '2027-01-12T14:00+01:00', '2027-01-12T15:00+01:00'],
    [{ from: '13:00', to: '15:00' }, '2027-01-12T23:00+01:00', null],
  ])('%j at %s end at %s', (quiet, at, end) => {
    expect(quietUntil(quiet, new Date(at), PARIS)).toEqual(end && new Date(end));
  });

  test.each([
    ['no class', null, true],
    ['a class before they end', '2027-01-13T06:30+01:00', false],
    ['a class two hours after they end', '2027-01-13T09:00+01:00', false],
    ['a class later than that', '2027-01-13T09:01+01:00', true],
  ])('news of %s (%s) is held: %s', (_, classTime, held) => {
    const until = heldUntil(
      classTime,
      { quietHours: night },
      new Date('2027-01-12T23:00+01:00'),
      PARIS,
    );
    expect(until !== null).toBe(held);
  });

  test('a class moved from the early morning counts by its old time', () => {
    const session = { id: 'x', className: 'Yoga', room: '', startAt: '2027-01-13T17:00:00.000Z' };
    const previousStartAt = '2027-01-13T06:00:00.000Z';
    expect(classTimeOf({ type: 'moved', session, previousStartAt })).toBe(previousStartAt);
  });

  test('whatever is held is let go within a day, and well before its class', () => {
    const hoursAhead = fc.integer({ min: 0, max: 48 });
    fc.assert(
      fc.property(anyQuietHours, aroundClockChange, hoursAhead, (quietHours, at, hours) => {
        const classTime = new Date(at.getTime() + hours * HOUR);
        const until = heldUntil(classTime.toISOString(), { quietHours }, at, PARIS);
        fc.pre(until !== null);
        expect(until - at).toBeGreaterThan(0);
        expect(until - at).toBeLessThanOrEqual(25 * HOUR);
        expect(classTime - until).toBeGreaterThan(2 * HOUR);
      }),
    );
  });
});

describe('her wishes', () => {
  test.each([
    ['promoted', wishes(), true],
    ['promoted', wishes({}, false), true],
    ['promoted', wishes({ email: false }), false],
    ['promoted', wishes({ mutedKinds: ['promotion'] }), false],
    ['event', wishes(), true],
    ['event', wishes({}, false), false],
    ['event', wishes({ eventEmail: false }), false],
    ['info', wishes(), false],
  ])('mail of %s, case %#', (type, hers, mailed) => {
    expect(wantsMail({ type }, hers)).toBe(mailed);
  });

  test('nothing alerts her outside the app without her consent', () => {
    expect([wantsAlert('moved', wishes()), wantsAlert('moved', wishes({}, false))]).toEqual([
      true,
      false,
    ]);
  });
});

describe('reminders', () => {
  const booking = (startAt, status = 'booked') => ({ status, session: { startAt } });
  const evening = '2027-01-13T18:30+01:00';

  test.each([
    ['an hour before', booking(evening), wishes(), '2027-01-13T17:30+01:00'],
    ['not for a queue place', booking(evening, 'waitlisted'), wishes(), null],
    ['not when switched off', booking(evening), wishes({ mutedKinds: ['reminder'] }), null],
    ['not without consent', booking(evening), wishes({}, false), null],
    [
      'in quiet hours, for an early class',
      booking('2027-01-13T07:15+01:00'),
      wishes({ quietHours: night }),
      '2027-01-13T06:15+01:00',
    ],
    [
      'after quiet hours, for a later one',
      booking('2027-01-13T09:30+01:00'),
      wishes({ quietHours: night, reminderLeadMin: 180 }),
      '2027-01-13T07:00+01:00',
    ],
  ])('come %s', (_, booked, hers, at) => {
    expect(reminderTime(booked, hers, PARIS)).toEqual(at && new Date(at));
  });
});
