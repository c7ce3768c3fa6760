import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { ListFrame } from '../../../ui';
import { useT } from '../locales';
import { useRules } from '../rule-calls';
import { RuleForm } from './rule-form';

export function RulesScreen(): ReactElement {
  const t = useT();
  const query = useRules();
  return (
    <ListFrame
      title={t('rules.title')}
      query={query}
      items={query.data}
      row={({ rewardLabel, text }) => ({
        icon: 'gift-outline',
        title: rewardLabel,
        subtitle: text,
      })}
      empty={{
        icon: 'ribbon-outline',
        title: t('rules.emptyTitle'),
        message: t('rules.emptyMessage'),
      }}
      onOpen={({ id }) => navigate('ReferralRuleForm', { id })}
      detail={(rule) => <RuleForm rule={rule} />}
      add={{
        label: t('rules.add'),
        onPress: () => navigate('ReferralRuleForm'),
        detail: <RuleForm />,
      }}
    />
  );
}
