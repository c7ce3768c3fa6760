import { planOf } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import { navigate, type ScreenProps } from '../../../shell';
import { Button, Screen } from '../../../ui';
import { useT } from '../locales';
import { OwnRecordActions } from '../own-record-actions';
import { historyRecords } from '../record-types';
import { SyncNotice } from '../../sync/sync-state';
import type { LocalEntry } from '../use-history';
import { useStartWorkout } from '../use-start-workout';
import { EntryFigures } from './entry-figures';
import { EntrySets } from './entry-sets';
import { KeepAsSession } from './keep-as-session';
import { WithEntry } from './with-entry';

function Entry({ entry }: { entry: LocalEntry }): ReactElement {
  const { id, record } = entry;
  const t = useT();
  const format = useFormat();
  const start = useStartWorkout();
  const actions = (
    <OwnRecordActions
      type={historyRecords}
      id={id}
      name={record.title}
      texts="history"
      onEdit={() => navigate('HistoryForm', { id })}
    />
  );
  return (
    <Screen
      eyebrow={t(`kind.${record.kind}`)}
      title={record.title}
      subtitle={format.dayTime(record.date)}
      actions={actions}
      footer={
        planOf(record).length > 0 && (
          <Button icon="repeat" label={t('start.again')} onPress={() => start({ entry: record })} />
        )
      }
    >
      <SyncNotice type={historyRecords} local={entry} />
      <EntryFigures record={record} />
      <EntrySets entry={entry} />
      <KeepAsSession record={record} />
    </Screen>
  );
}

export function EntryScreen({ route }: ScreenProps<'HistoryEntry'>): ReactElement {
  return <WithEntry id={route.params.id}>{(entry) => <Entry entry={entry} />}</WithEntry>;
}
