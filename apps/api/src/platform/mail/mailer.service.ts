import { Injectable } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';
import type { EntityManager } from 'typeorm';
import { defineJob, Jobs } from '../jobs/jobs.service.js';
import { Settings } from '../settings.js';
import { Letterhead } from './letterhead.js';
import { mailAsHtml, mailAsText, type Mail } from './mail.js';

const sendMail = defineJob<Mail>('send-mail');

const SMTP_PATIENCE_MS = 15_000;
/** With the queue's growing pauses, the last try comes after about a day. */
const MAX_ATTEMPTS = 14;

/** Nodemailer reads its options from the address, where the operator's own take precedence. */
function withTimeouts(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_PATIENCE_MS));
  }
  return url.href;
}

@Injectable()
export class Mailer {
  private readonly transport: Transporter;

  constructor(
    private readonly settings: Settings,
    private readonly jobs: Jobs,
    private readonly letterhead: Letterhead,
  ) {
    this.transport = createTransport(withTimeouts(settings.smtpUrl));
    jobs.handle(sendMail, (mail) => this.send(mail));
  }

  /** Sends after the manager's transaction commits, ahead of other jobs, and retries. */
  async queue(tx: EntityManager, mail: Mail): Promise<void> {
    await this.jobs.add(tx, sendMail, mail, { priority: -1, maxAttempts: MAX_ATTEMPTS });
  }

  /** Waits for the SMTP server, so only a job calls it. */
  async send(mail: Mail): Promise<void> {
    const { mailFrom } = this.settings;
    const clubName = await this.letterhead.clubName();
    await this.transport.sendMail({
      from: mailFrom.includes('<') ? mailFrom : { name: clubName, address: mailFrom },
      to: { name: '', address: mail.to },
      subject: mail.subject.replace(/\s+/g, ' '),
      text: mailAsText(mail, clubName),
      html: mailAsHtml(mail, clubName),
      headers: mail.unsubscribe && {
        'List-Unsubscribe': `<${mail.unsubscribe.url}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      },
    });
  }
}
