import { Injectable } from '@nestjs/common';
import { DAY, MINUTE } from '@spotset/core';
import { mailedLinkPath } from '@spotset/core/accounts';
import { DataSource, type EntityManager } from 'typeorm';
import { Letterhead } from '../../platform/mail/letterhead.js';
import { Mailer } from '../../platform/mail/mailer.service.js';
import { Settings } from '../../platform/settings.js';
import { accountTexts } from '../accounts.texts.js';
import type { UserEntity } from '../user.entity.js';
import { Attempts } from './attempts.service.js';
import { codeLifetimes, OneTimeCodes, type CodeFacts } from './one-time-codes.service.js';

type Recipient = Pick<UserEntity, 'email' | 'firstName' | 'language'> & { memberNo?: string };

@Injectable()
export class AccountMails {
  constructor(
    private readonly database: DataSource,
    private readonly settings: Settings,
    private readonly attempts: Attempts,
    private readonly codes: OneTimeCodes,
    private readonly mailer: Mailer,
    private readonly letterhead: Letterhead,
  ) {}

  /** Counts a request for mail against the account's limit, then runs it in a transaction. */
  async limitedFor(account: string, send: (tx: EntityManager) => Promise<void>): Promise<void> {
    await this.attempts.countMail(account);
    await this.database.transaction(send);
  }

  /** Issues a code, and mails it with its link and, if it is given, her number. */
  async sendCode(
    tx: EntityManager,
    to: Recipient,
    facts: Omit<CodeFacts, 'sentTo'>,
  ): Promise<void> {
    const issued = await this.codes.issue(tx, { ...facts, sentTo: to.email });
    const texts = accountTexts[to.language];
    const { subject, body, action } = texts.codes[issued.purpose];
    await this.mailer.queue(tx, {
      to: to.email,
      language: to.language,
      subject: subject(await this.letterhead.clubName(tx)),
      paragraphs: [
        texts.hello(to.firstName),
        ...(to.memberNo ? [texts.number(to.memberNo)] : []),
        body,
      ],
      code: issued.code,
      action: { label: action, url: `${this.settings.publicUrl}/app/${mailedLinkPath(issued)}` },
      footnote:
        issued.purpose === 'invite'
          ? texts.lastsDays(codeLifetimes.invitation / DAY)
          : texts.lastsMinutes(codeLifetimes.mailed / MINUTE),
    });
  }

  async sendNumber(tx: EntityManager, to: Required<Recipient>): Promise<void> {
    const texts = accountTexts[to.language];
    const { subject, body, action } = texts.noAccountYet;
    await this.mailer.queue(tx, {
      to: to.email,
      language: to.language,
      subject: subject(await this.letterhead.clubName(tx)),
      paragraphs: [texts.hello(to.firstName), texts.number(to.memberNo), body],
      action: { label: action, url: `${this.settings.publicUrl}/app/` },
    });
  }
}
