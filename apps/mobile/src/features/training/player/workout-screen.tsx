import { useIsFocused } from '@react-navigation/native';
import {
  currentExercise,
  goTo,
  isForgotten,
  loggedSets,
  type Workout,
} from '@spotset/core/training';
import { useState, type ReactElement } from 'react';
import { useInFront, useNow } from '../../../data';
import { useStayAwake } from '../../../device/use-stay-awake';
import { replace } from '../../../shell';
import { Button, Empty, hasLargeText, IconButton, QueryScreen, Screen } from '../../../ui';
import { ExercisePicker } from '../../library/exercise-picker';
import { useT } from '../locales';
import { runningWorkout } from '../running-workout';
import { Unhurried } from '../unhurried';
import { usePasts, type Pasts } from '../use-history';
import { ElapsedTime } from './elapsed-time';
import { ExerciseStage } from './exercise-stage';
import { ForgottenWorkout } from './forgotten-workout';
import { useJustLogged } from './log-button';
import { OverviewSheet } from './overview-sheet';
import { useAddExercises } from './use-add-exercises';
import { useWorkoutEnd } from './use-workout-end';

interface PlayerProps {
  workout: Workout;
  pasts: Pasts;
  justLogged: boolean;
}

function Player({ workout, pasts, justLogged }: PlayerProps): ReactElement {
  const t = useT();
  const [sheet, setSheet] = useState<'overview' | 'add' | null>(null);
  const addExercises = useAddExercises();
  const { finish } = useWorkoutEnd();
  const [isFocused, inFront] = [useIsFocused(), useInFront()];
  useStayAwake(isFocused && inFront);

  // A superset moves on only once she has seen her bead fill.
  const justDone = justLogged ? loggedSets(workout).at(-1) : undefined;
  const exercise = currentExercise(justDone ? goTo(workout, justDone.key) : workout);
  const add = (): void => setSheet('add');
  const close = (): void => setSheet(null);
  const actions = (
    <>
      <ElapsedTime workout={workout} />
      <IconButton icon="list" label={t('overview.title')} onPress={() => setSheet('overview')} />
      {hasLargeText() ? (
        <IconButton icon="flag-outline" label={t('finish.short')} onPress={finish} />
      ) : (
        <Button small kind="secondary" label={t('finish.short')} onPress={finish} />
      )}
    </>
  );

  return (
    <>
      {exercise ? (
        <ExerciseStage
          {...{ workout, exercise, justLogged, actions }}
          past={pasts[exercise.exerciseId]}
          onAdd={add}
          onFinish={finish}
        />
      ) : (
        <Screen
          title={workout.title}
          actions={actions}
          footer={<Button icon="add" label={t('addExercises')} onPress={add} />}
        >
          <Empty
            icon="barbell-outline"
            title={t('player.emptyTitle')}
            message={t('player.emptyMessage')}
          />
        </Screen>
      )}
      {sheet === 'overview' && <OverviewSheet workout={workout} onAdd={add} onClose={close} />}
      {sheet === 'add' && <ExercisePicker multiple onPick={addExercises} onClose={close} />}
    </>
  );
}

export function WorkoutScreen(): ReactElement {
  const t = useT();
  const workout = runningWorkout.useValue();
  const pasts = usePasts();
  const justLogged = useJustLogged();
  const now = useNow();
  const [goesOn, setGoesOn] = useState(false);

  if (!workout) {
    const start = { label: t('start.title'), onPress: () => replace('StartWorkout') };
    return (
      <Screen title={t('kind.workout')}>
        <Empty icon="barbell-outline" title={t('player.noneRunning')} action={start} />
      </Screen>
    );
  }
  if (isForgotten(workout, now) && !goesOn) {
    return <ForgottenWorkout workout={workout} onGoOn={() => setGoesOn(true)} />;
  }
  return (
    <Unhurried>
      <QueryScreen title={workout.title} query={pasts} skeleton="detail">
        {(known) => <Player workout={workout} pasts={known} justLogged={justLogged} />}
      </QueryScreen>
    </Unhurried>
  );
}
