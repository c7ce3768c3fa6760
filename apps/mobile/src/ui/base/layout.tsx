import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { colors, sizes, space, type SpaceName } from '../tokens';

const places = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
  between: 'space-between',
} as const;

interface StackProps extends ViewProps {
  gap?: SpaceName;
  padding?: SpaceName;
  align?: Exclude<keyof typeof places, 'between'>;
  justify?: Exclude<keyof typeof places, 'stretch' | 'baseline'>;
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
  const arrangement = {
    gap: space[gap],
    padding: padding && space[padding],
    alignItems: align && places[align],
    justifyContent: justify && places[justify],
  };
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

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: sizes.line, backgroundColor: colors.hairline },
});
