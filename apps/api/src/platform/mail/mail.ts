import type { Language } from '@spotset/core';
import { html, type Html } from '../http/html.js';

export interface MailLink {
  label: string;
  url: string;
}

/** Every string is plain text. */
export interface Mail {
  to: string;
  language: Language;
  subject: string;
  paragraphs: string[];
  /** A code to type, shown large. */
  code?: string;
  action?: MailLink;
  footnote?: string;
  /** Also sent as the one-click header of RFC 8058, so the address must take a POST. */
  unsubscribe?: MailLink;
}

export function mailAsText(mail: Mail, clubName: string): string {
  const link = (to?: MailLink): string | undefined => to && `${to.label}: ${to.url}`;
  return [
    ...mail.paragraphs,
    mail.code,
    link(mail.action),
    mail.footnote,
    clubName,
    link(mail.unsubscribe),
  ]
    .filter(Boolean)
    .join('\n\n');
}

const styles = {
  body: 'margin:0;background:#000',
  // Webmail drops the body's own style.
  ground: 'background:#000;color:#fff;font:16px/24px system-ui,sans-serif;word-break:break-word',
  sheet: 'max-width:480px;margin:0 auto;padding:32px 5%',
  club: 'color:#9394FF;font-size:12px;font-weight:700;letter-spacing:1px;text-transform:uppercase',
  title: 'font-size:24px;line-height:30px',
  paragraph: 'color:#B8B8B8;white-space:pre-line',
  code: 'font-size:32px;line-height:40px;font-weight:800;letter-spacing:6px',
  button:
    'display:inline-block;padding:16px 24px;border-radius:12px;background:#fff;color:#000;font-weight:600;text-align:center;text-decoration:none',
  small: 'color:#949494;font-size:13px;line-height:20px',
};

export function mailAsHtml(mail: Mail, clubName: string): string {
  const line = (style: string, text?: string): Html | undefined =>
    text ? html`<p style="${style}">${text}</p>` : undefined;
  const link = (style: string, to?: MailLink): Html | undefined =>
    to && html`<p><a style="${style}" href="${to.url}">${to.label}</a></p>`;
  return html`<!doctype html>
    <html lang="${mail.language}">
      <head>
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="dark" />
        <title>${mail.subject}</title>
      </head>
      <body style="${styles.body}">
        <div style="${styles.ground}">
          <div style="${styles.sheet}">
            ${line(styles.club, clubName)}
            <h1 style="${styles.title}">${mail.subject}</h1>
            ${[
              mail.paragraphs.map((text) => line(styles.paragraph, text)),
              line(styles.code, mail.code),
              link(styles.button, mail.action),
              line(styles.small, mail.footnote),
              link(styles.small, mail.unsubscribe),
            ]}
          </div>
        </div>
      </body>
    </html>`.markup;
}
