import { DAY } from '@spotset/core';
import type { ReferralStatus } from '@spotset/core/referrals';
import type { UserEntity } from '../../src/accounts/user.entity.js';
import { ReferralCodeEntity } from '../../src/referrals/referral-code.entity.js';
import { ReferralRuleEntity } from '../../src/referrals/referral-rule.entity.js';
import { ReferralEntity } from '../../src/referrals/referral.entity.js';
import type { Demo } from './demo.js';

const FREE_MONTH = 'One month free';

export async function loadReferrals({ tx, clock, people }: Demo): Promise<void> {
  const { member, expiredMember, crowd } = people;
  await tx.insert(ReferralRuleEntity, [
    { rewardLabel: FREE_MONTH, text: 'For each friend who joins for a year.' },
    {
      rewardLabel: 'A personal training session',
      text: 'For each friend who joins month by month.',
    },
  ]);
  await tx.insert(ReferralCodeEntity, { userId: member.id, code: 'DEMOMAYA' });

  const made: [referrer: UserEntity, daysAgo: number, status: ReferralStatus][] = [
    [expiredMember, 140, 'rewarded'],
    [member, 75, 'rewarded'],
    [member, 16, 'confirmed'],
    [member, 2, 'pending'],
  ];
  await tx.insert(
    ReferralEntity,
    made.map(([referrer, daysAgo, status], index) => ({
      referrerId: referrer.id,
      membershipId: crowd[index]!.membershipId!,
      status,
      rewardLabel: status === 'rewarded' ? FREE_MONTH : null,
      createdAt: new Date(clock.now().getTime() - daysAgo * DAY),
    })),
  );
}
