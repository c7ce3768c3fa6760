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
import { t, texts } from './locales';
import { metricRecords, METRICS_KEY } from './metric-entries';

declare module '../../shell/routes' {
  interface Screens {
    MetricForm: { id?: string; userId?: string } | undefined;
    CoachedMember: { userId: string };
  }
}

export const assessment: Feature = {
  texts,
  recordTypes: [metricRecords],
  tabs: { MyMembers: { getComponent: () => MyMembersScreen } },
  screens: {
    MetricForm: { getComponent: () => MetricFormScreen, link: 'assessment/entry' },
    CoachedMember: {
      getComponent: () => CoachedMemberScreen,
      link: 'coaching/:userId',
      roles: ['coach', 'admin'],
    },
  },
  slots: {
    progressTabs: [
      { key: 'assessment', label: () => t('title'), getComponent: () => AssessmentPane, order: 20 },
    ],
    memberExtras: [{ getComponent: () => AssessmentRow, order: 10 }],
  },
  live: {
    [assessmentTopics.changed]: ({ userId }: MetricNews) => refresh([METRICS_KEY, userId]),
    [accountTopics.memberships]: refreshCoachedMembers,
  },
  mounted: [ForgetFormerMembers],
};
