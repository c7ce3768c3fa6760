import { z } from 'zod';
import { memberNoSchema, optionalText } from '../accounts/index.ts';
import { failsAs, idSchema, instantSchema, pageQuerySchema, textSchema } from '../index.ts';
import { referralFieldErrors } from './errors.ts';
import { rewardSchema } from './referral-rule.ts';

export const referralStatuses = ['pending', 'confirmed', 'rewarded'] as const;
export type ReferralStatus = (typeof referralStatuses)[number];

export const referralSchema = z.object({
  id: idSchema,
  /** Null, like her name, once she has deleted her account. */
  referrerId: idSchema.nullable(),
  referrerName: z.string().nullable(),
  /** Null for the referrer once the referee has deleted her account. */
  refereeName: z.string().nullable(),
  status: z.enum(referralStatuses),
  /** What was given, whatever the rules say later. */
  rewardLabel: z.string().nullable(),
  createdAt: instantSchema,
});
export type Referral = z.infer<typeof referralSchema>;

/** `GET /referrals`: a member's own with her code, or for an admin everyone's and no code. */
export const referralPageSchema = z.object({
  items: z.array(referralSchema),
  next: z.string().nullable(),
  referralCode: z.string().optional(),
  link: z.string().optional(),
});
export type ReferralPage = z.infer<typeof referralPageSchema>;

export const referralQuerySchema = pageQuerySchema.extend({
  status: z.enum(referralStatuses).optional(),
});
export type ReferralQuery = z.infer<typeof referralQuerySchema>;

/** `POST /referrals`. `memberNo` is the referee's, who needs no account. */
export const newReferralSchema = z
  .object({
    memberNo: memberNoSchema,
    referralCode: optionalText(textSchema(40)),
    referrerId: idSchema.optional(),
  })
  .refine(
    ({ referralCode, referrerId }) => !referralCode !== !referrerId,
    failsAs(referralFieldErrors.referrer_required, { path: ['referralCode'] }),
  );
export type NewReferral = z.infer<typeof newReferralSchema>;

/** `PATCH /referrals/:id`. The label counts only with `rewarded`. */
export const referralChangeSchema = rewardSchema
  .partial()
  .extend({ status: z.enum(referralStatuses) });
export type ReferralChange = z.infer<typeof referralChangeSchema>;

export function statusAfter(status: ReferralStatus): ReferralStatus | undefined {
  return referralStatuses[referralStatuses.indexOf(status) + 1];
}

/** Removing a rewarded one would let the same membership earn a second reward. */
export function mayRemoveReferral(status: ReferralStatus): boolean {
  return status !== 'rewarded';
}
