import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../base/icon';
import { Inline, Stack } from '../base/layout';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { IconButton } from '../controls/icon-button';
import { useT } from '../locales';
import { colors, radius, sizes, space } from '../tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Says so beside the label, and lets a picked value be cleared. */
  optional?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
}

export function FieldNote({
  id,
  hint,
  error,
}: Pick<FieldProps, 'hint' | 'error'> & { id?: string }): ReactNode {
  if (!error && !hint) return null;
  return (
    <Inline id={id} role={error ? 'alert' : undefined} aria-live="polite" gap="xs" align="start">
      {!!error && <Icon name="alert-circle" size="sm" color="bad" />}
      <Text variant="caption" color={error ? 'bad' : 'muted'} grow>
        {error || hint}
      </Text>
    </Inline>
  );
}

/** A label over a control, and its hint or error under it. */
export function Field({
  label,
  hint,
  error,
  optional,
  grow,
  hideLabel,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactElement {
  const t = useT();
  return (
    <Stack gap="sm" grow={grow}>
      {!hideLabel && (
        <Inline justify="between" wrap>
          <Text variant="captionStrong" color="secondary">
            {label}
          </Text>
          {optional && (
            <Text variant="caption" color="muted">
              {t('optional')}
            </Text>
          )}
        </Inline>
      )}
      {children}
      <FieldNote id={noteId} hint={hint} error={error} />
    </Stack>
  );
}

interface FieldBoxProps {
  focused?: boolean;
  invalid?: boolean;
  children: ReactNode;
}

export function FieldBox({ focused, invalid, children }: FieldBoxProps): ReactElement {
  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {children}
    </View>
  );
}

interface OpenerFieldProps extends FieldProps {
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  onOpen: () => void;
  onClear: () => void;
}

/** A field whose value is picked in something that it opens. */
export function OpenerField(props: OpenerFieldProps): ReactElement {
  const t = useT();
  const { label, text, placeholder = t('choose'), icon, onOpen, onClear } = props;
  const clearable = props.optional && !!text;
  return (
    <Field {...props}>
      <FieldBox invalid={!!props.error}>
        <Pressable
          aria-label={`${label}: ${text || placeholder}`}
          onPress={() => {
            Keyboard.dismiss();
            onOpen();
          }}
          style={styles.opener}
        >
          <Text variant="input" color={text ? 'text' : 'muted'} grow>
            {text || placeholder}
          </Text>
          {!clearable && <Icon name={icon} size="sm" color="muted" />}
        </Pressable>
        {clearable && (
          <IconButton kind="quiet" icon="close" label={t('clear', { label })} onPress={onClear} />
        )}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.surface1,
  },
  focused: { borderColor: colors.text, backgroundColor: colors.surface2 },
  invalid: { borderColor: colors.bad },
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
