import {
  PASSWORD_MIN_LENGTH,
  givenPasswordSchema,
  passwordChangeSchema,
  type PasswordChange,
} from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../../data';
import { FormFrame } from '../../../ui';
import { useT } from '../locales';
import { changePassword } from '../me-calls';

export function PasswordScreen(): ReactElement {
  const t = useT();
  const [hadPassword] = useState(useUser().hasPassword);
  return (
    <FormFrame<PasswordChange>
      title={t(hadPassword ? 'password.change' : 'password.set')}
      subtitle={t('password.otherDevices')}
      schema={
        hadPassword
          ? passwordChangeSchema.extend({ currentPassword: givenPasswordSchema })
          : passwordChangeSchema
      }
      defaults={{ currentPassword: '', password: '' }}
      onSubmit={changePassword}
      savedMessage={t('password.saved')}
      fields={[
        hadPassword && {
          type: 'text',
          name: 'currentPassword',
          kind: 'password',
          label: t('password.current'),
        },
        {
          type: 'text',
          name: 'password',
          kind: 'newPassword',
          label: t('password.new'),
          hint: t('password.rule', { min: PASSWORD_MIN_LENGTH }),
        },
      ]}
    />
  );
}
