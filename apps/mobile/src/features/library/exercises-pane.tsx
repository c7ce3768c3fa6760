import { muscleGroupIds, type MuscleGroupId } from '@spotset/core/library';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { navigate, navigationRef } from '../../shell';
import { Chip, ChipRow, Scroll, SearchField, space, Text, useColumn } from '../../ui';
import { ExerciseList } from './exercise-list';
import { muscleName } from './exercise-words';
import { AnatomyChart } from './figure/anatomy-chart';
import { useT } from './locales';
import { noExerciseFound } from './no-exercise-found';
import { useExerciseSearch } from './use-exercise-search';
import { useExercises } from './use-exercises';
import { SCREENFUL } from './use-first-screenful';

const prepareList = (muscle: MuscleGroupId): void => navigationRef.preload('Exercises', { muscle });
const openList = (muscle?: MuscleGroupId): void => navigate('Exercises', { muscle });

const MuscleChooser = memo(function MuscleChooser() {
  const t = useT();
  return (
    <Scroll>
      <Text color="muted" align="center">
        {t('browse.hint')}
      </Text>
      <AnatomyChart onAim={prepareList} onPick={openList} />
      <ChipRow label={t('browse.muscleGroups')} wrap>
        <Chip icon="list" label={t('browse.all')} onPress={() => openList()} />
        {muscleGroupIds.map((group) => (
          <Chip key={group} label={muscleName(group)} onPress={() => openList(group)} />
        ))}
      </ChipRow>
    </Scroll>
  );
});

/** The anatomy chart, which gives way to a list while a search is typed. */
export function ExercisesPane(): ReactElement {
  const t = useT();
  const { offered } = useExercises();
  const search = useExerciseSearch(offered);
  const [typed, setTyped] = useState('');
  const searching = !!typed.trim();

  return (
    <>
      <View style={[useColumn(), styles.search]}>
        <SearchField label={t('browse.search')} value={typed} onChange={setTyped} />
      </View>
      {/* The rows wait behind the chart, so that the first letter need not build them. */}
      <View style={searching ? styles.shown : styles.hidden}>
        <ExerciseList
          found={searching ? search(typed) : offered.slice(0, SCREENFUL)}
          question={typed}
          empty={noExerciseFound(() => setTyped(''))}
        />
      </View>
      <View style={searching ? styles.hidden : styles.shown}>
        <MuscleChooser />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: space.sm, paddingBottom: space.xs },
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
