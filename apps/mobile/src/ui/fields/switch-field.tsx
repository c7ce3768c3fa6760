import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stack } from '../base/layout';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { colors, radius, sizes, space } from '../tokens';
import { FieldNote, type FieldProps } from './field';

export interface SwitchFieldProps extends Pick<FieldProps, 'label' | 'hint' | 'error'> {
  value: boolean | null | undefined;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes it large enough for a thumb. */
export function SwitchField(props: SwitchFieldProps): ReactElement {
  const { label, hint, error, value, onChange, disabled } = props;
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={!!value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="xxs" grow>
        <Text variant="row" color={disabled ? 'muted' : 'text'}>
          {label}
        </Text>
        <FieldNote hint={hint} error={error} />
      </Stack>
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.field, flexDirection: 'row', alignItems: 'center', gap: space.lg },
  track: {
    width: sizes.field,
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  disabled: { backgroundColor: colors.surface3 },
  thumb: {
    width: space.gutter,
    height: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
