import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconDisc, type IconName } from '../base/icon';
import { hasLargeText, scaledLines, Stack } from '../base/layout';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { colors, radius, sizes, space } from '../tokens';
import { Badge, type BadgeProps } from './badge';

export interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** An avatar, cover or picture, in place of the icon. */
  leading?: ReactNode;
  badge?: BadgeProps | null;
  /** A short text at the end. */
  value?: string;
  /** Something to look at, at the end and inside the row's own button. */
  trailing?: ReactNode;
  /** Buttons of their own, beside the row's. */
  actions?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => unknown;
  selected?: boolean;
  danger?: boolean;
  /** A choice that cannot be made now, among others that can. */
  dimmed?: boolean;
  spokenLabel?: string;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, icon, badge, value, actions, onPress, danger } = props;
  const roomy = !hasLargeText();
  const ink = props.dimmed ? 'muted' : 'text';
  const content = (
    <>
      {props.leading ??
        (icon && roomy && <IconDisc name={icon} tone={danger ? 'bad' : 'neutral'} />)}
      <Stack gap="xxs" grow>
        <Text variant="row" color={danger ? 'bad' : ink}>
          {title}
        </Text>
        {!!subtitle && (
          <Text color="muted" numberOfLines={scaledLines(2)}>
            {subtitle}
          </Text>
        )}
        {!!value && !roomy && <Text color="secondary">{value}</Text>}
        {badge && <Badge {...badge} />}
        {props.children}
      </Stack>
      {!!value && roomy && (
        <Text color="secondary" align="right" tabular style={styles.value}>
          {value}
        </Text>
      )}
      {props.trailing ??
        (onPress && !actions && <Icon name="chevron-forward" size="sm" color="muted" />)}
    </>
  );
  return (
    <View style={[styles.row, props.selected && styles.selected]}>
      {onPress ? (
        <Pressable aria-label={props.spokenLabel} onPress={() => onPress()} style={styles.content}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions}
    </View>
  );
}

/** Rows that follow each other with no gap. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return <View>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: sizes.line,
    borderColor: colors.hairline,
  },
  selected: {
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    borderColor: colors.clear,
    backgroundColor: colors.surface3,
  },
  content: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  value: { maxWidth: '50%' },
});
