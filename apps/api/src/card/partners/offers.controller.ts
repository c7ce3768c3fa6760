import { Body, Controller, Delete, HttpCode, Post, Put } from '@nestjs/common';
import { offerInputSchema, partnerSchema, type OfferInput, type Partner } from '@spotset/core/card';
import { Roles } from '../../platform/http/access.js';
import { Answers, IdParam } from '../../platform/http/contract.js';
import { OffersService } from './offers.service.js';

@Controller()
@Roles('admin')
export class OffersController {
  constructor(private readonly offers: OffersService) {}

  @Post('partners/:id/offers')
  @Answers(partnerSchema)
  add(
    @IdParam() partnerId: string,
    @Body({ schema: offerInputSchema }) offer: OfferInput,
  ): Promise<Partner> {
    return this.offers.add(partnerId, offer);
  }

  @Put('offers/:id')
  @Answers(partnerSchema)
  replace(
    @IdParam() id: string,
    @Body({ schema: offerInputSchema }) offer: OfferInput,
  ): Promise<Partner> {
    return this.offers.replace(id, offer);
  }

  @Delete('offers/:id')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.offers.remove(id);
  }
}
