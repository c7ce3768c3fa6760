import { signUpSchema } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormSubmit, FormText, Screen, useAppForm } from '../../../ui';
import { startSignUp } from '../auth-calls';
import { setAwaitedCode } from '../awaited-code';
import { useT } from '../locales';
import { EmailField, MemberNoField, NewPasswordField } from './fields';
import { useCodeStep } from './use-code-step';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const t = useT();
  const form = useAppForm({
    schema: signUpSchema,
    defaults: { memberNo: '', email: '', password: '', referralCode: route.params?.referralCode },
    guard: false,
    onSubmit: async (values) => {
      const { email, memberNo, referralCode } = values;
      const { sentTo } = await startSignUp(values);
      const wantsPassword = !!values.password;
      setAwaitedCode(
        { screen: 'SignUp', email, memberNo, referralCode, sentTo, wantsPassword },
        values.password,
      );
    },
  });
  useCodeStep('SignUp', ({ email, memberNo, referralCode }) =>
    form.reset({ ...form.getValues(), email, memberNo, ...(referralCode && { referralCode }) }),
  );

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
