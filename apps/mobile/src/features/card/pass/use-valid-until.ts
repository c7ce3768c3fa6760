import type { CalendarDate } from '@spotset/core';
import { useUser } from '../../../data';
import { useCard } from './card-calls';

/** Her last valid day: the one that came with her tokens, or her profile's until they have come. */
export function useValidUntil(): CalendarDate | null {
  const { membershipValidUntil } = useUser();
  const card = useCard().data;
  return card ? card.validUntil : membershipValidUntil;
}
