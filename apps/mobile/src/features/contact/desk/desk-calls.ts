import type { Correspondent, DeskFigures } from '@spotset/core/contact';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../../../data';
import { threadsKey } from '../thread-calls';

export function useDeskFigures(): DeskFigures | undefined {
  return useQuery({
    queryKey: [...threadsKey, 'figures'],
    queryFn: ({ signal }) => api.get<DeskFigures>('/thread-figures', { signal }),
  }).data;
}

export function useOpenCount(): number | undefined {
  return useDeskFigures()?.open;
}

export function useCorrespondent(threadId: string): UseQueryResult<Correspondent> {
  return useQuery({
    queryKey: ['contact', 'member', threadId],
    queryFn: ({ signal }) => api.get<Correspondent>(`/threads/${threadId}/member`, { signal }),
  });
}
