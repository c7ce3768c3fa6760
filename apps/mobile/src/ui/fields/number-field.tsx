import { parseDecimal } from '@spotset/core';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../i18n';
import { TextField, type TextFieldProps } from './text-field';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'kind'> {
  value: number | null | undefined;
  /** Null when the field is blank, NaN when its text is no number. */
  onChange: (value: number | null) => void;
  /** A keypad with no decimal mark. */
  whole?: boolean;
}

function read(text: string): number | null {
  return text.trim() === '' ? null : parseDecimal(text);
}

/** Takes a comma or a point as the decimal mark. */
export function NumberField({
  value = null,
  onChange,
  whole,
  ...field
}: NumberFieldProps): ReactElement {
  const decimalMark = useFormat().number(0.5).charAt(1);
  const [typed, setTyped] = useState('');
  const written = Number.isFinite(value) ? String(value).replace('.', decimalMark) : '';
  return (
    <TextField
      inputMode={whole ? 'numeric' : 'decimal'}
      selectTextOnFocus
      {...field}
      // What she typed ("62,") stays for as long as it still means the value.
      value={Object.is(read(typed), value) ? typed : written}
      onChange={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
