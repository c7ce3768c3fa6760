import { trainingTopics } from '@spotset/core/training';
import type { Feature } from '../../shell';
import { refreshClubSessions } from './club-session-calls';
import { ExerciseActions, MachineExerciseAction } from './exercise/exercise-actions';
import { ExerciseProgress } from './exercise/exercise-progress';
import { EntryFormScreen } from './history/entry-form-screen';
import { EntryScreen } from './history/entry-screen';
import { HistoryPane } from './history/history-pane';
import { IWent } from './history/i-went';
import { RecordsScreen } from './history/records-screen';
import { SummaryScreen } from './history/summary-screen';
import { StartWorkoutCard } from './home-card';
import { KeepTrainingReady } from './keep-training-ready';
import { t } from './locales';
import { WorkoutAlarm } from './player/workout-alarm';
import { WorkoutScreen } from './player/workout-screen';
import { WorkoutStrip } from './player/workout-strip';
import { runningWorkout } from './running-workout';
import {
  ClubSessionScreen,
  ClubSessionsRow,
  ClubSessionsScreen,
} from './sessions/club-sessions-screen';
import { OwnSessionScreen } from './sessions/own-session-screen';
import { SessionScreen } from './sessions/session-screen';
import { SessionsPane } from './sessions/sessions-pane';
import { SettingsRow } from './settings-sheet';
import { StartScreen } from './start-screen';

declare module '../../shell/routes' {
  interface Screens {
    StartWorkout: undefined;
    Workout: undefined;
    WorkoutSummary: { id: string };
    /** With an enrolment and a place in its program, starting it counts towards that program. */
    WorkoutSession: { id: string; enrolmentId?: string; index?: string };
    SessionBuilder: { id?: string; copyOf?: string } | undefined;
    HistoryEntry: { id: string };
    HistoryForm: { id?: string } | undefined;
    PersonalRecords: undefined;
    ClubSessions: undefined;
    ClubSessionForm: { id?: string } | undefined;
  }
}

export const training: Feature = {
  screens: {
    StartWorkout: { component: StartScreen, link: 'workout/start' },
    Workout: { component: WorkoutScreen, link: 'workout' },
    WorkoutSummary: { component: SummaryScreen, link: 'history/:id/summary' },
    WorkoutSession: { component: SessionScreen, link: 'workout-sessions/:id' },
    SessionBuilder: { component: OwnSessionScreen, link: 'session-builder' },
    HistoryEntry: { component: EntryScreen, link: 'history/:id' },
    HistoryForm: { component: EntryFormScreen, link: 'history-entry' },
    PersonalRecords: { component: RecordsScreen, link: 'records' },
    ClubSessions: { component: ClubSessionsScreen, link: 'manage/club-sessions', roles: ['admin'] },
    ClubSessionForm: {
      component: ClubSessionScreen,
      link: 'manage/club-session',
      roles: ['admin'],
    },
  },
  slots: {
    homeCards: [{ component: StartWorkoutCard, order: 40 }],
    aboveTabBar: [{ component: WorkoutStrip, order: 10 }],
    trainTabs: [
      { key: 'sessions', label: () => t('sessions.tab'), component: SessionsPane, order: 20 },
    ],
    progressTabs: [
      { key: 'history', label: () => t('history.tab'), component: HistoryPane, order: 10 },
    ],
    manageTraining: [{ component: ClubSessionsRow, order: 30 }],
    profileRows: [{ component: SettingsRow, order: 20, roles: ['member', 'coach'] }],
    classExtras: [{ component: IWent, order: 10, roles: ['member'] }],
    exerciseExtras: [{ component: ExerciseProgress, order: 10 }],
    exerciseActions: [{ component: ExerciseActions, order: 10 }],
    machineExerciseAction: [{ component: MachineExerciseAction, order: 10 }],
  },
  live: { [trainingTopics.clubSessions]: refreshClubSessions },
  mounted: [KeepTrainingReady, WorkoutAlarm],
  signOut: { warning: () => runningWorkout.get() && t('start.staysRunning') },
};
