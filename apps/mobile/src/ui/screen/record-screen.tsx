import type { ReactNode } from 'react';
import type { QueryLike } from '../states/query-state';
import { GoneScreen } from './gone-screen';
import { QueryScreen } from './query-screen';

interface RecordScreenProps<Item> {
  /** Shown until the record is there. */
  title: string;
  query: QueryLike<readonly Item[]>;
  /** None for a new record. */
  id: string | undefined;
  children: (record?: Item) => ReactNode;
}

/** For a form whose link names one record of a list, which may have been deleted since. */
export function RecordScreen<Item extends { id: string }>({
  title,
  query,
  id,
  children,
}: RecordScreenProps<Item>): ReactNode {
  if (!id) return children();
  return (
    <QueryScreen title={title} query={query}>
      {(records) => {
        const record = records.find((each) => each.id === id);
        return record ? children(record) : <GoneScreen title={title} />;
      }}
    </QueryScreen>
  );
}
