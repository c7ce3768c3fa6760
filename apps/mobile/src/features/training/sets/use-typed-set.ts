import type { ExerciseKind } from '@spotset/core/library';
import {
  fromKg,
  readTypedSet,
  setFieldsOf,
  setFieldValues,
  stepField,
  type Effort,
  type SetField,
  type TypedSet,
} from '@spotset/core/training';
import { useState } from 'react';
import { fieldErrorText, useFormat } from '../../../i18n';
import { useT } from '../locales';
import { usePreferences } from '../use-preferences';
import type { StepperProps } from './stepper';

export interface TypedSetFields {
  steppers: StepperProps[];
  /** What the fields mean now, unless one is wrong. */
  effort: Effort | undefined;
  /** The same, and from now on the fields say what is wrong with them. */
  check: () => Effort | undefined;
  setWeight: (weightKg: number) => void;
}

interface Typing {
  subject: string;
  typed: TypedSet;
  checked: boolean;
}

/** The fields of one set. They show `base` until she types, and again when `setKey` changes. */
export function useTypedSet(base: Effort, kind: ExerciseKind, setKey = ''): TypedSetFields {
  const t = useT();
  const decimalMark = useFormat().number(0.5).charAt(1);
  const { unit } = usePreferences();
  const fresh: Typing = { subject: `${setKey} ${unit}`, typed: {}, checked: false };
  const [kept, setTyping] = useState(fresh);
  const typing = kept.subject === fresh.subject ? kept : fresh;

  const { effort, errors } = readTypedSet(typing.typed, base, kind, unit);
  const shown = setFieldValues(base, unit);
  const write = (value: number): string => String(value).replace('.', decimalMark);
  const type = (field: SetField, text: string): void =>
    setTyping({ ...typing, typed: { ...typing.typed, [field]: text } });

  function stepperOf(field: SetField): StepperProps {
    const text = typing.typed[field] ?? write(shown[field]);
    const fault = typing.checked ? errors?.[field] : undefined;
    const name =
      field === 'weight' && (kind === 'bodyweight' || kind === 'assisted') ? kind : field;
    return {
      label: t(`set.labels.${name}`),
      unit: t(`set.units.${name}`, { unit }),
      text,
      decimal: field === 'weight',
      error: fault && fieldErrorText(fault),
      onType: (typed) => type(field, typed),
      onStep: (direction) => type(field, write(stepField(field, text, direction, unit))),
    };
  }

  return {
    steppers: setFieldsOf(kind).map(stepperOf),
    effort,
    check() {
      if (!effort) setTyping({ ...typing, checked: true });
      return effort;
    },
    setWeight: (weightKg) => type('weight', write(fromKg(weightKg, unit))),
  };
}
