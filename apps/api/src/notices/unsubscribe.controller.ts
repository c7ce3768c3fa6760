import { Controller, Get, Param, Post, Query, Res } from '@nestjs/common';
import { languageSchema, type Language } from '@spotset/core';
import type { Response } from 'express';
import { z } from 'zod';
import { Public } from '../platform/http/access.js';
import { Letterhead } from '../platform/mail/letterhead.js';
import { NoticeSettingsService } from './notice-settings.service.js';
import { UnsubscribeLinks } from './unsubscribe-links.service.js';
import { unsubscribePage, type UnsubscribeStep } from './unsubscribe.page.js';

const querySchema = z.object({ lang: languageSchema.catch('en') });
type PageQuery = z.infer<typeof querySchema>;

@Controller('unsubscribe/:token')
@Public()
export class UnsubscribeController {
  constructor(
    private readonly links: UnsubscribeLinks,
    private readonly settings: NoticeSettingsService,
    private readonly letterhead: Letterhead,
  ) {}

  /** Changes nothing, since mail scanners open every link. */
  @Get()
  ask(
    @Param('token') token: string,
    @Query({ schema: querySchema }) { lang }: PageQuery,
    @Res() response: Response,
  ): Promise<void> {
    return this.show(response, this.links.userOf(token) ? 'question' : 'broken', lang);
  }

  /** The page's button, and a mail program's one click (RFC 8058). */
  @Post()
  async unsubscribe(
    @Param('token') token: string,
    @Query({ schema: querySchema }) { lang }: PageQuery,
    @Res() response: Response,
  ): Promise<void> {
    const userId = this.links.userOf(token);
    if (userId) await this.settings.change(userId, { eventEmail: false });
    await this.show(response, userId ? 'done' : 'broken', lang);
  }

  private async show(response: Response, step: UnsubscribeStep, language: Language): Promise<void> {
    response
      .status(step === 'broken' ? 404 : 200)
      .set('Cache-Control', 'no-store')
      .send(unsubscribePage(step, language, await this.letterhead.clubName()));
  }
}
