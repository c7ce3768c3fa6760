import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { Badge, Button, ListScreen, useStaleNotice } from '../../../ui';
import { useT } from '../locales';
import { useThreads } from '../thread-calls';
import { statusBadge, topicIcons } from '../thread-looks';
import { ThreadRow } from '../thread-row';

export function ThreadsScreen(): ReactElement {
  const t = useT();
  const query = useThreads();
  return (
    <ListScreen
      title={t('mine.title')}
      query={query}
      items={query.data}
      header={useStaleNotice(query)}
      keyOf={({ id }) => id}
      renderItem={(thread) => (
        <ThreadRow
          thread={thread}
          title={thread.subject}
          icon={topicIcons[thread.topic]}
          onPress={() => navigate('Thread', { id: thread.id })}
        >
          <Badge {...statusBadge(thread.status)} />
        </ThreadRow>
      )}
      empty={{ icon: 'chatbubbles-outline', title: t('mine.empty'), message: t('mine.emptyHint') }}
      footer={
        <Button icon="create-outline" label={t('write')} onPress={() => navigate('NewThread')} />
      }
    />
  );
}
