import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../tokens';
import { stylesFor } from './styles-for';

export interface TextProps extends NativeProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Makes it a heading of that level. */
  heading?: 1 | 2 | 3;
  /** Takes the room that is left in a row. */
  grow?: boolean;
  struck?: boolean;
  tabular?: boolean;
}

/** Type that is large already grows less with the system's text size, as the platforms' own does. */
const MAX_GROWTH: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  titleCompact: 1.4,
  figure: 1.4,
  heading: 1.7,
  tab: 1.3,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  heading,
  grow,
  struck,
  tabular,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant]}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        variants[variant],
        grow ? styles.grow : styles.shrink,
        struck && styles.struck,
        tabular && styles.tabular,
        inks[color],
        align && styles[align],
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(typography);
export const inks = stylesFor(colors, (color) => ({ color }));
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
  tabular: { fontVariant: ['tabular-nums'] },
});
