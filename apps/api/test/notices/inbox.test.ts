import { randomUUID } from 'node:crypto';
import { DAY, MINUTE } from '@spotset/core';
import fc from 'fast-check';
import { DataSource } from 'typeorm';
import { describe, expect, test } from 'vitest';
import { NoticesService } from '../../src/notices/notices.service.js';
import { openClub } from '../support/club.js';
import { inboxOf, info, noticeTools, NOW, yoga } from './support.js';

const club = await openClub({ now: NOW });
const { tell, announce, jobsDone } = noticeTools(club);
const ownTitles = ({ items }) => items.filter((item) => item.concernsMe).map((item) => item.title);

/** Writes a notice and leaves its transaction open. */
async function begin(person, notice) {
  const runner = club.app.get(DataSource).createQueryRunner();
  await runner.startTransaction();
  await club.app.get(NoticesService).tell(runner.manager, [person.id], notice);
  return {
    commit: () => runner.commitTransaction().then(() => runner.release()),
    rollBack: () => runner.rollbackTransaction().then(() => runner.release()),
  };
}

describe('whose notice it is', () => {
  test('a personal notice is hers alone', async () => {
    const [ana, ben] = await club.members(2);
    const id = await tell([ana], { type: 'promoted', session: yoga() });

    expect((await ana.get(`/announcements/${id}`).expect(200)).body.kind).toBe('promotion');
    for (const other of [ben, await club.admin()]) {
      await other.get(`/announcements/${id}`).expect(404);
      expect((await inboxOf(other)).items.map((item) => item.id)).not.toContain(id);
    }
  });

  test("club news is in everyone's inbox, and concerns only those named", async () => {
    const [ana, ben] = await club.members(2);
    const id = await announce([ana], { type: 'cancelled', session: yoga() });
    const entryOf = async (person) => (await inboxOf(person)).items.find((item) => item.id === id);

    expect(await entryOf(ana)).toMatchObject({ kind: 'closure', concernsMe: true });
    expect(await entryOf(ben)).toMatchObject({ kind: 'closure', concernsMe: false });
  });

  test('a transaction that is rolled back tells nobody', async () => {
    const ana = await club.member();
    await (await begin(ana, info('Never'))).rollBack();
    expect(ownTitles(await inboxOf(ana))).toEqual([]);
  });

  test("what the desk was told of a member's thread goes with her account", async () => {
    const [ana, ada] = [await club.member(), await club.admin()];
    const thread = { threadId: randomUUID(), memberId: ana.id, subject: 'My knee' };
    await tell([ada], { type: 'thread_new', memberName: 'Ana', ...thread });
    expect(ownTitles(await inboxOf(ada))).toEqual(['New message from Ana']);

    await club.sql('DELETE FROM users WHERE id = $1', ana.id);
    expect(ownTitles(await inboxOf(ada))).toEqual([]);
  });

  test('a receipt counts for its sender only', async () => {
    const [ana, ben] = await club.members(2);
    const id = await tell([ana, ben], info('Hello'));
    await ana
      .post('/announcements/receipts', { stage: 'read', ids: [id, randomUUID()] })
      .expect(204);
    await ana.post('/announcements/receipts', { stage: 'received', ids: [id] }).expect(204);

    expect((await ana.get(`/announcements/${id}`)).body.read).toBe(true);
    expect((await ben.get(`/announcements/${id}`)).body.read).toBe(false);
  });
});

test.each([
  ['en', 'Yoga has moved', /Tue,? 4 Mar, 18:30 instead of Tue,? 4 Mar, 17:00/],
  ['fr', 'Cours déplacé\u00a0: Yoga', /mar\. 4 mars, 18:30 au lieu du mar\. 4 mars, 17:00/],
  ['es', 'Cambio de hora: Yoga', /mar, 4 mar, 18:30 en lugar del mar, 4 mar, 17:00/],
  ['de', 'Yoga wurde verschoben', /Di\., 4\. März, 18:30 statt am Di\., 4\. März, 17:00/],
])('a move names both times, in %s and in club time', async (language, title, times) => {
  const ana = await club.member({ language });
  const previousStartAt = '2031-03-04T16:00:00.000Z';
  const id = await tell([ana], { type: 'moved', session: yoga(), previousStartAt });

  expect((await ana.get(`/announcements/${id}`)).body).toMatchObject({
    kind: 'moved',
    title,
    body: expect.stringMatching(times),
    classTime: previousStartAt,
  });
});

describe('catching up', () => {
  test('three notices committed out of order all arrive, once each, whenever she asks', async () => {
    const commitOrder = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
    const asksBefore = fc.array(fc.boolean(), { minLength: 3, maxLength: 3 });
    const property = fc.asyncProperty(commitOrder, asksBefore, async (order, asks) => {
      const ana = await club.member();
      let { checkpoint } = await inboxOf(ana);
      const arrived = [];
      const catchUp = async () => {
        const page = await inboxOf(ana, { since: checkpoint });
        checkpoint = page.checkpoint;
        arrived.push(...ownTitles(page));
      };

      const open = [];
      for (const title of ['A', 'B', 'C']) {
        await club.clock.advance(MINUTE);
        open.push(await begin(ana, info(title)));
      }
      for (const [step, index] of order.entries()) {
        if (asks[step]) await catchUp();
        await open[index].commit();
      }
      await catchUp();
      await catchUp();
      expect(arrived.sort()).toEqual(['A', 'B', 'C']);
    });
    const examples = [
      [
        [2, 1, 0],
        [false, false, false],
      ],
      [
        [2, 1, 0],
        [true, true, true],
      ],
    ];
    await fc.assert(property, { numRuns: 10, examples });
  });

  test('pages list every notice once, the newest first', async () => {
    const ana = await club.member();
    const { checkpoint: since } = await inboxOf(ana);
    for (const title of ['1', '2', '3', '4', '5']) {
      await club.clock.advance(MINUTE);
      await tell([ana], info(title));
    }
    const first = await inboxOf(ana, { since, limit: 3 });
    const second = await inboxOf(ana, { since, limit: 3, cursor: first.next });

    expect([ownTitles(first), ownTitles(second), second.next]).toEqual([
      ['5', '4', '3'],
      ['2', '1'],
      null,
    ]);
  });

  test('a checkpoint from before a restored backup still finds what is new', async () => {
    const ana = await club.member();
    const elsewhere = { epoch: 1, next: 2 ** 50, running: [], at: club.clock.now() };
    await tell([ana], info('After the restore'));
    const since = Buffer.from(JSON.stringify(elsewhere)).toString('base64url');

    expect(ownTitles(await inboxOf(ana, { since }))).toEqual(['After the restore']);
  });

  test.each(['since', 'cursor'])('a made-up %s is refused', async (name) => {
    await (await club.member()).get(`/announcements?${name}=nonsense`).expect(422);
  });
});

test('the nightly clean-up forgets notices and their broadcasts after 180 days', async () => {
  const [ada, ana] = [await club.admin(), await club.member()];
  const broadcast = { id: randomUUID(), title: 'Old news', body: 'Text' };
  await ada.post('/broadcasts', broadcast).expect(201);
  await tell([ana], info('Old'));
  await club.clock.advance(MINUTE);
  await tell([ana], info('Just young enough'));
  await club.clock.advance(180 * DAY);
  await club.sql(`SELECT graphile_worker.add_job('forget-old-notices')`);
  await jobsDone();

  expect(ownTitles(await inboxOf(ana))).toEqual(['Just young enough']);
  await ada.get(`/broadcasts/${broadcast.id}`).expect(404);
});
