import type { Exercise } from '@spotset/core/library';
import { memo } from 'react';
import { useLanguage } from '../../i18n';
import { navigate } from '../../shell';
import { Row } from '../../ui';
import { ExerciseThumb } from './exercise-thumb';
import { exerciseSummary } from './exercise-words';

/** Opens the exercise's detail. */
export const ExerciseRow = memo(function ExerciseRow({ exercise }: { exercise: Exercise }) {
  useLanguage();
  return (
    <Row
      title={exercise.name}
      subtitle={exerciseSummary(exercise)}
      leading={<ExerciseThumb exercise={exercise} />}
      onPress={() => navigate('Exercise', { id: exercise.id })}
    />
  );
});
