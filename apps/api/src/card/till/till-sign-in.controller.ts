import { Body, Controller, Get, Param, Post, Req, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { Public } from '../../platform/http/access.js';
import { pinPage, tillHomePage, unknownLinkPage } from './sign-in.page.js';
import { TILL_PATH, TillAccessService } from './till-access.service.js';
import { browserSecret, TillVisits } from './till-visits.service.js';

const pinSchema = z.object({
  pin: z
    .string()
    .max(100)
    .overwrite((typed) => typed.replace(/[\s-]/g, '')),
});

/** The pages on which a partner signs a browser in and out. */
@Controller(TILL_PATH)
@Public()
@ApiProduces('text/html')
export class TillSignInController {
  constructor(
    private readonly visits: TillVisits,
    private readonly access: TillAccessService,
  ) {}

  @Get()
  async home(@Req() request: Request, @Res() response: Response): Promise<void> {
    response.send(tillHomePage(await this.visits.begin(request, response)));
  }

  @Post('sign-out')
  async signOut(@Req() request: Request, @Res() response: Response): Promise<void> {
    await this.access.signOut(browserSecret(request));
    response.redirect(303, TILL_PATH);
  }

  @Get(':key')
  async askForPin(
    @Param('key') key: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const visit = await this.visits.begin(request, response);
    const partner = await this.access.partnerOfLink(key);
    if (!partner) response.status(404).send(unknownLinkPage(visit));
    else
      response.send(
        partner.id === visit.partner?.id ? tillHomePage(visit) : pinPage(visit, partner),
      );
  }

  @Post(':key')
  async signIn(
    @Param('key') key: string,
    @Body({ schema: pinSchema }) { pin }: { pin: string },
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const visit = await this.visits.begin(request, response);
    const partner = await this.access.partnerOfLink(key);
    if (!partner) return void response.status(404).send(unknownLinkPage(visit));

    const outcome = await this.access.signIn(partner.id, pin);
    if ('refused' in outcome) {
      response.status(outcome.refused === 'paused' ? 429 : 403);
      return void response.send(pinPage(visit, partner, outcome));
    }
    await this.access.signOut(browserSecret(request));
    this.visits.remember(response, outcome.secret);
    response.redirect(303, TILL_PATH);
  }
}
