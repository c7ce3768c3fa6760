import { workingSets, type HistoryKind } from '@spotset/core/training';
import { memo, type ReactElement } from 'react';
import { useOnceSynced } from '../../../data/sync';
import { joined, useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import { Chip, ChipRow, IconDisc, List, Row, type IconName } from '../../../ui';
import { useT } from '../locales';
import { syncBadge } from '../../sync/sync-state';
import { useHistory, type LocalEntry } from '../use-history';

const icons: Record<HistoryKind, IconName> = {
  class: 'people',
  program: 'ribbon',
  workout: 'barbell',
  manual: 'create',
};

const EntryRow = memo(function EntryRow({ entry }: { entry: LocalEntry }) {
  const { id, record, state } = entry;
  const t = useT();
  const format = useFormat();
  const count = workingSets(record.sets).length;
  const facts = [
    format.day(record.date),
    record.durationMin > 0 && format.minutes(record.durationMin),
    count > 0 ? t('sets', { count }) : record.kind === 'class' && t('kind.class'),
  ];
  return (
    <Row
      leading={<IconDisc name={icons[record.kind]} tone={count > 0 ? 'accent' : 'neutral'} />}
      title={record.title}
      subtitle={joined(...facts)}
      badge={syncBadge(state)}
      onPress={() => navigate('HistoryEntry', { id })}
    />
  );
});

export function HistoryPane(): ReactElement {
  const t = useT();
  const format = useFormat();
  const query = useOnceSynced(useHistory());
  const header = (
    <ChipRow wrap label={t('history.tab')}>
      <Chip icon="add" label={t('history.add')} onPress={() => navigate('HistoryForm')} />
      {!!query.data?.length && (
        <Chip
          icon="trophy-outline"
          label={t('records.title')}
          onPress={() => navigate('PersonalRecords')}
        />
      )}
    </ChipRow>
  );
  return (
    <List
      header={header}
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      sectionOf={({ record }) => format.date(record.date, 'month')}
      renderItem={(entry) => <EntryRow entry={entry} />}
      empty={{
        icon: 'barbell-outline',
        title: t('history.emptyTitle'),
        message: t('history.emptyMessage'),
        action: { label: t('start.first'), onPress: () => navigate('StartWorkout') },
      }}
    />
  );
}
