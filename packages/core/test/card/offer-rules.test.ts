import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  leadingOffer,
  limitPeriods,
  offerAvailability,
  type OfferFacts,
} from '../../src/card/index.ts';
import { instantInZone, shiftDate, weekdayOf } from '../../src/index.ts';

const timeZone = 'America/Los_Angeles';
const use = (date: string, time = '12:00') => instantInZone(date, time, timeZone).toISOString();
const unlimited: OfferFacts = {
  startsOn: null,
  endsOn: null,
  limitPer: null,
  limitCount: 1,
  usedAt: [],
};
// 2027-01-31 is a Sunday.
const availability = (
  offer: Partial<OfferFacts>,
  today = '2027-01-31',
  validUntil = '2040-01-01',
) => offerAvailability({ ...unlimited, ...offer }, { validUntil, today, timeZone });

describe('whether she can use an offer', () => {
  it('counts its first and last day in full', () => {
    const offer = { startsOn: '2027-02-01', endsOn: '2027-02-02' };
    expect(availability(offer)).toEqual({ status: 'not_started', startsOn: '2027-02-01' });
    expect(availability(offer, '2027-02-01')).toEqual({ status: 'available', usesLeft: null });
    expect(availability(offer, '2027-02-02').status).toBe('available');
    expect(availability(offer, '2027-02-03').status).toBe('ended');
  });

  it('needs a valid membership', () => {
    expect(availability({}, '2027-01-31', '2027-01-30').status).toBe('membership_expired');
  });

  it.each([
    ['day', '2027-01-13', '2027-01-14'],
    ['week', '2027-01-11', '2027-01-18'],
    ['month', '2027-01-01', '2027-02-01'],
    ['ever', '2020-01-01', null],
  ] as const)('once a %s, used on %s, comes back on %s', (limitPer, usedOn, againOn) => {
    expect(availability({ limitPer, usedAt: [use(usedOn, '00:00')] }, '2027-01-13')).toEqual({
      status: 'used_up',
      againOn,
    });
  });

  it.each(['day', 'week', 'month'] as const)("starts a %s at the club's midnight", (limitPer) => {
    const offer = { limitPer, usedAt: [use('2027-01-31', '23:59')] };
    expect(availability(offer).status).toBe('used_up');
    expect(availability(offer, '2027-02-01')).toEqual({ status: 'available', usesLeft: 1 });
  });

  it('promises no next time after the offer has ended', () => {
    expect(
      availability({ limitPer: 'day', endsOn: '2027-01-31', usedAt: [use('2027-01-31')] }),
    ).toEqual({ status: 'used_up', againOn: null });
  });

  it('admits exactly the limit in each period, from her latest uses alone', () => {
    const periodOf = {
      ever: () => '',
      day: (date: string) => date,
      week: (date: string) => shiftDate(date, -weekdayOf(date)),
      month: (date: string) => date.slice(0, 7),
    };
    fc.assert(
      fc.property(
        fc.constantFrom(...limitPeriods),
        fc.integer({ min: 1, max: 4 }),
        fc.array(fc.constantFrom(0, 0, 0, 1, 3, 11), { maxLength: 40, size: 'max' }),
        (limitPer, limitCount, waits) => {
          let today = '2027-12-20';
          const usedOn: string[] = [];
          for (const wait of waits) {
            today = shiftDate(today, wait);
            const period = periodOf[limitPer](today);
            const inPeriod = usedOn.filter((date) => periodOf[limitPer](date) === period);
            const usedAt = usedOn.slice(0, limitCount).map((date) => `${date}T20:00:00Z`);
            const { status } = availability({ limitPer, limitCount, usedAt }, today);
            expect(status).toBe(inPeriod.length < limitCount ? 'available' : 'used_up');
            if (status === 'available') usedOn.unshift(today);
          }
        },
      ),
    );
  });
});

it('leads with an offer that runs today', () => {
  const ended = { startsOn: null, endsOn: '2027-01-01' };
  const coming = { startsOn: '2027-03-01', endsOn: null };
  const running = { startsOn: null, endsOn: null };
  expect(leadingOffer([ended, coming, running], '2027-01-31')).toBe(running);
  expect(leadingOffer([ended, coming], '2027-01-31')).toBe(coming);
  expect(leadingOffer([ended], '2027-01-31')).toBeUndefined();
});
