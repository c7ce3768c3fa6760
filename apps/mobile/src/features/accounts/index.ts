import { accountTopics, roles } from '@spotset/core/accounts';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { AccountKeeper, meKey } from './account-keeper';
import { CodeScreen } from './entering/code-screen';
import { ForgotScreen } from './entering/forgot-screen';
import { MailedLinkScreen } from './entering/mailed-link-screen';
import { SignInScreen } from './entering/sign-in-screen';
import { SignUpScreen } from './entering/sign-up-screen';
import { texts } from './locales';
import { DeleteAccountScreen } from './profile/delete-account-screen';
import { EditProfileScreen } from './profile/edit-profile-screen';
import { PasswordScreen } from './profile/password-screen';
import { ProfileButton, ProfileScreen } from './profile/profile-screen';
import { ProfileSetupScreen } from './profile/profile-setup-screen';
import { keepRevoking } from './revocation';

declare module '../../shell/routes' {
  interface Screens {
    SignIn: undefined;
    SignUp: { referralCode?: string } | undefined;
    Forgot: undefined;
    Code: undefined;
    MailedLink: { purpose: string };
    ProfileSetup: undefined;
    Profile: undefined;
    EditProfile: undefined;
    Password: undefined;
    DeleteAccount: undefined;
  }
}

export const accounts: Feature = {
  texts,
  screens: {
    SignIn: {
      getComponent: () => SignInScreen,
      link: 'sign-in',
      roles: ['signedOut'],
      first: true,
    },
    SignUp: { getComponent: () => SignUpScreen, link: 'sign-up', roles: ['signedOut'] },
    Forgot: { getComponent: () => ForgotScreen, link: 'forgot', roles: ['signedOut'] },
    Code: { getComponent: () => CodeScreen, link: 'code', roles: ['signedOut'] },
    MailedLink: {
      getComponent: () => MailedLinkScreen,
      link: 'link/:purpose',
      roles: ['signedOut', 'setup', ...roles],
    },
    ProfileSetup: {
      getComponent: () => ProfileSetupScreen,
      link: 'welcome',
      roles: ['setup'],
      first: true,
    },
    Profile: { getComponent: () => ProfileScreen, link: 'profile' },
    EditProfile: { getComponent: () => EditProfileScreen, link: 'profile/edit' },
    Password: { getComponent: () => PasswordScreen, link: 'profile/password' },
    DeleteAccount: { getComponent: () => DeleteAccountScreen, link: 'profile/delete' },
  },
  slots: { headerButtons: [{ getComponent: () => ProfileButton, order: 30 }] },
  live: { [accountTopics.account]: () => refresh(meKey) },
  mounted: [AccountKeeper],
  started: keepRevoking,
};
