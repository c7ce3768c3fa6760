import { accountTopics, roles } from '@spotset/core/accounts';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { AccountKeeper, meKey } from './account-keeper';
import { ForgotScreen } from './entering/forgot-screen';
import { MailedLinkScreen } from './entering/mailed-link-screen';
import { SignInScreen } from './entering/sign-in-screen';
import { SignUpScreen } from './entering/sign-up-screen';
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
    MailedLink: { purpose: string };
    ProfileSetup: undefined;
    Profile: undefined;
    EditProfile: undefined;
    Password: undefined;
    DeleteAccount: undefined;
  }
}

export const accounts: Feature = {
  screens: {
    SignIn: { component: SignInScreen, link: 'sign-in', roles: ['signedOut'], first: true },
    SignUp: { component: SignUpScreen, link: 'sign-up', roles: ['signedOut'] },
    Forgot: { component: ForgotScreen, link: 'forgot', roles: ['signedOut'] },
    MailedLink: {
      component: MailedLinkScreen,
      link: 'link/:purpose',
      roles: ['signedOut', 'setup', ...roles],
    },
    ProfileSetup: { component: ProfileSetupScreen, link: 'welcome', roles: ['setup'], first: true },
    Profile: { component: ProfileScreen, link: 'profile' },
    EditProfile: { component: EditProfileScreen, link: 'profile/edit' },
    Password: { component: PasswordScreen, link: 'profile/password' },
    DeleteAccount: { component: DeleteAccountScreen, link: 'profile/delete' },
  },
  slots: { headerButtons: [{ component: ProfileButton, order: 30 }] },
  live: { [accountTopics.account]: () => refresh(meKey) },
  mounted: [AccountKeeper],
  started: keepRevoking,
};
