import { membershipCovers } from '../accounts/index.ts';
import { dateInZone, mondayOf, shiftDate, type CalendarDate } from '../index.ts';
import type { LimitPeriod, Offer } from './offer.ts';

export type OfferFacts = Pick<Offer, 'startsOn' | 'endsOn' | 'limitPer' | 'limitCount' | 'usedAt'>;

interface OfferMoment {
  validUntil: CalendarDate | null;
  today: CalendarDate;
  timeZone: string;
}

export type OfferAvailability =
  /** `usesLeft` counts within the present period, and is null without a limit. */
  | { status: 'available'; usesLeft: number | null }
  | { status: 'not_started'; startsOn: CalendarDate }
  /** `againOn` is null when she can never use it again. */
  | { status: 'used_up'; againOn: CalendarDate | null }
  | { status: 'ended' }
  | { status: 'membership_expired' };

export function hasOfferEnded(offer: Pick<Offer, 'endsOn'>, today: CalendarDate): boolean {
  return offer.endsOn !== null && offer.endsOn < today;
}

const firstOfMonth = (date: CalendarDate): CalendarDate => `${date.slice(0, 8)}01`;

/** The first day of the period that holds the date, and the first day of the one after. */
function periodAround(
  date: CalendarDate,
  period: Exclude<LimitPeriod, 'ever'>,
): { first: CalendarDate; next: CalendarDate } {
  switch (period) {
    case 'day':
      return { first: date, next: shiftDate(date, 1) };
    case 'week': {
      const first = mondayOf(date);
      return { first, next: shiftDate(first, 7) };
    }
    case 'month': {
      const first = firstOfMonth(date);
      return { first, next: firstOfMonth(shiftDate(first, 31)) };
    }
  }
}

/** The till enforces this, and the offer's page explains it. */
export function offerAvailability(
  offer: OfferFacts,
  { validUntil, today, timeZone }: OfferMoment,
): OfferAvailability {
  if (hasOfferEnded(offer, today)) return { status: 'ended' };
  if (!membershipCovers(validUntil, today)) return { status: 'membership_expired' };
  if (offer.startsOn !== null && today < offer.startsOn) {
    return { status: 'not_started', startsOn: offer.startsOn };
  }
  if (offer.limitPer === null) return { status: 'available', usesLeft: null };

  const period = offer.limitPer === 'ever' ? null : periodAround(today, offer.limitPer);
  const uses = offer.usedAt.filter((at) => !period || dateInZone(at, timeZone) >= period.first);
  const usesLeft = offer.limitCount - uses.length;
  if (usesLeft > 0) return { status: 'available', usesLeft };
  return {
    status: 'used_up',
    againOn: period && !hasOfferEnded(offer, period.next) ? period.next : null,
  };
}

/** The offer that stands for a partner in a list: one that runs today, else one still to come. */
export function leadingOffer<Dated extends Pick<Offer, 'startsOn' | 'endsOn'>>(
  offers: readonly Dated[],
  today: CalendarDate,
): Dated | undefined {
  const remaining = offers.filter((offer) => !hasOfferEnded(offer, today));
  return remaining.find(({ startsOn }) => (startsOn ?? today) <= today) ?? remaining[0];
}
