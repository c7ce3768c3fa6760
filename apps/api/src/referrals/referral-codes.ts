import {
  REFERRAL_CODE_ALPHABET,
  REFERRAL_CODE_LENGTH,
  referralCodeKey,
  referralFieldErrors,
} from '@spotset/core/referrals';
import type { EntityManager } from 'typeorm';
import { randomText } from '../platform/random-text.js';
import { statement } from '../platform/database/statement.js';
import { Refusal } from '../platform/errors/refusal.js';
import { ReferralCodeEntity } from './referral-code.entity.js';

const offerCode = statement(
  'INSERT INTO referral_codes ("userId", code) VALUES ($1, $2) ON CONFLICT DO NOTHING',
);

/** Her code, which is made the first time that she asks for it. */
export async function codeOf(manager: EntityManager, userId: string): Promise<string> {
  const own = await manager.findOneBy(ReferralCodeEntity, { userId });
  if (own) return own.code;
  await offerCode(manager, userId, randomText(REFERRAL_CODE_ALPHABET, REFERRAL_CODE_LENGTH));
  return codeOf(manager, userId);
}

/** The id of the member whose code someone typed, or a 422 on that field. */
export async function ownerOfCode(manager: EntityManager, typed: string): Promise<string> {
  const known = await manager.findOneBy(ReferralCodeEntity, { code: referralCodeKey(typed) });
  if (!known) throw Refusal.onField('referralCode', referralFieldErrors.referral_code_unknown);
  return known.userId;
}
