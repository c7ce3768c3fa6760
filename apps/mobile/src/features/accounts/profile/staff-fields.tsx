import type { StaffProfile } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { FormText, type AppForm } from '../../../ui';
import { useT } from '../locales';

export function StaffFields({ form }: { form: AppForm<StaffProfile> }): ReactElement {
  const t = useT();
  return (
    <>
      <FormText
        form={form}
        name="firstName"
        kind="name"
        autoComplete="given-name"
        label={t('firstName')}
      />
      <FormText
        form={form}
        name="lastName"
        kind="name"
        autoComplete="family-name"
        label={t('lastName')}
        optional
      />
    </>
  );
}
