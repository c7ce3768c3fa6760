import type { ReactNode } from 'react';
import { isApiError } from '../../data/api-error';
import { NoData, type QueryLike } from '../states/query-state';
import type { SkeletonProps } from '../states/skeleton';
import { GoneScreen } from './gone-screen';
import { Screen } from './screen';

interface QueryScreenProps<Data> {
  /** Shown until the data is there. */
  title: string;
  query: QueryLike<Data>;
  skeleton?: SkeletonProps['shape'];
  /** Returns the real `Screen` or `FormFrame`. */
  children: (data: Data) => ReactNode;
}

/** For a screen that needs its record before it can draw anything, even its title. */
export function QueryScreen<Data>(props: QueryScreenProps<Data>): ReactNode {
  const { title, query, skeleton, children } = props;
  if (query.data !== undefined) return children(query.data);
  if (isApiError(query.error, 'not_found')) return <GoneScreen title={title} />;
  return (
    <Screen title={title}>
      <NoData query={query} skeleton={skeleton} />
    </Screen>
  );
}
