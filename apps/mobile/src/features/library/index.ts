import { libraryTopics, type Exercise } from '@spotset/core/library';
import { refresh } from '../../data';
import type { Feature } from '../../shell';
import { ExerciseFormScreen } from './admin/exercise-form';
import { MachineFormScreen } from './admin/machine-form';
import { ManageExercisesScreen } from './admin/manage-exercises-screen';
import { ManageMachinesScreen } from './admin/manage-machines-screen';
import { KeepLibrary, ManageRows, ScanButton } from './entries';
import { ExerciseScreen } from './exercise-screen';
import { ExercisesPane } from './exercises-pane';
import { ExercisesScreen } from './exercises-screen';
import { t, texts } from './locales';
import { MachineScreen } from './machine-screen';
import { MachinesScreen } from './machines-screen';
import { ScanScreen } from './scan-screen';

declare module '../../shell/routes' {
  interface Screens {
    Exercise: { id: string };
    Exercises: { muscle?: string } | undefined;
    Machine: { id: string };
    Machines: undefined;
    ScanMachine: undefined;
    ManageExercises: undefined;
    ExerciseForm: { id?: string } | undefined;
    ManageMachines: undefined;
    MachineForm: { id?: string } | undefined;
  }
}

declare module '../../shell/slots' {
  interface Slots {
    /** At the end of an exercise's detail. */
    exerciseExtras: { exercise: Exercise };
    /** In the bar pinned under it. */
    exerciseActions: { exercise: Exercise };
    /** Under each exercise of a machine's sheet. */
    machineExerciseAction: { exercise: Exercise };
  }
}

export const library: Feature = {
  texts,
  screens: {
    Exercise: { getComponent: () => ExerciseScreen, link: 'exercises/:id' },
    Exercises: { getComponent: () => ExercisesScreen, link: 'exercises' },
    Machine: { getComponent: () => MachineScreen, link: 'machines/:id' },
    Machines: { getComponent: () => MachinesScreen, link: 'machines' },
    ScanMachine: { getComponent: () => ScanScreen, link: 'scan' },
    ManageExercises: {
      getComponent: () => ManageExercisesScreen,
      link: 'manage/exercises',
      roles: ['admin'],
    },
    ExerciseForm: {
      getComponent: () => ExerciseFormScreen,
      link: 'manage/exercises/edit',
      roles: ['admin'],
    },
    ManageMachines: {
      getComponent: () => ManageMachinesScreen,
      link: 'manage/machines',
      roles: ['admin'],
    },
    MachineForm: {
      getComponent: () => MachineFormScreen,
      link: 'manage/machines/edit',
      roles: ['admin'],
    },
  },
  slots: {
    trainTabs: [
      {
        key: 'exercises',
        label: () => t('exercises'),
        getComponent: () => ExercisesPane,
        order: 30,
      },
    ],
    trainButtons: [{ getComponent: () => ScanButton, order: 10 }],
    manageTraining: [{ getComponent: () => ManageRows, order: 10 }],
  },
  live: { [libraryTopics.changed]: () => refresh(['library']) },
  mounted: [KeepLibrary],
};
