import type { SessionDetail } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import { isApiError } from '../../../data';
import type { QueryLike } from '../../../ui';
import { sessionQuery } from '../queries';
import { latestListedCopy } from '../session-cache';

/** A session. Until the server has answered, the latest copy that the phone has stands in. */
export function useSession(id: string): QueryLike<SessionDetail> {
  const query = useQuery({ ...sessionQuery(id), refetchOnMount: 'always' });
  const answered = query.isFetchedAfterMount && query.isSuccess;
  const listed = answered ? undefined : latestListedCopy(id);
  const data = listed && listed.readAt > query.dataUpdatedAt ? listed.session : query.data;
  const removed = isApiError(query.error, 'not_found');
  return { data: removed ? undefined : data, error: query.error, refetch: query.refetch };
}
