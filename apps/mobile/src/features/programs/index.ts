import { programTopics } from '@spotset/core/programs';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { ManageProgramsScreen } from './admin/manage-programs-screen';
import { ProgramFormScreen } from './admin/program-form';
import { ENROLMENT_KEY } from './enrolment-calls';
import { KeepPrograms, ManageProgramsRow } from './entries';
import { t } from './locales';
import { MemberProgramSection } from './member-program';
import { NextSessionCard } from './next-session-card';
import { ProgramScreen } from './program-screen';
import { ProgramsPane } from './programs-pane';

declare module '../../shell/routes' {
  interface Screens {
    Program: { id: string };
    ManagePrograms: undefined;
    ProgramForm: { id?: string } | undefined;
  }
}

export const programs: Feature = {
  screens: {
    Program: { component: ProgramScreen, link: 'programs/:id' },
    ManagePrograms: { component: ManageProgramsScreen, link: 'manage/programs', roles: ['admin'] },
    ProgramForm: { component: ProgramFormScreen, link: 'manage/programs/edit', roles: ['admin'] },
  },
  slots: {
    homeCards: [{ component: NextSessionCard, order: 30 }],
    trainTabs: [
      { key: 'programs', label: () => t('programs'), component: ProgramsPane, order: 10 },
    ],
    manageTraining: [{ component: ManageProgramsRow, order: 40 }],
    memberExtras: [{ component: MemberProgramSection, order: 30 }],
  },
  live: {
    [programTopics.changed]: () => refresh(['programs']),
    [programTopics.enrolment]: () => refresh([ENROLMENT_KEY]),
  },
  mounted: [KeepPrograms],
};
