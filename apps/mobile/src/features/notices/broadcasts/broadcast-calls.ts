import type { Audience, AudienceSize, Broadcast, NewBroadcast } from '@spotset/core/notices';
import type { FetchQueryOptions, UseQueryOptions } from '@tanstack/react-query';
import { api, notKept, refresh } from '../../../data';

export const broadcastsKey = ['notices', 'broadcasts'];

export function broadcastQuery(id: string): UseQueryOptions<Broadcast> {
  return {
    queryKey: [...broadcastsKey, id],
    queryFn: () => api.get(`/broadcasts/${encodeURIComponent(id)}`),
    staleTime: 0,
  };
}

export function audienceQuery(
  params: Audience,
): UseQueryOptions<AudienceSize> & FetchQueryOptions<AudienceSize> {
  return {
    queryKey: ['notices', 'audience', params],
    queryFn: () => api.get('/broadcasts/audience', { params }),
    ...notKept,
  };
}

export async function sendBroadcast(broadcast: NewBroadcast): Promise<void> {
  await api.post('/broadcasts', broadcast);
  await refresh(broadcastsKey);
}

export function withdrawBroadcast(id: string): Promise<void> {
  return api.delete(`/broadcasts/${id}`).finally(() => refresh(broadcastsKey));
}
