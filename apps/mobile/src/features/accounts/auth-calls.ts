import {
  signedInSchema,
  type Forgot,
  type LogIn,
  type Magic,
  type OpenLink,
  type ResetPassword,
  type SignUp,
  type SignUpStarted,
} from '@spotset/core/accounts';
import { api } from '../../data';
import { beginSignIn } from '../../data/sign-in';
import { currentLanguage } from '../../i18n';
import { setAwaitedCode } from './awaited-code';
import { revokingSignIn } from './revocation';

function post<Answer = void>(action: string, body: object): Promise<Answer> {
  return api.post<Answer>(`/auth/${action}`, body, { anonymous: true });
}

async function enter(action: string, body: object): Promise<void> {
  const signedIn = signedInSchema.parse(await post(action, body));
  await revokingSignIn(() => beginSignIn(signedIn));
  setAwaitedCode(null);
}

const inLanguage = (body: object): object => ({ ...body, language: currentLanguage() });

export const startSignUp = (body: SignUp): Promise<SignUpStarted> =>
  post('signup', inLanguage(body));
export const askForSignInLink = (body: Magic): Promise<void> => post('magic', inLanguage(body));
export const askForReset = (body: Forgot): Promise<void> => post('forgot', inLanguage(body));

export const logIn = (body: LogIn): Promise<void> => enter('login', body);
export const logInWithCode = (body: Magic): Promise<void> => enter('magic', inLanguage(body));
export const finishSignUp = (body: SignUp): Promise<void> => enter('signup', inLanguage(body));
export const resetPassword = (body: ResetPassword): Promise<void> => enter('reset', body);
export const spendLink = (body: OpenLink): Promise<void> => enter('link', body);
