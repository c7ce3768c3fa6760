import type { ReferralStatus } from '@spotset/core/referrals';
import type { BadgeProps, Tone } from '../../ui';
import { t } from './locales';

const statusTones: Record<ReferralStatus, Tone> = {
  pending: 'wait',
  confirmed: 'accent',
  rewarded: 'good',
};

export function statusBadge(status: ReferralStatus): BadgeProps {
  return { label: t(`status.${status}`), tone: statusTones[status] };
}
