import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  bookingAction,
  cancelRefusal,
  decideBooking,
  markRefusal,
  overlaps,
  promotionsDue,
  walkInRefusal,
  type BookingFacts,
  type HeldBooking,
  type SessionFacts,
} from '../../src/classes/index.ts';
import { HOUR, MINUTE } from '../../src/index.ts';

const timeZone = 'Europe/Paris';
const start = Date.parse('2027-03-23T17:30:00Z');
const at = (offset: number) => new Date(start + offset);

const session = (changes: Partial<SessionFacts> = {}): SessionFacts => ({
  id: 'spin',
  startAt: at(0),
  durationMin: 60,
  status: 'scheduled',
  bookingRequired: true,
  bookingOpensHours: 72,
  capacity: 10,
  bookedCount: 9,
  waitlistCount: 0,
  ...changes,
});
const full = session({ bookedCount: 10, waitlistCount: 3 });

const facts = (changes: Partial<BookingFacts> = {}): BookingFacts => ({
  session: session(),
  myBooking: null,
  upcoming: [],
  membershipValidUntil: '2027-12-31',
  maxUpcomingBookings: null,
  now: at(-24 * HOUR),
  timeZone,
  ...changes,
});

const held = (offset: number, status: HeldBooking['status'] = 'booked'): HeldBooking => ({
  id: `booking ${offset}`,
  status,
  position: status === 'waitlisted' ? 2 : null,
  session: { id: `session ${offset}`, startAt: at(offset), durationMin: 60 },
});

describe("the class's button", () => {
  const unavailable = (reason: string) => ({ kind: 'unavailable', reason });
  const mine = held(0);
  const queued = held(0, 'waitlisted');

  it.each<[string, Partial<BookingFacts>, object]>([
    [
      'just before opening',
      { now: at(-72 * HOUR - 1) },
      { kind: 'opens', opensAt: at(-72 * HOUR) },
    ],
    ['at the opening', { now: at(-72 * HOUR) }, { kind: 'book' }],
    ['just before the start', { now: at(-1) }, { kind: 'book' }],
    ['at the start', { now: at(0) }, unavailable('session_started')],
    ['at the end', { now: at(HOUR) }, unavailable('session_over')],
    ['moved', { session: session({ status: 'moved' }) }, { kind: 'book' }],
    ['cancelled', { session: session({ status: 'cancelled' }) }, unavailable('session_cancelled')],
    [
      'open to all',
      { session: session({ bookingRequired: false }) },
      unavailable('booking_not_needed'),
    ],
    ['full', { session: full }, { kind: 'join_waitlist', ahead: 3 }],
    ['on her last valid day', { membershipValidUntil: '2027-03-23' }, { kind: 'book' }],
    ['after it', { membershipValidUntil: '2027-03-22' }, unavailable('booking_needs_membership')],
    [
      'after it in club time, though not in UTC',
      { membershipValidUntil: '2027-03-23', session: session({ startAt: '2027-03-23T23:30:00Z' }) },
      unavailable('booking_needs_membership'),
    ],
    ['booked, at the deadline', { myBooking: mine, now: at(-2 * HOUR) }, { kind: 'cancel' }],
    ['booked, past it', { myBooking: mine, now: at(1 - 2 * HOUR) }, unavailable('cancel_cutoff')],
    ['queued, past it', { myBooking: queued, now: at(-MINUTE) }, { kind: 'leave_waitlist' }],
    [
      'overlapping',
      { upcoming: [held(30 * MINUTE)] },
      { kind: 'switch', from: [held(30 * MINUTE)] },
    ],
    ['overlapping too late', { upcoming: [held(MINUTE)], now: at(-HOUR) }, unavailable('overlap')],
    [
      'overlapping and full',
      { upcoming: [held(MINUTE)], session: full },
      { kind: 'join_waitlist', ahead: 3 },
    ],
    ['overlapping a queue', { upcoming: [held(MINUTE, 'waitlisted')] }, { kind: 'book' }],
    ['back to back', { upcoming: [held(HOUR), held(-HOUR)] }, { kind: 'book' }],
    [
      'at her cap',
      { upcoming: [held(5 * HOUR), held(9 * HOUR, 'waitlisted')], maxUpcomingBookings: 2 },
      unavailable('booking_cap_reached'),
    ],
    [
      'at her cap, with a place to switch from',
      { upcoming: [held(MINUTE)], maxUpcomingBookings: 1 },
      { kind: 'switch', from: [held(MINUTE)] },
    ],
  ])('%s', (_, changes, action) => {
    expect(bookingAction(facts(changes))).toEqual(action);
  });

  it('offers only what the server then does', () => {
    const halfHours = (min: number, max: number) =>
      fc.integer({ min, max }).map((count) => count * 30 * MINUTE);
    const anyFacts = fc.record({
      session: fc.constantFrom(session(), full, session({ status: 'cancelled' })),
      now: halfHours(-150, 3).map(at),
      maxUpcomingBookings: fc.option(fc.integer({ min: 1, max: 3 })),
      upcoming: fc
        .uniqueArray(halfHours(-4, 4), { maxLength: 3 })
        .map((offsets) => offsets.map((offset) => held(offset))),
    });
    fc.assert(
      fc.property(anyFacts.map(facts), (given) => {
        const action = bookingAction(given);
        const { outcome } = decideBooking(given, {
          waitlist: action.kind === 'join_waitlist',
          switchFrom: action.kind === 'switch' ? action.from.map(({ id }) => id) : [],
        });
        expect(outcome === 'book').toBe(action.kind === 'book' || action.kind === 'switch');
        expect(outcome === 'queue').toBe(action.kind === 'join_waitlist');
      }),
    );
  });
});

describe('a request to book', () => {
  it('is refused in a full class unless it asks to queue', () => {
    const given = facts({ session: full });
    expect(decideBooking(given, {})).toEqual({ outcome: 'refuse', reason: 'full' });
    expect(decideBooking(given, { waitlist: true })).toEqual({ outcome: 'queue' });
  });

  it('gives nothing up for a mere queue place', () => {
    const old = held(MINUTE);
    const given = facts({ session: full, upcoming: [old] });
    expect(decideBooking(given, { waitlist: true, switchFrom: [old.id] })).toEqual({
      outcome: 'queue',
    });
  });
});

it('calls two slots overlapping exactly when they share a minute', () => {
  const slot = fc.record({ from: fc.nat(200), durationMin: fc.integer({ min: 5, max: 90 }) });
  fc.assert(
    fc.property(slot, slot, (a, b) => {
      const end = Math.min(a.from + a.durationMin, b.from + b.durationMin);
      expect(
        overlaps({ ...a, startAt: at(a.from * MINUTE) }, { ...b, startAt: at(b.from * MINUTE) }),
      ).toBe(end > Math.max(a.from, b.from));
    }),
  );
});

it('promotes into every free place, until the start', () => {
  const raised = session({ capacity: 12, bookedCount: 10, waitlistCount: 3 });
  expect(promotionsDue(raised, at(-1))).toBe(2);
  expect(promotionsDue({ ...raised, capacity: 20 }, at(-1))).toBe(3);
  expect(promotionsDue(raised, at(0))).toBe(0);
});

it('keeps a member from cancelling once she is checked in', () => {
  expect(cancelRefusal(held(0, 'attended'), at(-3 * HOUR))).toBe('attendance_recorded');
});

describe('the roster', () => {
  it.each([
    ['booked', 'attended', -24 * HOUR, 'attendance_too_early'],
    ['booked', 'attended', -10 * HOUR, null],
    ['booked', 'no_show', -1, 'attendance_too_early'],
    ['booked', 'no_show', 0, null],
    ['waitlisted', 'attended', 0, 'booking_has_no_place'],
    ['no_show', 'attended', 0, 'full'],
  ] as const)(
    'from %s to %s, %i ms from the start of a full class',
    (status, mark, offset, refusal) => {
      expect(markRefusal({ status, session: full }, mark, { now: at(offset), timeZone })).toBe(
        refusal,
      );
    },
  );

  it('takes a walk-in only with a place and a valid membership', () => {
    expect(walkInRefusal(session(), '2027-03-23', timeZone)).toBeNull();
    expect(walkInRefusal(full, '2027-03-23', timeZone)).toBe('full');
    expect(walkInRefusal(session(), null, timeZone)).toBe('booking_needs_membership');
  });
});
