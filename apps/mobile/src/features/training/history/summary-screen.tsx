import { useEffect, type ReactElement } from 'react';
import { haptics } from '../../../device/haptics';
import { useFormat } from '../../../i18n';
import { goBack, Slot, type ScreenProps } from '../../../shell';
import { Button, IconDisc, PastDoubleTap, Screen } from '../../../ui';
import { useT } from '../locales';
import { historyRecords } from '../record-types';
import { SyncNotice } from '../../sync/sync-state';
import { EntryFigures } from './entry-figures';
import { EntrySets } from './entry-sets';
import { KeepAsSession } from './keep-as-session';
import { WithEntry } from './with-entry';

export function SummaryScreen({ route }: ScreenProps<'WorkoutSummary'>): ReactElement {
  const t = useT();
  const format = useFormat();
  useEffect(() => haptics.success(), []);
  return (
    <WithEntry id={route.params.id}>
      {(entry) => (
        <Screen
          back={false}
          hero={<IconDisc name="checkmark" tone="good" large />}
          eyebrow={t('finish.complete')}
          title={entry.record.title}
          subtitle={format.dayTime(entry.record.date)}
          footer={
            <PastDoubleTap>
              <Button label={t('finish.close')} onPress={goBack} />
            </PastDoubleTap>
          }
        >
          <Slot name="summaryNews" props={{ record: entry.record }} />
          <SyncNotice type={historyRecords} local={entry} />
          <EntryFigures record={entry.record} />
          <EntrySets entry={entry} />
          <KeepAsSession record={entry.record} />
        </Screen>
      )}
    </WithEntry>
  );
}
