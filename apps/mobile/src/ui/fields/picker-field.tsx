import { useState, type ReactElement } from 'react';
import { toggled, type Option, type OptionValue } from './choice-field';
import { OpenerField, type FieldProps } from './field';
import { PickerSheet } from './picker-sheet';
import type { OptionSource } from './use-option-search';

interface PickerProps<Value extends OptionValue> extends FieldProps, OptionSource<Value> {
  placeholder?: string;
}

export interface MultiPickerFieldProps<Value extends OptionValue> extends PickerProps<Value> {
  value: readonly Value[] | null | undefined;
  onChange: (values: Value[]) => void;
}

function Picker<Value extends OptionValue>(
  props: MultiPickerFieldProps<Value> & { multiple?: boolean },
): ReactElement {
  const { value, onChange, options = [], query, search, multiple, ...field } = props;
  const [open, setOpen] = useState(false);
  const [pickedHere, setPickedHere] = useState<Option<Value>[]>([]);
  const picked = value ?? [];
  const known = [...options, ...pickedHere];
  const labels = picked.flatMap((one) => known.find((option) => option.value === one)?.label ?? []);

  const pick = (option: Option<Value>): void => {
    setPickedHere([...pickedHere, option]);
    onChange(multiple ? toggled(picked, option.value) : [option.value]);
    if (!multiple) setOpen(false);
  };

  return (
    <>
      <OpenerField
        {...field}
        text={labels.join(', ')}
        icon="chevron-down"
        onOpen={() => setOpen(true)}
        onClear={() => onChange([])}
      />
      {open && (
        <PickerSheet
          {...{ options, query, search, picked, multiple }}
          title={field.label}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function MultiPickerField<Value extends OptionValue>(
  props: MultiPickerFieldProps<Value>,
): ReactElement {
  return <Picker {...props} multiple />;
}

export interface PickerFieldProps<Value extends OptionValue> extends PickerProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

/** One of many options, picked in a sheet. */
export function PickerField<Value extends OptionValue>({
  value,
  onChange,
  ...picker
}: PickerFieldProps<Value>): ReactElement {
  return (
    <Picker
      {...picker}
      value={value == null ? [] : [value]}
      onChange={([picked]) => onChange(picked ?? null)}
    />
  );
}
