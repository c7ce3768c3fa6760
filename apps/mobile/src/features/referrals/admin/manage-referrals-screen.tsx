import { referralStatuses, type Referral, type ReferralStatus } from '@spotset/core/referrals';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import { Avatar, ListFrame, Tabs, type RowProps } from '../../../ui';
import { useT } from '../locales';
import { useClubReferrals } from '../referral-calls';
import { ReferralSheet } from './referral-sheet';

export function ManageReferralsScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const [status, setStatus] = useState<ReferralStatus>('pending');
  const [opened, setOpened] = useState<Referral | null>(null);
  const query = useClubReferrals(status);

  const row = ({ refereeName, referrerName, rewardLabel }: Referral): RowProps => ({
    title: refereeName ?? t('formerMember'),
    subtitle: t('admin.by', { name: referrerName ?? t('formerMember') }),
    leading: <Avatar name={refereeName ?? ''} />,
    badge: rewardLabel ? { label: rewardLabel, tone: 'good' } : null,
  });
  const enter = (): void => {
    setStatus('pending');
    navigate('NewReferral');
  };

  return (
    <>
      <ListFrame
        title={t('admin.title')}
        query={query}
        items={query.data}
        row={row}
        sectionOf={({ createdAt }) => format.date(createdAt, 'month')}
        filters={
          <Tabs
            value={status}
            onChange={setStatus}
            options={referralStatuses.map((value) => ({ value, label: t(`status.${value}`) }))}
          />
        }
        empty={{
          icon: 'gift-outline',
          title: t(`admin.empty.${status}`),
          message: t('admin.emptyMessage'),
        }}
        onOpen={setOpened}
        add={{ label: t('admin.enter'), onPress: enter }}
      />
      {opened && <ReferralSheet referral={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
