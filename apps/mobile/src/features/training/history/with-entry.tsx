import type { ReactNode } from 'react';
import { useRecord } from '../../../data/sync';
import { GoneScreen, QueryScreen } from '../../../ui';
import { useT } from '../locales';
import { historyRecords } from '../record-types';
import type { LocalEntry } from '../use-history';

interface WithEntryProps {
  id: string;
  children: (entry: LocalEntry) => ReactNode;
}

/** Draws a screen once its history entry has been read. */
export function WithEntry({ id, children }: WithEntryProps): ReactNode {
  const title = useT()('history.tab');
  return (
    <QueryScreen title={title} query={useRecord(historyRecords, id)} skeleton="detail">
      {(entry) => (entry ? children(entry) : <GoneScreen title={title} />)}
    </QueryScreen>
  );
}
