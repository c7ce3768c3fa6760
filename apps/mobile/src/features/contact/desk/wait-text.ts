import { DAY, HOUR, MINUTE } from '@spotset/core';
import { t } from '../locales';

/** A length of time in its largest unit. Up to two days it counts hours. */
export function waitText(ms: number): string {
  if (ms < HOUR) return t('wait.minutes', { amount: Math.max(1, Math.floor(ms / MINUTE)) });
  if (ms < 2 * DAY) return t('wait.hours', { amount: Math.floor(ms / HOUR) });
  return t('wait.days', { amount: Math.floor(ms / DAY) });
}
