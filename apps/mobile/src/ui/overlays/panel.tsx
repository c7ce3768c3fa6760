import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radius, sizes, space } from '../tokens';
import { createLayers } from './layers';

const useIsCovered = createLayers();

interface PanelProps {
  label: string;
  onClose: () => void;
  /** Keeps one height whatever it holds, as a list that is being searched must. */
  tall?: boolean;
  children: ReactNode;
  /** Drawn over the panel, in the same window. */
  overlays?: ReactNode;
}

/** The second half of the double tap that opened a panel does not close it again. */
function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const isNew = useRef(true);
  useEffect(() => {
    const timer = setTimeout(() => (isNew.current = false), motion.secondTapMs);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => isNew.current || onPress()}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

/** A modal surface: at the bottom of a phone, under the thumb, and centred on anything wider. */
export function Panel({ label, onClose, tall, children, overlays }: PanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const covered = useIsCovered();
  const centred = useWindowDimensions().width > sizes.column;
  const offset = useSharedValue<number>(space.section);
  useEffect(() => offset.set(withTiming(0, { duration: motion.enterMs })), [offset]);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, centred && styles.centre, { marginTop: insets.top }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            centred ? styles.floating : { paddingBottom: insets.bottom },
            tall && styles.tall,
            rise,
          ]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      {overlays}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centre: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    maxHeight: '92%',
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: sizes.line,
    borderColor: colors.hairline,
    backgroundColor: colors.surface1,
  },
  floating: { width: sizes.dialog, borderRadius: radius.card },
  tall: { height: '85%' },
});
