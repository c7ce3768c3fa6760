import { forgotSchema } from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import { Button, FormSubmit, Inline, Screen, useAppForm } from '../../../ui';
import { askForReset, resetPassword } from '../auth-calls';
import { useT } from '../locales';
import { CodeStep } from './code-step';
import { EmailField } from './fields';

export function ForgotScreen(): ReactElement {
  const t = useT();
  const [next, setNext] = useState<{ email: string; mailed: boolean } | null>(null);
  const form = useAppForm({
    schema: forgotSchema,
    defaults: { email: '' },
    guard: false,
    onSubmit: async ({ email }) => {
      await askForReset({ email });
      setNext({ email, mailed: true });
    },
  });

  if (next) {
    const { email, mailed } = next;
    return (
      <CodeStep
        withPassword
        title={t(mailed ? 'code.checkMail' : 'forgot.enterCode')}
        message={t(mailed ? 'forgot.mailed' : 'forgot.earlierCode', { email })}
        submitLabel={t('password.saveAndSignIn')}
        onSubmit={(values) => resetPassword({ email, ...values })}
        onResend={() => askForReset({ email })}
        onBack={() => setNext(null)}
      />
    );
  }

  return (
    <Screen
      title={t('forgot.title')}
      subtitle={t('forgot.intro')}
      gap="card"
      footer={<FormSubmit form={form} label={t('forgot.send')} />}
    >
      <EmailField form={form} name="email" />
      <Inline>
        <Button
          kind="link"
          label={t('forgot.haveCode')}
          onPress={form.handleSubmit(({ email }) => setNext({ email, mailed: false }))}
        />
      </Inline>
    </Screen>
  );
}
