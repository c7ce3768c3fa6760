import type { CalendarDate, Page } from '@spotset/core';
import type {
  DeskCode,
  MemberFilter,
  Membership,
  MembershipChange,
  MemberSummary,
  NewMembership,
  ReleasedPlace,
} from '@spotset/core/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient, refresh, usePagedList, type PagedList } from '../../data';

const membershipKey = (id: string): string[] => ['memberships', 'one', id];

export function refreshMemberships(): void {
  void refresh(['memberships']);
}

export function useMemberships(search: string, filter?: MemberFilter): PagedList<Membership> {
  const q = search.trim() || undefined;
  return usePagedList<Membership>({
    queryKey: ['memberships', 'list'],
    path: '/memberships',
    params: { q, filter },
    kept: !q && !filter,
    keepPrevious: true,
  });
}

/** Shows the directory's own line for her until the fresh one arrives. */
export function useMembership(id: string): UseQueryResult<Membership> {
  return useQuery({
    queryKey: membershipKey(id),
    queryFn: ({ signal }) => api.get<Membership>(`/memberships/${id}`, { signal }),
    initialData: () =>
      queryClient
        .getQueriesData<{ pages: Page<Membership>[] }>({ queryKey: ['memberships', 'list'] })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
        .find((membership) => membership.id === id),
    initialDataUpdatedAt: 0,
  });
}

/** For coaches too: the first members whose name, number or address begins with what was typed. */
export async function searchMembers(q: string, filter?: MemberFilter): Promise<MemberSummary[]> {
  const params = { q, filter, limit: 20 };
  return (await api.get<Page<MemberSummary>>('/members', { params })).items;
}

function remember(membership: Membership): Membership {
  queryClient.setQueryData(membershipKey(membership.id), membership);
  refreshMemberships();
  return membership;
}

export async function addMembership(input: NewMembership): Promise<Membership> {
  return remember(await api.post<Membership>('/memberships', input));
}

export async function changeMembership(id: string, change: MembershipChange): Promise<Membership> {
  return remember(await api.patch<Membership>(`/memberships/${id}`, change));
}

export async function removeMembership(id: string): Promise<void> {
  await api.delete(`/memberships/${id}`);
  void refresh(['memberships', 'list']);
}

export async function deleteAccountOf(id: string): Promise<void> {
  await api.delete(`/memberships/${id}/account`);
  await refresh(['memberships']);
}

export async function placesReleasedBy(
  id: string,
  validUntil: CalendarDate,
): Promise<ReleasedPlace[]> {
  const params = { validUntil };
  return (await api.get<Page<ReleasedPlace>>(`/memberships/${id}/releases`, { params })).items;
}

export function issueDeskCode(id: string): Promise<DeskCode> {
  return api.post<DeskCode>(`/memberships/${id}/desk-code`);
}
