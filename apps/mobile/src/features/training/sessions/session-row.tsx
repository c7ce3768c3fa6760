import type { SessionItem } from '@spotset/core/training';
import type { RowProps } from '../../../ui';
import { t } from '../locales';
import { syncBadge } from '../../sync/sync-state';
import type { KnownSession } from '../use-workout-sessions';
import { ItemThumb } from './item-parts';

/** "5 exercises · 15 sets" */
export function sizeOf(items: readonly SessionItem[]): string {
  const sets = items.reduce((sum, item) => sum + item.sets, 0);
  return `${t('exercises', { count: items.length })} · ${t('sets', { count: sets })}`;
}

export function sessionRow({ name, items, local }: KnownSession): RowProps {
  return {
    title: name,
    subtitle: sizeOf(items),
    badge: syncBadge(local?.state),
    leading: <ItemThumb exerciseId={items[0]?.exerciseId} />,
  };
}
