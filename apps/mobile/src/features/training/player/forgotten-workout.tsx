import { finishWorkout, lastActivity, type Workout } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { useFormat } from '../../../i18n';
import { Button, Empty, Screen } from '../../../ui';
import { useT } from '../locales';
import { useWorkoutEnd } from './use-workout-end';

interface ForgottenWorkoutProps {
  workout: Workout;
  onGoOn: () => void;
}

export function ForgottenWorkout({ workout, onGoOn }: ForgottenWorkoutProps): ReactElement {
  const t = useT();
  const format = useFormat();
  const { save, discard } = useWorkoutEnd();
  const lastSetAt = lastActivity(workout);
  const facts = {
    when: format.dateTime(lastSetAt),
    length: format.minutes(finishWorkout(workout, lastSetAt).durationMin),
  };
  const footer = (
    <>
      <Button small kind="quiet" label={t('discard.action')} onPress={discard} />
      <Button kind="secondary" label={t('finish.keepGoing')} onPress={onGoOn} />
      <Button label={t('forgotten.finish')} onPress={save} />
    </>
  );
  return (
    <Screen title={workout.title} footer={footer}>
      <Empty
        icon="moon-outline"
        tone="accent"
        title={t('forgotten.title')}
        message={t('forgotten.message', facts)}
      />
    </Screen>
  );
}
