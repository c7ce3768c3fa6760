import { sideOf, type Exercise, type MuscleGroupId } from '@spotset/core/library';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes } from '../../ui';
import { BodyFigure } from './figure/body-figure';
import { closeUpOf } from './figure/body-shapes';

interface MuscleThumbProps {
  primary: readonly MuscleGroupId[];
  secondary?: readonly MuscleGroupId[];
}

/** A close-up of the first of the muscles. */
export function MuscleThumb({ primary, secondary }: MuscleThumbProps): ReactElement {
  const [main = 'chest'] = primary;
  return (
    <View aria-hidden style={styles.thumb}>
      <BodyFigure side={sideOf(main)} frame={closeUpOf[main]} {...{ primary, secondary }} />
    </View>
  );
}

export const ExerciseThumb = memo(function ExerciseThumb({ exercise }: { exercise: Exercise }) {
  return (
    <MuscleThumb primary={exercise.muscleGroupIds} secondary={exercise.secondaryMuscleGroupIds} />
  );
});

const styles = StyleSheet.create({
  thumb: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: sizes.line,
    borderColor: colors.hairline,
    backgroundColor: colors.surface1,
  },
});
