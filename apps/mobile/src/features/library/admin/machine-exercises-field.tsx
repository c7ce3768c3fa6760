import type { Exercise } from '@spotset/core/library';
import { useState, type ReactElement } from 'react';
import { Button, Field, IconButton, Row, Rows, type FieldBinding } from '../../../ui';
import { ExercisePicker } from '../exercise-picker';
import { ExerciseThumb } from '../exercise-thumb';
import { useT } from '../locales';
import { useExercises } from '../use-exercises';
import { useMachines } from '../use-machines';

type MachineExercisesFieldProps = FieldBinding<string[]> & { machineId: string | undefined };

export function MachineExercisesField(props: MachineExercisesFieldProps): ReactElement {
  const { value, onChange, error, machineId } = props;
  const t = useT();
  const exercises = useExercises().byId;
  const machines = useMachines().offered;
  const [picking, setPicking] = useState(false);
  const ids = value ?? [];

  const row = (exercise: Exercise): ReactElement => {
    const former = machines.find(({ id }) => id === exercise.machineId && id !== machineId);
    return (
      <Row
        key={exercise.id}
        title={exercise.name}
        subtitle={former && t('machineForm.movesFrom', { name: former.name })}
        leading={<ExerciseThumb exercise={exercise} />}
        actions={
          <IconButton
            kind="quiet"
            icon="close"
            label={t('machineForm.removeExercise', { name: exercise.name })}
            onPress={() => onChange(ids.filter((id) => id !== exercise.id))}
          />
        }
      />
    );
  };

  return (
    <Field label={t('exercises')} error={error} optional>
      <Rows>{ids.flatMap((id) => exercises.get(id) ?? []).map(row)}</Rows>
      <Button
        kind="secondary"
        icon="add"
        label={t('picker.many')}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <ExercisePicker
          multiple
          onPick={(picked) => onChange([...new Set([...ids, ...picked.map(({ id }) => id)])])}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
