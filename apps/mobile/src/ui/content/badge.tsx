import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../base/icon';
import { Text } from '../base/text';
import { colors, radius, sizes, space, tones, type Tone } from '../tokens';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { color, tint } = tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size="sm" color={color} />}
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number | string }): ReactElement {
  return (
    <View style={styles.count}>
      <Text variant="tab" color="inverse" numberOfLines={1} tabular>
        {Number(count) > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** Marks something as new. `label` says so to screen readers. */
export function Dot({ label }: { label: string }): ReactElement {
  return <View accessible role="img" aria-label={label} style={styles.dot} />;
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.inner,
  },
  count: {
    minWidth: space.lg + space.xxs,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  dot: {
    width: sizes.dot,
    height: sizes.dot,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
