import {
  equipmentKinds,
  exerciseKinds,
  muscleGroupIds,
  newExerciseSchema,
  type Exercise,
} from '@spotset/core/library';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { FormFrame } from '../../../ui';
import { MediaField } from '../../media/media-field';
import { CatalogueScreen } from '../catalogue-screen';
import { muscleName } from '../exercise-words';
import { useT } from '../locales';
import { exerciseCatalogue, useExercises } from '../use-exercises';
import { useMachines } from '../use-machines';
import { ArchivedBanner, removalOf } from './archive';
import { StepsField } from './steps-field';
import { useSave } from './use-save';

export function ExerciseForm({ exercise }: { exercise?: Exercise }): ReactElement {
  const t = useT();
  const save = useSave(exerciseCatalogue, exercise);
  const machines = (useMachines().query.data ?? [])
    .filter(({ id, archived }) => !archived || id === exercise?.machineId)
    .map(({ id, name }) => ({ value: id, label: name }));
  const muscles = muscleGroupIds.map((value) => ({ value, label: muscleName(value) }));

  return (
    <FormFrame
      title={exercise ? t('exerciseForm.edit') : t('exerciseForm.add')}
      schema={newExerciseSchema}
      defaults={exercise ?? { kind: 'weighted', steps: [''] }}
      onSubmit={save}
      remove={removalOf(exerciseCatalogue, exercise, t('exerciseForm.removeMessage'))}
      fields={({ equipment }) => [
        !!exercise?.archived && {
          type: 'content',
          content: <ArchivedBanner catalogue={exerciseCatalogue} id={exercise.id} />,
        },
        { type: 'text', name: 'name', label: t('admin.name') },
        {
          type: 'multiPicker',
          name: 'muscleGroupIds',
          label: t('exercise.primary'),
          hint: t('exerciseForm.primaryHint'),
          options: muscles,
        },
        {
          type: 'multiPicker',
          name: 'secondaryMuscleGroupIds',
          label: t('exercise.secondary'),
          optional: true,
          options: muscles,
        },
        {
          type: 'picker',
          name: 'equipment',
          label: t('exerciseForm.equipment'),
          options: equipmentKinds.map((value) => ({ value, label: t(`equipment.${value}`) })),
        },
        equipment === 'other' && {
          type: 'text',
          name: 'equipmentName',
          label: t('exerciseForm.equipmentName'),
          hint: t('exerciseForm.equipmentNameHint'),
          optional: true,
        },
        {
          type: 'choice',
          name: 'kind',
          label: t('exerciseForm.kind'),
          options: exerciseKinds.map((value) => ({
            value,
            label: t(`exerciseForm.kinds.${value}`),
          })),
        },
        {
          type: 'picker',
          name: 'machineId',
          label: t('machine.title'),
          optional: true,
          options: machines,
        },
        { type: 'section', title: t('exercise.steps') },
        {
          type: 'custom',
          name: 'steps',
          render: ({ onChange }, form) => <StepsField form={form} onChange={onChange} />,
        },
        {
          type: 'text',
          name: 'mistake',
          label: t('exercise.mistake'),
          optional: true,
          multiline: true,
        },
        {
          type: 'custom',
          name: 'mediaUrl',
          render: (field) => (
            <MediaField {...field} label={t('exerciseForm.media')} kind="any" optional />
          ),
        },
      ]}
    />
  );
}

export function ExerciseFormScreen({ route }: ScreenProps<'ExerciseForm'>): ReactElement {
  const t = useT();
  const view = useExercises();
  const id = route.params?.id;
  if (!id) return <ExerciseForm />;
  return (
    <CatalogueScreen
      view={view}
      id={id}
      title={t('exerciseForm.edit')}
      notFound={t('exercise.notFound')}
    >
      {(exercise) => <ExerciseForm exercise={exercise} />}
    </CatalogueScreen>
  );
}
