import type { ThreadStatus, ThreadSummary, ThreadTopic } from '@spotset/core/contact';
import { useOnline } from '../../data';
import { errorCodeText, joined } from '../../i18n';
import type { BadgeProps, IconName, Tone } from '../../ui';
import { t } from './locales';

export const topicIcons: Record<ThreadTopic, IconName> = {
  question: 'help-circle-outline',
  suggestion: 'bulb-outline',
  equipment: 'construct-outline',
  membership: 'card-outline',
};

const statusTones: Record<ThreadStatus, Tone> = {
  open: 'wait',
  answered: 'good',
  closed: 'neutral',
};

export function statusBadge(status: ThreadStatus): BadgeProps {
  return { label: t(`status.${status}`), tone: statusTones[status] };
}

/** "Question · Open". Offline, the status may be old, so it says that instead. */
export function useStatusLine({ topic, status }: ThreadSummary): string {
  return joined(
    t(`topic.${topic}`),
    useOnline() ? t(`status.${status}`) : errorCodeText('offline'),
  );
}
