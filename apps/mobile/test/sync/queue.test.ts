import { commonErrors } from '@spotset/core';
import { trainingErrors } from '@spotset/core/training';
import { expect, it, vi } from 'vitest';
import { keepTrying } from '../../src/data/sync/keep-trying';
import { countUnsent, listRecords } from '../../src/data/sync/read-records';
import { discardRefused, forgetSynced } from '../../src/data/sync/write-records';
import { historyRecords } from '../../src/features/training/record-types';
import { createStandIn } from '../support/stand-in';
import { openPhone } from './phone';

async function setUp() {
  const server = createStandIn();
  return { server, phone: await openPhone(server.api) };
}

async function shown(phone: Awaited<ReturnType<typeof openPhone>>) {
  return (await phone.list()).map(({ record, state }) => `${record.title} ${state}`).sort();
}

it('keeps a workout through no signal and a restart, and sends it once', async () => {
  const { server, phone } = await setUp();
  await phone.save('a', 'Push');
  for (const loses of ['calls', 'answers'] as const) {
    server.switches.loses = loses;
    await expect(phone.sync()).rejects.toMatchObject({ code: 'offline' });
  }
  const restarted = await openPhone(server.api, phone);
  expect(await shown(restarted)).toEqual(['Push pending']);

  server.switches.loses = null;
  await restarted.sync();
  expect(await shown(restarted)).toEqual(['Push synced']);
  expect(server.recordsOf('history')).toMatchObject([{ id: 'a', title: 'Push' }]);
});

it.each([commonErrors.unauthorized, commonErrors.rate_limited, commonErrors.internal])(
  'keeps it pending when the whole call gets a $status',
  async (refusal) => {
    const { server, phone } = await setUp();
    await phone.save('a', 'Push');
    server.switches.refusal = refusal;
    await expect(phone.sync()).rejects.toMatchObject({ status: refusal.status });
    expect(await shown(phone)).toEqual(['Push pending']);
  },
);

it('loses no edit that is made while a slow answer is on its way', async () => {
  const { server, phone } = await setUp();
  let answer = (_: null) => {};
  server.switches.delay = new Promise((resolve) => (answer = resolve));
  await phone.save('a', 'First');
  const syncing = phone.sync();
  await expect.poll(() => server.recordsOf('history')).toHaveLength(1);
  await phone.save('a', 'Second');
  answer(null);
  await syncing;
  expect(await shown(phone)).toEqual(['Second synced']);
  expect(server.recordsOf('history')).toMatchObject([{ title: 'Second' }]);
});

it('keeps a refused record with its reason until it is fixed or discarded', async () => {
  const { server, phone } = await setUp();
  await phone.save('known', 'Original');
  await phone.sync();
  for (const id of ['known', 'new', 'fixable']) {
    server.refusedIds.set(id, trainingErrors.unknown_exercise);
    await phone.save(id, 'Bad');
  }
  await phone.save('good', 'Good');
  await phone.sync();
  expect(await shown(phone)).toEqual(['Bad refused', 'Bad refused', 'Bad refused', 'Good synced']);
  expect((await phone.list())[0]).toMatchObject({
    id: 'new',
    refusal: { code: 'unknown_exercise' },
  });

  server.refusedIds.clear();
  await phone.save('fixable', 'Fixed');
  await phone.sync();
  expect(await countUnsent(phone.store)).toBe(2);
  for (const id of ['known', 'new']) await discardRefused(phone.store, historyRecords, id);
  expect(await shown(phone)).toEqual(['Fixed synced', 'Good synced', 'Original synced']);
});

it('never drops a sent workout while older pages are still coming down', async () => {
  const { server, phone: old } = await setUp();
  for (const id of 'abcdefghijkl') await old.save(id, 'Old');
  await old.sync();

  const post = vi
    .fn(server.api.post)
    .mockImplementationOnce(server.api.post)
    .mockRejectedValueOnce(new Error('cut'));
  const phone = await openPhone({ post: post as typeof server.api.post });
  await phone.save('z', 'New');
  await expect(phone.sync()).rejects.toThrow('cut');
  expect(await shown(phone)).toContain('New pending');
  await phone.sync();
  expect(await shown(phone)).toEqual(['New synced', ...Array(12).fill('Old synced')]);
});

it('keeps unsent work through a sign-out, out of sight of the next account', async () => {
  const { server, phone } = await setUp();
  await phone.save('a', 'Sent');
  await phone.sync();
  await phone.save('b', 'Unsent');
  await forgetSynced(phone.store);
  expect(await shown(phone)).toEqual(['Unsent pending']);

  const hers = createStandIn();
  const next = await openPhone(hers.api, { driver: phone.driver, accountId: 'bea' });
  await next.sync();
  expect([await shown(next), hers.recordsOf('history')]).toEqual([[], []]);

  await phone.sync();
  expect(await shown(phone)).toEqual(['Sent synced', 'Unsent synced']);
  expect(server.recordsOf('history')).toHaveLength(2);
});

it('tries again by itself after a failure, one call at a time', async ({ onTestFinished }) => {
  const { server, phone } = await setUp();
  await phone.save('a', 'Push');
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  Object.assign(server.switches, { delay: 5000, refusal: commonErrors.unavailable });
  const sync = vi.fn(phone.sync);
  const { run } = keepTrying(sync, () => {});
  [1, 2, 3].forEach(run);
  expect(sync).toHaveBeenCalledTimes(1);

  await vi.advanceTimersByTimeAsync(11_000);
  expect(sync).toHaveBeenCalledTimes(2);
  server.switches.refusal = null;
  await vi.runAllTimersAsync();
  expect(sync).toHaveBeenCalledTimes(3);
  expect(await shown(phone)).toEqual(['Push synced']);
});

it('lists the entries of one source, and none for the empty id of a source that she lacks', async () => {
  const { phone } = await setUp();
  const refId = crypto.randomUUID();
  await phone.save('a', 'Push', { refId });
  await phone.save('b', 'Pull');
  expect(await listRecords(phone.store, historyRecords, { refId })).toMatchObject([{ id: 'a' }]);
  expect(await listRecords(phone.store, historyRecords, { refId: '' })).toEqual([]);
});
