import { Body, Controller, Get, Param, Post, Query, Req, Res } from '@nestjs/common';
import { ApiProduces } from '@nestjs/swagger';
import { idSchema } from '@spotset/core';
import { CARD_PAGE_PATH } from '@spotset/core/card';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { Public } from '../../platform/http/access.js';
import { cardPage } from './card.page.js';
import { TillVisits } from './till-visits.service.js';
import { TillService, type RedeemRequest } from './till.service.js';

const querySchema = z.object({ redeemed: idSchema.optional().catch(undefined) });
const redeemSchema = z.object({ id: idSchema, offerId: idSchema });

/** The page that a member's QR code leads to. */
@Controller(`${CARD_PAGE_PATH}/:cardToken`)
@Public()
@ApiProduces('text/html')
export class CardPageController {
  constructor(
    private readonly visits: TillVisits,
    private readonly till: TillService,
  ) {}

  @Get()
  async show(
    @Param('cardToken') cardToken: string,
    @Query({ schema: querySchema }) { redeemed }: { redeemed?: string },
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const visit = await this.visits.begin(request, response);
    const check = await this.till.check(cardToken, visit.partner, redeemed);
    response.status(check.verdict === 'unknown' ? 404 : 200).send(cardPage(visit, check));
  }

  @Post()
  async redeem(
    @Param('cardToken') cardToken: string,
    @Body({ schema: redeemSchema }) form: RedeemRequest,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const visit = await this.visits.begin(request, response);
    const { partner } = visit;
    if (partner && (await this.till.redeem(cardToken, partner, form))) {
      return response.redirect(303, `${request.path}?redeemed=${form.id}`);
    }
    const check = await this.till.check(cardToken, partner);
    response.status(partner ? 409 : 403).send(cardPage(visit, check, { refused: true }));
  }
}
