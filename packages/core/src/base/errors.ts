import type { FieldErrors } from './field-errors.ts';

/** One way in which the server says no. The app translates `code`; `message` is for API users. */
export interface ErrorKind<Code extends string = string> {
  code: Code;
  status: number;
  message: string;
}

/** The body of every answer that is not a success. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: FieldErrors;
  /** Facts that the caller needs in order to go on, such as the booking that overlaps. */
  details?: Record<string, unknown>;
}

export function defineErrors<Code extends string>(
  table: Record<Code, [status: number, message: string]>,
): { [Key in Code]: ErrorKind<Key> } {
  const kinds = Object.entries<[number, string]>(table).map(([code, [status, message]]) => [
    code,
    { code, status, message },
  ]);
  return Object.fromEntries(kinds) as { [Key in Code]: ErrorKind<Key> };
}

export const commonErrors = defineErrors({
  bad_request: [400, 'The request could not be read.'],
  unauthorized: [401, 'Sign in first.'],
  forbidden: [403, 'This account may not do that.'],
  not_found: [404, 'There is no such record.'],
  conflict: [409, 'That clashes with another change. Look again, then retry.'],
  too_large: [413, 'The request is too large.'],
  invalid: [422, 'Some fields are not valid.'],
  rate_limited: [429, 'Too many tries. Wait a little, then try again.'],
  internal: [500, 'The server failed. Try again.'],
  unavailable: [503, 'The server cannot reach its database. Try again shortly.'],
});
