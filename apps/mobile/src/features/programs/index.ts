import { programTopics } from '@spotset/core/programs';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { ManageProgramsScreen } from './admin/manage-programs-screen';
import { ProgramFormScreen } from './admin/program-form';
import { ENROLMENT_KEY } from './enrolment-calls';
import { KeepPrograms, ManageProgramsRow } from './entries';
import { t, texts } from './locales';
import { MemberProgramSection } from './member-program';
import { NextSessionCard } from './next-session-card';
import { ProgramComplete } from './program-complete';
import { ProgramScreen } from './program-screen';
import { ProgramsPane } from './programs-pane';
import { readOwnProgress } from './use-progress';

declare module '../../shell/routes' {
  interface Screens {
    Program: { id: string };
    ManagePrograms: undefined;
    ProgramForm: { id?: string } | undefined;
  }
}

export const programs: Feature = {
  texts,
  screens: {
    Program: { getComponent: () => ProgramScreen, link: 'programs/:id' },
    ManagePrograms: {
      getComponent: () => ManageProgramsScreen,
      link: 'manage/programs',
      roles: ['admin'],
    },
    ProgramForm: {
      getComponent: () => ProgramFormScreen,
      link: 'manage/programs/edit',
      roles: ['admin'],
    },
  },
  slots: {
    homeCards: [{ getComponent: () => NextSessionCard, order: 30 }],
    trainTabs: [
      { key: 'programs', label: () => t('programs'), getComponent: () => ProgramsPane, order: 10 },
    ],
    summaryNews: [{ getComponent: () => ProgramComplete, order: 10 }],
    manageTraining: [{ getComponent: () => ManageProgramsRow, order: 40 }],
    memberExtras: [{ getComponent: () => MemberProgramSection, order: 30 }],
  },
  live: {
    [programTopics.changed]: () => refresh(['programs']),
    [programTopics.enrolment]: () => refresh([ENROLMENT_KEY]),
  },
  readForHome: (userId) => readOwnProgress(userId),
  mounted: [KeepPrograms],
};
