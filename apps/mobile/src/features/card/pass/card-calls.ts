import type { CalendarDate } from '@spotset/core';
import { cardLink, tokenOn, type Card } from '@spotset/core/card';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient } from '../../../data';

export const cardKey = ['card'];

export function useCard(): UseQueryResult<Card> {
  return useQuery({
    queryKey: cardKey,
    queryFn: ({ signal }) => api.get<Card>('/card', { signal }),
    // `CardKeeper` keeps it fresh, so drawing the card starts no call.
    refetchOnMount: false,
  });
}

/** What her QR code holds on that day, if the phone has its token. */
export function linkOn(card: Card | undefined, date: CalendarDate): string | null {
  const token = card && tokenOn(card.tokens, date);
  return card && token ? cardLink(card.publicUrl, token) : null;
}

export async function resetOwnCard(): Promise<void> {
  const card = await api.post<Card>('/card/reset');
  await queryClient.cancelQueries({ queryKey: cardKey });
  queryClient.setQueryData(cardKey, card);
}

export function resetCardOf(userId: string): Promise<void> {
  return api.post(`/card-holders/${userId}/reset`);
}
