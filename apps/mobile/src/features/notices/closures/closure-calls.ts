import type { ClosedDays, NewClosure } from '@spotset/core/club';
import type { ClosureImpact } from '@spotset/core/notices';
import type { FetchQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import { api, notKept, refresh } from '../../../data';
import { classKeys } from '../../classes/queries';
import { clubKey } from '../../club/club-calls';

export function closureImpactQuery({
  date,
  lastDate,
}: ClosedDays): UseQueryOptions<ClosureImpact> & FetchQueryOptions<ClosureImpact> {
  return {
    queryKey: ['notices', 'closure-impact', date, lastDate],
    queryFn: () => api.get('/closures/impact', { params: { date, lastDate } }),
    staleTime: 0,
    ...notKept,
  };
}

export async function addClosure(closure: NewClosure): Promise<void> {
  await api.post('/closures', closure);
  await refresh(clubKey, classKeys.all);
}

export async function removeClosure(id: string): Promise<void> {
  await api.delete(`/closures/${id}`);
  await refresh(clubKey, classKeys.all);
}
