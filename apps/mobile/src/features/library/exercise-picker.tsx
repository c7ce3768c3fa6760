import {
  alternativesTo,
  exercisesForMuscle,
  muscleGroupIds,
  type Exercise,
  type MuscleGroupId,
} from '@spotset/core/library';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  Empty,
  Icon,
  Pressable,
  QueryState,
  SearchField,
  Sheet,
  space,
  Stack,
  Text,
  toggled,
} from '../../ui';
import { ExerciseThumb } from './exercise-thumb';
import { exerciseSummary, muscleName } from './exercise-words';
import { useT } from './locales';
import { noExerciseFound } from './no-exercise-found';
import { useExerciseSearch } from './use-exercise-search';
import { useExercises } from './use-exercises';
import { byPosition, useFirstScreenful } from './use-first-screenful';

interface ExercisePickerProps {
  multiple?: boolean;
  /** Opens on the other exercises for this one's muscle. */
  alternativesTo?: Exercise;
  /** In the order in which they were picked. `onClose` follows. */
  onPick: (exercises: Exercise[]) => void;
  onClose: () => void;
}

type Scope = MuscleGroupId | 'all' | 'alternatives';

/** A sheet that picks from the library, by search or by muscle. Mount it to show it. */
export function ExercisePicker(props: ExercisePickerProps): ReactElement {
  const { multiple, alternativesTo: replaced, onPick, onClose } = props;
  const t = useT();
  const { offered, byId, query } = useExercises();
  const search = useExerciseSearch(offered);
  const [typed, setTyped] = useState('');
  const [scope, setScope] = useState<Scope>(replaced ? 'alternatives' : 'all');
  const [pickedIds, setPickedIds] = useState<string[]>([]);

  const inScope = (): readonly Exercise[] => {
    if (scope === 'all') return offered;
    if (scope !== 'alternatives') return exercisesForMuscle(offered, scope);
    return replaced ? alternativesTo(replaced, offered) : offered;
  };
  const question = `${scope} ${typed}`;
  const shown = useFirstScreenful(search(typed, inScope()), question);
  const list = useRef<FlatList<Exercise>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);

  const finish = (ids: string[]): void => {
    onPick(ids.flatMap((id) => byId.get(id) ?? []));
    onClose();
  };
  const chip = (value: Scope, label: string): ReactElement => (
    <Chip
      key={value}
      label={label}
      exclusive
      selected={scope === value}
      onPress={() => setScope(value)}
    />
  );
  const option = (exercise: Exercise): ReactElement => {
    const checked = pickedIds.includes(exercise.id);
    return (
      <Pressable
        role={multiple ? 'checkbox' : 'button'}
        aria-checked={multiple ? checked : undefined}
        onPress={() =>
          multiple ? setPickedIds(toggled(pickedIds, exercise.id)) : finish([exercise.id])
        }
        style={styles.option}
      >
        <ExerciseThumb exercise={exercise} />
        <Stack gap="xxs" grow>
          <Text variant="row">{exercise.name}</Text>
          <Text color="muted">{exerciseSummary(exercise)}</Text>
        </Stack>
        {multiple && (
          <Icon
            name={checked ? 'checkmark-circle' : 'ellipse-outline'}
            color={checked ? 'accent' : 'muted'}
          />
        )}
      </Pressable>
    );
  };

  return (
    <Sheet
      title={multiple ? t('picker.many') : t('picker.one')}
      onClose={onClose}
      scroll={false}
      footer={
        pickedIds.length > 0 && (
          <Button
            label={t('picker.add', { count: pickedIds.length })}
            onPress={() => finish(pickedIds)}
          />
        )
      }
    >
      <SearchField label={t('browse.search')} value={typed} onChange={setTyped} />
      <ChipRow label={t('browse.muscleGroups')} exclusive>
        {replaced && chip('alternatives', t('picker.sameMuscle'))}
        {chip('all', t('picker.all'))}
        {muscleGroupIds.map((group) => chip(group, muscleName(group)))}
      </ChipRow>
      <QueryState query={query} skeleton="rows">
        {() => (
          <FlatList
            ref={list}
            data={shown}
            keyExtractor={byPosition}
            renderItem={({ item }) => option(item)}
            ListEmptyComponent={
              <Empty
                {...noExerciseFound(
                  () => setTyped(''),
                  scope === 'all' ? undefined : () => setScope('all'),
                )}
              />
            }
            windowSize={5}
            keyboardShouldPersistTaps="handled"
          />
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
});
