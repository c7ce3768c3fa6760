import { useEffect, useState } from 'react';
import {
  useController,
  type FieldValues,
  type Path,
  type PathValue,
  type RefCallBack,
} from 'react-hook-form';
import type { AppForm } from './use-app-form';

/** What a control needs in order to be one of a form's fields. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value | null) => void;
  error: string | undefined;
}

/** A list's or a record's faults sit on its parts. */
function firstMessage(error: unknown): string | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  if ('message' in error && typeof error.message === 'string') return error.message;
  return Object.values(error).map(firstMessage).find(Boolean);
}

/** Binds a control of one's own. One that is `focusable` must be given the `ref`. */
export function useFormField<Values extends FieldValues, Name extends Path<Values>>(
  { control, shownFields }: AppForm<Values>,
  name: Name,
  focusable = false,
): FieldBinding<PathValue<Values, Name>> & { ref?: RefCallBack } {
  const { field, fieldState } = useController({ control, name });
  const [initial] = useState(field.value);
  useEffect(() => {
    shownFields.set(name, focusable);
    return () => void shownFields.delete(name);
  }, [shownFields, name, focusable]);
  return {
    value: field.value,
    // Text that was typed and deleted again is no change.
    onChange: (value) => field.onChange(value === '' && initial == null ? initial : value),
    error: firstMessage(fieldState.error),
    ...(focusable && { ref: field.ref }),
  };
}
