import type { ErrorBody, FieldErrors } from '@spotset/core';

/** The code of a call that got no answer from our server. */
const OFFLINE = 'offline';

/** How every call to the server fails. `status` is 0 when no answer came. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number;
  readonly fields: FieldErrors | undefined;
  readonly details: Record<string, unknown> | undefined;

  constructor(status: number, { code, message, fields, details }: ErrorBody) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

export function offlineError(): ApiError {
  return new ApiError(0, { code: OFFLINE, message: 'The server cannot be reached.' });
}

export function isApiError(error: unknown, code?: string): error is ApiError {
  return error instanceof ApiError && (code === undefined || error.code === code);
}

export function isOffline(error: unknown): boolean {
  return isApiError(error, OFFLINE);
}
