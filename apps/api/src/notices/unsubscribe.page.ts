import type { Language } from '@spotset/core';
import { html } from '../platform/http/html.js';
import { noticeTexts } from './wording/notices.texts.js';

export type UnsubscribeStep = 'question' | 'done' | 'broken';

// prettier-ignore
const style = html`<style>
body{max-width:432px;margin:auto;padding:32px 24px;background:#000;color:#b8b8b8;font:15px/22px system-ui,sans-serif}
h1{color:#fff;font-size:32px;line-height:38px;letter-spacing:-.03em}
button{width:100%;min-height:56px;margin-top:16px;border:0;border-radius:12px;background:#fff;color:#000;font:600 17px system-ui,sans-serif}
</style>`;

export function unsubscribePage(
  step: UnsubscribeStep,
  language: Language,
  clubName: string,
): string {
  const texts = noticeTexts[language].unsubscribe;
  const form = html`<form method="post"><button>${texts.button}</button></form>`;
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${texts.title}</title>
        ${style}
      </head>
      <body>
        <header>${clubName}</header>
        <main>
          <h1>${texts.title}</h1>
          <p>${texts[step]}</p>
          ${step === 'question' && form}
        </main>
      </body>
    </html>`.markup;
}
