import type { Membership, MembershipChange } from '@spotset/core/accounts';
import { currentFormat } from '../../../i18n';
import { confirm } from '../../../ui';
import { t } from '../locales';
import { changeMembership, placesReleasedBy } from '../membership-calls';

const MOST_NAMED = 5;

async function mayEndOn(membership: Membership, validUntil: string): Promise<boolean> {
  if (validUntil >= membership.validUntil) return true;
  const places = await placesReleasedBy(membership.id, validUntil);
  if (places.length === 0) return true;

  const lines = places
    .slice(0, MOST_NAMED)
    .map(({ className, startAt }) => `${className} · ${currentFormat().dateTime(startAt)}`);
  if (places.length > MOST_NAMED) {
    lines.push(t('releases.more', { more: places.length - MOST_NAMED }));
  }
  return confirm({
    title: t('releases.title', { count: places.length }),
    message: [t('releases.message'), '', ...lines].join('\n'),
    confirmLabel: t('releases.confirm'),
    danger: true,
  });
}

/** Asks first if an earlier end date would cost her places. False when the admin declines. */
export async function saveMembership(
  membership: Membership,
  change: MembershipChange,
): Promise<boolean> {
  if (change.validUntil && !(await mayEndOn(membership, change.validUntil))) return false;
  await changeMembership(membership.id, change);
  return true;
}
