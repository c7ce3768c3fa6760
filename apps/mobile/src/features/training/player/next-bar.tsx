import { allowExtraSet, goTo, isFull, nextExercise, type Workout } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { Button, Inline } from '../../../ui';
import { useT } from '../locales';
import { changeWorkout } from '../running-workout';
import { useTrainingWords } from '../use-training-words';

interface NextBarProps {
  workout: Workout;
  onAdd: () => void;
  onFinish: () => unknown;
}

/** Once an exercise is done, the big button moves on. One more set is a small button away. */
export function NextBar({ workout, onAdd, onFinish }: NextBarProps): ReactElement {
  const t = useT();
  const { nameOf } = useTrainingWords();
  const next = nextExercise(workout);
  const finish = <Button icon="flag" label={t('finish.action')} onPress={onFinish} />;
  if (isFull(workout)) return finish;
  return (
    <>
      <Inline wrap align="stretch">
        <Button
          small
          grow
          kind="secondary"
          label={t('player.extraSet')}
          onPress={() => changeWorkout(allowExtraSet)}
        />
        {!next && <Button small grow kind="secondary" label={t('addExercises')} onPress={onAdd} />}
      </Inline>
      {next ? (
        <Button
          label={t('player.next', { name: nameOf(next.exerciseId) })}
          onPress={() => changeWorkout((running) => goTo(running, next.key))}
        />
      ) : (
        finish
      )}
    </>
  );
}
