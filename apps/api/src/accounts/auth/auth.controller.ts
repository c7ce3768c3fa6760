import { Body, Controller, HttpCode, HttpStatus, Ip, Post, Res } from '@nestjs/common';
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
import { MagicLinkService } from './magic-link.service.js';
import { MailedLinks } from './mailed-links.service.js';
import { NumberGuesses } from './number-guesses.service.js';
import { PasswordService } from './password.service.js';
import { RecoveryService } from './recovery.service.js';
import { SignIns } from './sign-ins.service.js';
import { SignUpService } from './sign-up.service.js';

@Controller('auth')
@Public()
export class AuthController {
  constructor(
    private readonly guesses: NumberGuesses,
    private readonly signUps: SignUpService,
    private readonly magicLink: MagicLinkService,
    private readonly recovery: RecoveryService,
    private readonly passwords: PasswordService,
    private readonly links: MailedLinks,
    private readonly signIns: SignIns,
  ) {}

  @Post('signup')
  @HttpCode(HttpStatus.OK)
  @Answers(signedInSchema.or(signUpStartedSchema))
  async signUp(
    @Body({ schema: signUpSchema }) request: SignUp,
    @Ip() ip: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<SignedIn | SignUpStarted> {
    await this.guesses.limit(ip, request);
    if (request.code) return this.signUps.finishWithCode(request, request.code);
    response.status(HttpStatus.ACCEPTED);
    return this.signUps.start(request);
  }

  @Post('login')
  @HttpCode(HttpStatus.OK)
  @Answers(signedInSchema)
  async logIn(@Body({ schema: logInSchema }) request: LogIn, @Ip() ip: string): Promise<SignedIn> {
    await this.guesses.limit(ip, request);
    return this.passwords.logIn(request);
  }

  @Post('magic')
  @HttpCode(HttpStatus.OK)
  @Answers(signedInSchema)
  async magic(
    @Body({ schema: magicSchema }) request: Magic,
    @Ip() ip: string,
    @Res({ passthrough: true }) response: Response,
  ): Promise<SignedIn | undefined> {
    await this.guesses.limit(ip, request);
    if (request.code) return this.magicLink.finishWithCode(request, request.code);
    await this.magicLink.start(request);
    response.status(HttpStatus.ACCEPTED);
    return undefined;
  }

  @Post('forgot')
  @HttpCode(HttpStatus.ACCEPTED)
  forgot(@Body({ schema: forgotSchema }) request: Forgot): Promise<void> {
    return this.recovery.start(request);
  }

  @Post('reset')
  @HttpCode(HttpStatus.OK)
  @Answers(signedInSchema)
  reset(@Body({ schema: resetPasswordSchema }) request: ResetPassword): Promise<SignedIn> {
    return this.recovery.finishWithCode(request);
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
