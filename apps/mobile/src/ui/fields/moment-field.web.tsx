import { useId, useState, type CSSProperties, type ReactElement } from 'react';
import { colors, space, typography } from '../tokens';
import { Field, FieldBox } from './field';
import type { MomentFieldProps } from './moment-field-props';

/** Without an upper limit, a browser takes years of six digits. */
const LAST_DATE = '9999-12-31';

const inputStyle: CSSProperties = {
  flex: 1,
  width: 0,
  alignSelf: 'stretch',
  paddingLeft: space.lg,
  paddingRight: space.sm,
  border: 'none',
  outline: 'none',
  background: 'none',
  colorScheme: 'dark',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typography.input.fontSize,
};

export function MomentField(props: MomentFieldProps): ReactElement {
  const { mode, value, onChange, min, max, ...field } = props;
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field} noteId={noteId}>
      <FieldBox focused={focused} invalid={!!field.error}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={!!field.error}
          aria-describedby={field.error || field.hint ? noteId : undefined}
          value={value ?? ''}
          min={min}
          max={mode === 'date' ? (max ?? LAST_DATE) : undefined}
          onChange={(event) => onChange(event.target.value || null)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...inputStyle, color: value || focused ? colors.text : colors.muted }}
        />
      </FieldBox>
    </Field>
  );
}
