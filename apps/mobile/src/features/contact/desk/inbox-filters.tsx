import { threadTopics, type ThreadTopic } from '@spotset/core/contact';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow, PickerSheet } from '../../../ui';
import { useT } from '../locales';
import { topicIcons } from '../thread-looks';

export interface InboxFilter {
  topic?: ThreadTopic;
  mine?: true;
}

interface InboxFiltersProps {
  filter: InboxFilter;
  onChange: (filter: InboxFilter) => void;
}

export function InboxFilters({
  filter: { topic, mine },
  onChange,
}: InboxFiltersProps): ReactElement {
  const t = useT();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ChipRow wrap label={t('desk.filters')}>
        <Chip
          icon="person-outline"
          label={t('desk.mine')}
          selected={!!mine}
          onPress={() => onChange({ topic, mine: mine ? undefined : true })}
        />
        {topic ? (
          <Chip
            selected
            icon="close"
            label={t(`topic.${topic}`)}
            onPress={() => onChange({ mine })}
          />
        ) : (
          <Chip icon="filter" label={t('form.topic')} onPress={() => setPicking(true)} />
        )}
      </ChipRow>
      {picking && (
        <PickerSheet
          title={t('form.topic')}
          options={threadTopics.map((value) => ({
            value,
            label: t(`topic.${value}`),
            icon: topicIcons[value],
          }))}
          onPick={({ value }) => {
            setPicking(false);
            onChange({ mine, topic: value });
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
