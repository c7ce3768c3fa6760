import type { EntityManager } from 'typeorm';
import type { PersonalDataPart } from '../accounts/personal-data.service.js';
import { UserEntity } from '../accounts/user.entity.js';
import { ReferralCodeEntity } from './referral-code.entity.js';
import { ReferralEntity } from './referral.entity.js';
import { findReferrals, viewReferral } from './referrals.queries.js';

async function referralOf(manager: EntityManager, id: string): Promise<ReferralEntity | null> {
  const { membershipId } = await manager.findOneByOrFail(UserEntity, { id });
  return membershipId ? manager.findOneBy(ReferralEntity, { membershipId }) : null;
}

export const referralData: PersonalDataPart = {
  export: async (manager, userId) => ({
    referralCode: (await manager.findOneBy(ReferralCodeEntity, { userId }))?.code ?? null,
    made: (await findReferrals(manager, { referrerId: userId })).map(viewReferral),
    referredAt: (await referralOf(manager, userId))?.createdAt ?? null,
  }),
  async erase(tx, userId) {
    const referral = await referralOf(tx, userId);
    if (referral) await tx.update(ReferralEntity, referral.id, { nameHidden: true });
  },
};
