import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { colors, radius, sizes, space } from '../tokens';

interface TabsProps<Value extends string> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Underlined tabs divide a screen; segmented ones switch a view within it. */
  kind?: 'underlined' | 'segmented';
}

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
  kind = 'underlined',
}: TabsProps<Value>): ReactElement {
  const look = kind === 'underlined' ? underlined : segmented;
  const selectedInk = kind === 'underlined' ? 'text' : 'inverse';
  return (
    <View role="tablist" style={[styles.list, look.list]}>
      {options.map((option) => {
        const selected = option.value === value;
        const ink = selected ? selectedInk : 'muted';
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, look.tab, selected && look.selected]}
          >
            <Text variant="bodyStrong" color={ink}>
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="caption" color={ink} tabular>
                {option.count}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // In large text a tab moves to the next line, so that none is out of sight.
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});

const underlined = StyleSheet.create({
  list: { columnGap: space.card, borderBottomWidth: sizes.line, borderColor: colors.hairline },
  tab: { borderBottomWidth: space.xxs, borderColor: colors.clear },
  selected: { borderColor: colors.text },
});

const segmented = StyleSheet.create({
  list: { borderRadius: radius.button, backgroundColor: colors.surface3 },
  tab: { flexGrow: 1, paddingHorizontal: space.md, borderRadius: radius.button },
  selected: { backgroundColor: colors.text },
});
