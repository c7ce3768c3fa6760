import { useEffect, useId, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Icon } from '../base/icon';
import { Text } from '../base/text';
import { IconButton } from '../controls/icon-button';
import { useT } from '../locales';
import { colors, radius, sizes, space, typography } from '../tokens';
import { Field, FieldBox, type FieldProps } from './field';
import { reveal } from './reveal';

const verbatim = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and autofill that each kind of text needs. */
const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatim, inputMode: 'email', autoComplete: 'email' },
  password: { ...verbatim, autoComplete: 'current-password' },
  newPassword: { ...verbatim, autoComplete: 'new-password' },
  code: { ...verbatim, inputMode: 'numeric', autoComplete: 'one-time-code' },
  reference: { autoCapitalize: 'characters', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { ...verbatim, inputMode: 'url' },
} satisfies Record<string, TextInputProps>;

const darkInput = {
  placeholderTextColor: colors.muted,
  selectionColor: colors.accent,
  keyboardAppearance: 'dark',
} as const;

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText' | 'style'> {
  value: string | null | undefined;
  onChange: (text: string) => void;
  kind?: keyof typeof kinds;
  /** After the text: "kg", "min". */
  unit?: string;
  /** With `multiline`: starts one line high, as the box under a conversation does. */
  slim?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, optional, grow, hideLabel, ...control } = props;
  const { value, onChange, kind = 'text', unit, slim, onFocus, onBlur, ...input } = control;
  const t = useT();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  useEffect(() => {
    if (focused && error) reveal(noteId);
  }, [focused, error, noteId]);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <Field {...{ label, hint, error, optional, grow, hideLabel, noteId }}>
      <FieldBox focused={focused} invalid={!!error}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error || hint}
          secureTextEntry={secret && !revealed}
          {...darkInput}
          {...kinds[kind]}
          {...input}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !!unit && styles.beforeUnit,
            input.multiline && (slim ? styles.slim : styles.area),
          ]}
        />
        {!!unit && (
          <Text color="muted" style={styles.unit}>
            {unit}
          </Text>
        )}
        {secret && (
          <IconButton
            kind="quiet"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? t('hide') : t('show')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </FieldBox>
    </Field>
  );
}

interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing' | 'submitBehavior'
> {
  value: string;
  onChange: (text: string) => void;
  /** Its placeholder, and its name for screen readers. */
  label?: string;
  ref?: Ref<TextInput>;
}

export function SearchField({ value, onChange, label, ...input }: SearchFieldProps): ReactElement {
  const t = useT();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.search, focused && styles.searching]}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label ?? t('search')}
        placeholder={label ?? t('search')}
        enterKeyHint="search"
        {...darkInput}
        {...verbatim}
        {...input}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, styles.query]}
      />
      {value !== '' && (
        <IconButton
          kind="quiet"
          icon="close-circle"
          label={t('clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  area: { minHeight: sizes.textArea, textAlignVertical: 'top' },
  slim: { maxHeight: sizes.textArea, alignSelf: 'center' },
  beforeUnit: { paddingRight: space.xs },
  unit: { flexShrink: 0, paddingRight: space.lg },
  search: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.button,
    borderWidth: sizes.line,
    borderColor: colors.clear,
    backgroundColor: colors.surface3,
  },
  searching: { borderColor: colors.text },
  query: { paddingHorizontal: space.sm },
});
