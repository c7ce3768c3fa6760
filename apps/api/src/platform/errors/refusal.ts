import { commonErrors, type ErrorBody, type ErrorKind, type FieldError } from '@spotset/core';

/** The server's considered no. Thrown inside a transaction, it also rolls that back. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(
    { code, status, message }: ErrorKind,
    more: Pick<ErrorBody, 'fields' | 'details'> = {},
  ) {
    // Nobody reads a refusal's stack, and a rush makes hundreds of them.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(message);
    Error.stackTraceLimit = stackTraceLimit;
    this.status = status;
    this.body = { code, message, ...more };
  }

  /** A 422 that a form shows beside the field. */
  static onField(field: string, { code, message, params }: FieldError): Refusal {
    return new Refusal(commonErrors.invalid, { fields: { [field]: { code, message, params } } });
  }
}

/** The record, or a 404. */
export function found<Found>(record: Found | null | undefined): Found {
  if (record === null || record === undefined) throw new Refusal(commonErrors.not_found);
  return record;
}
