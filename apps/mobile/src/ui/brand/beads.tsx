import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { colors, motion, radius } from '../tokens';

const diameters = { sm: 10, md: 20, lg: 32 } as const;
/** A bead shows in the tap's own frame at this size, before its spring has begun. */
const FIRST_SCALE = 0.6;

function Bead({ filled, diameter }: { filled: boolean; diameter: number }): ReactElement {
  const scale = useSharedValue(filled ? 1 : FIRST_SCALE);
  useEffect(() => {
    scale.set(filled ? withSpring(1, motion.spring) : FIRST_SCALE);
  }, [filled, scale]);
  const growth = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View style={{ width: diameter, height: diameter }}>
      <View style={[styles.round, styles.ring, { borderWidth: Math.ceil(diameter / 12) }]} />
      <Animated.View style={[styles.round, filled && styles.fill, growth]} />
    </View>
  );
}

interface BeadsProps {
  done: number;
  /** More may be done than this, and each extra adds a bead. */
  target: number;
  /** "2 of 3 sets done" */
  label: string;
  size?: keyof typeof diameters;
}

/** The set counter. */
export function Beads({ done, target, label, size = 'md' }: BeadsProps): ReactElement {
  const diameter = diameters[size];
  return (
    <View accessible role="img" aria-label={label} style={[styles.beads, { gap: diameter * 0.4 }]}>
      {Array.from({ length: Math.max(done, target) }, (_, index) => (
        <Bead key={index} filled={index < done} diameter={diameter} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  beads: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  round: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.pill },
  ring: { borderColor: colors.border },
  fill: { backgroundColor: colors.accent },
});
