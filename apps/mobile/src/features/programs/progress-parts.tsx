import { programLength } from '@spotset/core/programs';
import type { ReactElement, ReactNode } from 'react';
import { Button, ProgressBar, Stack, Text, type ButtonProps } from '../../ui';
import { useStartWorkout } from '../training/use-start-workout';
import { useWorkoutSessions } from '../training/use-workout-sessions';
import { useT } from './locales';
import type { Progress } from './use-progress';

export function ProgressLine({ progress }: { progress: Progress }): ReactElement {
  const t = useT();
  const { enrolment, program, next } = progress;
  const count = programLength(program);
  const done = next?.index ?? count;
  const label = t('progress.done', { done, count });
  return (
    <Stack gap="sm">
      <ProgressBar value={done / count} label={label} color={next ? 'accent' : 'good'} />
      <Text variant="caption" color="muted">
        {label}
        {!!enrolment.assignedByName &&
          ` · ${t('progress.assignedBy', { name: enrolment.assignedByName })}`}
      </Text>
    </Stack>
  );
}

export function StartNextButton({
  progress: { enrolment, next },
  kind,
}: { progress: Progress } & Pick<ButtonProps, 'kind'>): ReactNode {
  const t = useT();
  const start = useStartWorkout();
  const session = useWorkoutSessions().byId.get(next?.sessionId ?? '');
  if (!next) return null;
  return (
    <Button
      kind={kind}
      icon="play"
      label={t('progress.startNext')}
      disabled={!session}
      onPress={() => start({ session, program: { enrolmentId: enrolment.id, index: next.index } })}
    />
  );
}
