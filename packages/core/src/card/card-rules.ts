import { membershipCovers } from '../accounts/index.ts';
import { dateInZone, daysBetween, MINUTE, shiftDate, type CalendarDate } from '../index.ts';
import type { DayToken } from './card.ts';

const CARD_DAYS_AHEAD = 7;
const CARD_GRACE_MINUTES = 5;
export const CARD_ENDING_DAYS = 14;

type CardValidity =
  | { status: 'valid' }
  /** `daysLeft` is 0 on the last valid day. */
  | { status: 'ending'; daysLeft: number }
  | { status: 'expired' };

export function cardValidity(validUntil: CalendarDate | null, today: CalendarDate): CardValidity {
  if (validUntil === null || !membershipCovers(validUntil, today)) return { status: 'expired' };
  const daysLeft = daysBetween(today, validUntil);
  return daysLeft <= CARD_ENDING_DAYS ? { status: 'ending', daysLeft } : { status: 'valid' };
}

/** The days for which the server gives out a token. */
export function tokenDates(validUntil: CalendarDate | null, today: CalendarDate): CalendarDate[] {
  return Array.from({ length: CARD_DAYS_AHEAD + 1 }, (_, days) => shiftDate(today, days)).filter(
    (date) => membershipCovers(validUntil, date),
  );
}

export function tokenOn(tokens: readonly DayToken[], date: CalendarDate): string | null {
  return tokens.find((token) => token.date === date)?.cardToken ?? null;
}

/** A token is good on its own day, and a little either side for a phone whose clock is off. */
export function isTokenCurrent(tokenDate: CalendarDate, now: Date, timeZone: string): boolean {
  return [-CARD_GRACE_MINUTES, CARD_GRACE_MINUTES].some(
    (minutes) => dateInZone(new Date(now.getTime() + minutes * MINUTE), timeZone) === tokenDate,
  );
}

/** All that a till learns of her: "Léa M." */
export function tillName(member: { firstName: string; lastName: string }): string {
  const initial = /\p{L}\p{M}*/u.exec(member.lastName)?.[0];
  return initial ? `${member.firstName} ${initial.toUpperCase()}.` : member.firstName;
}
