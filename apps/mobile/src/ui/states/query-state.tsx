import type { ReactElement, ReactNode } from 'react';
import { ErrorState, OfflineState } from './error-state';
import { Skeleton, type SkeletonProps } from './skeleton';

/** The part of a TanStack Query result, plain or infinite, that the primitives read. */
export interface QueryLike<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
  fetchStatus?: 'fetching' | 'paused' | 'idle';
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface NoDataProps {
  query: QueryLike;
  skeleton?: SkeletonProps['shape'];
}

/** Why there is nothing to show yet: it is loading, it failed, or the server is out of reach. */
export function NoData({ query, skeleton }: NoDataProps): ReactElement {
  const retry = (): unknown => query.refetch();
  if (query.fetchStatus === 'paused') return <OfflineState onRetry={retry} />;
  if (query.error) return <ErrorState error={query.error} onRetry={retry} />;
  return <Skeleton shape={skeleton} />;
}

interface QueryStateProps<Data> extends NoDataProps {
  query: QueryLike<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data whenever it has some, even if refreshing it has just failed. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  if (query.data === undefined) return <NoData query={query} skeleton={skeleton} />;
  return children(query.data);
}
