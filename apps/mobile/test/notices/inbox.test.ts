import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createInbox } from '../../src/features/notices/inbox/create-inbox';
import { emptyInbox, isUnread, noMarks } from '../../src/features/notices/inbox/inbox-state';

const PAGE = 3;

function kept(value) {
  return { get: () => value, set: (next) => void (value = JSON.parse(JSON.stringify(next))) };
}

/** A phone, and a server whose checkpoint is the number of notices that it had. */
function phoneAndServer() {
  const world = { written: [], alerted: [], receipts: [], online: true, language: 'en' };
  const reach = () => {
    if (!world.online) throw new Error('offline');
  };
  const parts = {
    state: kept(emptyInbox),
    marks: kept(noMarks),
    whenKept: async () => world.keeping,
    language: () => world.language,
    onArrival: async (items) => void world.alerted.push(...items.map(({ id }) => id)),
    async fetchPage({ since = '0', cursor = String(world.written.length) }) {
      reach();
      const from = Math.max(Number(since), Number(cursor) - PAGE);
      const items = world.written.slice(from, Number(cursor)).reverse();
      return {
        items: items.map((item) => ({ ...item, title: world.language })),
        next: from > Number(since) ? String(from) : null,
        checkpoint: String(world.written.length),
      };
    },
    async sendReceipts(receipts) {
      reach();
      world.receipts.push(receipts);
    },
  };
  const write = (facts = {}) => {
    const number = world.written.length;
    const sentAt = new Date(number * 1000).toISOString();
    world.written.push({ id: `n${number}`, sentAt, concernsMe: true, read: false, ...facts });
    return world.written.at(-1);
  };
  const listed = () => parts.state.get().items;
  const unread = () =>
    listed()
      .filter((item) => isUnread(item, parts.marks.get()))
      .map(({ id }) => id);
  return { world, write, listed, unread, start: () => createInbox(parts) };
}

test('however notices arrive, each is listed and alerts exactly once', async () => {
  const step = fc.constantFrom(
    'write',
    'write',
    'write',
    'catch up',
    'push',
    'both',
    'restart',
    'gap',
    'language',
  );
  const property = fc.asyncProperty(
    fc.array(fc.tuple(step, fc.nat()), { size: 'medium' }),
    async (steps) => {
      const { world, write, listed, start } = phoneAndServer();
      let inbox = start();
      await inbox.catchUp();
      const catchUp = () => inbox.catchUp().catch(() => undefined);
      const push = (pick) =>
        world.written.length && inbox.take(world.written[pick % world.written.length]);

      for (const [what, pick] of steps) {
        if (what === 'write') write();
        if (what === 'catch up') await catchUp();
        if (what === 'push') await push(pick);
        if (what === 'both') await Promise.all([catchUp(), push(pick), catchUp()]);
        if (what === 'restart') inbox = start();
        if (what === 'gap') world.online = !world.online;
        if (what === 'language') world.language = world.language === 'en' ? 'de' : 'en';
      }
      world.online = true;
      await inbox.catchUp();

      const ids = world.written.map(({ id }) => id);
      expect(world.alerted.toSorted()).toEqual(ids.toSorted());
      for (let page = 0; page < ids.length; page += PAGE) await inbox.loadOlder();
      expect(listed().map(({ id }) => id)).toEqual(ids.toReversed());
    },
  );
  await fc.assert(property);
});

test('an alert waits until its mark would outlive a restart, so that none repeats it', async () => {
  const { world, write, listed, start } = phoneAndServer();
  await start().catchUp();
  let finishWriting;
  world.keeping = new Promise((resolve) => (finishWriting = resolve));
  const item = write();
  const caughtUp = start().catchUp();
  await expect.poll(listed).toHaveLength(1);
  expect(world.alerted).toEqual([]);

  finishWriting();
  await caughtUp;
  expect(world.alerted).toEqual([item.id]);
});

test('what was there before she signed in raises no alert, and only her own is unread', async () => {
  const { world, write, unread, start } = phoneAndServer();
  const hers = write();
  write({ concernsMe: false });
  write({ read: true });
  await start().catchUp();

  expect(world.alerted).toEqual([]);
  expect(unread()).toEqual([hers.id]);
});

test("other people's news is unread, but raises no alert", async () => {
  const { world, write, unread, start } = phoneAndServer();
  await start().catchUp();
  const news = write({ concernsMe: false });
  await start().catchUp();

  expect([world.alerted, unread(), world.receipts]).toEqual([[], [news.id], []]);
});

test('a mark made offline survives a restart, and reaches the server once', async () => {
  const { world, write, unread, start } = phoneAndServer();
  const item = write();
  await start().catchUp();
  world.online = false;
  start().mark([item], 'read');
  start().mark([item], 'seen');
  await expect(start().sendMarks()).rejects.toThrow('offline');
  expect(unread()).toEqual([]);

  world.online = true;
  await start().catchUp();
  await start().catchUp();
  expect(world.receipts).toEqual([
    { stage: 'received', ids: [item.id] },
    { stage: 'read', ids: [item.id] },
  ]);
});

test('another language words the inbox again', async () => {
  const { world, write, listed, start } = phoneAndServer();
  write();
  await start().catchUp();
  world.language = 'de';
  await start().catchUp();

  expect(listed().map(({ title }) => title)).toEqual(['de']);
});
