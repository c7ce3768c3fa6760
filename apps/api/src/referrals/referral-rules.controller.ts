import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { pageQuerySchema, pageSchema, type Page, type PageQuery } from '@spotset/core';
import {
  referralRuleInputSchema,
  referralRuleSchema,
  type ReferralRule,
  type ReferralRuleInput,
} from '@spotset/core/referrals';
import { Roles } from '../platform/http/access.js';
import { Answers, IdParam } from '../platform/http/contract.js';
import { ReferralRulesService } from './referral-rules.service.js';

@Controller('referral-rules')
export class ReferralRulesController {
  constructor(private readonly rules: ReferralRulesService) {}

  @Get()
  @Roles('member', 'admin')
  @Answers(pageSchema(referralRuleSchema))
  list(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<ReferralRule>> {
    return this.rules.list(query);
  }

  @Post()
  @Roles('admin')
  @Answers(referralRuleSchema)
  add(@Body({ schema: referralRuleInputSchema }) rule: ReferralRuleInput): Promise<ReferralRule> {
    return this.rules.add(rule);
  }

  @Patch(':id')
  @Roles('admin')
  @Answers(referralRuleSchema)
  change(
    @IdParam() id: string,
    @Body({ schema: referralRuleInputSchema.partial() }) change: Partial<ReferralRuleInput>,
  ): Promise<ReferralRule> {
    return this.rules.change(id, change);
  }

  @Delete(':id')
  @Roles('admin')
  @HttpCode(204)
  remove(@IdParam() id: string): Promise<void> {
    return this.rules.remove(id);
  }
}
