import { changeExercise, sessionPlanSchema, type WorkoutExercise } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { FormSheet, useAppForm } from '../../../ui';
import { useT } from '../locales';
import { changeWorkout, runningWorkout } from '../running-workout';
import { TargetFields } from '../sessions/target-fields';

interface TargetSheetProps {
  exercise: WorkoutExercise;
  onClose: () => void;
}

/** Changes today's targets, with the session builder's own fields on a plan of one exercise. */
export function TargetSheet({ exercise, onClose }: TargetSheetProps): ReactElement {
  const t = useT();
  const isLast = runningWorkout.useValue()?.exercises.at(-1)?.key === exercise.key;
  const form = useAppForm({
    schema: sessionPlanSchema,
    defaults: { name: t('target.title'), items: [exercise] },
    onSubmit({ items: [item] }) {
      changeWorkout((workout) => changeExercise(workout, exercise.key, { ...item }));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t('target.title')} onClose={onClose}>
      <TargetFields form={form} index={0} isLast={isLast} />
    </FormSheet>
  );
}
