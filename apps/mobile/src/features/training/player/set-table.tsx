import {
  deleteSet,
  editSet,
  setsLeft,
  workingSets,
  type LoggedSet,
  type PersonalRecord,
  type SetFacts,
  type WorkoutExercise,
} from '@spotset/core/training';
import { useState, type ReactElement } from 'react';
import { Rows } from '../../../ui';
import { useT } from '../locales';
import { changeWorkout } from '../running-workout';
import { SetLine } from '../sets/set-line';
import { SetSheet } from '../sets/set-sheet';
import { useTrainingWords } from '../use-training-words';

interface SetTableProps {
  exercise: WorkoutExercise;
  facts: SetFacts;
  records: PersonalRecord<LoggedSet>[];
}

/** The sets done, each open to a change, then those to come with what she did last time. */
export function SetTable({ exercise, facts, records }: SetTableProps): ReactElement {
  const { exerciseId, logged } = exercise;
  const t = useT();
  const words = useTrainingWords();
  const [edited, setEdited] = useState<LoggedSet>();
  const working = workingSets(logged);
  const coming = Array.from({ length: setsLeft(exercise) }, (_, index) => {
    const before = facts.past?.sets[facts.today.length + index];
    return before
      ? t('player.before', { set: words.effort(before, exerciseId) })
      : t('player.toDo');
  });

  return (
    <Rows>
      {logged.map((set) => (
        <SetLine
          key={set.at}
          setNo={set.warmUp ? null : working.indexOf(set) + 1}
          text={words.effort(set, exerciseId)}
          isRecord={records.some((record) => record.set.at === set.at)}
          onEdit={() => setEdited(set)}
        />
      ))}
      {coming.map((text, index) => (
        <SetLine key={working.length + index} setNo={working.length + index + 1} text={text} />
      ))}
      {edited && (
        <SetSheet
          exerciseId={exerciseId}
          set={edited}
          onSave={(set) => changeWorkout((workout) => editSet(workout, edited.at, set))}
          onDelete={() => changeWorkout((workout) => deleteSet(workout, edited.at))}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Rows>
  );
}
