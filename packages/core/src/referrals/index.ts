export { referralErrors, referralFieldErrors } from './errors.ts';
export {
  REFERRAL_CODE_ALPHABET,
  REFERRAL_CODE_LENGTH,
  referralCodeKey,
  referralLink,
} from './referral-code.ts';
export {
  referralRuleInputSchema,
  referralRuleSchema,
  rewardSchema,
  type ReferralRule,
  type ReferralRuleInput,
} from './referral-rule.ts';
export {
  mayRemoveReferral,
  newReferralSchema,
  referralChangeSchema,
  referralPageSchema,
  referralQuerySchema,
  referralSchema,
  referralStatuses,
  statusAfter,
  type NewReferral,
  type Referral,
  type ReferralChange,
  type ReferralPage,
  type ReferralQuery,
  type ReferralStatus,
} from './referral.ts';
export { referralTopics } from './topics.ts';
