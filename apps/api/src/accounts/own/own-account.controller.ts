import { Body, Controller, Get, Header, HttpCode, HttpStatus, Patch, Post } from '@nestjs/common';
import {
  passwordChangeSchema,
  profileChangeSchema,
  roles,
  userSchema,
  type PasswordChange,
  type ProfileChange,
  type User,
} from '@spotset/core/accounts';
import { CurrentActor, Roles, type Actor } from '../../platform/http/access.js';
import { Answers } from '../../platform/http/contract.js';
import { PasswordService } from '../auth/password.service.js';
import { OwnAccount } from './own-account.service.js';

@Controller('me')
@Roles(...roles)
export class OwnAccountController {
  constructor(
    private readonly account: OwnAccount,
    private readonly passwords: PasswordService,
  ) {}

  @Get()
  @Answers(userSchema)
  view(@CurrentActor() actor: Actor): Promise<User> {
    return this.account.view(actor);
  }

  @Patch()
  @Answers(userSchema)
  change(
    @CurrentActor() actor: Actor,
    @Body({ schema: profileChangeSchema }) change: ProfileChange,
  ): Promise<User> {
    return this.account.change(actor, change);
  }

  @Post('password')
  @HttpCode(HttpStatus.OK)
  @Answers(userSchema)
  async changePassword(
    @CurrentActor() actor: Actor,
    @Body({ schema: passwordChangeSchema }) change: PasswordChange,
  ): Promise<User> {
    await this.passwords.change(actor, change);
    return this.account.view(actor);
  }

  @Get('export')
  @Header('Cache-Control', 'no-store')
  export(@CurrentActor() actor: Actor): Promise<Record<string, unknown>> {
    return this.account.export(actor);
  }
}
