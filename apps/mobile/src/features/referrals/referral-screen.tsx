import type { Referral } from '@spotset/core/referrals';
import type { ReactElement, ReactNode } from 'react';
import { shareText } from '../../device/share';
import { useFormat } from '../../i18n';
import {
  Badge,
  Button,
  Card,
  Empty,
  QueryScreen,
  QueryState,
  Row,
  Screen,
  Section,
  Text,
  toast,
  useAction,
} from '../../ui';
import { useT } from './locales';
import { refreshReferrals, useOwnReferrals, type OwnReferrals } from './referral-calls';
import { refreshRules, useRules } from './rule-calls';
import { statusBadge } from './status-badge';

function Rules(): ReactElement {
  const t = useT();
  return (
    <Section title={t('own.rules')} gap="none">
      <QueryState query={useRules()} skeleton="rows">
        {(rules) =>
          rules.length === 0 ? (
            <Text color="secondary">{t('own.noRules')}</Text>
          ) : (
            rules.map(({ id, rewardLabel, text }) => (
              <Row key={id} icon="gift-outline" title={rewardLabel}>
                <Text color="muted">{text}</Text>
              </Row>
            ))
          )
        }
      </QueryState>
    </Section>
  );
}

function Rewards({ referrals }: { referrals: Referral[] }): ReactNode {
  const t = useT();
  const rewarded = referrals.filter(({ status }) => status === 'rewarded');
  if (rewarded.length === 0) return null;
  return (
    <Section title={t('own.rewards')} gap="none">
      {rewarded.map(({ id, rewardLabel, refereeName }) => (
        <Row
          key={id}
          icon="trophy-outline"
          title={rewardLabel ?? t('reward')}
          subtitle={t('own.rewardFor', { name: refereeName ?? t('formerMember') })}
        />
      ))}
    </Section>
  );
}

function Referred({ referrals }: { referrals: Referral[] }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Section title={t('own.referrals')} gap="none">
      {referrals.length === 0 && (
        <Empty icon="people-outline" title={t('own.emptyTitle')} message={t('own.emptyMessage')} />
      )}
      {referrals.map(({ id, refereeName, createdAt, status }) => (
        <Row
          key={id}
          title={refereeName ?? t('formerMember')}
          subtitle={format.date(createdAt)}
          trailing={<Badge {...statusBadge(status)} />}
        />
      ))}
    </Section>
  );
}

function Overview({ referralCode, link, items }: OwnReferrals): ReactElement {
  const t = useT();
  const share = useAction(async () => {
    const outcome = await shareText(t('own.invitation', { code: referralCode, link }));
    if (outcome === 'copied') toast(t('own.copied'));
  });
  return (
    <Screen
      title={t('title')}
      onRefresh={() => Promise.all([refreshReferrals(), refreshRules()])}
      footer={<Button icon="share-outline" label={t('own.share')} onPress={share.run} />}
    >
      <Card gap="sm">
        <Text variant="label" color="muted" align="center">
          {t('own.code')}
        </Text>
        <Text variant="figure" color="accent" align="center" selectable>
          {referralCode}
        </Text>
        <Text color="secondary" align="center">
          {t('own.codeHint')}
        </Text>
      </Card>
      <Rules />
      <Referred referrals={items} />
      <Rewards referrals={items} />
    </Screen>
  );
}

export function ReferralScreen(): ReactElement {
  const t = useT();
  return (
    <QueryScreen title={t('title')} query={useOwnReferrals()} skeleton="cards">
      {(own) => <Overview {...own} />}
    </QueryScreen>
  );
}
