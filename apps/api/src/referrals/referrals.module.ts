import { Module, type OnModuleInit } from '@nestjs/common';
import { PersonalData } from '../accounts/personal-data.service.js';
import { SignUpReferrals } from '../accounts/sign-up-referrals.service.js';
import { referralData } from './referral-data.js';
import { ReferralRulesController } from './referral-rules.controller.js';
import { ReferralRulesService } from './referral-rules.service.js';
import { ReferralsController } from './referrals.controller.js';
import { ReferralsService } from './referrals.service.js';
import { ReferredSignUps } from './referred-sign-ups.service.js';

@Module({
  controllers: [ReferralRulesController, ReferralsController],
  providers: [ReferralRulesService, ReferralsService, ReferredSignUps],
})
export class ReferralsModule implements OnModuleInit {
  constructor(
    private readonly signUps: SignUpReferrals,
    private readonly referred: ReferredSignUps,
    private readonly personalData: PersonalData,
  ) {}

  onModuleInit(): void {
    this.signUps.register(this.referred);
    this.personalData.register('referrals', referralData);
  }
}
