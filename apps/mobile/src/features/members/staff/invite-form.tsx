import { languages } from '@spotset/core';
import { staffInvitationSchema, staffRoles } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { languageNames, useLanguage } from '../../../i18n';
import { FormFrame } from '../../../ui';
import { useT } from '../locales';
import { inviteStaff } from '../staff-calls';

export function InviteForm(): ReactElement {
  const t = useT();
  return (
    <FormFrame
      title={t('staff.invite')}
      schema={staffInvitationSchema}
      defaults={{ role: 'coach', language: useLanguage() }}
      onSubmit={inviteStaff}
      submitLabel={t('staff.send')}
      savedMessage={t('staff.sent')}
      fields={({ role }) => [
        { type: 'text', name: 'firstName', kind: 'name', label: t('field.firstName') },
        { type: 'text', name: 'lastName', kind: 'name', label: t('field.lastName') },
        { type: 'text', name: 'email', kind: 'email', label: t('field.email') },
        {
          type: 'choice',
          name: 'role',
          label: t('staff.role'),
          hint: t(`roleRights.${role ?? 'coach'}`),
          options: staffRoles.map((value) => ({ value, label: t(`role.${value}`) })),
        },
        {
          type: 'choice',
          name: 'language',
          label: t('staff.language'),
          options: languages.map((value) => ({ value, label: languageNames[value] })),
        },
      ]}
    />
  );
}
