import { Injectable } from '@nestjs/common';
import { DAY, pickLanguage } from '@spotset/core';
import type { NextFunction, Request, Response } from 'express';
import { Clock } from '../../platform/clock.js';
import { Letterhead } from '../../platform/mail/letterhead.js';
import { Settings } from '../../platform/settings.js';
import { TillAccessService } from './till-access.service.js';
import type { TillVisit } from './till-layout.js';
import { tillTexts } from './till.texts.js';

const COOKIE = 'spotset_till';
const COOKIE_VALUE = new RegExp(`(?:^|; *)${COOKIE}=(\\w+)`);
/** The longest that browsers allow. Each visit starts it anew. */
const COOKIE_LIFE = 400 * DAY;

export function keepPrivate(_request: Request, response: Response, next: NextFunction): void {
  response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow' });
  next();
}

export function browserSecret(request: Request): string | undefined {
  return COOKIE_VALUE.exec(request.headers.cookie ?? '')?.[1];
}

/** Reads who is at a till's page from the request, and keeps her browser signed in. */
@Injectable()
export class TillVisits {
  constructor(
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly letterhead: Letterhead,
    private readonly access: TillAccessService,
  ) {}

  async begin(request: Request, response: Response): Promise<TillVisit> {
    const secret = browserSecret(request);
    const [clubName, partner] = await Promise.all([
      this.letterhead.clubName(),
      this.access.partnerOfBrowser(secret),
    ]);
    if (secret && partner) this.remember(response, secret);

    const wanted = request.acceptsLanguages();
    const language = pickLanguage(wanted);
    const locale =
      wanted.find((tag) => /^(\w\w)-[A-Z]{2}$/.exec(tag)?.[1] === language) ?? language;
    const { timeZone } = this.clock;
    return {
      language,
      locale,
      texts: tillTexts[language],
      clubName,
      timeZone,
      now: this.clock.now(),
      partner,
    };
  }

  /** `Lax` sends it with a link that the camera opens, and with no other site's form. */
  remember(response: Response, secret: string): void {
    const secure = this.settings.publicUrl.startsWith('https:');
    response.cookie(COOKIE, secret, {
      httpOnly: true,
      sameSite: 'lax',
      secure,
      maxAge: COOKIE_LIFE,
    });
  }
}
