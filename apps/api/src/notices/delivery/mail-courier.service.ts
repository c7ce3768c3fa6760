import { Injectable, Logger } from '@nestjs/common';
import {
  announcementLink,
  isMailed,
  MAIL_AFTER,
  wantsMail,
  type Notice,
} from '@spotset/core/notices';
import { DataSource } from 'typeorm';
import { Clock } from '../../platform/clock.js';
import type { Mail } from '../../platform/mail/mail.js';
import { Mailer } from '../../platform/mail/mailer.service.js';
import { Settings } from '../../platform/settings.js';
import { UnsubscribeLinks } from '../unsubscribe-links.service.js';
import { noticeTexts } from '../wording/notices.texts.js';
import { toAnnouncement } from '../wording/to-announcement.js';
import type { Courier, Parcel } from './courier.js';
import { markMailed } from './parcels.queries.js';

interface SmtpError {
  command?: string;
  responseCode?: number;
  response?: string;
}

interface SmtpRefusal {
  status: number;
  /** The address does not exist. A refusal by policy (5.7.x) ends when the operator mends it. */
  forGood: boolean;
}

/** How the server refused this one mail, if that is what went wrong. Some do so only after DATA. */
function refusalIn(error: unknown): SmtpRefusal | undefined {
  const { command, responseCode: status, response = '' } = error as SmtpError;
  if (!status || (command !== 'RCPT TO' && command !== 'DATA')) return undefined;
  return { status, forGood: command === 'RCPT TO' && status >= 500 && !/\b5\.7\./.test(response) };
}

@Injectable()
export class MailCourier implements Courier {
  readonly name = 'mail';
  readonly batchSize = 25;
  readonly waitMs = MAIL_AFTER;
  readonly priority = 1;
  private readonly logger = new Logger('Notices');

  constructor(
    private readonly mailer: Mailer,
    private readonly links: UnsubscribeLinks,
    private readonly settings: Settings,
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  carries(notice: Notice): boolean {
    return isMailed(notice);
  }

  isOwed(parcel: Parcel): boolean {
    return !parcel.mailed && !parcel.seen && wantsMail(parcel.notice, parcel);
  }

  /** One bad address never holds up the others. */
  async deliver(parcels: Parcel[]): Promise<Parcel[]> {
    const putOff: Parcel[] = [];
    for (const parcel of parcels) {
      try {
        await this.mailer.send(this.mailOf(parcel));
        await markMailed(this.database.manager, parcel.id, [parcel.userId], this.clock.now());
      } catch (error) {
        const refusal = refusalIn(error);
        if (!refusal) throw error;
        this.logger.warn(`A mail to user ${parcel.userId} was refused with ${refusal.status}.`);
        if (!refusal.forGood) putOff.push(parcel);
      }
    }
    return putOff;
  }

  private mailOf(parcel: Parcel): Mail {
    const { id, notice, userId, email, language } = parcel;
    const { title, body } = toAnnouncement(parcel, language, this.clock.timeZone);
    const texts = noticeTexts[language].mail;
    return {
      to: email,
      language,
      subject: title,
      paragraphs: [body],
      action: { label: texts.open, url: `${this.settings.publicUrl}/app${announcementLink(id)}` },
      footnote: texts.why,
      ...(notice.type === 'event' && {
        unsubscribe: { label: texts.unsubscribe, url: this.links.urlFor(userId, language) },
      }),
    };
  }
}
