import type { ReactNode } from 'react';
import { navigate, openTab } from '../../shell';
import { Button, Card, Icon, Inline, Pressable, Stack, Text } from '../../ui';
import { useWorkoutSessions } from '../training/use-workout-sessions';
import { useT } from './locales';
import { ProgressLine, StartNextButton } from './progress-parts';
import { useOwnProgress } from './use-progress';

/** The program that she follows, with its next session one tap away. */
export function NextSessionCard({ amongPrograms }: { amongPrograms?: boolean }): ReactNode {
  const t = useT();
  const progress = useOwnProgress();
  const session = useWorkoutSessions().byId.get(progress?.next?.sessionId ?? '');
  if (!progress) return null;
  const { program, next } = progress;
  const place = next && t('progress.place', { week: next.week, day: next.day });

  return (
    <Card spokenLabel={t('progress.yours')}>
      <Pressable onPress={() => navigate('Program', { id: program.id })}>
        <Inline>
          <Stack gap="xs" grow>
            <Text variant="label" color={next ? 'muted' : 'good'}>
              {next ? program.name : t('progress.complete')}
            </Text>
            <Text variant="heading">{session?.name ?? place ?? program.name}</Text>
            {session && <Text color="secondary">{place}</Text>}
          </Stack>
          <Icon name="chevron-forward" size="sm" color="muted" />
        </Inline>
      </Pressable>
      <ProgressLine progress={progress} />
      <StartNextButton progress={progress} kind={amongPrograms ? 'primary' : 'secondary'} />
      {!next && !amongPrograms && (
        <Button
          kind="secondary"
          label={t('progress.chooseNext')}
          onPress={() => openTab('Train', { tab: 'programs' })}
        />
      )}
    </Card>
  );
}
