import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { Row } from '../../../ui';
import { useT } from '../locales';
import { bookingPolicyQuery } from '../queries';

export function ManageRows(): ReactElement {
  const t = useT();
  const policy = useQuery(bookingPolicyQuery).data;
  return (
    <>
      <Row icon="albums-outline" title={t('types.title')} onPress={() => navigate('ClassTypes')} />
      <Row
        icon="speedometer-outline"
        title={t('policy.title')}
        value={policy && String(policy.maxUpcomingBookings ?? t('policy.none'))}
        onPress={() => navigate('BookingPolicy')}
      />
    </>
  );
}
