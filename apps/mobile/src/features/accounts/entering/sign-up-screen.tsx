import { signUpSchema, type SignUp, type SignUpStarted } from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormSubmit, FormText, Screen, useAppForm } from '../../../ui';
import { finishSignUp, startSignUp } from '../auth-calls';
import { useT } from '../locales';
import { CodeStep } from './code-step';
import { EmailField, MemberNoField, NewPasswordField } from './fields';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const t = useT();
  const [started, setStarted] = useState<(SignUpStarted & { values: SignUp }) | null>(null);
  const form = useAppForm({
    schema: signUpSchema,
    defaults: { memberNo: '', email: '', password: '', referralCode: route.params?.referralCode },
    guard: false,
    onSubmit: async (values) => setStarted({ ...(await startSignUp(values)), values }),
  });

  if (started) {
    const { sentTo, values } = started;
    return (
      <CodeStep
        title={t(sentTo ? 'code.checkMail' : 'signUp.deskTitle')}
        message={sentTo ? t('signUp.mailed', { email: sentTo }) : t('signUp.desk')}
        submitLabel={t('signUp.title')}
        onSubmit={({ code }) => finishSignUp({ ...values, code })}
        onResend={sentTo ? () => startSignUp(values) : undefined}
        onBack={() => setStarted(null)}
      />
    );
  }

  return (
    <Screen
      title={t('signUp.title')}
      subtitle={t('signUp.intro')}
      gap="card"
      footer={<FormSubmit form={form} label={t('continue')} />}
    >
      <MemberNoField form={form} name="memberNo" hint={t('signUp.memberNoHint')} next="email" />
      <EmailField form={form} name="email" next="password" />
      <NewPasswordField form={form} name="password" label={t('password.label')} optional />
      <FormText
        form={form}
        name="referralCode"
        kind="reference"
        label={t('signUp.referralCode')}
        hint={t('signUp.referralHint')}
        optional
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
