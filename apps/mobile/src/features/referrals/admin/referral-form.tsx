import { fullName, type MemberSummary } from '@spotset/core/accounts';
import { newReferralSchema } from '@spotset/core/referrals';
import type { ReactElement } from 'react';
import { FormFrame, type Option } from '../../../ui';
import { searchMembers } from '../../members/membership-calls';
import { useT } from '../locales';
import { enterReferral } from '../referral-calls';

function asOptions(members: MemberSummary[], key: 'memberNo' | 'userId'): Option<string>[] {
  return members.flatMap((member) => {
    const value = member[key];
    return value ? { value, label: fullName(member), detail: member.memberNo } : [];
  });
}

async function findReferees(typed: string): Promise<Option<string>[]> {
  return asOptions(await searchMembers(typed), 'memberNo');
}

async function findReferrers(typed: string): Promise<Option<string>[]> {
  return asOptions(await searchMembers(typed, 'claimed'), 'userId');
}

export function ReferralForm(): ReactElement {
  const t = useT();
  return (
    <FormFrame
      title={t('admin.enter')}
      schema={newReferralSchema}
      defaults={{}}
      onSubmit={enterReferral}
      fields={[
        {
          type: 'picker',
          name: 'memberNo',
          label: t('admin.referee'),
          hint: t('admin.refereeHint'),
          search: findReferees,
        },
        { type: 'section', title: t('admin.referrer') },
        { type: 'text', kind: 'reference', name: 'referralCode', label: t('admin.code') },
        {
          type: 'picker',
          name: 'referrerId',
          label: t('admin.orMember'),
          search: findReferrers,
          optional: true,
        },
      ]}
    />
  );
}
