import { fieldErrorsOf, type FieldErrors } from '@spotset/core';
import type { z } from 'zod';

type Path = readonly PropertyKey[];
type Tree = Record<PropertyKey, unknown>;

function valueAt(values: unknown, path: Path): unknown {
  return path.reduce((node, key) => (node as Tree | undefined)?.[key], values);
}

function withValueAt(values: unknown, [key, ...rest]: Path, value: unknown): unknown {
  if (key === undefined) return value;
  const changed = { [key]: withValueAt(valueAt(values, [key]), rest, value) };
  return Object.assign(Array.isArray(values) ? [] : {}, values, changed);
}

function isBlank(value: unknown): boolean {
  return value == null || (typeof value === 'string' && value.trim() === '');
}

/**
 * Checks a form's values with the schema of its request. A field left blank becomes whichever of
 * null, undefined and '' the schema accepts, and is "required" if it accepts none.
 */
export function parseForm<Values>(
  schema: z.ZodType<Values>,
  typed: unknown,
): { values: Values; faults?: undefined } | { faults: FieldErrors } {
  const refusesBlank = (issue: z.core.$ZodIssue): boolean =>
    issue.code !== 'custom' && isBlank(valueAt(typed, issue.path));

  let values = typed;
  let result = schema.safeParse(values);
  for (const nothing of [null, '', undefined]) {
    const refused = result.error?.issues.filter(refusesBlank) ?? [];
    if (refused.length === 0) break;
    for (const { path } of refused) values = withValueAt(values, path, nothing);
    result = schema.safeParse(values);
  }
  if (result.success) return { values: result.data };

  const faults = fieldErrorsOf(result.error.issues);
  for (const { path, message } of result.error.issues.filter(refusesBlank)) {
    faults[path.join('.')] = { code: 'required', message };
  }
  return { faults };
}
