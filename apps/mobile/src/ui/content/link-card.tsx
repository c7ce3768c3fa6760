import type { ReactElement, ReactNode } from 'react';
import { Icon, IconDisc, type IconName } from '../base/icon';
import { Divider, Inline, Stack } from '../base/layout';
import { Text } from '../base/text';
import { Card } from './card';

interface LinkCardProps {
  icon: IconName;
  title: string;
  /** For the one that leads a screen. */
  large?: boolean;
  onPress: () => void;
  /** Under the title. */
  children?: ReactNode;
  /** Across the whole card, under a line. */
  footer?: ReactNode;
}

/** A card that sums a screen up and opens it. */
export function LinkCard(props: LinkCardProps): ReactElement {
  const { icon, title, large, onPress, children, footer } = props;
  return (
    <Card gap="lg" onPress={onPress}>
      <Inline gap="md">
        <IconDisc tone="accent" name={icon} />
        <Stack gap="xs" grow>
          <Text variant={large ? 'heading' : 'row'}>{title}</Text>
          {children}
        </Stack>
        <Icon name="chevron-forward" size="sm" color="muted" />
      </Inline>
      {!!footer && <Divider />}
      {footer}
    </Card>
  );
}
