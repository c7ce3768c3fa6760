import { syncNow } from './own-records';
import { useSyncProgress } from './sync-progress';

interface Reading {
  data: unknown;
  error: unknown;
  refetch: () => unknown;
}

/**
 * Holds back "there is none" while the server may still know better: a missing record (null) until
 * the phone has caught up, and an empty list on a phone that has never synced.
 */
export function useOnceSynced<Query extends Reading>(query: Query): Query {
  const { data } = query;
  const isEmpty = Array.isArray(data) && data.length === 0;
  const doubtful = useSyncProgress(
    ({ hadSynced, caughtUp }) => !caughtUp && (data === null || (isEmpty && !hadSynced)),
  );
  const failure = useSyncProgress(({ error }) => (doubtful ? error : null));
  const refetch = (): unknown => {
    syncNow();
    return query.refetch();
  };
  return { ...query, refetch, ...(doubtful && { data: undefined, error: failure }) };
}
