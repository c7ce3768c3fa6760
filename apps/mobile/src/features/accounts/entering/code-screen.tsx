import { useEffect, useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../../shell';
import {
  askForReset,
  askForSignInLink,
  finishSignUp,
  logInWithCode,
  resetPassword,
  startSignUp,
} from '../auth-calls';
import {
  leaveAwaitedCode,
  setAwaitedCode,
  useAwaitedCode,
  type AwaitedCode,
} from '../awaited-code';
import { useT } from '../locales';
import { CodeStep, type CodeStepProps } from './code-step';

function stepFor(
  t: ReturnType<typeof useT>,
  awaited: AwaitedCode,
  password: string | undefined,
): Omit<CodeStepProps, 'onBack'> {
  const { email } = awaited;
  switch (awaited.screen) {
    case 'SignIn': {
      const who = { email, memberNo: awaited.memberNo };
      return {
        title: t('code.checkMail'),
        message: t(who.memberNo ? 'signIn.mailed' : 'signIn.mailedToStaff', { email }),
        submitLabel: t('signIn.action'),
        onSubmit: ({ code }) => logInWithCode({ ...who, code }),
        onResend: () => askForSignInLink(who),
      };
    }
    case 'Forgot':
      return {
        title: t(awaited.mailed ? 'code.checkMail' : 'forgot.enterCode'),
        message: t(awaited.mailed ? 'forgot.mailed' : 'forgot.earlierCode', { email }),
        submitLabel: t('password.saveAndSignIn'),
        passwordLabel: t('password.new'),
        onSubmit: (typed) => resetPassword({ email, ...typed }),
        onResend: () => askForReset({ email }),
      };
    case 'SignUp': {
      const { memberNo, referralCode, sentTo, wantsPassword } = awaited;
      const who = { email, memberNo, referralCode };
      return {
        title: t(sentTo ? 'code.checkMail' : 'signUp.deskTitle'),
        message: sentTo ? t('signUp.mailed', { email: sentTo }) : t('signUp.desk'),
        submitLabel: t('signUp.title'),
        passwordLabel: wantsPassword && !password ? t('signUp.passwordAgain') : undefined,
        onSubmit: (typed) =>
          finishSignUp({ ...who, code: typed.code, password: typed.password || password }),
        onResend: sentTo ? () => startSignUp(who) : undefined,
      };
    }
  }
}

/** A screen of its own, so that the browser's and the phone's Back lead to the form that asked. */
export function CodeScreen({ navigation }: ScreenProps<'Code'>): ReactNode {
  const t = useT();
  const current = useAwaitedCode();
  // It keeps its words while it slides away.
  const [shown, setShown] = useState(current);
  if (current !== shown && !shown.awaited) setShown(current);
  const { awaited, password, left } = shown;

  useEffect(() => navigation.addListener('beforeRemove', leaveAwaitedCode), [navigation]);
  useEffect(() => {
    if (awaited !== null) return;
    // A browser's Forward takes up the code that she went back from.
    if (left) setAwaitedCode(left, password);
    else navigation.popTo('SignIn');
  }, [awaited, left, password, navigation]);

  if (!awaited) return null;
  return (
    <CodeStep {...stepFor(t, awaited, password)} onBack={() => navigation.popTo(awaited.screen)} />
  );
}
