import { extname } from 'node:path';
import type { ImportOptions } from '@spotset/core/accounts';
import { onOwnThread } from '../../../platform/thread.js';
import { formatOf, readMemberFile, type MemberFile } from './read-member-file.js';

export interface SentFile {
  bytes: Uint8Array;
  options: ImportOptions;
}

const MAX_HEAP_MB = 512;

const readOnThread = onOwnThread<SentFile, MemberFile>(
  // From the sources or the build, whichever is running.
  new URL(`read-workbook.thread${extname(import.meta.filename)}`, import.meta.url),
  MAX_HEAP_MB,
);

/** Text is read piece by piece between other calls. A workbook can only be read in one go. */
export async function readSentFile(bytes: Buffer, options: ImportOptions): Promise<MemberFile> {
  return (await formatOf(bytes)) === 'workbook'
    ? readOnThread({ bytes, options })
    : readMemberFile(bytes, options);
}
