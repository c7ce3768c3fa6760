import { z } from 'zod';
import { idSchema, textSchema } from '../index.ts';

export const referralRuleInputSchema = z.object({
  text: textSchema(500),
  rewardLabel: textSchema(80),
});
export type ReferralRuleInput = z.infer<typeof referralRuleInputSchema>;

export const referralRuleSchema = referralRuleInputSchema.extend({ id: idSchema });
export type ReferralRule = z.infer<typeof referralRuleSchema>;

export const rewardSchema = referralRuleInputSchema.pick({ rewardLabel: true });
