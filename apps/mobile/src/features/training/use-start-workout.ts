import { CommonActions } from '@react-navigation/native';
import {
  loggedSets,
  planOf,
  startWorkout,
  type HistoryRecord,
  type WorkoutSession,
  type WorkoutStart,
} from '@spotset/core/training';
import { randomUUID } from 'expo-crypto';
import { clock } from '../../data';
import { navigationRef, replace } from '../../shell';
import { confirm } from '../../ui';
import { t } from './locales';
import { runningWorkout } from './running-workout';

/** A session, perhaps as part of a program; a past entry to repeat; or, with neither, nothing yet. */
export interface WorkoutSource {
  session?: Pick<WorkoutSession, 'id' | 'name' | 'items'>;
  program?: { enrolmentId: string; index: number };
  entry?: HistoryRecord;
}

function startOf({ session, program, entry }: WorkoutSource): WorkoutStart {
  if (entry) return { title: entry.title, items: planOf(entry) };
  if (!session) return { title: t('kind.workout'), items: [] };
  const start = { title: session.name, items: session.items, refId: session.id };
  if (!program) return start;
  return { ...start, kind: 'program', refId: program.enrolmentId, programIndex: program.index };
}

/** Returns to the player if it lies under this screen, so that there are never two. */
export function openPlayer(): void {
  navigationRef.dispatch(CommonActions.navigate('Workout', undefined, { pop: true }));
}

/** Opens the player. A running workout that has sets is never replaced: she is led back to it. */
export function useStartWorkout({ inPlace = false } = {}): (
  source?: WorkoutSource,
) => Promise<void> {
  return async (source = {}) => {
    const running = runningWorkout.get();
    if (running && loggedSets(running).length > 0) {
      const resumes = await confirm({
        title: t('start.busyTitle'),
        message: t('start.busyMessage', { title: running.title }),
        confirmLabel: t('start.resume'),
      });
      if (!resumes) return;
    } else {
      runningWorkout.set(startWorkout(randomUUID(), startOf(source), clock.now()));
    }
    if (inPlace) replace('Workout');
    else openPlayer();
  };
}
