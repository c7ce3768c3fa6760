import {
  isFull,
  mayLogSet,
  prefillOf,
  recordsBroken,
  suggestedWeightKg,
  todaysSets,
  type ExercisePast,
  type SetFacts,
  type Workout,
  type WorkoutExercise,
} from '@spotset/core/training';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner, PastDoubleTap, Screen } from '../../../ui';
import { useExercises } from '../../library/use-exercises';
import { ExerciseNote } from '../exercise/exercise-note';
import { useT } from '../locales';
import { useTypedSet } from '../sets/use-typed-set';
import { usePreferences } from '../use-preferences';
import { useTrainingWords } from '../use-training-words';
import { ExerciseTools } from './exercise-tools';
import { HoldBar } from './hold-bar';
import { LogBar } from './log-bar';
import { NextBar } from './next-bar';
import { Plates } from './plates';
import { RecordCheer } from './record-cheer';
import { RestCard } from './rest-card';
import { SetCounter } from './set-counter';
import { SetTable } from './set-table';

interface ExerciseStageProps {
  workout: Workout;
  exercise: WorkoutExercise;
  past: ExercisePast | undefined;
  justLogged: boolean;
  actions: ReactNode;
  onAdd: () => void;
  onFinish: () => unknown;
}

/** On a shorter phone, a large title would push the rest timer under the fields. */
const TALL_FROM = 820;

/** The player on one exercise: where she stands above, and her next move under her thumb. */
export function ExerciseStage(props: ExerciseStageProps): ReactElement {
  const { workout, exercise, past, justLogged, actions, onAdd, onFinish } = props;
  const { exerciseId, key, logged } = exercise;
  const t = useT();
  const words = useTrainingWords();
  const { unit } = usePreferences();
  const isShort = useWindowDimensions().height < TALL_FROM;
  const usesBar = useExercises().byId.get(exerciseId)?.equipment === 'barbell';

  const kind = words.kindOf(exerciseId);
  const facts: SetFacts = { kind, target: exercise, today: todaysSets(workout, exerciseId), past };
  const setKey = `${key} ${logged.length}`;
  const fields = useTypedSet(prefillOf(facts), kind, setKey);
  const records = recordsBroken(facts.today, past?.bests, kind);
  const suggestedKg = suggestedWeightKg(facts, unit);
  const isLogging = mayLogSet(workout);

  function footer(): ReactElement {
    if (workout.hold) return <HoldBar hold={workout.hold} />;
    if (isLogging || justLogged) {
      return <LogBar key={key} {...{ facts, fields, justLogged }} isExtra={workout.extraSet} />;
    }
    return <NextBar {...{ workout, onAdd, onFinish }} />;
  }

  const place = { place: workout.exercises.indexOf(exercise) + 1, of: workout.exercises.length };
  return (
    <Screen
      crowded={isShort}
      eyebrow={t('player.place', place)}
      title={words.nameOf(exerciseId)}
      actions={actions}
      footer={footer()}
      topKey={setKey}
    >
      <PastDoubleTap gap="md" layout={`${setKey} ${workout.rest !== null}`}>
        <SetCounter workout={workout} exercise={exercise}>
          {isShort && <RecordCheer brief workout={workout} />}
        </SetCounter>
        {workout.rest && <RestCard rest={workout.rest} />}
        {!isShort && <RecordCheer workout={workout} />}
        <ExerciseNote exerciseId={exerciseId} />
        {isFull(workout) && <Banner tone="wait" message={t('player.full')} />}
        {suggestedKg !== undefined && (
          <Banner
            tone="accent"
            icon="trending-up"
            message={t('player.hint')}
            action={{
              label: t('player.tryWeight', { weight: words.weight(suggestedKg) }),
              onPress: () => fields.setWeight(suggestedKg),
            }}
          />
        )}
        {usesBar && isLogging && <Plates weightKg={fields.effort?.weightKg ?? 0} />}
        <SetTable exercise={exercise} facts={facts} records={records} />
        <ExerciseTools exercise={exercise} />
      </PastDoubleTap>
    </Screen>
  );
}
