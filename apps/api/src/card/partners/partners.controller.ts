import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { pageQuerySchema, pageSchema, type Page, type PageQuery } from '@spotset/core';
import {
  newPartnerSchema,
  newTillPinSchema,
  partnerChangeSchema,
  partnerSchema,
  tillAccessSchema,
  type NewPartner,
  type NewTillPin,
  type Partner,
  type PartnerChange,
  type TillAccess,
} from '@spotset/core/card';
import { CurrentActor, Roles, type Actor } from '../../platform/http/access.js';
import { Answers, IdParam } from '../../platform/http/contract.js';
import { TillAccessService } from '../till/till-access.service.js';
import { PartnersService } from './partners.service.js';

@Controller('partners')
export class PartnersController {
  constructor(
    private readonly partners: PartnersService,
    private readonly tills: TillAccessService,
  ) {}

  @Get()
  @Roles('member', 'coach', 'admin')
  @Answers(pageSchema(partnerSchema))
  list(
    @CurrentActor() actor: Actor,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Partner>> {
    return this.partners.list(actor, query);
  }

  @Post()
  @Roles('admin')
  @Answers(partnerSchema)
  add(@Body({ schema: newPartnerSchema }) partner: NewPartner): Promise<Partner> {
    return this.partners.add(partner);
  }

  @Patch(':id')
  @Roles('admin')
  @Answers(partnerSchema)
  change(
    @IdParam() id: string,
    @Body({ schema: partnerChangeSchema }) change: PartnerChange,
  ): Promise<Partner> {
    return this.partners.change(id, change);
  }

  @Delete(':id')
  @Roles('admin')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.partners.remove(id);
  }

  @Get(':id/till')
  @Roles('admin')
  @Answers(tillAccessSchema)
  till(@IdParam() id: string): Promise<TillAccess> {
    return this.tills.describe(id);
  }

  @Post(':id/pin')
  @Roles('admin')
  @Answers(newTillPinSchema)
  makePin(@IdParam() id: string): Promise<NewTillPin> {
    return this.tills.makePin(id);
  }
}
