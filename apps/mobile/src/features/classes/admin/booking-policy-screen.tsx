import { bookingPolicySchema } from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormFrame, QueryScreen } from '../../../ui';
import { bookingCalls } from '../calls';
import { useT } from '../locales';
import { bookingPolicyQuery, thenRefresh } from '../queries';

export function BookingPolicyScreen(): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('policy.title')} query={useQuery(bookingPolicyQuery)}>
      {(policy) => (
        <FormFrame
          title={t('policy.title')}
          subtitle={t('policy.about')}
          schema={bookingPolicySchema}
          defaults={policy}
          onSubmit={(values) => thenRefresh(bookingCalls.setPolicy(values))}
          fields={[
            {
              type: 'number',
              name: 'maxUpcomingBookings',
              label: t('policy.cap'),
              hint: t('policy.capHint'),
              placeholder: t('policy.none'),
              whole: true,
            },
          ]}
        />
      )}
    </QueryScreen>
  );
}
