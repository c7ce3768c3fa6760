import { useState, type ReactElement } from 'react';
import { navigate } from '../../../shell';
import { ListFrame } from '../../../ui';
import { ExerciseThumb } from '../exercise-thumb';
import { exerciseSummary } from '../exercise-words';
import { useT } from '../locales';
import { useExerciseSearch } from '../use-exercise-search';
import { useExercises } from '../use-exercises';
import { useShelf } from './archive';
import { ExerciseForm } from './exercise-form';

export function ManageExercisesScreen(): ReactElement {
  const t = useT();
  const view = useExercises();
  const { items, filters } = useShelf(view);
  const search = useExerciseSearch(view.query.data);
  const [typed, setTyped] = useState('');
  return (
    <ListFrame
      title={t('exercises')}
      query={view.query}
      items={items && search(typed, items)}
      search={{ value: typed, onChange: setTyped, label: t('browse.search') }}
      filters={filters}
      row={(exercise) => ({
        title: exercise.name,
        subtitle: exerciseSummary(exercise),
        leading: <ExerciseThumb exercise={exercise} />,
      })}
      empty={{ icon: 'body-outline', title: t('exerciseForm.none') }}
      onOpen={({ id }) => navigate('ExerciseForm', { id })}
      detail={({ id }) => <ExerciseForm exercise={view.byId.get(id)} />}
      add={{
        label: t('exerciseForm.add'),
        onPress: () => navigate('ExerciseForm'),
        detail: <ExerciseForm />,
      }}
    />
  );
}
