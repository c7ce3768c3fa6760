import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { ApiError } from '../../src/data';
import { openDatabase, setDatabase } from '../../src/data/database';
import { openStoredValues, storedTables } from '../../src/data/stored';
import { draftOf } from '../../src/features/contact/conversation/drafts';
import { sendDraft, sendUnsent } from '../../src/features/contact/conversation/outbox';
import { memorySqlite } from '../support/memory-sqlite';

const server = vi.hoisted(() => ({ failure: null, stored: [] }));
vi.mock('expo-crypto', () => ({ randomUUID }));
vi.mock('../../src/features/contact/thread-calls', () => ({
  async postMessage(_threadId, { body, photoId }) {
    if (server.failure) throw server.failure;
    server.stored.push({ body, photoId });
  },
}));

const down = new ApiError(503, { code: 'internal', message: '' });
const refusal = new ApiError(429, { code: 'too_many_messages', message: '' });
let threadId: string;

function send(body: string, { photo = null, note = false } = {}) {
  draftOf(threadId, note).set({ body, photo });
  return sendDraft(threadId, note);
}

beforeAll(async () => {
  setDatabase(await openDatabase(await memorySqlite(), [storedTables]));
  await openStoredValues('ana');
});

beforeEach(() => {
  threadId = randomUUID();
  Object.assign(server, { failure: down, stored: [] });
});

it('keeps unsent messages in their order when the first is refused', async () => {
  await send('First');
  await send('Second');
  draftOf(threadId).set({ body: 'Still typing', photo: null });
  server.failure = refusal;
  await sendUnsent(threadId);
  server.failure = null;
  await sendDraft(threadId);
  expect(server.stored).toEqual([{ body: 'First\nSecond\nStill typing' }]);
});

it('loses no photo in a refusal, and turns no note into a reply', async () => {
  const [mat, bench] = [randomUUID(), randomUUID()].map((id) => ({ id, width: 4, height: 3 }));
  await send('Mat', { photo: mat });
  await send('Third this month', { note: true });
  server.failure = refusal;
  await send('Bench', { photo: bench });
  expect(draftOf(threadId).get()).toEqual({ body: 'Mat\nBench', photo: mat });
  server.failure = null;
  await sendUnsent(threadId);
  expect(server.stored).toEqual([{ body: 'Third this month' }, { body: '', photoId: bench.id }]);
});
