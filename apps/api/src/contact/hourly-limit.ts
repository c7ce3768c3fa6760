import { HOUR, MINUTE, type ErrorKind } from '@spotset/core';
import { MAX_MESSAGES_AN_HOUR } from '@spotset/core/contact';
import { Refusal } from '../platform/errors/refusal.js';

/** Finds, among a member's messages or photos, the one that must be an hour old before her next. */
export const OLDEST_THAT_COUNTS = {
  select: { at: true },
  order: { at: 'DESC' },
  skip: MAX_MESSAGES_AN_HOUR - 1,
  take: 1,
} as const;

export function checkHourlyLimit([oldest]: { at: Date }[], now: Date, refusal: ErrorKind): void {
  const waitMs = oldest ? oldest.at.getTime() + HOUR - now.getTime() : 0;
  if (waitMs <= 0) return;
  const details = { max: MAX_MESSAGES_AN_HOUR, minutes: Math.ceil(waitMs / MINUTE) };
  throw new Refusal(refusal, { details });
}
