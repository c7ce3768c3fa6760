import { signUpSchema } from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormSubmit, FormText, Screen, useAppForm } from '../../../ui';
import { finishSignUp, startSignUp } from '../auth-calls';
import { setAwaitedCode, useAwaitedCode } from '../awaited-code';
import { useT } from '../locales';
import { CodeStep } from './code-step';
import { EmailField, MemberNoField, NewPasswordField } from './fields';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const t = useT();
  const awaited = useAwaitedCode();
  const [password, setPassword] = useState<string>();
  const form = useAppForm({
    schema: signUpSchema,
    defaults: { memberNo: '', email: '', password: '', referralCode: route.params?.referralCode },
    guard: false,
    onSubmit: async (values) => {
      const { email, memberNo, referralCode } = values;
      const { sentTo } = await startSignUp(values);
      const wantsPassword = !!values.password;
      setPassword(values.password);
      setAwaitedCode({ screen: 'SignUp', email, memberNo, referralCode, sentTo, wantsPassword });
    },
  });

  if (awaited?.screen === 'SignUp') {
    const { email, memberNo, referralCode, sentTo, wantsPassword } = awaited;
    const values = { email, memberNo, referralCode };
    return (
      <CodeStep
        title={t(sentTo ? 'code.checkMail' : 'signUp.deskTitle')}
        message={sentTo ? t('signUp.mailed', { email: sentTo }) : t('signUp.desk')}
        submitLabel={t('signUp.title')}
        passwordLabel={wantsPassword && !password ? t('signUp.passwordAgain') : undefined}
        onSubmit={(typed) =>
          finishSignUp({ ...values, code: typed.code, password: typed.password || password })
        }
        onResend={sentTo ? () => startSignUp(values) : undefined}
        onBack={() => {
          form.reset({ ...values, password });
          setAwaitedCode(null);
        }}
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
