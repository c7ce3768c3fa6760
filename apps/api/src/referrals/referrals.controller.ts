import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import {
  newReferralSchema,
  referralChangeSchema,
  referralPageSchema,
  referralQuerySchema,
  referralSchema,
  type NewReferral,
  type Referral,
  type ReferralChange,
  type ReferralPage,
  type ReferralQuery,
} from '@spotset/core/referrals';
import { CurrentActor, Roles, type Actor } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { ReferralsService } from './referrals.service.js';

@Controller('referrals')
export class ReferralsController {
  constructor(private readonly referrals: ReferralsService) {}

  @Get()
  @Roles('member', 'admin')
  @Answers(referralPageSchema)
  list(
    @CurrentActor() actor: Actor,
    @Query({ schema: referralQuerySchema }) query: ReferralQuery,
  ): Promise<ReferralPage> {
    return this.referrals.list(actor, query);
  }

  @Post()
  @Roles('admin')
  @Answers(referralSchema)
  enter(@Body({ schema: newReferralSchema }) referral: NewReferral): Promise<Referral> {
    return this.referrals.enter(referral);
  }

  @Patch(':id')
  @Roles('admin')
  @Answers(referralSchema)
  advance(
    @IdParam() id: string,
    @Body({ schema: referralChangeSchema }) change: ReferralChange,
  ): Promise<Referral> {
    return this.referrals.advance(id, change);
  }

  @Delete(':id')
  @Roles('admin')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.referrals.remove(id);
  }
}
