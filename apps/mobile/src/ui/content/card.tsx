import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { gaps, paddings } from '../base/layout';
import { Pressable } from '../base/pressable';
import { colors, radius, sizes, tones, type SpaceName, type Tone } from '../tokens';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must then hold no other. */
  onPress?: () => void;
  spokenLabel?: string;
  tone?: Tone;
  selected?: boolean;
  padding?: SpaceName;
  gap?: SpaceName;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  spokenLabel,
  tone,
  selected,
  padding = 'card',
  gap = 'md',
  style,
}: CardProps): ReactElement {
  const look = [
    styles.card,
    paddings[padding],
    gaps[gap],
    tone && { backgroundColor: tones[tone].tint },
    selected && styles.selected,
    style,
  ];
  return onPress ? (
    <Pressable aria-label={spokenLabel} onPress={() => onPress()} style={look}>
      {children}
    </Pressable>
  ) : (
    <View role={spokenLabel ? 'group' : undefined} aria-label={spokenLabel} style={look}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: sizes.line,
    borderColor: colors.hairline,
    backgroundColor: colors.surface2,
  },
  selected: { borderColor: colors.text },
});
