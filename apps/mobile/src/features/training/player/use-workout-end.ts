import { finishWorkout, loggedSets, setsLeft } from '@spotset/core/training';
import { clock } from '../../../data';
import { saveRecord } from '../../../data/sync';
import { goBack, replace } from '../../../shell';
import { confirm, useAction } from '../../../ui';
import { useT } from '../locales';
import { historyRecords } from '../record-types';
import { runningWorkout } from '../running-workout';
import { useTrainingWords } from '../use-training-words';

type Ending = () => Promise<void>;

/** The ways out of the running workout. Only `save` asks nothing. */
export function useWorkoutEnd(): { save: Ending; finish: Ending; discard: Ending } {
  const t = useT();
  const { nameOf } = useTrainingWords();

  async function save(): Promise<void> {
    const workout = runningWorkout.get();
    if (!workout) return;
    await saveRecord(historyRecords, workout.id, finishWorkout(workout, clock.now()));
    replace('WorkoutSummary', { id: workout.id });
    runningWorkout.clear();
  }

  async function discard(message = t('discard.message')): Promise<void> {
    const agreed = await confirm({
      title: t('discard.title'),
      message,
      confirmLabel: t('discard.action'),
      cancelLabel: t('finish.keepGoing'),
      danger: true,
    });
    if (!agreed) return;
    goBack();
    runningWorkout.clear();
  }

  async function finish(): Promise<void> {
    const workout = runningWorkout.get();
    if (!workout) return;
    if (loggedSets(workout).length === 0) return discard(t('discard.nothingLogged'));

    const left = workout.exercises
      .filter(setsLeft)
      .map((each) => t('finish.left', { name: nameOf(each.exerciseId), count: setsLeft(each) }));
    const question = {
      title: t('finish.earlyTitle'),
      message: left.join('\n'),
      confirmLabel: t('finish.anyway'),
      cancelLabel: t('finish.keepGoing'),
    };
    if (left.length === 0 || (await confirm(question))) await save();
  }

  return {
    save: useAction(save).run,
    finish: useAction(finish).run,
    discard: useAction(() => discard()).run,
  };
}
