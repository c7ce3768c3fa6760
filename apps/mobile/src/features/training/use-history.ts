import type { Bests, ExercisePast, HistoryRecord } from '@spotset/core/training';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient, type PagedList } from '../../data';
import {
  listRecords,
  ownStore,
  readsRecords,
  recordsQuery,
  useRecords,
  type LocalRecord,
} from '../../data/sync';
import { readBestsBefore, readDays, readPasts, type ExerciseDay } from './exercise-days';
import { historyRecords } from './record-types';

export type LocalEntry = LocalRecord<HistoryRecord>;
export type Pasts = Record<string, ExercisePast>;

const PAGE_SIZE = 12;

const allEntries = ({ pages }: { pages: LocalEntry[][] }): LocalEntry[] => pages.flat();

const historyQuery = infiniteQueryOptions({
  ...readsRecords(historyRecords, 'pages'),
  queryFn: ({ pageParam }) =>
    listRecords(ownStore(), historyRecords, { limit: PAGE_SIZE, offset: pageParam }),
  initialPageParam: 0,
  getNextPageParam: (page, _pages, offset) => (page.length < PAGE_SIZE ? null : offset + PAGE_SIZE),
  select: allEntries,
});

/** Her history on this phone, unsent entries included, the latest first. */
export function useHistory(): PagedList<LocalEntry> {
  return useInfiniteQuery(historyQuery);
}

export function readHistory(): Promise<void> {
  return queryClient.prefetchInfiniteQuery(historyQuery);
}

export function readHistoryOfRef(refId: string): Promise<void> {
  return queryClient.prefetchQuery(recordsQuery(historyRecords, { refId }));
}

/** The entries that came from one class, session or program. Undefined until they are read. */
export function useHistoryOfRef(refId: string): HistoryRecord[] | undefined {
  const { data } = useRecords(historyRecords, { refId });
  return useMemo(() => data?.map(({ record }) => record), [data]);
}

export function usePasts(): UseQueryResult<Pasts> {
  return useQuery({
    ...readsRecords(historyRecords, 'pasts'),
    queryFn: () => readPasts(ownStore()),
  });
}

export function useExerciseDays(exerciseId: string): UseQueryResult<ExerciseDay[]> {
  return useQuery({
    ...readsRecords(historyRecords, 'days', exerciseId),
    queryFn: () => readDays(ownStore(), exerciseId),
  });
}

export function useBestsBefore({ sets, date }: HistoryRecord): Record<string, Bests> | undefined {
  const exerciseIds = [...new Set(sets.map(({ exerciseId }) => exerciseId))];
  return useQuery({
    ...readsRecords(historyRecords, 'bests', date, exerciseIds),
    queryFn: () => readBestsBefore(ownStore(), exerciseIds, date),
    placeholderData: keepPreviousData,
  }).data;
}
