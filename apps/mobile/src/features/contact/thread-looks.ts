import type { ThreadStatus, ThreadTopic } from '@spotset/core/contact';
import { useOnline } from '../../data';
import { errorCodeText } from '../../i18n';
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

/** Offline, the status may be old, so it says that instead. */
export function useStatusText(status: ThreadStatus): string {
  return useOnline() ? t(`status.${status}`) : errorCodeText('offline');
}
