import type { ThreadContext } from '@spotset/core/contact';
import type { ReactElement } from 'react';
import { useFormat } from '../../i18n';
import { Card, Icon, IconDisc, Inline, Stack, Text, type IconName } from '../../ui';
import { useT } from './locales';

const icons: Record<ThreadContext['type'], IconName> = {
  class: 'calendar-outline',
  machine: 'barbell-outline',
  card: 'card-outline',
};

/** The class, machine or member card that a thread is about. */
export function ContextCard({
  context,
  onPress,
}: {
  context: ThreadContext;
  onPress?: () => void;
}): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Card padding="md" onPress={onPress}>
      <Inline gap="md">
        <IconDisc name={icons[context.type]} tone="accent" />
        <Stack gap="none" grow>
          <Text variant="bodyStrong">
            {context.type === 'card' ? t('context.card') : context.name}
          </Text>
          <Text variant="caption" color="muted">
            {context.type === 'class' && format.dateTime(context.startAt)}
            {context.type === 'machine' && t('context.machine')}
            {context.type === 'card' &&
              t('context.lastDay', { date: format.date(context.validUntil) })}
          </Text>
        </Stack>
        {onPress && <Icon name="chevron-forward" size="sm" color="muted" />}
      </Inline>
    </Card>
  );
}
