import type { NoticeKind } from '@spotset/core/notices';
import type { IconName, Tone } from '../../ui';

export const kindLooks: Record<NoticeKind, { name: IconName; tone: Tone }> = {
  promotion: { name: 'checkmark-circle-outline', tone: 'good' },
  moved: { name: 'swap-horizontal', tone: 'wait' },
  closure: { name: 'close-circle-outline', tone: 'bad' },
  booking: { name: 'calendar-outline', tone: 'wait' },
  booking_open: { name: 'lock-open-outline', tone: 'good' },
  event: { name: 'sparkles-outline', tone: 'accent' },
  info: { name: 'megaphone-outline', tone: 'neutral' },
  reply: { name: 'chatbubble-outline', tone: 'accent' },
  program: { name: 'barbell-outline', tone: 'accent' },
  membership: { name: 'card-outline', tone: 'wait' },
  desk: { name: 'chatbubbles-outline', tone: 'accent' },
};
