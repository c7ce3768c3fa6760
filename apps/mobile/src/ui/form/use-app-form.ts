import { toNestErrors } from '@hookform/resolvers';
import type { FieldErrors } from '@spotset/core';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { isApiError } from '../../data/api-error';
import { errorCodeText, errorText, fieldErrorText } from '../../i18n';
import { parseForm } from './parse-form';
import { confirmDiscard, useUnsavedGuard } from './use-unsaved-guard';

/** A form's values before they are checked: any of them may still be blank. */
export type Draft<Values> = { [Name in keyof Values]?: Values[Name] | null };

export interface FormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values>;
  /** Read once, when the form is mounted. */
  defaults: NoInfer<Draft<Values>>;
  /**
   * Gets the checked values. What it throws is shown, beside its field where it names one. It
   * answers `false` if it saved nothing, as when a last question was declined.
   */
  onSubmit: (values: NoInfer<Values>) => unknown;
  /** False where leaving loses nothing worth a question: a sign-in, a draft that is kept. */
  guard?: boolean;
}

export interface AppForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => Promise<void>;
  saving: boolean;
  /** Why the last try failed, unless a field already says so. */
  error: string | null;
  /** Whether the form may be put away. Asks first if something was typed. */
  mayClose: () => Promise<boolean>;
  /** Runs something that may leave the screen without the question about unsaved input. */
  unguarded: (work: () => unknown) => Promise<void>;
  /** The fields on screen, and whether each can take the focus. */
  shownFields: Map<string, boolean>;
}

function inWords(faults: FieldErrors): [name: string, error: FieldError][] {
  return Object.entries(faults).map(([name, fault]) => [
    name,
    { type: fault.code, message: fieldErrorText(fault) },
  ]);
}

export function useAppForm<Values extends FieldValues>({
  schema,
  defaults,
  onSubmit,
  guard = true,
}: FormOptions<Values>): AppForm<Values> {
  const form = useForm<Values>({
    defaultValues: defaults as DefaultValues<Values>,
    resolver: (typed, _context, options) => {
      const parsed = parseForm(schema, typed);
      if (!parsed.faults) return { values: parsed.values, errors: {} };
      const errors = Object.fromEntries(inWords(parsed.faults));
      return { values: {}, errors: toNestErrors(errors, options) };
    },
  });
  const [error, setError] = useState<string | null>(null);
  const [shownFields] = useState(() => new Map<string, boolean>());
  const working = useRef(false);
  const unsaved = guard && Object.keys(form.formState.dirtyFields).length > 0;
  useUnsavedGuard(unsaved, () => working.current);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setError(null),
      }),
    [subscribe],
  );

  async function unguarded(work: () => unknown): Promise<void> {
    if (working.current) return;
    working.current = true;
    try {
      await work();
    } finally {
      working.current = false;
    }
  }

  /** A field that takes the focus scrolls into view by itself. Any other needs pointing out. */
  function pointOut(faults: FieldErrors): void {
    const names = Object.keys(faults);
    const [first] = Object.values(faults);
    if (!first || names.some((name) => shownFields.get(name))) return;
    const shown = names.some((name) => shownFields.has(name.split('.')[0] ?? name));
    setError(shown ? errorCodeText('invalid') : fieldErrorText(first));
  }

  async function send(values: Values): Promise<void> {
    try {
      if ((await onSubmit(values)) === false) return;
      form.reset(form.getValues(), { keepValues: true });
    } catch (thrown) {
      const faults = (isApiError(thrown) && thrown.fields) || {};
      if (Object.keys(faults).length === 0) setError(errorText(thrown));
      inWords(faults).forEach(([name, fault], index) =>
        form.setError(name as Path<Values>, fault, { shouldFocus: index === 0 }),
      );
      pointOut(faults);
    }
  }

  const check = form.handleSubmit(send, () =>
    pointOut(parseForm(schema, form.getValues()).faults ?? {}),
  );

  return {
    ...form,
    submit: () => {
      setError(null);
      return unguarded(check);
    },
    saving: form.formState.isSubmitting,
    error,
    mayClose: async () => !unsaved || confirmDiscard(),
    unguarded,
    shownFields,
  };
}
