import type { ReactNode } from 'react';
import { navigate } from '../../shell';
import { Banner } from '../../ui';
import { useT } from './locales';
import { useMemberships } from './membership-calls';

export function EmptyListReminder(): ReactNode {
  const t = useT();
  if (useMemberships('').data?.length !== 0) return null;
  return (
    <Banner
      tone="accent"
      icon="people-outline"
      message={t('import.reminder')}
      action={{ label: t('import.title'), onPress: () => navigate('MemberImport') }}
    />
  );
}
