import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  Field,
  Icon,
  Pressable,
  radius,
  sizes,
  space,
  Text,
  typography,
} from '../../../ui';
import { useT } from '../locales';

export interface StepperProps {
  label: string;
  /** Stands after the number: "kg", "reps". */
  unit: string;
  text: string;
  decimal: boolean;
  error: string | undefined;
  onType: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
}

const MAX_TYPED = 7;
/** Any larger, and 102.5 is cut off on a narrow phone. */
const MAX_GROWTH = 1.2;

/** A large number between two large buttons. A tap on the number opens the keypad. */
export function Stepper(props: StepperProps): ReactElement {
  const { label, unit, text, decimal, error, onType, onStep } = props;
  const t = useT();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel error={error}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <Pressable
          aria-label={t('set.less', { label })}
          onPress={() => onStep(-1)}
          style={styles.step}
        >
          <Icon name="remove" size="lg" />
        </Pressable>
        <TextInput
          ref={input}
          aria-label={label}
          aria-invalid={!!error}
          inputMode={decimal ? 'decimal' : 'numeric'}
          enterKeyHint="done"
          keyboardAppearance="dark"
          selectionColor={colors.accent}
          selectTextOnFocus
          maxLength={MAX_TYPED}
          maxFontSizeMultiplier={MAX_GROWTH}
          value={text}
          onChangeText={onType}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.number}
        />
        <Text
          aria-hidden
          variant="bodyStrong"
          color="muted"
          maxFontSizeMultiplier={MAX_GROWTH}
          onPress={() => input.current?.focus()}
          style={styles.unit}
        >
          {unit}
        </Text>
        <Pressable
          aria-label={t('set.more', { label })}
          onPress={() => onStep(1)}
          style={styles.step}
        >
          <Icon name="add" size="lg" />
        </Pressable>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.surface1,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.bad },
  step: {
    width: sizes.button,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface3,
  },
  number: {
    ...typography.figure,
    flex: 3,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: space.none,
    textAlign: 'right',
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flex: 2, marginLeft: space.sm },
});
