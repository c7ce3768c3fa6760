import {
  MAX_SETS_PER_ENTRY,
  numberSets,
  setsByExercise,
  type NewSet,
  type SetLog,
  type UnnumberedSet,
} from '@spotset/core/training';
import { useState, type ReactElement } from 'react';
import { saveRecord } from '../../../data/sync';
import { navigate } from '../../../shell';
import { Card, IconButton, Inline, Text } from '../../../ui';
import { useT } from '../locales';
import { historyRecords } from '../record-types';
import { SetLine } from '../sets/set-line';
import { SetSheet } from '../sets/set-sheet';
import type { LocalEntry } from '../use-history';
import { useTrainingWords } from '../use-training-words';

interface Edit {
  set: SetLog;
  /** Its place among the entry's sets. A new one has none. */
  index?: number;
}

/** An entry's sets by exercise. Each can be changed or deleted, and a forgotten one added. */
export function EntrySets({ entry: { id, record } }: { entry: LocalEntry }): ReactElement {
  const t = useT();
  const words = useTrainingWords();
  const [edit, setEdit] = useState<Edit>();

  function store(
    { set: { exerciseId }, index = record.sets.length }: Edit,
    ...put: NewSet[]
  ): Promise<void> {
    const sets: UnnumberedSet[] = [...record.sets];
    sets.splice(index, 1, ...put.map((set) => ({ ...set, exerciseId })));
    return saveRecord(historyRecords, id, { ...record, sets: numberSets(sets) });
  }

  return (
    <>
      {[...setsByExercise(record.sets)].map(([exerciseId, sets]) => {
        const name = words.nameOf(exerciseId);
        const last = sets.at(-1);
        return (
          <Card key={exerciseId} padding="lg" gap="none" spokenLabel={name}>
            <Inline gap="none">
              <Text variant="row" heading={2} grow>
                {name}
              </Text>
              <IconButton
                kind="quiet"
                icon="stats-chart"
                label={t('history.progressOf', { name })}
                onPress={() => navigate('Exercise', { id: exerciseId })}
              />
              <IconButton
                kind="quiet"
                icon="add"
                label={t('history.addSet', { name })}
                disabled={record.sets.length >= MAX_SETS_PER_ENTRY}
                onPress={() => last && setEdit({ set: { ...last, warmUp: false } })}
              />
            </Inline>
            {sets.map((set, place) => (
              <SetLine
                key={place}
                setNo={set.warmUp ? null : set.setNo}
                text={words.effort(set, exerciseId)}
                onEdit={() => setEdit({ set, index: record.sets.indexOf(set) })}
              />
            ))}
          </Card>
        );
      })}
      {edit && (
        <SetSheet
          exerciseId={edit.set.exerciseId}
          set={edit.set}
          onSave={(set) => store(edit, set)}
          onDelete={edit.index === undefined ? undefined : () => store(edit)}
          onClose={() => setEdit(undefined)}
        />
      )}
    </>
  );
}
