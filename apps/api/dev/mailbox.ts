import type { AddressInfo } from 'node:net';
import { simpleParser, type HeaderLines } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  headers: HeaderLines;
  /** The first six-digit code and the first link in the text. */
  code?: string;
  link?: string;
}

interface SmtpRefusal {
  at: 'RCPT TO' | 'DATA';
  responseCode: number;
  message: string;
}

export interface Mailbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: ReceivedMail[];
  /** How it treats new connections. */
  behaviour: 'accept' | 'refuse' | 'hang';
  /** How it refuses the mail of single addresses. */
  refusals: Map<string, SmtpRefusal>;
  /** Turns away the connections that it has left hanging. */
  hangUp(): void;
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function openMailbox(): Promise<Mailbox> {
  const hanging: (() => void)[] = [];

  function refusalOf(address: string, at: SmtpRefusal['at']): Error | undefined {
    const refusal = mailbox.refusals.get(address);
    return refusal?.at === at ? Object.assign(new Error(), refusal) : undefined;
  }

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, done) {
      const refuse = (): void =>
        done(Object.assign(new Error('Try again later'), { responseCode: 421 }));
      if (mailbox.behaviour === 'accept') done();
      if (mailbox.behaviour === 'refuse') refuse();
      if (mailbox.behaviour === 'hang') hanging.push(refuse);
    },
    onRcptTo: ({ address }, _session, done) => done(refusalOf(address, 'RCPT TO')),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '', html, headerLines }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join();
        const refusal = refusalOf(to, 'DATA');
        if (refusal) return done(refusal);
        mailbox.mails.push({
          to,
          subject,
          text,
          html: html || '',
          headers: headerLines,
          code: /^\d{6}$/m.exec(text)?.[0],
          link: /https?:\/\/\S+/.exec(text)?.[0],
        });
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which is no fault of the mailbox.
  server.on('error', () => undefined);
  await new Promise<void>((listening) => server.listen(0, '127.0.0.1', listening));
  const mailbox: Mailbox = {
    smtpUrl: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails: [],
    behaviour: 'accept',
    refusals: new Map(),
    hangUp: () => hanging.splice(0).forEach((refuse) => refuse()),
    close: () => new Promise((closed) => server.close(closed)),
  };
  return mailbox;
}
