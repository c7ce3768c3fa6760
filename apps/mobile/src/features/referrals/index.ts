import { referralTopics } from '@spotset/core/referrals';
import type { Feature } from '../../shell';
import { ManageReferralsScreen } from './admin/manage-referrals-screen';
import { ReferralForm } from './admin/referral-form';
import { RuleFormScreen } from './admin/rule-form';
import { RulesScreen } from './admin/rules-screen';
import { ManageReferralRows, ReferralSummary } from './entries';
import { texts } from './locales';
import { refreshReferrals } from './referral-calls';
import { ReferralScreen } from './referral-screen';
import { refreshRules } from './rule-calls';

declare module '../../shell/routes' {
  interface Screens {
    Referral: undefined;
    ManageReferrals: undefined;
    NewReferral: undefined;
    ReferralRules: undefined;
    ReferralRuleForm: { id?: string } | undefined;
  }
}

const roles = ['admin'] as const;

export const referrals: Feature = {
  texts,
  screens: {
    Referral: { getComponent: () => ReferralScreen, link: 'referral', roles: ['member'] },
    ManageReferrals: { getComponent: () => ManageReferralsScreen, link: 'manage/referrals', roles },
    NewReferral: { getComponent: () => ReferralForm, link: 'manage/referrals/new', roles },
    ReferralRules: { getComponent: () => RulesScreen, link: 'manage/referral-rules', roles },
    ReferralRuleForm: {
      getComponent: () => RuleFormScreen,
      link: 'manage/referral-rules/edit',
      roles,
    },
  },
  slots: {
    clubSections: [{ getComponent: () => ReferralSummary, order: 15, roles: ['member'] }],
    managePeople: [{ getComponent: () => ManageReferralRows, order: 40 }],
  },
  live: { [referralTopics.changed]: refreshReferrals, [referralTopics.rules]: refreshRules },
};
