import type { ReactNode } from 'react';
import { useOnceSynced, useRecord } from '../../../data/sync';
import { GoneScreen, QueryScreen } from '../../../ui';
import { useT } from '../locales';
import { historyRecords } from '../record-types';
import type { LocalEntry } from '../use-history';
import { useOnceNamed } from '../use-once-named';

interface WithEntryProps {
  id: string;
  children: (entry: LocalEntry) => ReactNode;
}

/** Draws a screen once its history entry has been read. */
export function WithEntry({ id, children }: WithEntryProps): ReactNode {
  const title = useT()('history.tab');
  const query = useOnceNamed(useOnceSynced(useRecord(historyRecords, id)));
  return (
    <QueryScreen title={title} query={query} skeleton="detail">
      {(entry) => (entry ? children(entry) : <GoneScreen title={title} />)}
    </QueryScreen>
  );
}
