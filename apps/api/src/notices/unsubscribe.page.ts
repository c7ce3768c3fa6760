import type { Language } from '@spotset/core';
import { html } from '../platform/http/html.js';
import { pageFrame } from '../platform/http/page-frame.js';
import { noticeTexts } from './wording/notices.texts.js';

export type UnsubscribeStep = 'question' | 'done' | 'broken';

export function unsubscribePage(
  step: UnsubscribeStep,
  language: Language,
  clubName: string,
): string {
  const texts = noticeTexts[language].unsubscribe;
  const form = html`<form method="post"><button>${texts.button}</button></form>`;
  const content = html`<h1>${texts.title}</h1>
    <p>${texts[step]}</p>
    ${step === 'question' && form}`;
  return pageFrame(language, clubName, content);
}
