import {
  removeExercise,
  setsLeft,
  skipExercise,
  swapExercise,
  type WorkoutExercise,
} from '@spotset/core/training';
import { useState, type ReactElement } from 'react';
import { navigate } from '../../../shell';
import { Chip, ChipRow, confirm, Row, Rows, Sheet } from '../../../ui';
import { ExercisePicker } from '../../library/exercise-picker';
import { useExercises } from '../../library/use-exercises';
import { NoteSheet } from '../exercise/exercise-note';
import { useT } from '../locales';
import { changeWorkout } from '../running-workout';
import { SettingsSheet } from '../settings-sheet';
import { useTrainingWords } from '../use-training-words';
import { TargetSheet } from './target-sheet';

type Tool = 'more' | 'swap' | 'note' | 'target' | 'settings';

export function ExerciseTools({ exercise }: { exercise: WorkoutExercise }): ReactElement {
  const { key, exerciseId, logged } = exercise;
  const t = useT();
  const name = useTrainingWords().nameOf(exerciseId);
  const { byId } = useExercises();
  const [tool, setTool] = useState<Tool | null>(null);
  const close = (): void => setTool(null);

  function showHow(): void {
    close();
    navigate('Exercise', { id: exerciseId });
  }

  async function remove(): Promise<void> {
    const question = {
      title: t('tools.removeTitle', { name }),
      message: t('tools.removeMessage', { count: logged.length }),
      confirmLabel: t('tools.remove'),
      danger: true,
    };
    if (logged.length > 0 && !(await confirm(question))) return;
    close();
    changeWorkout((workout) => removeExercise(workout, key));
  }

  return (
    <>
      <ChipRow wrap label={t('tools.label')}>
        <Chip label={t('tools.swap')} onPress={() => setTool('swap')} />
        {setsLeft(exercise) > 0 && (
          <Chip
            label={t('tools.skip')}
            onPress={() => changeWorkout((workout) => skipExercise(workout, key))}
          />
        )}
        <Chip label={t('tools.note')} onPress={() => setTool('note')} />
        <Chip label={t('tools.more')} onPress={() => setTool('more')} />
      </ChipRow>
      {tool === 'more' && (
        <Sheet title={name} onClose={close}>
          <Rows>
            <Row
              icon="options-outline"
              title={t('target.title')}
              onPress={() => setTool('target')}
            />
            <Row icon="body-outline" title={t('tools.howTo')} onPress={showHow} />
            <Row
              icon="barbell-outline"
              title={t('settings.title')}
              onPress={() => setTool('settings')}
            />
            <Row danger icon="trash-outline" title={t('tools.remove')} onPress={remove} />
          </Rows>
        </Sheet>
      )}
      {tool === 'swap' && (
        <ExercisePicker
          alternativesTo={byId.get(exerciseId)}
          onPick={([other]) =>
            other && changeWorkout((workout) => swapExercise(workout, key, other.id))
          }
          onClose={close}
        />
      )}
      {tool === 'note' && <NoteSheet exerciseId={exerciseId} onClose={close} />}
      {tool === 'target' && <TargetSheet exercise={exercise} onClose={close} />}
      {tool === 'settings' && <SettingsSheet onClose={close} />}
    </>
  );
}
