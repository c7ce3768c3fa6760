import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isOffline, useNow, useOnline } from '../../../data';
import { errorCodeText, useFormat } from '../../../i18n';
import { Banner } from '../../../ui';
import { useT } from '../locales';

type Read = Pick<UseQueryResult, 'data' | 'error' | 'dataUpdatedAt'>;

/** A banner with the age of what is shown, while that cannot be brought up to date. Else null. */
export function useStaleNotice({ data, error, dataUpdatedAt }: Read): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const offline = !useOnline() || isOffline(error);
  if (data === undefined || !(offline || error)) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={offline ? errorCodeText('offline') : t('stale.failed')}
      message={t('stale.age', { when: format.relative(new Date(dataUpdatedAt), now) })}
    />
  );
}
