import { MAX_PAGE_SIZE } from '@spotset/core';
import type { Coach, StaffChange, StaffInvitation, StaffMember } from '@spotset/core/accounts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient, refresh, usePagedList, type PagedList } from '../../data';

const staffMemberKey = (id: string): string[] => ['staff', 'one', id];

export function refreshStaff(): void {
  void refresh(['staff'], ['memberships']);
}

export function useStaff(): PagedList<StaffMember> {
  const params = { limit: MAX_PAGE_SIZE };
  return usePagedList<StaffMember>({ queryKey: ['staff', 'list'], path: '/staff', params });
}

export function useCoaches(): PagedList<Coach> {
  const params = { limit: MAX_PAGE_SIZE };
  return usePagedList<Coach>({ queryKey: ['staff', 'coaches'], path: '/coaches', params });
}

export function useStaffMember(id: string): UseQueryResult<StaffMember> {
  const listed = useStaff().data?.find((person) => person.id === id);
  return useQuery({
    queryKey: staffMemberKey(id),
    queryFn: ({ signal }) => api.get<StaffMember>(`/staff/${id}`, { signal }),
    initialData: listed,
    initialDataUpdatedAt: 0,
  });
}

function remember(person: StaffMember): void {
  queryClient.setQueryData(staffMemberKey(person.id), person);
  refreshStaff();
}

export async function inviteStaff(invitation: StaffInvitation): Promise<void> {
  remember(await api.post<StaffMember>('/staff', invitation));
}

export async function changeStaff(id: string, change: StaffChange): Promise<void> {
  remember(await api.patch<StaffMember>(`/staff/${id}`, change));
}

export async function inviteAgain(id: string): Promise<void> {
  await api.post(`/staff/${id}/invitation`);
}
