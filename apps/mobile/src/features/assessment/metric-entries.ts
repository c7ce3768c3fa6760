import {
  METRIC_RECORD_TYPE,
  metricRecordSchema,
  oldestFirst,
  type MetricRecord,
} from '@spotset/core/assessment';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { isApiError, notKept, queryClient, useUser } from '../../data';
import { readAll } from '../../data/read-all';
import {
  deleteRecord,
  saveRecord,
  useOnceSynced,
  useRecords,
  type LocalRecord,
  type RecordType,
} from '../../data/sync';
import type { QueryLike } from '../../ui';
import { refreshCoachedMembers } from './coach/member-calls';

export const METRICS_KEY = 'metrics';

export const metricRecords: RecordType<MetricRecord> = {
  name: METRIC_RECORD_TYPE,
  schema: metricRecordSchema,
  refId: ({ userId }) => userId ?? null,
};

export type Entry = LocalRecord<MetricRecord>;
type FetchedEntry = MetricRecord & { id: string };

async function fetchEntries(userId: string): Promise<FetchedEntry[]> {
  try {
    return await readAll<FetchedEntry>('/metrics', { userId });
  } catch (error) {
    if (isApiError(error, 'forbidden')) void refreshCoachedMembers();
    throw error;
  }
}

/** The latest first. What is on the phone covers the server's copy. */
function merged(fetched: FetchedEntry[], local: Entry[]): Entry[] {
  const synced = fetched.map(({ id, ...record }): Entry => ({
    id,
    record,
    state: 'synced',
    refusal: null,
  }));
  const byId = new Map([...synced, ...local].map((entry) => [entry.id, entry]));
  return [...byId.values()].sort((a, b) => oldestFirst(b.record, a.record));
}

/**
 * One's own entries are all on the phone. A member's are fetched, and her coach's unsent ones are
 * laid over them. An admin may open anyone's, so her device stores none.
 */
export function useEntries(userId: string): QueryLike<Entry[]> & { onlyUnsent: boolean } {
  const { id, role } = useUser();
  const isOwn = userId === id;
  const local = useRecords(metricRecords, { refId: userId });
  const { data, error, refetch } = useQuery({
    queryKey: [METRICS_KEY, userId],
    queryFn: () => fetchEntries(userId),
    enabled: !isOwn,
    ...(role === 'admin' && notKept),
  });

  // A refused write was shown ahead in vain.
  const hasRefused = !isOwn && !!local.data?.some(({ state }) => state === 'refused');
  useEffect(() => {
    if (hasRefused) void refetch();
  }, [hasRefused, refetch]);

  const own = useOnceSynced(local);
  const isKnown = isOwn ? !!own.data : !!data || !!local.data?.length;
  const entries = useMemo(() => local.data && merged(data ?? [], local.data), [data, local.data]);
  return {
    data: isKnown ? entries : undefined,
    onlyUnsent: isKnown && !data && !!error,
    error: isOwn ? own.error : (local.error ?? error),
    refetch: isOwn ? own.refetch : refetch,
  };
}

/** A record written for someone else leaves the phone once sent, so her list must have it by then. */
function showAhead(userId: string, id: string, written: FetchedEntry[]): void {
  queryClient.setQueryData<FetchedEntry[]>(
    [METRICS_KEY, userId],
    (entries) => entries && [...entries.filter((entry) => entry.id !== id), ...written],
  );
}

export async function saveEntry(userId: string, id: string, record: MetricRecord): Promise<void> {
  await saveRecord(metricRecords, id, { ...record, userId });
  showAhead(userId, id, [{ ...record, userId, id }]);
}

export async function deleteEntry(userId: string, id: string): Promise<void> {
  await deleteRecord(metricRecords, id);
  showAhead(userId, id, []);
}
