import { clubDetailsSchema } from '@spotset/core/club';
import type { ReactElement } from 'react';
import { FormFrame, QueryScreen } from '../../ui';
import { changeClub, useClub } from './club-calls';
import { useT } from './locales';

export function ClubDetailsForm(): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('title')} query={useClub()}>
      {({ name, address, phone, email }) => (
        <FormFrame
          title={t('title')}
          schema={clubDetailsSchema}
          defaults={{ name, address, phone, email }}
          onSubmit={changeClub}
          fields={[
            { type: 'text', name: 'name', label: t('fields.name'), hint: t('edit.nameHint') },
            {
              type: 'text',
              name: 'address',
              label: t('fields.address'),
              optional: true,
              multiline: true,
            },
            {
              type: 'text',
              name: 'phone',
              label: t('fields.phone'),
              optional: true,
              kind: 'phone',
            },
            {
              type: 'text',
              name: 'email',
              label: t('fields.email'),
              optional: true,
              kind: 'email',
            },
          ]}
        />
      )}
    </QueryScreen>
  );
}
