import { exercisesForMuscle, muscleGroupIds } from '@spotset/core/library';
import { useMemo, useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../shell';
import { Screen, SearchField } from '../../ui';
import { ExerciseList } from './exercise-list';
import { muscleName } from './exercise-words';
import { useT } from './locales';
import { noExerciseFound } from './no-exercise-found';
import { useExerciseSearch } from './use-exercise-search';
import { useExercises } from './use-exercises';

/** The exercises for one muscle, or all of them. */
export function ExercisesScreen({ route, navigation }: ScreenProps<'Exercises'>): ReactElement {
  const t = useT();
  const { offered, query } = useExercises();
  const search = useExerciseSearch(offered);
  const [typed, setTyped] = useState('');
  const muscle = muscleGroupIds.find((group) => group === route.params?.muscle);
  const among = useMemo(
    () => (muscle ? exercisesForMuscle(offered, muscle) : offered),
    [offered, muscle],
  );
  const found = search(typed, among);
  const widen = (): void => navigation.setParams({ muscle: undefined });

  return (
    <Screen
      title={muscle ? muscleName(muscle) : t('browse.all')}
      subtitle={query.data && t('exerciseCount', { count: found.length })}
      sticky={<SearchField label={t('browse.search')} value={typed} onChange={setTyped} />}
      scroll={false}
    >
      <ExerciseList
        found={found}
        question={`${muscle} ${typed}`}
        empty={noExerciseFound(() => setTyped(''), muscle && widen)}
      />
    </Screen>
  );
}
