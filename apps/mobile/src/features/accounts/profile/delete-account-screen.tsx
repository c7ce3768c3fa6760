import {
  accountDeletionSchema,
  givenPasswordSchema,
  type AccountDeletion,
} from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { useUser } from '../../../data';
import {
  Card,
  confirm,
  FormSubmit,
  FormText,
  Icon,
  Inline,
  Screen,
  Text,
  useAppForm,
  type IconName,
} from '../../../ui';
import { deleteAccount } from '../leaving';
import { useT } from '../locales';

function Consequence({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Inline gap="md" align="start">
      <Icon name={icon} color="secondary" />
      <Text grow>{text}</Text>
    </Inline>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const t = useT();
  const { id, role, hasPassword } = useUser();
  const form = useAppForm<AccountDeletion>({
    schema: hasPassword
      ? accountDeletionSchema.extend({ currentPassword: givenPasswordSchema })
      : accountDeletionSchema,
    defaults: { currentPassword: '' },
    guard: false,
    onSubmit: async (proof) => {
      const confirmed = await confirm({
        title: t('deletion.question'),
        message: t('deletion.final'),
        confirmLabel: t('deletion.confirm'),
        danger: true,
      });
      return confirmed && deleteAccount(id, proof);
    },
  });

  return (
    <Screen
      title={t('deletion.title')}
      subtitle={t('deletion.final')}
      gap="card"
      footer={<FormSubmit form={form} kind="danger" label={t('deletion.title')} />}
    >
      <Card gap="lg">
        {role === 'member' ? (
          <>
            <Consequence icon="trash-outline" text={t('deletion.erased')} />
            <Consequence icon="calendar-outline" text={t('deletion.released')} />
            <Consequence icon="card-outline" text={t('deletion.membership')} />
          </>
        ) : (
          <Consequence icon="trash-outline" text={t('deletion.staff')} />
        )}
      </Card>
      {hasPassword && (
        <FormText
          form={form}
          name="currentPassword"
          kind="password"
          label={t('password.current')}
          onSubmitEditing={form.submit}
        />
      )}
    </Screen>
  );
}
