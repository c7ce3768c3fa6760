import { SECOND } from '@spotset/core';
import { currentExercise, isForgotten, restLeftSec, type Workout } from '@spotset/core/training';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../data';
import { useFormat } from '../../../i18n';
import { navigate } from '../../../shell';
import { colors, Icon, Inline, Pressable, sizes, space, Stack, Text, useColumn } from '../../../ui';
import { useT } from '../locales';
import { runningWorkout } from '../running-workout';
import { Unhurried } from '../unhurried';
import { useTrainingWords } from '../use-training-words';
import { ElapsedTime } from './elapsed-time';
import { ExerciseBeads } from './set-counter';

function Status({ workout }: { workout: Workout }): ReactElement {
  const t = useT();
  const format = useFormat();
  const now = useNow(SECOND);
  const restSec = restLeftSec(workout.rest, now);
  if (restSec === 0 && !isForgotten(workout, now)) return <ElapsedTime workout={workout} />;
  return (
    <Text variant="bodyStrong" color="accent" tabular>
      {restSec > 0 ? t('rest.left', { time: format.stopwatch(restSec) }) : t('forgotten.title')}
    </Text>
  );
}

/** Over the tab bar, for as long as a workout runs. */
export function WorkoutStrip(): ReactNode {
  const t = useT();
  const column = useColumn();
  const { nameOf } = useTrainingWords();
  const workout = runningWorkout.useValue();
  if (!workout) return null;
  const exercise = currentExercise(workout);
  return (
    <Unhurried>
      <Pressable
        aria-label={t('start.resumeNamed', { title: workout.title })}
        onPress={() => navigate('Workout')}
        style={styles.strip}
      >
        <Inline gap="md" style={column}>
          <Stack gap="xs" grow>
            <Text variant="bodyStrong" numberOfLines={1}>
              {exercise ? nameOf(exercise.exerciseId) : workout.title}
            </Text>
            {exercise && <ExerciseBeads exercise={exercise} size="sm" />}
          </Stack>
          <Status workout={workout} />
          <Icon name="chevron-up" color="secondary" />
        </Inline>
      </Pressable>
    </Unhurried>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingVertical: space.sm,
    backgroundColor: colors.surface3,
  },
});
