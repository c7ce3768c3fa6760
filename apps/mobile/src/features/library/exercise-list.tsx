import type { Exercise } from '@spotset/core/library';
import type { ReactElement } from 'react';
import { List, type EmptyProps } from '../../ui';
import { ExerciseRow } from './exercise-row';
import { useExercises } from './use-exercises';
import { byPosition, useFirstScreenful } from './use-first-screenful';

interface ExerciseListProps {
  found: readonly Exercise[];
  /** What they answer. A new one starts at the top. */
  question: string;
  empty: EmptyProps;
}

export function ExerciseList({ found, question, empty }: ExerciseListProps): ReactElement {
  const { query } = useExercises();
  const shown = useFirstScreenful(found, question);
  return (
    <List
      showing={question}
      items={query.data && shown}
      query={query}
      keyOf={byPosition}
      renderItem={(exercise) => <ExerciseRow exercise={exercise} />}
      empty={empty}
    />
  );
}
