import { referralFieldErrors } from '@spotset/core/referrals';
import type { EntityManager } from 'typeorm';
import { statement } from '../platform/database/statement.js';
import { found, Refusal } from '../platform/errors/refusal.js';

export interface ReferralPair {
  referrerId: string;
  /** The referee's. */
  membershipId: string;
}

const relate = statement<{ isSelf: boolean; isMutual: boolean }>(`
  SELECT u."membershipId" = $2 AS "isSelf",
    EXISTS (SELECT FROM referrals r JOIN users other ON other.id = r."referrerId"
            WHERE r."membershipId" = u."membershipId" AND other."membershipId" = $2) AS "isMutual"
  FROM users u WHERE u.id = $1 AND u."membershipId" IS NOT NULL`);

/** Refuses, on the field that named her, a referrer who cannot have brought this member. */
export async function checkReferrer(
  manager: EntityManager,
  { referrerId, membershipId }: ReferralPair,
  field: 'referralCode' | 'referrerId',
): Promise<void> {
  const { isSelf, isMutual } = found((await relate(manager, referrerId, membershipId))[0]);
  if (isSelf) throw Refusal.onField(field, referralFieldErrors.referral_of_self);
  if (isMutual) throw Refusal.onField(field, referralFieldErrors.referral_mutual);
}
