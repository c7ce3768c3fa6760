import type { Language } from '@spotset/core';
import { html, type Html } from '../../platform/http/html.js';
import { pageFrame } from '../../platform/http/page-frame.js';
import type { TillPartner } from './till-access.service.js';
import type { TillTexts } from './till.texts.js';

/** Who is looking at a page, where and when. */
export interface TillVisit {
  language: Language;
  /** The language with the browser's own region, for dates and times. */
  locale: string;
  texts: TillTexts;
  clubName: string;
  timeZone: string;
  now: Date;
  /** Whom this browser is signed in as. */
  partner: TillPartner | undefined;
}

const marks = { tick: 'm7.5 12.5 3 3 6-7', cross: 'm8.5 8.5 7 7m0-7-7 7' };

export function mark(shape: keyof typeof marks): Html {
  return html`<svg viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="10" />
    <path d="${marks[shape]}" />
  </svg>`;
}

export function tillPage({ language, clubName }: TillVisit, content: Html): string {
  return pageFrame(language, clubName, content);
}
