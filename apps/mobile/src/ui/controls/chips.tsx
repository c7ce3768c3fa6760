import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../base/icon';
import { useIsWide } from '../base/layout';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { colors, radius, sizes, space, tones } from '../tokens';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that only acts. */
  selected?: boolean;
  /** One of a row from which exactly one is chosen. */
  exclusive?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, selected, exclusive, icon }: ChipProps): ReactElement {
  const ink = selected ? 'inverse' : 'secondary';
  const choiceRole = exclusive ? 'radio' : 'checkbox';
  return (
    <Pressable
      role={selected === undefined ? 'button' : choiceRole}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={ink} />}
        <Text variant="bodyStrong" color={ink}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface ChipRowProps {
  /** What the chips choose, for screen readers. */
  label: string;
  /** Break into lines. Otherwise the row scrolls sideways, on a phone out to the screen's edges. */
  wrap?: boolean;
  exclusive?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, wrap, exclusive, children }: ChipRowProps): ReactElement {
  // A wide window has no edge nearby to run out to, and its mouse needs a scroll bar.
  const isWide = useIsWide();
  const chips = (
    <View
      role={exclusive ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[styles.row, wrap ? styles.wrap : !isWide && styles.inset]}
    >
      {children}
    </View>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, !isWide && styles.bleed]}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xxs,
  },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  selected: { backgroundColor: colors.text },
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.gutter },
  scroller: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -space.gutter },
});
