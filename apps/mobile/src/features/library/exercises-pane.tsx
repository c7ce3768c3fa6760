import { exercisesForMuscle, muscleGroupIds, type MuscleGroupId } from '@spotset/core/library';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSystemBack } from '../../device/use-system-back';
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
import { AnatomyChart, type ChartProps } from './figure/anatomy-chart';
import { useT } from './locales';
import { noExerciseFound } from './no-exercise-found';
import { useExerciseSearch } from './use-exercise-search';
import { useExercises } from './use-exercises';
import { byPosition, SCREENFUL, useFirstScreenful } from './use-first-screenful';

type Scope = MuscleGroupId | 'all';

interface MuscleChooserProps extends Pick<ChartProps, 'onAim'> {
  onChoose: (scope: Scope) => void;
}

const MuscleChooser = memo(function MuscleChooser({ onAim, onChoose }: MuscleChooserProps) {
  const t = useT();
  return (
    <Scroll>
      <Text color="muted" align="center">
        {t('browse.hint')}
      </Text>
      <AnatomyChart onAim={onAim} onPick={onChoose} />
      <ChipRow label={t('browse.muscleGroups')} wrap>
        <Chip icon="list" label={t('browse.all')} onPress={() => onChoose('all')} />
        {muscleGroupIds.map((group) => (
          <Chip key={group} label={muscleName(group)} onPress={() => onChoose(group)} />
        ))}
      </ChipRow>
    </Scroll>
  );
});

/** The anatomy chart, which gives way to a list once a muscle is tapped or a search is typed. */
export function ExercisesPane(): ReactElement {
  const t = useT();
  const { offered, query } = useExercises();
  const search = useExerciseSearch(offered);
  const [typed, setTyped] = useState('');
  const [scope, setScope] = useState<Scope>();
  const [aimed, setAimed] = useState<MuscleGroupId>();

  const listing = !!scope || !!typed.trim();
  const chosen = scope === 'all' ? undefined : scope;
  const muscle = listing ? chosen : aimed;
  const found = search(typed, muscle ? exercisesForMuscle(offered, muscle) : offered);
  const question = `${scope} ${typed}`;
  const shown = useFirstScreenful(listing ? found : found.slice(0, SCREENFUL), question);
  const backToChart = useCallback(() => {
    setScope(undefined);
    setTyped('');
  }, []);
  useSystemBack(listing ? backToChart : undefined);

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
      {/* The list stays mounted and is filled while the finger is down, so lifting it only shows it. */}
      <View style={listing ? styles.shown : styles.hidden}>
        <List
          showing={question}
          items={query.data && shown}
          query={query}
          keyOf={byPosition}
          renderItem={(exercise) => <ExerciseRow exercise={exercise} />}
          empty={noExerciseFound(!!muscle, () => setScope('all'), backToChart)}
        />
      </View>
      <View style={listing ? styles.hidden : styles.shown}>
        <MuscleChooser onAim={setAimed} onChoose={setScope} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: space.sm, paddingBottom: space.xs },
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
