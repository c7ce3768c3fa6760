import { accountTopics } from '@spotset/core/accounts';
import { assessmentTopics, type MetricNews } from '@spotset/core/assessment';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { AssessmentPane } from './assessment-pane';
import { AssessmentRow } from './coach/assessment-row';
import { CoachedMemberScreen } from './coach/coached-member-screen';
import { ForgetFormerMembers } from './coach/forget-former-members';
import { refreshCoachedMembers } from './coach/member-calls';
import { MyMembersScreen } from './coach/my-members-screen';
import { MetricFormScreen } from './metric-form-screen';
import { t } from './locales';
import { METRICS_KEY } from './metric-entries';

declare module '../../shell/routes' {
  interface Screens {
    MetricForm: { id?: string; userId?: string } | undefined;
    CoachedMember: { userId: string };
  }
}

export const assessment: Feature = {
  tabs: { MyMembers: { component: MyMembersScreen } },
  screens: {
    MetricForm: { component: MetricFormScreen, link: 'assessment/entry' },
    CoachedMember: {
      component: CoachedMemberScreen,
      link: 'coaching/:userId',
      roles: ['coach', 'admin'],
    },
  },
  slots: {
    progressTabs: [
      { key: 'assessment', label: () => t('title'), component: AssessmentPane, order: 20 },
    ],
    memberExtras: [{ component: AssessmentRow, order: 10 }],
  },
  live: {
    [assessmentTopics.changed]: ({ userId }: MetricNews) => refresh([METRICS_KEY, userId]),
    [accountTopics.memberships]: refreshCoachedMembers,
  },
  mounted: [ForgetFormerMembers],
};
