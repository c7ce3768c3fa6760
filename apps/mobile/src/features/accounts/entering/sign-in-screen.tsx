import { useIsFocused } from '@react-navigation/native';
import { logInSchema, magicSchema, type LogIn, type Magic } from '@spotset/core/accounts';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useOnline, useSignIn } from '../../../data';
import { recall } from '../../../data/device-memory';
import { errorCodeText } from '../../../i18n';
import { appParts, navigate } from '../../../shell';
import {
  Banner,
  Button,
  FormSubmit,
  FormText,
  hasLargeText,
  Inline,
  Screen,
  Stack,
  Tabs,
  Text,
  useAppForm,
  Wordmark,
} from '../../../ui';
import { useClub } from '../../club/club-calls';
import { askForSignInLink, logIn } from '../auth-calls';
import { setAwaitedCode, useAwaitedCode } from '../awaited-code';
import { LanguageChoice } from '../language-choice';
import { useT } from '../locales';
import { EmailField, MemberNoField } from './fields';
import { useCodeStep } from './use-code-step';

const ways = ['password', 'link'] as const;

function Masthead(): ReactElement {
  const t = useT();
  return (
    <Inline justify="between" wrap>
      <Wordmark />
      <LanguageChoice>
        {(name, open) => (
          <Button
            kind="link"
            icon="globe-outline"
            label={name}
            spokenLabel={`${t('language')}: ${name}`}
            onPress={open}
          />
        )}
      </LanguageChoice>
    </Inline>
  );
}

function Circumstance(): ReactNode {
  const t = useT();
  const online = useOnline();
  const endedBy = useSignIn((state) => state.endedBy);
  if (!online) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title={errorCodeText('offline')}
        message={t('signIn.offline')}
      />
    );
  }
  if (endedBy === 'expired')
    return <Banner tone="wait" message={errorCodeText('refresh_refused')} />;
  return endedBy === 'deleted' && <Banner tone="good" message={t('deletion.done')} />;
}

export function SignInScreen(): ReactElement {
  const t = useT();
  const { SignInExtras } = appParts();
  const club = useClub();
  const [way, setWay] = useState<(typeof ways)[number]>('password');
  const { awaited } = useAwaitedCode();
  const focused = useIsFocused();
  const byPassword = way === 'password';
  const form = useAppForm<Magic & Partial<LogIn>>({
    schema: byPassword ? logInSchema : magicSchema,
    defaults: { email: '', memberNo: recall().memberNo, password: '' },
    guard: false,
    onSubmit: async ({ password, ...who }) => {
      if (password) return logIn({ ...who, password });
      await askForSignInLink(who);
      setAwaitedCode({ screen: 'SignIn', email: who.email, memberNo: who.memberNo });
    },
  });
  useCodeStep('SignIn', ({ email, memberNo }) => {
    form.reset({ ...form.getValues(), email, memberNo });
    setWay('link');
  });

  // A phone that ended the app starts it again here, whichever screen was waiting for the code.
  useEffect(() => {
    if (focused && awaited && awaited.screen !== 'SignIn') navigate(awaited.screen);
  }, [focused, awaited]);

  // In large text, this and the keyboard would leave no room for a field.
  const pinned = !hasLargeText();
  const newHere = (
    <Inline justify="center" wrap>
      <Text color="secondary">{t('signIn.newHere')}</Text>
      <Button kind="link" label={t('signUp.title')} onPress={() => navigate('SignUp')} />
    </Inline>
  );

  return (
    <Screen
      hero={<Masthead />}
      eyebrow={club.data?.name || t('signIn.yourClub')}
      title={t('signIn.title')}
      gap="card"
      footer={
        <>
          <FormSubmit form={form} label={t(byPassword ? 'signIn.action' : 'signIn.sendLink')} />
          {pinned && newHere}
        </>
      }
    >
      {!form.error && <Circumstance />}
      {SignInExtras && <SignInExtras />}
      <Tabs
        kind="segmented"
        options={ways.map((value) => ({ value, label: t(`signIn.ways.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      <EmailField form={form} name="email" next="memberNo" />
      <MemberNoField
        form={form}
        name="memberNo"
        hint={t('signIn.memberNoHint')}
        next={byPassword ? 'password' : undefined}
      />
      <Stack gap="none">
        {byPassword && (
          <FormText
            form={form}
            name="password"
            kind="password"
            label={t('password.label')}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
        )}
        <Inline>
          <Button kind="link" label={t('forgot.link')} onPress={() => navigate('Forgot')} />
        </Inline>
      </Stack>
      {!pinned && newHere}
    </Screen>
  );
}
