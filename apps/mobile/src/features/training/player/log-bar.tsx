import {
  cancelExtraSet,
  isSameEffort,
  sameSetLastTime,
  startHold,
  type Effort,
  type SetFacts,
} from '@spotset/core/training';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Inline, PastDoubleTap } from '../../../ui';
import { useT } from '../locales';
import { changeWorkout } from '../running-workout';
import { Stepper } from '../sets/stepper';
import type { TypedSetFields } from '../sets/use-typed-set';
import { useTrainingWords } from '../use-training-words';
import { LogButton, logOnce } from './log-button';

interface LogBarProps {
  facts: SetFacts;
  fields: TypedSetFields;
  justLogged: boolean;
  isExtra: boolean;
}

/** The fields of the next set and the button that logs it. Nothing here moves between sets. */
export function LogBar({ facts, fields, justLogged, isExtra }: LogBarProps): ReactElement {
  const t = useT();
  const words = useTrainingWords();
  const [warmUp, setWarmUp] = useState(false);
  const lastTime = sameSetLastTime(facts);
  const offersLastTime =
    lastTime && !warmUp && !(fields.effort && isSameEffort(lastTime, fields.effort));

  function log(effort: Effort | undefined): void {
    if (!effort) return;
    logOnce({ ...effort, warmUp });
    setWarmUp(false);
  }

  function startTimer(): void {
    const targetSec = fields.check()?.durationSec;
    if (targetSec) changeWorkout((workout, now) => startHold(workout, targetSec, now));
  }

  const logLabel = warmUp ? t('player.logWarmUp') : t('player.log');
  return (
    <PastDoubleTap>
      {isExtra && (
        <Button
          small
          kind="quiet"
          label={t('player.noExtraSet')}
          onPress={() => changeWorkout(cancelExtraSet)}
        />
      )}
      <Inline wrap>
        {facts.kind === 'timed' ? (
          <Chip icon="play" label={t('hold.start')} onPress={startTimer} />
        ) : (
          <Chip label={t('set.warmUp')} selected={warmUp} onPress={() => setWarmUp(!warmUp)} />
        )}
        {offersLastTime && (
          <View style={styles.lastTime}>
            <LogButton
              small
              kind="secondary"
              label={t('player.lastTime', { set: words.effort(lastTime, facts.target.exerciseId) })}
              onPress={() => log(lastTime)}
            />
          </View>
        )}
      </Inline>
      {fields.steppers.map((stepper) => (
        <Stepper key={stepper.label} {...stepper} />
      ))}
      <LogButton
        icon="checkmark"
        label={justLogged ? t('player.logged') : logLabel}
        onPress={() => log(fields.check())}
      />
    </PastDoubleTap>
  );
}

const styles = StyleSheet.create({
  // In large text it takes a line of its own.
  lastTime: { flexGrow: 1, flexBasis: '45%' },
});
