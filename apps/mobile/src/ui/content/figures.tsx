import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../base/text';
import { colors, radius, space, type ColorName } from '../tokens';

export interface Figure {
  label: string;
  value: string | number;
  color?: ColorName;
}

interface FiguresProps {
  figures: readonly Figure[];
  /** Tiles stand two by two, or three abreast; a row is bare, for three or four short figures. */
  kind?: 'tiles' | 'row';
}

const LONGEST_LARGE_VALUE = 6;

export function Figures({ figures, kind = 'tiles' }: FiguresProps): ReactElement {
  const thirds = kind === 'tiles' && figures.length === 3;
  const long = figures.some(({ value }) => String(value).length > LONGEST_LARGE_VALUE);
  // In large text a tile takes a whole line.
  const half = { flexBasis: `${40 * useWindowDimensions().fontScale}%` } as const;
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles[kind], thirds ? styles.third : kind === 'tiles' && half]}
        >
          <Text variant={long || thirds ? 'heading' : 'figure'} color={color} tabular>
            {value}
          </Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  row: { flexGrow: 1 },
  third: { minWidth: '25%', paddingHorizontal: space.md },
  tiles: {
    flexGrow: 1,
    gap: space.xxs,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface2,
  },
});
