import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isOffline } from '../../data/api-error';
import { useNow } from '../../data/clock';
import { useOnline } from '../../data/connection';
import { errorCodeText, useFormat } from '../../i18n';
import { Banner } from '../content/banner';
import { useT } from '../locales';

type Read = Pick<UseQueryResult, 'data' | 'error' | 'dataUpdatedAt'>;

/** A banner with the age of what is shown, while that cannot be brought up to date. Else null. */
export function useStaleNotice(read: Read): ReactNode {
  // A screen is drawn again whenever a field that it has read changes, so the age is read last.
  const { data, error } = read;
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const offline = !useOnline() || isOffline(error);
  if (data === undefined || !(offline || error)) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={offline ? errorCodeText('offline') : t('stale.failed')}
      message={t('stale.age', { when: format.relative(new Date(read.dataUpdatedAt), now) })}
    />
  );
}
