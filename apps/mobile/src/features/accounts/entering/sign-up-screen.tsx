import {
  PASSWORD_MIN_LENGTH,
  signUpSchema,
  type SignUp,
  type SignUpStarted,
} from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormSubmit, FormText, Screen, useAppForm } from '../../../ui';
import { finishSignUp, startSignUp } from '../auth-calls';
import { useT } from '../locales';
import { CodeStep } from './code-step';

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
      <FormText
        form={form}
        name="memberNo"
        kind="reference"
        label={t('memberNo')}
        hint={t('signUp.memberNoHint')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormText
        form={form}
        name="email"
        kind="email"
        label={t('email')}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormText
        form={form}
        name="password"
        kind="newPassword"
        label={t('password.label')}
        hint={t('password.optionalRule', { min: PASSWORD_MIN_LENGTH })}
        optional
        onSubmitEditing={form.submit}
      />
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
