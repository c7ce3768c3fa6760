import { clubHoursSchema, weekdays } from '@spotset/core/club';
import type { ReactElement } from 'react';
import { FormFrame, QueryScreen, Stack } from '../../ui';
import { changeClub, useClub } from './club-calls';
import { DayHoursField } from './day-hours-field';
import { useT } from './locales';

export function ClubHoursForm(): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('hours.title')} query={useClub()}>
      {({ hours }) => (
        <FormFrame
          title={t('hours.title')}
          subtitle={t('edit.hoursHint')}
          schema={clubHoursSchema}
          defaults={{ hours }}
          onSubmit={changeClub}
          fields={[
            {
              type: 'custom',
              name: 'hours',
              render: ({ value, onChange }) => (
                <Stack gap="sm">
                  {weekdays.map((day) => (
                    <DayHoursField key={day} day={day} hours={value} onChange={onChange} />
                  ))}
                </Stack>
              ),
            },
          ]}
        />
      )}
    </QueryScreen>
  );
}
