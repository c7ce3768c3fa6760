import { useQuery } from '@tanstack/react-query';
import { useOnline } from '../connection';
import { notKept } from '../query-cache';
import { readCursor } from './exchange';
import { HAS_SYNCED_KEY, ownStore } from './own-records';

/** Holds back an empty list while a new phone is still fetching her records for the first time. */
export function useOnceSynced<Item>(items: Item[] | undefined): Item[] | undefined {
  const doubtful = useOnline() && items?.length === 0;
  const { data: hasSynced } = useQuery({
    ...notKept,
    queryKey: HAS_SYNCED_KEY,
    queryFn: async () => (await readCursor(ownStore())) !== undefined,
  });
  return doubtful && !hasSynced ? undefined : items;
}
