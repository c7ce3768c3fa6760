import { cancelHold, heldSec, type Countdown } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { useNow } from '../../../data';
import { useFormat } from '../../../i18n';
import { Button, ProgressBar, Text } from '../../../ui';
import { useT } from '../locales';
import { changeWorkout } from '../running-workout';
import { logOnce } from './log-button';
import { TICK_MS } from './tick';

/** The stopwatch of a timed set. It runs on past the target, until she stops it. */
export function HoldBar({ hold }: { hold: Countdown }): ReactElement {
  const t = useT();
  const format = useFormat();
  const durationSec = heldSec(hold, useNow(TICK_MS));
  const color = durationSec >= hold.totalSec ? 'good' : 'accent';
  const target = t('hold.target', { time: format.stopwatch(hold.totalSec) });
  return (
    <>
      <Text role="timer" variant="display" color={color} align="center">
        {format.stopwatch(durationSec)}
      </Text>
      <ProgressBar value={durationSec / hold.totalSec} label={target} color={color} />
      <Text variant="caption" color="muted" align="center">
        {target}
      </Text>
      <Button
        small
        kind="quiet"
        label={t('hold.cancel')}
        onPress={() => changeWorkout(cancelHold)}
      />
      <Button
        icon="stop"
        label={t('hold.stop')}
        onPress={() => logOnce({ weightKg: 0, reps: null, durationSec, warmUp: false })}
      />
    </>
  );
}
