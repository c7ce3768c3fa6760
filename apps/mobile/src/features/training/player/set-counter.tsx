import {
  groupOf,
  isDone,
  loggedSets,
  setsDone,
  undoSet,
  type Workout,
  type WorkoutExercise,
} from '@spotset/core/training';
import type { ReactElement, ReactNode } from 'react';
import { Badge, Beads, IconButton, Inline, Stack, Text, type BadgeProps } from '../../../ui';
import { t, useT } from '../locales';
import { changeWorkout, runningWorkout } from '../running-workout';
import { useTrainingWords } from '../use-training-words';

interface ExerciseBeadsProps {
  exercise: WorkoutExercise;
  size: 'sm' | 'lg';
}

export function ExerciseBeads({ exercise, size }: ExerciseBeadsProps): ReactElement {
  const t = useT();
  const [done, count] = [setsDone(exercise), exercise.sets];
  return (
    <Beads done={done} target={count} size={size} label={t('player.beads', { done, count })} />
  );
}

/** Reads the workout for itself, and so is a frame ahead of the player around it. */
function LiveBeads({ exercise }: { exercise: WorkoutExercise }): ReactElement {
  const latest = runningWorkout.useValue()?.exercises.find(({ key }) => key === exercise.key);
  return <ExerciseBeads exercise={latest ?? exercise} size="lg" />;
}

export function statusBadge(exercise: WorkoutExercise): BadgeProps | null {
  if (isDone(exercise)) return { label: t('player.done'), tone: 'good', icon: 'checkmark' };
  return exercise.skipped ? { label: t('player.skipped') } : null;
}

interface SetCounterProps {
  workout: Workout;
  exercise: WorkoutExercise;
  /** Beside the target. */
  children?: ReactNode;
}

export function SetCounter({ workout, exercise, children }: SetCounterProps): ReactElement {
  const t = useT();
  const words = useTrainingWords();
  const status = statusBadge(exercise);
  const partners = groupOf(workout.exercises, exercise)
    .filter((other) => other !== exercise && !other.skipped)
    .map(({ exerciseId }) => words.nameOf(exerciseId));
  const count = loggedSets(workout).length;
  // A second tap may come before this is drawn again, and must not take a second set.
  const undo = (): void =>
    changeWorkout((latest) => (loggedSets(latest).length < count ? latest : undoSet(latest)));
  return (
    <Stack gap="xs">
      <Inline>
        <Inline gap="md" wrap grow>
          <LiveBeads key={exercise.key} exercise={exercise} />
          {status && <Badge {...status} />}
        </Inline>
        <IconButton
          icon="arrow-undo"
          label={t('player.undo')}
          disabled={count === 0}
          onPress={undo}
        />
      </Inline>
      <Inline wrap>
        <Text color="secondary">{words.target(exercise)}</Text>
        {children}
      </Inline>
      {partners.length > 0 && (
        <Badge
          tone="accent"
          icon="link"
          label={t('player.supersetWith', { names: partners.join(', ') })}
        />
      )}
    </Stack>
  );
}
