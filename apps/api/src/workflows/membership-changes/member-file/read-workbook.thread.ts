import { answerFromThread } from '../../../platform/thread.js';
import { readMemberFile } from './read-member-file.js';
import type { SentFile } from './read-sent-file.js';

await answerFromThread(({ bytes, options }: SentFile) =>
  readMemberFile(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), options),
);
