import { calendarDateSchema, instantInZone } from '@spotset/core';
import {
  DEFAULT_BOOKING_OPENS_HOURS,
  DEFAULT_CAPACITY,
  SERIES_WEEKS_AHEAD,
} from '@spotset/core/classes';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useToday, useUser } from '../../../data';
import { navigate, type ScreenProps } from '../../../shell';
import { Banner, FormFrame, QueryScreen } from '../../../ui';
import { sessionCalls } from '../calls';
import { useT } from '../locales';
import { classIconNames } from '../parts/class-cover';
import { classTypesQuery, thenRefresh } from '../queries';
import { useSessionFields } from './session-fields';
import {
  blameTimeField,
  newSessionFormSchema,
  refusePast,
  type NewSessionForm,
} from './session-form';

function add({ weekly, ...series }: NewSessionForm, timeZone: string): Promise<unknown> {
  if (weekly) return sessionCalls.addSeries(series);
  const { startDate, time, endDate, ...setup } = series;
  const startAt = instantInZone(startDate, time, timeZone).toISOString();
  refusePast(startAt);
  return sessionCalls.add({ ...setup, startAt }).catch(blameTimeField);
}

export function NewSessionScreen({ route }: ScreenProps<'NewClassSession'>): ReactElement {
  const t = useT();
  const today = useToday();
  const { clubTimeZone } = useUser();
  const shared = useSessionFields();
  // The same values keep their id, so that trying again after a lost answer adds nothing twice.
  const [ids] = useState(() => new Map<string, string>());
  const submit = (values: NewSessionForm): Promise<unknown> => {
    const sent = JSON.stringify(values);
    const id = ids.get(sent) ?? randomUUID();
    ids.set(sent, id);
    return thenRefresh(add({ ...values, id }, clubTimeZone));
  };
  const firstTypeHint = (
    <Banner
      tone="accent"
      message={t('types.emptyHint')}
      action={{ label: t('types.add'), onPress: () => navigate('ClassTypeForm') }}
    />
  );
  return (
    <QueryScreen title={t('add.title')} query={useQuery(classTypesQuery)}>
      {(types) => (
        <FormFrame
          title={t('add.title')}
          schema={newSessionFormSchema}
          defaults={{
            startDate: calendarDateSchema.safeParse(route.params?.date).data ?? today,
            weekly: false,
            capacity: DEFAULT_CAPACITY,
            bookingOpensHours: DEFAULT_BOOKING_OPENS_HOURS,
          }}
          onSubmit={submit}
          submitLabel={t('add.action')}
          savedMessage={t('add.done')}
          fields={(values) => [
            types.length === 0 && { type: 'content', content: firstTypeHint },
            {
              type: 'picker',
              name: 'classTypeId',
              label: t('detail.title'),
              options: types.map(({ id, name, icon }) => ({
                value: id,
                label: name,
                icon: classIconNames[icon],
              })),
            },
            ...shared.when(values),
            {
              type: 'switch',
              name: 'weekly',
              label: t('form.weekly'),
              hint: t('form.weeklyHint', { weeks: SERIES_WEEKS_AHEAD }),
            },
            !!values.weekly && {
              type: 'date',
              name: 'endDate',
              label: t('form.endDate'),
              min: values.startDate ?? today,
              optional: true,
            },
            ...shared.setup(values),
          ]}
        />
      )}
    </QueryScreen>
  );
}
