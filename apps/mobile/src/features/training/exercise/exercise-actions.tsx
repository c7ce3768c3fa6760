import type { Exercise } from '@spotset/core/library';
import { goTo, itemFor, prefillOf, quickLog, setsLeft, type NewSet } from '@spotset/core/training';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement, type ReactNode } from 'react';
import { clock, useUser } from '../../../data';
import { listRecords, ownStore, saveRecord } from '../../../data/sync';
import { haptics } from '../../../device/haptics';
import { Button, toast, type ButtonProps } from '../../../ui';
import { useT } from '../locales';
import { useAddExercises } from '../player/use-add-exercises';
import { historyRecords } from '../record-types';
import { changeWorkout, runningWorkout } from '../running-workout';
import { SetSheet } from '../sets/set-sheet';
import { usePasts } from '../use-history';
import { openPlayer } from '../use-start-workout';
import { useTrainingWords } from '../use-training-words';

interface ExerciseProps {
  exercise: Exercise;
}

/** Makes it the running workout's current exercise, adding it unless it is still to come there. */
function AddToWorkout({
  exercise,
  ...look
}: ExerciseProps & Pick<ButtonProps, 'kind' | 'small'>): ReactNode {
  const t = useT();
  const addExercises = useAddExercises();
  const waiting = (): number | undefined =>
    runningWorkout
      .get()
      ?.exercises.find((each) => each.exerciseId === exercise.id && setsLeft(each) > 0)?.key;

  function add(): void {
    if (waiting() === undefined) addExercises([exercise]);
    changeWorkout((workout) => goTo(workout, waiting() ?? workout.currentKey));
    openPlayer();
  }
  return (
    runningWorkout.useValue() && (
      <Button {...look} icon="add" label={t('progress.addToWorkout')} onPress={add} />
    )
  );
}

export function MachineExerciseAction({ exercise }: ExerciseProps): ReactElement {
  return <AddToWorkout small kind="secondary" exercise={exercise} />;
}

function QuickLog({ exercise }: ExerciseProps): ReactElement {
  const { id, kind } = exercise;
  const t = useT();
  const words = useTrainingWords();
  const { clubTimeZone } = useUser();
  const { data: pasts } = usePasts();
  const [open, setOpen] = useState(false);
  const prefill = prefillOf({ kind, target: itemFor(exercise), today: [], past: pasts?.[id] });

  async function log(set: NewSet): Promise<void> {
    const [latest] = await listRecords(ownStore(), historyRecords, { refId: id, limit: 1 });
    const entry = quickLog(
      { exercise, set, latest, newId: randomUUID() },
      clock.now(),
      clubTimeZone,
    );
    await saveRecord(historyRecords, entry.id, entry.record);
    haptics.tick();
    toast(t('progress.logged', { set: words.effort(set, id) }));
  }

  return (
    <>
      <Button icon="flash" label={t('progress.quickLog')} onPress={() => setOpen(true)} />
      {open && (
        <SetSheet
          exerciseId={id}
          set={{ ...prefill, warmUp: false }}
          saveLabel={t('player.log')}
          onSave={log}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** During a workout a set belongs to it; otherwise it is logged on its own. */
export function ExerciseActions({ exercise }: ExerciseProps): ReactElement {
  return runningWorkout.useValue() ? (
    <AddToWorkout exercise={exercise} />
  ) : (
    <QuickLog exercise={exercise} />
  );
}
