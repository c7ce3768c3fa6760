import { foldText } from '@spotset/core';
import { fullName } from '@spotset/core/accounts';
import type { CoachedMember } from '@spotset/core/assessment';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, notKept, refresh, useUser } from '../../../data';
import { readAll } from '../../../data/read-all';
import type { QueryLike } from '../../../ui';

const KEY = 'coached-members';

export function refreshCoachedMembers(): Promise<void> {
  return refresh([KEY]);
}

function byName(a: CoachedMember, b: CoachedMember): number {
  return foldText(fullName(a)).localeCompare(foldText(fullName(b)));
}

/** A coach's assigned members. */
export function useMyMembers(): UseQueryResult<CoachedMember[]> {
  return useQuery({
    queryKey: [KEY],
    queryFn: async () => (await readAll<CoachedMember>('/coached-members')).sort(byName),
    enabled: useUser().role === 'coach',
  });
}

/** A coach finds her in her own list, so the data is null from the moment that she leaves it. */
export function useCoachedMember(userId: string): QueryLike<CoachedMember | null> {
  const isCoach = useUser().role === 'coach';
  const { data, error, refetch } = useMyMembers();
  const anyMember = useQuery({
    ...notKept,
    queryKey: [KEY, userId],
    queryFn: ({ signal }) => api.get<CoachedMember>(`/coached-members/${userId}`, { signal }),
    enabled: !isCoach,
  });
  if (!isCoach) return anyMember;
  return { data: data && (data.find((each) => each.userId === userId) ?? null), error, refetch };
}
