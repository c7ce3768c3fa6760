import type { ClubChange, ClubInfo } from '@spotset/core/club';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient } from '../../data';

export const clubKey = ['club'];

/** Works before sign-in too. */
export function useClub({ refetchOnMount = true } = {}): UseQueryResult<ClubInfo> {
  return useQuery({
    queryKey: clubKey,
    queryFn: ({ signal }) => api.get<ClubInfo>('/club', { signal, anonymous: true }),
    refetchOnMount,
  });
}

export async function changeClub(change: ClubChange): Promise<void> {
  queryClient.setQueryData(clubKey, await api.patch<ClubInfo>('/club', change));
}
