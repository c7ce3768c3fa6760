import { forgotSchema } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { Button, FormSubmit, Inline, Screen, useAppForm } from '../../../ui';
import { askForReset } from '../auth-calls';
import { setAwaitedCode } from '../awaited-code';
import { useT } from '../locales';
import { EmailField } from './fields';
import { useCodeStep } from './use-code-step';

export function ForgotScreen(): ReactElement {
  const t = useT();
  const form = useAppForm({
    schema: forgotSchema,
    defaults: { email: '' },
    guard: false,
    onSubmit: async ({ email }) => {
      await askForReset({ email });
      setAwaitedCode({ screen: 'Forgot', email, mailed: true });
    },
  });
  useCodeStep('Forgot', ({ email }) => form.reset({ email }));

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
