import { mediaErrors } from '@spotset/core/media';
import type { FileHandle } from 'node:fs/promises';
import { Refusal } from '../platform/errors/refusal.js';

export interface Span {
  start: number;
  end: number;
}

const ZEROS = Buffer.alloc(64 * 1024);

/** For a video that may hold a location which cannot be found, and so not be erased. */
export function refuseVideo(): never {
  throw new Refusal(mediaErrors.video_unreadable);
}

/** Past the file's end, it gives zeros. */
export async function readAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), { position })).buffer;
}

export async function zero(file: FileHandle, { start, end }: Span): Promise<void> {
  for (let position = start; position < end; position += ZEROS.length) {
    await file.write(ZEROS, 0, Math.min(ZEROS.length, end - position), position);
  }
}
