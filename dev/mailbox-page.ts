import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Mailbox } from '../apps/api/dev/mailbox.js';
import { html } from '../apps/api/src/platform/http/html.js';

const SHOWN = 50;

function page({ mails }: Mailbox): string {
  const newest = mails.slice(-SHOWN).reverse();
  return html`<!doctype html>
    <html lang="en">
      <title>Spotset mailbox</title>
      <meta name="viewport" content="width=device-width" />
      <body
        style="max-width:640px;margin:auto;padding:24px;background:#161616;color:#fff;font:15px/22px system-ui"
      >
        <h1>Mailbox</h1>
        <p>${mails.length > 0 ? 'Newest first.' : 'No mail yet.'} Reload to see new mail.</p>
        ${newest.map(
          (mail, index) =>
            html`<details ${index === 0 && 'open'}>
              <summary style="padding:12px 0;cursor:pointer">
                <b>${mail.subject}</b> · ${mail.to}
              </summary>
              <iframe
                title="${mail.subject}"
                style="width:100%;height:480px;border:0"
                srcdoc="${`<base target="_blank">${mail.html}`}"
              ></iframe>
            </details>`,
        )}
      </body>
    </html>`.markup;
}

export async function serveMailboxPage(mailbox: Mailbox, port: number): Promise<void> {
  const server = createServer((_request, response) =>
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(page(mailbox)),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
}
