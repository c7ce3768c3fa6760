import { Injectable } from '@nestjs/common';
import { accountFieldErrors, type Magic, type SignedIn } from '@spotset/core/accounts';
import { DataSource } from 'typeorm';
import { Refusal } from '../../platform/errors/refusal.js';
import { AccountMails } from './account-mails.service.js';
import { accountName, identify } from './identify.js';
import type { OneTimeCodeEntity } from './one-time-code.entity.js';
import { OneTimeCodes } from './one-time-codes.service.js';
import { SignIns } from './sign-ins.service.js';
import { SignUpService } from './sign-up.service.js';

/** Signs in by a mailed link, or by the code beside it. */
@Injectable()
export class MagicLinkService {
  constructor(
    private readonly database: DataSource,
    private readonly codes: OneTimeCodes,
    private readonly mails: AccountMails,
    private readonly signIns: SignIns,
    private readonly signUp: SignUpService,
  ) {}

  /** Says nothing of whether the account exists. A member who has none yet gets the sign-up's mail. */
  async start(request: Magic): Promise<void> {
    const { user, numberToClaim } = await identify(this.database.manager, request);
    await this.mails.limitedFor(accountName(request), async (tx) => {
      if (user?.active) await this.mails.sendCode(tx, user, { purpose: 'signin', userId: user.id });
    });
    if (numberToClaim) await this.signUp.start({ ...request, memberNo: numberToClaim });
  }

  async finishWithCode(request: Magic, typed: string): Promise<SignedIn> {
    const { user, numberToClaim } = await identify(this.database.manager, request);
    if (numberToClaim)
      return this.signUp.finishWithCode({ ...request, memberNo: numberToClaim }, typed);
    if (!user) throw Refusal.onField('code', accountFieldErrors.code_wrong);
    return this.finishWithLink(
      await this.codes.findByCode({ purpose: 'signin', userId: user.id }, typed),
    );
  }

  finishWithLink(code: OneTimeCodeEntity): Promise<SignedIn> {
    return this.database.transaction(async (tx) =>
      this.signIns.start(tx, await this.codes.spendForUser(tx, code)),
    );
  }
}
