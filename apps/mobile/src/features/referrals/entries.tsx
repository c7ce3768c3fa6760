import type { ReactElement } from 'react';
import { navigate } from '../../shell';
import { LinkCard, Row, Text } from '../../ui';
import { useT } from './locales';
import { useOwnReferrals } from './referral-calls';
import { useRules } from './rule-calls';

/** In the Club tab. */
export function ReferralSummary(): ReactElement {
  const t = useT();
  const count = useOwnReferrals().data?.items.length;
  const reward = useRules().data?.[0]?.rewardLabel;
  const invitation = reward ? t('summary.reward', { reward }) : t('summary.plain');
  return (
    <LinkCard icon="gift-outline" title={t('title')} onPress={() => navigate('Referral')}>
      <Text color="secondary">{count ? t('summary.made', { count }) : invitation}</Text>
    </LinkCard>
  );
}

export function ManageReferralRows(): ReactElement {
  const t = useT();
  return (
    <>
      <Row
        icon="gift-outline"
        title={t('admin.title')}
        onPress={() => navigate('ManageReferrals')}
      />
      <Row
        icon="ribbon-outline"
        title={t('rules.title')}
        onPress={() => navigate('ReferralRules')}
      />
    </>
  );
}
