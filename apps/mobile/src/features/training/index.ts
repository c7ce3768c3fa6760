import { trainingTopics, type HistoryRecord } from '@spotset/core/training';
import type { Feature } from '../../shell';
import { refreshClubSessions } from './club-session-calls';
import { exerciseDayTables } from './exercise-days';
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
import { t, texts } from './locales';
import { WorkoutAlarm } from './player/workout-alarm';
import { WorkoutScreen } from './player/workout-screen';
import { WorkoutStrip } from './player/workout-strip';
import {
  exerciseNoteRecords,
  historyRecords,
  preferenceRecords,
  workoutSessionRecords,
} from './record-types';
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
import { readHistory } from './use-history';
import { readOwnSessions } from './use-workout-sessions';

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

declare module '../../shell/slots' {
  interface Slots {
    /** At the top of a finished workout's summary. */
    summaryNews: { record: HistoryRecord };
  }
}

export const training: Feature = {
  texts,
  tables: [exerciseDayTables],
  recordTypes: [historyRecords, workoutSessionRecords, exerciseNoteRecords, preferenceRecords],
  screens: {
    StartWorkout: { getComponent: () => StartScreen, link: 'workout/start' },
    Workout: { getComponent: () => WorkoutScreen, link: 'workout' },
    WorkoutSummary: { getComponent: () => SummaryScreen, link: 'history/:id/summary' },
    WorkoutSession: { getComponent: () => SessionScreen, link: 'workout-sessions/:id' },
    SessionBuilder: { getComponent: () => OwnSessionScreen, link: 'session-builder' },
    HistoryEntry: { getComponent: () => EntryScreen, link: 'history/:id' },
    HistoryForm: { getComponent: () => EntryFormScreen, link: 'history-entry' },
    PersonalRecords: { getComponent: () => RecordsScreen, link: 'records' },
    ClubSessions: {
      getComponent: () => ClubSessionsScreen,
      link: 'manage/club-sessions',
      roles: ['admin'],
    },
    ClubSessionForm: {
      getComponent: () => ClubSessionScreen,
      link: 'manage/club-session',
      roles: ['admin'],
    },
  },
  slots: {
    homeCards: [{ getComponent: () => StartWorkoutCard, order: 40 }],
    aboveTabBar: [{ getComponent: () => WorkoutStrip, order: 10 }],
    trainTabs: [
      {
        key: 'sessions',
        label: () => t('sessions.tab'),
        getComponent: () => SessionsPane,
        order: 20,
      },
    ],
    progressTabs: [
      { key: 'history', label: () => t('history.tab'), getComponent: () => HistoryPane, order: 10 },
    ],
    manageTraining: [{ getComponent: () => ClubSessionsRow, order: 30 }],
    profileRows: [{ getComponent: () => SettingsRow, order: 20, roles: ['member', 'coach'] }],
    classExtras: [{ getComponent: () => IWent, order: 10, roles: ['member'] }],
    exerciseExtras: [{ getComponent: () => ExerciseProgress, order: 10 }],
    exerciseActions: [{ getComponent: () => ExerciseActions, order: 10 }],
    machineExerciseAction: [{ getComponent: () => MachineExerciseAction, order: 10 }],
  },
  live: { [trainingTopics.clubSessions]: refreshClubSessions },
  readForHome: () => Promise.all([readHistory(), readOwnSessions()]),
  mounted: [KeepTrainingReady, WorkoutAlarm],
  signOut: { warning: () => runningWorkout.get() && t('start.staysRunning') },
};
