import { goTo, moveExercise, type Workout } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { Badge, Button, Inline, Row, Rows, Sheet } from '../../../ui';
import { useT } from '../locales';
import { changeWorkout } from '../running-workout';
import { MoveButtons, supersetBadge } from '../sessions/item-parts';
import { useTrainingWords } from '../use-training-words';
import { ExerciseBeads, statusBadge } from './set-counter';
import { useWorkoutEnd } from './use-workout-end';

interface OverviewSheetProps {
  workout: Workout;
  onAdd: () => void;
  onClose: () => void;
}

export function OverviewSheet({ workout, onAdd, onClose }: OverviewSheetProps): ReactElement {
  const { exercises, currentKey } = workout;
  const t = useT();
  const words = useTrainingWords();
  const { discard } = useWorkoutEnd();

  function jumpTo(key: number): void {
    changeWorkout((running) => goTo(running, key));
    onClose();
  }

  const footer = (
    <>
      <Button kind="secondary" icon="add" label={t('addExercises')} onPress={onAdd} />
      <Button small kind="danger" label={t('discard.action')} onPress={discard} />
    </>
  );
  return (
    <Sheet title={workout.title} onClose={onClose} footer={footer}>
      <Rows>
        {exercises.map((exercise, index) => {
          const { key, exerciseId } = exercise;
          const badge = statusBadge(exercise) ?? supersetBadge(exercises, exercise);
          return (
            <Row
              key={key}
              title={words.nameOf(exerciseId)}
              subtitle={words.target(exercise)}
              selected={key === currentKey}
              onPress={() => jumpTo(key)}
              actions={
                <MoveButtons
                  name={words.nameOf(exerciseId)}
                  index={index}
                  count={exercises.length}
                  onMove={(step) => changeWorkout((running) => moveExercise(running, key, step))}
                />
              }
            >
              <Inline wrap>
                <ExerciseBeads exercise={exercise} size="sm" />
                {badge && <Badge {...badge} />}
              </Inline>
            </Row>
          );
        })}
      </Rows>
    </Sheet>
  );
}
