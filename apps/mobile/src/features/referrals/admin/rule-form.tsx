import { referralRuleInputSchema, type ReferralRule } from '@spotset/core/referrals';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormFrame, RecordScreen } from '../../../ui';
import { useT } from '../locales';
import { removeRule, saveRule, useRules } from '../rule-calls';

export function RuleForm({ rule }: { rule?: ReferralRule }): ReactElement {
  const t = useT();
  return (
    <FormFrame
      title={rule ? t('rules.edit') : t('rules.add')}
      schema={referralRuleInputSchema}
      defaults={rule ?? {}}
      onSubmit={(values) => saveRule(rule?.id, values)}
      remove={
        rule && {
          label: t('rules.delete'),
          question: { title: t('rules.deleteTitle'), message: t('rules.deleteMessage') },
          run: () => removeRule(rule.id),
        }
      }
      fields={[
        { type: 'text', name: 'rewardLabel', label: t('reward'), hint: t('rules.rewardHint') },
        {
          type: 'text',
          name: 'text',
          label: t('rules.text'),
          hint: t('rules.textHint'),
          multiline: true,
        },
      ]}
    />
  );
}

export function RuleFormScreen({ route }: ScreenProps<'ReferralRuleForm'>): ReactElement {
  const t = useT();
  return (
    <RecordScreen title={t('rules.edit')} query={useRules()} id={route.params?.id}>
      {(rule) => <RuleForm rule={rule} />}
    </RecordScreen>
  );
}
