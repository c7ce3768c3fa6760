import type { Page } from '@spotset/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from './api';
import { notKept } from './query-cache';

export interface PagedListOptions {
  queryKey: QueryKey;
  path: string;
  /** Sent with each page's request, and added to the key. */
  params?: Record<string, unknown>;
  enabled?: boolean;
  /** Whether the list is stored for offline use. */
  kept?: boolean;
  /** Shows the last rows while those of new `params` load, as a search should. */
  keepPrevious?: boolean;
}

/** A query whose `data` is the items of all the pages read so far. */
export type PagedList<Item> = UseInfiniteQueryResult<Item[]>;

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedList<Item>(options: PagedListOptions): PagedList<Item> {
  const { queryKey, path, params = {}, enabled, kept = true, keepPrevious } = options;
  return useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam, signal }) =>
      api.get<Page<Item>>(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: allItems<Item>,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled,
    ...(kept ? {} : notKept),
  });
}
