import { Global, Module } from '@nestjs/common';
import { Authenticator } from '../platform/http/access.js';
import { Settings } from '../platform/settings.js';
import { AccessTokens } from './access-tokens.js';
import { PersonalData } from './personal-data.service.js';
import { SignInAuthenticator } from './sign-in.authenticator.js';

@Global()
@Module({
  providers: [
    {
      provide: AccessTokens,
      inject: [Settings],
      useFactory: (settings: Settings) => new AccessTokens(settings.jwtSecret),
    },
    { provide: Authenticator, useClass: SignInAuthenticator },
    PersonalData,
  ],
  exports: [Authenticator, PersonalData],
})
export class AccountsModule {}
