import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../tokens';

export function Pulsing({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(motion.disabledOpacity, { duration: motion.pulseMs });
    opacity.set(withRepeat(fade, -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, pulse]}>{children}</Animated.View>;
}
