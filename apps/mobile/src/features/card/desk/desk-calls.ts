import type { CardHolder } from '@spotset/core/card';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, notKept } from '../../../data';

export const holdersKey = ['card-holders'];

/** Who stands at the desk: someone whose card was scanned, or who was found by name. */
export type Visitor = { scanned: string } | { userId: string };

/** `visit` numbers the look-ups, so that an earlier verdict never stands in for this one. */
export function useCardHolder(visitor: Visitor, visit: number): UseQueryResult<CardHolder> {
  return useQuery({
    queryKey: [...holdersKey, visitor, visit],
    queryFn: ({ signal }) =>
      'scanned' in visitor
        ? api.post<CardHolder>('/card-holders/scan', visitor, { signal })
        : api.get<CardHolder>(`/card-holders/${visitor.userId}`, { signal }),
    ...notKept,
    gcTime: 0,
  });
}
