import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativeProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '../tokens';
import { pressesOnSpace } from './space-key';

export interface PressableProps extends Omit<NativeProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped. It shrinks under the finger, or only dims under "reduce motion". */
export function Pressable({ style, ...rest }: PressableProps): ReactElement {
  const still = useReducedMotion();
  return (
    <NativePressable
      role="button"
      {...pressesOnSpace(rest.role)}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.dimmed, pressed && !still && styles.shrunk]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: motion.pressOpacity },
  shrunk: { transform: [{ scale: motion.pressScale }] },
});
