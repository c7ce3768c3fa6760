import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { colors, sizes, space, type SpaceName } from '../tokens';
import { stylesFor } from './styles-for';

export const gaps = stylesFor(space, (gap) => ({ gap }));
export const paddings = stylesFor(space, (padding) => ({ padding }));

const places = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;
const alignments = stylesFor(
  { ...places, stretch: 'stretch', baseline: 'baseline' } as const,
  (alignItems) => ({ alignItems }),
);
const justifications = stylesFor(
  { ...places, between: 'space-between' } as const,
  (justifyContent) => ({ justifyContent }),
);

interface StackProps extends ViewProps {
  gap?: SpaceName;
  padding?: SpaceName;
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
  grow?: boolean;
}

/** Children one below the other. */
export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  const arrangement = [
    gaps[gap],
    padding && paddings[padding],
    align && alignments[align],
    justify && justifications[justify],
  ];
  return <View {...rest} style={[arrangement, grow && styles.grow, style]} />;
}

/** Children side by side. */
export function Inline({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack gap="sm" align="center" {...rest} style={[styles.inline, wrap && styles.wrap, style]} />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}

const LARGE_TEXT_FROM = 1.5;

/** Whether the system's text is so large that what stands beside it has to give way. */
export function hasLargeText(): boolean {
  return PixelRatio.getFontScale() >= LARGE_TEXT_FROM;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: sizes.line, backgroundColor: colors.hairline },
});

/** The lines that hold, at her text size, what this many hold at the usual one. */
export function scaledLines(lines: number): number {
  return Math.max(lines, Math.round(lines * PixelRatio.getFontScale()));
}
