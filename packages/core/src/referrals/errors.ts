import { defineErrors } from '../index.ts';

export const referralErrors = defineErrors({
  referral_out_of_turn: [409, 'A referral goes from pending to confirmed, and then to rewarded.'],
  referral_rewarded: [409, 'A referral that has been rewarded stays.'],
});

/** The codes that this subject's fields carry, under the error `invalid`. */
export const referralFieldErrors = defineErrors({
  referral_code_unknown: [422, 'No member has this referral code.'],
  referral_code_too_late: [422, 'Someone else has referred this membership. Leave the code out.'],
  referrer_required: [422, 'Give either `referralCode` or `referrerId`.'],
  referral_of_self: [422, 'Nobody can refer herself.'],
  referral_mutual: [422, 'Two members cannot refer each other.'],
  already_referred: [422, 'This membership has already been referred.'],
});
