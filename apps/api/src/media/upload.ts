import { applyDecorators } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import type { ErrorKind } from '@spotset/core';
import { mediaErrors, MEGABYTE } from '@spotset/core/media';
import busboy from 'busboy';
import type { Request } from 'express';
import type { Readable } from 'node:stream';
import { Refusal } from '../platform/errors/refusal.js';

export interface SizeLimit {
  maxMb: number;
  tooLarge: ErrorKind;
}

/** A file on its way in. */
export interface Upload {
  content: Readable;
  /** The least that the file can weigh, where the request says so before it is read. */
  announcedBytes?: number;
}

/** Room for a multipart body's own lines and its text fields. */
const FORM_OVERHEAD = 128 * 1024;

export function checkSize(bytes: number, { maxMb, tooLarge }: SizeLimit): void {
  if (bytes > maxMb * MEGABYTE) throw new Refusal(tooLarge, { details: { maxMb } });
}

/** Shows a route's multipart field `file` on the OpenAPI page. */
export function TakesFile(): MethodDecorator {
  const file = { type: 'string', format: 'binary' } as const;
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({ schema: { type: 'object', required: ['file'], properties: { file } } }),
  );
}

/**
 * Hands a multipart request's file to `use` while it is still arriving, so that a refusal goes out
 * at once and not after the last byte.
 */
export async function receiveUpload<Result>(
  request: Request,
  use: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  const announcedBytes = Number(request.headers['content-length'] ?? 0) - FORM_OVERHEAD;
  let formFault: unknown;
  const file = new Promise<Readable>((resolve, reject) => {
    const form = busboy({ headers: request.headers, limits: { files: 1, fields: 0 } });
    const fail = (error: unknown): void => reject((formFault = error));
    form.on('file', (_name, content) => resolve(content.on('error', () => undefined)));
    form.on('error', fail).on('close', reject);
    request.on('error', (error) => form.destroy(error)).pipe(form);
  });

  try {
    const content = await file.catch(() => Promise.reject(new Refusal(mediaErrors.media_missing)));
    return await use({ content, announcedBytes });
  } catch (error) {
    throw error === formFault ? new Refusal(mediaErrors.media_missing) : error;
  } finally {
    request.unpipe().resume();
  }
}
