import type { ReactElement } from 'react';
import type { IconName } from '../base/icon';
import { Chip, ChipRow } from '../controls/chips';
import { Field, type FieldProps } from './field';

export type OptionValue = string | number;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** A second line, in a picker. It is searched too. */
  detail?: string;
  icon?: IconName;
}

/** The values with that one added, or taken out if it was among them. */
export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

interface ChoicesProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
}

function Choices<Value extends OptionValue>({
  options,
  chosen,
  onPress,
  exclusive,
  ...field
}: ChoicesProps<Value> & {
  chosen: readonly unknown[];
  onPress: (value: Value) => void;
  exclusive?: boolean;
}): ReactElement {
  return (
    <Field {...field}>
      <ChipRow label={field.label} exclusive={exclusive} wrap>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon}
            exclusive={exclusive}
            selected={chosen.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export interface ChoiceFieldProps<Value extends OptionValue> extends ChoicesProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One of a few options, all in view. */
export function ChoiceField<Value extends OptionValue>({
  value,
  onChange,
  ...choices
}: ChoiceFieldProps<Value>): ReactElement {
  return <Choices {...choices} exclusive chosen={[value]} onPress={onChange} />;
}

export interface MultiChoiceFieldProps<Value extends OptionValue> extends ChoicesProps<Value> {
  value: readonly Value[] | null | undefined;
  onChange: (values: Value[]) => void;
}

export function MultiChoiceField<Value extends OptionValue>({
  value,
  onChange,
  ...choices
}: MultiChoiceFieldProps<Value>): ReactElement {
  const chosen = value ?? [];
  return <Choices {...choices} chosen={chosen} onPress={(one) => onChange(toggled(chosen, one))} />;
}
