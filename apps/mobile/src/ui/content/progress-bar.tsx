import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type ColorName } from '../tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = 'accent' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: space.xs, borderRadius: radius.pill, backgroundColor: tones.neutral.tint },
});
