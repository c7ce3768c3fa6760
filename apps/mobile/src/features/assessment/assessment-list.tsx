import { isByCoach, metrics } from '@spotset/core/assessment';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorText, useFormat } from '../../i18n';
import { navigate } from '../../shell';
import { Badge, Banner, Button, Inline, List, Row, space, scaledLines, Text } from '../../ui';
import { syncBadge } from '../sync/sync-state';
import { useT } from './locales';
import { useEntries, type Entry } from './metric-entries';
import { Trends } from './trends';
import { useMetricWords } from './use-metric-words';

const EntryRow = memo(function EntryRow({ entry: { id, record, state } }: { entry: Entry }) {
  const t = useT();
  const format = useFormat();
  const words = useMetricWords();
  const unsent = syncBadge(state);
  const values = metrics.flatMap((metric) => {
    const value = record[metric];
    if (value === null) return [];
    return (
      <Text key={metric} color="muted">
        {words.name(metric)} <Text>{words.amount(metric, value)}</Text>
      </Text>
    );
  });
  return (
    <Row
      title={format.date(record.date, 'short')}
      onPress={() => navigate('MetricForm', { id, userId: record.userId })}
    >
      <View style={styles.values}>{values}</View>
      {!!record.note && (
        <Text color="secondary" numberOfLines={scaledLines(3)}>
          {record.note}
        </Text>
      )}
      <Inline wrap>
        {isByCoach(record) && <Badge tone="accent" label={t('byCoach')} />}
        {unsent && <Badge {...unsent} />}
      </Inline>
    </Row>
  );
});

/** A member's charts, over her entries. */
export function AssessmentList(props: { userId: string; emptyMessage: string }): ReactElement {
  const t = useT();
  const format = useFormat();
  const query = useEntries(props.userId);
  return (
    <List
      header={
        query.onlyUnsent ? (
          <Banner tone="wait" title={errorText(query.error)} message={t('coach.onlyUnsent')} />
        ) : (
          <Trends records={query.data?.map(({ record }) => record) ?? []} />
        )
      }
      query={query}
      items={query.data}
      keyOf={({ id }) => id}
      sectionOf={({ record }) => format.date(record.date, 'month')}
      renderItem={(entry) => <EntryRow entry={entry} />}
      empty={{ icon: 'analytics-outline', title: t('emptyTitle'), message: props.emptyMessage }}
    />
  );
}

export function AddEntryButton({ userId }: { userId: string }): ReactElement {
  const t = useT();
  return (
    <Button icon="add" label={t('form.add')} onPress={() => navigate('MetricForm', { userId })} />
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
});
