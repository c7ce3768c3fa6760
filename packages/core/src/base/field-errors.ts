import type { z } from 'zod';

export interface FieldError {
  code: string;
  message: string;
  params?: Record<string, unknown>;
}

/** By field, with the parts of a nested path joined by dots: `sets.2.reps`. */
export type FieldErrors = Record<string, FieldError>;

/** The codes that any field may carry. A subject adds its own through `failsAs`. */
export const commonFieldCodes = [
  'required',
  'invalid_value',
  'invalid_email',
  'invalid_date',
  'invalid_time',
  'invalid_url',
  'not_a_number',
  'not_whole',
  'out_of_range',
  'too_short',
  'too_long',
  'too_few',
  'too_many',
] as const;
export type CommonFieldCode = (typeof commonFieldCodes)[number];

type Issue = z.core.$ZodIssue;
type Reading = Pick<FieldError, 'code' | 'params'>;

const MAX_REPORTED_FIELDS = 50;

const formatCodes: Record<string, CommonFieldCode> = {
  email: 'invalid_email',
  date: 'invalid_date',
  datetime: 'invalid_date',
  time: 'invalid_time',
  url: 'invalid_url',
};

/** Options for `.refine()` that give its failure a code which the app can translate. */
export function failsAs(
  { code, message }: Pick<FieldError, 'code' | 'message'>,
  { path, ...params }: { path?: PropertyKey[] } & Record<string, unknown> = {},
): { message: string; path?: PropertyKey[]; params: Record<string, unknown> } {
  return { message, path, params: { ...params, code } };
}

function read(issue: Issue): Reading {
  switch (issue.code) {
    case 'custom': {
      const { code = 'invalid_value', ...params } = (issue.params ?? {}) as { code?: string };
      return Object.keys(params).length > 0 ? { code, params } : { code };
    }
    case 'invalid_type':
      if (/received (undefined|null)$/.test(issue.message)) return { code: 'required' };
      if (issue.expected === 'int') return { code: 'not_whole' };
      return { code: issue.expected === 'number' ? 'not_a_number' : 'invalid_value' };
    case 'invalid_format':
      return { code: formatCodes[issue.format] ?? 'invalid_value' };
    case 'too_small': {
      const params = { min: Number(issue.minimum) };
      if (issue.origin === 'array') return { code: 'too_few', params };
      if (issue.origin !== 'string') return { code: 'invalid_value' };
      return params.min === 1 ? { code: 'required' } : { code: 'too_short', params };
    }
    case 'too_big': {
      const params = { max: Number(issue.maximum) };
      if (issue.origin === 'array') return { code: 'too_many', params };
      return issue.origin === 'string' ? { code: 'too_long', params } : { code: 'invalid_value' };
    }
    default:
      return { code: 'invalid_value' };
  }
}

/** The first fault of each field. The server and the forms both report a schema's issues so. */
export function fieldErrorsOf(issues: readonly Issue[]): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[issue.path.join('.') || 'body'] ??= { ...read(issue), message: issue.message };
  }
  return fields;
}
