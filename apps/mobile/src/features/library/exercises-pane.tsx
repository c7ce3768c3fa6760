import { exercisesForMuscle, muscleGroupIds, type MuscleGroupId } from '@spotset/core/library';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  ChipRow,
  IconButton,
  Inline,
  List,
  Scroll,
  SearchField,
  space,
  Stack,
  Text,
  useColumn,
} from '../../ui';
import { ExerciseRow } from './exercise-row';
import { muscleName } from './exercise-words';
import { AnatomyChart } from './figure/anatomy-chart';
import { useT } from './locales';
import { noExerciseFound } from './no-exercise-found';
import { useExerciseSearch } from './use-exercise-search';
import { useExercises } from './use-exercises';
import { byPosition, useFirstScreenful } from './use-first-screenful';

type Scope = MuscleGroupId | 'all';

function MuscleChooser({ onChoose }: { onChoose: (scope: Scope) => void }): ReactElement {
  const t = useT();
  return (
    <Scroll>
      <Text color="muted" align="center">
        {t('browse.hint')}
      </Text>
      <AnatomyChart onPick={onChoose} />
      <ChipRow label={t('browse.muscleGroups')} wrap>
        <Chip icon="list" label={t('browse.all')} onPress={() => onChoose('all')} />
        {muscleGroupIds.map((group) => (
          <Chip key={group} label={muscleName(group)} onPress={() => onChoose(group)} />
        ))}
      </ChipRow>
    </Scroll>
  );
}

/** The anatomy chart, which gives way to a list once a muscle is tapped or a search is typed. */
export function ExercisesPane(): ReactElement {
  const t = useT();
  const { offered, query } = useExercises();
  const search = useExerciseSearch(offered);
  const [typed, setTyped] = useState('');
  const [scope, setScope] = useState<Scope>();

  const muscle = scope === 'all' ? undefined : scope;
  const found = search(typed, muscle ? exercisesForMuscle(offered, muscle) : offered);
  const question = `${scope} ${typed}`;
  const shown = useFirstScreenful(found, question);
  const backToChart = (): void => {
    setScope(undefined);
    setTyped('');
  };

  return (
    <>
      <Stack style={[useColumn(), styles.controls]}>
        <SearchField label={t('browse.search')} value={typed} onChange={setTyped} />
        {scope && (
          <Inline gap="md">
            <IconButton icon="chevron-back" label={t('browse.backToChart')} onPress={backToChart} />
            <Stack gap="none" grow>
              <Text variant="heading" heading={2}>
                {muscle ? muscleName(muscle) : t('browse.all')}
              </Text>
              {query.data && (
                <Text variant="caption" color="muted" aria-live="polite">
                  {t('exerciseCount', { count: found.length })}
                </Text>
              )}
            </Stack>
          </Inline>
        )}
      </Stack>
      {scope || typed.trim() ? (
        <List
          showing={question}
          items={query.data && shown}
          query={query}
          keyOf={byPosition}
          renderItem={(exercise) => <ExerciseRow exercise={exercise} />}
          empty={noExerciseFound(!!muscle, () => setScope('all'), backToChart)}
        />
      ) : (
        <MuscleChooser onChoose={setScope} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: space.sm, paddingBottom: space.xs },
});
