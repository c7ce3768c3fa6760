import { dateInZone, shiftDate } from '@spotset/core';

export const TIME_ZONE = 'Europe/Paris';
export const PUBLIC_URL = 'https://club.example';
export const today = () => dateInZone(new Date(), TIME_ZONE);

/** Whose view the stand-in gives. A test may change her `validUntil`. */
export const createMember = () => ({
  id: crypto.randomUUID(),
  firstName: 'Ana',
  referralCode: 'ANA234',
  validUntil: shiftDate(today(), 365),
});
export type Member = ReturnType<typeof createMember>;
