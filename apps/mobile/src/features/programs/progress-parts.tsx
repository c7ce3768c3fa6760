import { programLength, type PlannedSession } from '@spotset/core/programs';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Inline,
  ProgressBar,
  space,
  Stack,
  Text,
  useAction,
  type ButtonProps,
} from '../../ui';
import { findClubSession } from '../training/club-session-calls';
import { useStartWorkout } from '../training/use-start-workout';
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
      <Inline wrap justify="between" gap="xxs" style={styles.facts}>
        <Text variant="caption" color="muted">
          {label}
        </Text>
        {!!enrolment.assignedByName && (
          <Text variant="caption" color="muted">
            {t('progress.assignedBy', { name: enrolment.assignedByName })}
          </Text>
        )}
      </Inline>
    </Stack>
  );
}

export function StartNextButton({
  progress: { enrolment, next },
  kind,
}: { progress: Progress } & Pick<ButtonProps, 'kind'>): ReactNode {
  const t = useT();
  const startWorkout = useStartWorkout();
  const start = useAction(async ({ sessionId, index }: PlannedSession) => {
    const session = await findClubSession(sessionId);
    await startWorkout({ session, program: { enrolmentId: enrolment.id, index } });
  });
  if (!next) return null;
  return (
    <Button
      kind={kind}
      icon="play"
      label={t('progress.startNext')}
      busy={start.busy}
      onPress={() => start.run(next)}
    />
  );
}

const styles = StyleSheet.create({ facts: { columnGap: space.md } });
