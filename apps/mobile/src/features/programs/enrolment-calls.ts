import type { Page } from '@spotset/core';
import type { Enrolment, NewEnrolment } from '@spotset/core/programs';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, queryClient } from '../../data';

export const ENROLMENT_KEY = 'enrolment';

/** The one that she follows now, or null. */
export async function readEnrolment(
  userId: string,
  signal?: AbortSignal,
): Promise<Enrolment | null> {
  const params = { userId, limit: 1 };
  const { items } = await api.get<Page<Enrolment>>('/enrolments', { params, signal });
  return items.find(({ active }) => active) ?? null;
}

export function useEnrolment(userId: string): UseQueryResult<Enrolment | null> {
  return useQuery({
    queryKey: [ENROLMENT_KEY, userId],
    queryFn: ({ signal }) => readEnrolment(userId, signal),
  });
}

export async function enrol(wanted: NewEnrolment): Promise<void> {
  const enrolment = await api.post<Enrolment>('/enrolments', wanted);
  queryClient.setQueryData([ENROLMENT_KEY, enrolment.userId], enrolment);
}

export async function leave({ id, userId }: Enrolment): Promise<void> {
  await api.delete(`/enrolments/${id}`);
  queryClient.setQueryData([ENROLMENT_KEY, userId], null);
}
