import { Body, Controller, HttpCode, HttpStatus, Post, Res } from '@nestjs/common';
import {
  forgotSchema,
  logInSchema,
  magicSchema,
  openLinkSchema,
  refreshSchema,
  resetPasswordSchema,
  signedInSchema,
  signUpSchema,
  signUpStartedSchema,
  type Forgot,
  type LogIn,
  type Magic,
  type OpenLink,
  type Refresh,
  type ResetPassword,
  type SignedIn,
  type SignUp,
  type SignUpStarted,
} from '@spotset/core/accounts';
import type { Response } from 'express';
import { Public } from '../../platform/http/access.js';
import { Answers } from '../../platform/http/contract.js';
import { LogInService } from './log-in.service.js';
import { MailedLinks } from './mailed-links.service.js';
import { PasswordService } from './password.service.js';
import { SignIns } from './sign-ins.service.js';
import { SignUpService } from './sign-up.service.js';

@Controller('auth')
@Public()
export class AuthController {
  constructor(
    private readonly signUps: SignUpService,
    private readonly logIns: LogInService,
    private readonly passwords: PasswordService,
    private readonly links: MailedLinks,
    private readonly signIns: SignIns,
  ) {}

  @Post('signup')
  @HttpCode(HttpStatus.OK)
  @Answers(signedInSchema.or(signUpStartedSchema))
  signUp(
    @Body({ schema: signUpSchema }) request: SignUp,
    @Res({ passthrough: true }) response: Response,
  ): Promise<SignedIn | SignUpStarted> {
    if (request.code) return this.signUps.finishWithCode(request, request.code);
    response.status(HttpStatus.ACCEPTED);
    return this.signUps.start(request);
  }

  @Post('login')
  @HttpCode(HttpStatus.OK)
  @Answers(signedInSchema)
  logIn(@Body({ schema: logInSchema }) request: LogIn): Promise<SignedIn> {
    return this.logIns.withPassword(request);
  }

  @Post('magic')
  @HttpCode(HttpStatus.OK)
  @Answers(signedInSchema)
  async magic(
    @Body({ schema: magicSchema }) request: Magic,
    @Res({ passthrough: true }) response: Response,
  ): Promise<SignedIn | undefined> {
    if (request.code) return this.logIns.withCode(request, request.code);
    await this.logIns.mailLink(request);
    response.status(HttpStatus.ACCEPTED);
    return undefined;
  }

  @Post('forgot')
  @HttpCode(HttpStatus.ACCEPTED)
  forgot(@Body({ schema: forgotSchema }) request: Forgot): Promise<void> {
    return this.passwords.forgot(request);
  }

  @Post('reset')
  @HttpCode(HttpStatus.OK)
  @Answers(signedInSchema)
  reset(@Body({ schema: resetPasswordSchema }) request: ResetPassword): Promise<SignedIn> {
    return this.passwords.resetWithCode(request);
  }

  @Post('link')
  @HttpCode(HttpStatus.OK)
  @Answers(signedInSchema)
  openLink(@Body({ schema: openLinkSchema }) request: OpenLink): Promise<SignedIn> {
    return this.links.open(request);
  }

  @Post('refresh')
  @HttpCode(HttpStatus.OK)
  @Answers(signedInSchema)
  refresh(@Body({ schema: refreshSchema }) { refreshToken }: Refresh): Promise<SignedIn> {
    return this.signIns.refresh(refreshToken);
  }

  @Post('logout')
  @HttpCode(HttpStatus.NO_CONTENT)
  logOut(@Body({ schema: refreshSchema }) { refreshToken }: Refresh): Promise<void> {
    return this.signIns.signOut(refreshToken);
  }
}
