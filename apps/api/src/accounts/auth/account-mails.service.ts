import { Injectable } from '@nestjs/common';
import { DAY, MINUTE } from '@spotset/core';
import { mailedLinkPath } from '@spotset/core/accounts';
import type { EntityManager } from 'typeorm';
import { Letterhead } from '../../platform/mail/letterhead.js';
import { Mailer } from '../../platform/mail/mailer.service.js';
import { Settings } from '../../platform/settings.js';
import { accountTexts } from '../accounts.texts.js';
import type { UserEntity } from '../user.entity.js';
import { codeLifetimes, type IssuedCode } from './one-time-codes.service.js';

type Recipient = Pick<UserEntity, 'email' | 'firstName' | 'language'>;

@Injectable()
export class AccountMails {
  constructor(
    private readonly settings: Settings,
    private readonly mailer: Mailer,
    private readonly letterhead: Letterhead,
  ) {}

  async sendCode(
    tx: EntityManager,
    to: Recipient,
    issued: IssuedCode,
    memberNo?: string,
  ): Promise<void> {
    const texts = accountTexts[to.language];
    const { subject, body, action } = texts.codes[issued.purpose];
    await this.mailer.queue(tx, {
      to: to.email,
      language: to.language,
      subject: subject(await this.letterhead.clubName(tx)),
      paragraphs: [texts.hello(to.firstName), ...(memberNo ? [texts.number(memberNo)] : []), body],
      code: issued.code,
      action: { label: action, url: `${this.settings.publicUrl}/app/${mailedLinkPath(issued)}` },
      footnote:
        issued.purpose === 'invite'
          ? texts.lastsDays(codeLifetimes.invitation / DAY)
          : texts.lastsMinutes(codeLifetimes.mailed / MINUTE),
    });
  }

  async sendNumber(tx: EntityManager, to: Recipient, memberNo: string): Promise<void> {
    const texts = accountTexts[to.language];
    const { subject, body, action } = texts.noAccountYet;
    await this.mailer.queue(tx, {
      to: to.email,
      language: to.language,
      subject: subject(await this.letterhead.clubName(tx)),
      paragraphs: [texts.hello(to.firstName), texts.number(memberNo), body],
      action: { label: action, url: `${this.settings.publicUrl}/app/` },
    });
  }
}
