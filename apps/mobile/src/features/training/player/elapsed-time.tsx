import { SECOND } from '@spotset/core';
import { activeTime, type Workout } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { useNow } from '../../../data';
import { useFormat } from '../../../i18n';
import { Text } from '../../../ui';

export function ElapsedTime({ workout }: { workout: Workout }): ReactElement {
  const format = useFormat();
  return (
    <Text variant="bodyStrong" color="secondary" tabular>
      {format.stopwatch(activeTime(workout, useNow(SECOND)) / SECOND)}
    </Text>
  );
}
