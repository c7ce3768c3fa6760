import { commonErrors, type FieldError } from '@spotset/core';
import { isApiError } from '../data/api-error';
import type { TextSource, TextValues } from './define-texts';
import { t, texts } from './locales';

const sources: TextSource[] = [texts];

export function addErrorTexts(source: TextSource): void {
  sources.push(source);
}

/** An error's code is unique across the product, so one source at most has its text. */
function findText(key: string, values?: TextValues): string | undefined {
  for (const { find } of sources) {
    const text = find(key, values);
    if (text !== undefined) return text;
  }
  return undefined;
}

/** A field's fault in the member's language, from some feature's `fieldErrors`. */
export function fieldErrorText({ code, params }: Pick<FieldError, 'code' | 'params'>): string {
  return (
    findText(`fieldErrors.${code}`, params) ??
    findText(`errors.${code}`, params) ??
    t('fieldErrors.invalid_value')
  );
}

/** A refusal's code in the member's language, from some feature's `errors`. */
export function errorCodeText(code: string, details?: TextValues): string {
  const seconds = details?.retryAfterSeconds;
  if (code === commonErrors.rate_limited.code && typeof seconds === 'number') {
    return t('retryLater', { minutes: Math.max(1, Math.ceil(seconds / 60)) });
  }
  return findText(`errors.${code}`, details) ?? t('errors.unknown');
}

/** What to tell the member about anything that was thrown. Never the server's own words. */
export function errorText(error: unknown): string {
  return isApiError(error) ? errorCodeText(error.code, error.details) : t('errors.unknown');
}
