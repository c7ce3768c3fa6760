import { useQuery, type QueryMeta, type UseQueryResult } from '@tanstack/react-query';
import { clock } from '../clock';
import { database } from '../database';
import { notKept, queryClient, refresh } from '../query-cache';
import { currentUser } from '../sign-in';
import { findRecord, listRecords, type RecordFilter } from './read-records';
import type { RecordStore } from './record-table';
import type { LocalRecord, RecordType } from './record-type';
import { discardRefused, writeRecord } from './write-records';

export const syncListeners = new Set<() => void>();

export function syncNow(): void {
  syncListeners.forEach((listener) => listener());
}

/** The records of whoever is signed in. */
export function ownStore(): RecordStore {
  const user = currentUser();
  if (!user) throw new Error('Records belong to an account, and nobody is signed in.');
  return { database, accountId: user.id };
}

/** Spread into a query that reads records of this type: it is read again whenever one changes. */
export function readsRecords(
  type: RecordType,
  ...key: unknown[]
): { queryKey: unknown[]; staleTime: number; gcTime: number; meta: QueryMeta } {
  const meta = { ...notKept.meta, local: true };
  return { ...notKept, meta, queryKey: ['records', type.name, ...key], staleTime: Infinity };
}

export function showChanges(types: Iterable<string>): Promise<void> {
  const keys = [...types].map((type) => ['records', type]);
  // A screen that opens later must not start from the old answer, even for a moment.
  for (const queryKey of keys) queryClient.removeQueries({ queryKey, type: 'inactive' });
  return refresh(...keys);
}

async function write<Fields>(
  type: RecordType<Fields>,
  id: string,
  record: Fields | null,
): Promise<void> {
  await writeRecord(ownStore(), type, { id, record }, clock.now());
  const shown = showChanges([type.name]);
  syncNow();
  await shown;
}

/** Resolves once the record is in SQLite and on every open screen. Sending follows by itself. */
export function saveRecord<Fields>(
  type: RecordType<Fields>,
  id: string,
  record: Fields,
): Promise<void> {
  return write(type, id, record);
}

export function deleteRecord(type: RecordType, id: string): Promise<void> {
  return write(type, id, null);
}

export async function discardChange(type: RecordType, id: string): Promise<void> {
  await discardRefused(ownStore(), type, id);
  await showChanges([type.name]);
}

export function useRecord<Fields>(
  type: RecordType<Fields>,
  id: string,
): UseQueryResult<LocalRecord<Fields> | null> {
  return useQuery({
    ...readsRecords(type, 'one', id),
    queryFn: () => findRecord(ownStore(), type, id),
  });
}

export function recordsQuery<Fields>(
  type: RecordType<Fields>,
  filter: RecordFilter = {},
): ReturnType<typeof readsRecords> & { queryFn: () => Promise<LocalRecord<Fields>[]> } {
  return {
    ...readsRecords(type, 'list', filter),
    queryFn: () => listRecords(ownStore(), type, filter),
  };
}

export function useRecords<Fields>(
  type: RecordType<Fields>,
  filter?: RecordFilter,
): UseQueryResult<LocalRecord<Fields>[]> {
  return useQuery(recordsQuery(type, filter));
}
