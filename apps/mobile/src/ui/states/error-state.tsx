import type { ReactElement } from 'react';
import { isOffline } from '../../data/api-error';
import { errorText } from '../../i18n';
import { useT } from '../locales';
import { Empty } from './empty';

interface RetryProps {
  onRetry?: () => unknown;
}

export function OfflineState({ onRetry }: RetryProps): ReactElement {
  const t = useT();
  return (
    <Empty
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={t('offline.message')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

export function ErrorState({ error, onRetry }: RetryProps & { error: unknown }): ReactElement {
  const t = useT();
  if (isOffline(error)) return <OfflineState onRetry={onRetry} />;
  return (
    <Empty
      icon="alert-circle-outline"
      tone="bad"
      title={t('failed')}
      message={errorText(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
