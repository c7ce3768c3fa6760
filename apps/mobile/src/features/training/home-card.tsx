import type { ReactElement } from 'react';
import { useFormat } from '../../i18n';
import { navigate } from '../../shell';
import { Card, Icon, IconDisc, Inline, Stack, Text } from '../../ui';
import { useT } from './locales';
import { runningWorkout } from './running-workout';
import { Unhurried } from './unhurried';
import { useHistory } from './use-history';

export function StartWorkoutCard(): ReactElement {
  const t = useT();
  const format = useFormat();
  const running = runningWorkout.useValue();
  const last = useHistory().data?.find(({ record }) => record.sets.length > 0)?.record;
  const invitation = last ? t('start.last', { title: last.title }) : t('start.invitation');
  return (
    <Unhurried>
      <Card onPress={() => navigate(running ? 'Workout' : 'StartWorkout')}>
        <Inline gap="md">
          <IconDisc name={running ? 'play' : 'barbell'} tone="accent" />
          <Stack gap="xxs" grow>
            <Text variant="row">{running ? t('start.resume') : t('start.title')}</Text>
            <Text color="secondary">{running?.title ?? invitation}</Text>
            {last && !running && (
              <Text variant="caption" color="muted">
                {format.day(last.date)}
              </Text>
            )}
          </Stack>
          <Icon name="chevron-forward" size="sm" color="muted" />
        </Inline>
      </Card>
    </Unhurried>
  );
}
