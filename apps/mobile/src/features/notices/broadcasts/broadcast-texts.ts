import type { Broadcast } from '@spotset/core/notices';
import type { Format } from '../../../i18n';
import type { BadgeProps, Tone } from '../../../ui';
import { t } from '../locales';

const statusTones: Record<Broadcast['status'], Tone> = {
  scheduled: 'wait',
  sent: 'good',
  withdrawn: 'neutral',
};

export function statusBadge({ status }: Broadcast): BadgeProps {
  return { label: t(`broadcasts.status.${status}`), tone: statusTones[status] };
}

export function audienceText(broadcast: Broadcast, format: Format): string {
  const { audience, className, classStartAt } = broadcast;
  if (className === null) return t(`broadcasts.audience.${audience}`);
  if (classStartAt === null) return t('broadcasts.regularsOf', { name: className });
  return `${className} (${format.dateTime(classStartAt)})`;
}
