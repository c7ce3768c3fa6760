import { Injectable } from '@nestjs/common';
import type { OpenLink, SignedIn } from '@spotset/core/accounts';
import { MagicLinkService } from './magic-link.service.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { PasswordService } from './password.service.js';
import { SignUpService } from './sign-up.service.js';

/** A link opens a page of the app, and only that page's button comes here: scanners spend nothing. */
@Injectable()
export class MailedLinks {
  constructor(
    private readonly codes: OneTimeCodes,
    private readonly signUp: SignUpService,
    private readonly magicLink: MagicLinkService,
    private readonly passwords: PasswordService,
  ) {}

  async open({ token, password }: OpenLink): Promise<SignedIn> {
    const code = await this.codes.findByLink(token);
    switch (code.purpose) {
      case 'signup':
        return this.signUp.finishWithLink(code, password);
      case 'signin':
        return this.magicLink.finishWithLink(code);
      case 'reset':
      case 'invite':
        return this.passwords.reset(code, password);
    }
  }
}
