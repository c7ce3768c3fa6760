import type { ThreadSummary } from '@spotset/core/contact';
import type { ReactElement } from 'react';
import { useNow } from '../../../data';
import { Badge } from '../../../ui';
import { useT } from '../locales';
import { statusBadge, topicIcons } from '../thread-looks';
import { ThreadRow } from '../thread-row';
import { waitText } from './wait-text';

interface InboxRowProps {
  thread: ThreadSummary;
  selected: boolean;
  onPress: () => void;
}

export function InboxRow({ thread, ...row }: InboxRowProps): ReactElement {
  const { memberName, topic, status, waitingSince, assignee } = thread;
  const t = useT();
  const now = useNow().getTime();
  return (
    <ThreadRow {...row} thread={thread} title={memberName} icon={topicIcons[topic]}>
      {waitingSince ? (
        <Badge
          tone="wait"
          label={t('desk.waiting', { time: waitText(now - Date.parse(waitingSince)) })}
        />
      ) : (
        <Badge {...statusBadge(status)} />
      )}
      {assignee && <Badge icon="person-outline" label={assignee.name} />}
    </ThreadRow>
  );
}
