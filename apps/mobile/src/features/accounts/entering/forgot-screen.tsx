import { forgotSchema } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { Button, FormSubmit, Inline, Screen, useAppForm } from '../../../ui';
import { askForReset, resetPassword } from '../auth-calls';
import { setAwaitedCode, useAwaitedCode } from '../awaited-code';
import { useT } from '../locales';
import { CodeStep } from './code-step';
import { EmailField } from './fields';

export function ForgotScreen(): ReactElement {
  const t = useT();
  const awaited = useAwaitedCode();
  const form = useAppForm({
    schema: forgotSchema,
    defaults: { email: '' },
    guard: false,
    onSubmit: async ({ email }) => {
      await askForReset({ email });
      setAwaitedCode({ screen: 'Forgot', email, mailed: true });
    },
  });

  if (awaited?.screen === 'Forgot') {
    const { email, mailed } = awaited;
    return (
      <CodeStep
        passwordLabel={t('password.new')}
        title={t(mailed ? 'code.checkMail' : 'forgot.enterCode')}
        message={t(mailed ? 'forgot.mailed' : 'forgot.earlierCode', { email })}
        submitLabel={t('password.saveAndSignIn')}
        onSubmit={(values) => resetPassword({ email, ...values })}
        onResend={() => askForReset({ email })}
        onBack={() => {
          form.reset({ email });
          setAwaitedCode(null);
        }}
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
          onPress={form.handleSubmit(({ email }) =>
            setAwaitedCode({ screen: 'Forgot', email, mailed: false }),
          )}
        />
      </Inline>
    </Screen>
  );
}
