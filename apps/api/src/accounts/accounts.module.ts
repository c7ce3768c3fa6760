import { Global, Module } from '@nestjs/common';
import { Authenticator } from '../platform/http/access.js';
import { Settings } from '../platform/settings.js';
import { AccessTokens } from './access-tokens.js';
import { AccountErasure } from './account-erasure.service.js';
import { AccountMails } from './auth/account-mails.service.js';
import { Attempts } from './auth/attempts.service.js';
import { AuthController } from './auth/auth.controller.js';
import { MagicLinkService } from './auth/magic-link.service.js';
import { MailedLinks } from './auth/mailed-links.service.js';
import { NumberGuesses } from './auth/number-guesses.service.js';
import { OneTimeCodes } from './auth/one-time-codes.service.js';
import { PasswordService } from './auth/password.service.js';
import { RecoveryService } from './auth/recovery.service.js';
import { Secrets } from './auth/secrets.service.js';
import { SignIns } from './auth/sign-ins.service.js';
import { SignUpService } from './auth/sign-up.service.js';
import { Directory } from './memberships/directory.service.js';
import { MemberList } from './memberships/member-list.service.js';
import { MembershipsController } from './memberships/memberships.controller.js';
import { MembershipsService } from './memberships/memberships.service.js';
import { OwnAccountController } from './own/own-account.controller.js';
import { OwnAccount } from './own/own-account.service.js';
import { PersonalData } from './personal-data.service.js';
import { SignInAuthenticator } from './sign-in.authenticator.js';
import { SignUpReferrals } from './sign-up-referrals.service.js';
import { StaffController } from './staff/staff.controller.js';
import { StaffService } from './staff/staff.service.js';

const shared = [
  AccountErasure,
  Directory,
  MemberList,
  MembershipsService,
  PasswordService,
  PersonalData,
  SignUpReferrals,
];

@Global()
@Module({
  controllers: [AuthController, MembershipsController, OwnAccountController, StaffController],
  providers: [
    {
      provide: AccessTokens,
      inject: [Settings],
      useFactory: (settings: Settings) => new AccessTokens(settings.jwtSecret),
    },
    { provide: Authenticator, useClass: SignInAuthenticator },
    AccountMails,
    Attempts,
    MagicLinkService,
    MailedLinks,
    NumberGuesses,
    OneTimeCodes,
    OwnAccount,
    RecoveryService,
    Secrets,
    SignIns,
    SignUpService,
    StaffService,
    ...shared,
  ],
  exports: [Authenticator, ...shared],
})
export class AccountsModule {}
