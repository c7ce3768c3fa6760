import { HOUR, MINUTE } from '@spotset/core';
import { SYNC_PAGE_SIZE, syncAnswerSchema } from '@spotset/core/sync';
import { afterEach, expect, it } from 'vitest';
import { openClub } from '../support/club.js';
import {
  BENCH,
  deletion,
  historyOf,
  outcomes,
  setsOf,
  sync,
  workout,
} from '../training/fixtures.js';

const club = await openClub();
afterEach(() => club.clock.set(null));

const setLogsOf = ({ id }) => club.sql('SELECT * FROM set_logs WHERE "historyEntryId" = $1', id);
const edit = (sent, title: string, at: number) => ({
  ...sent,
  updatedAt: new Date(at).toISOString(),
  record: { ...sent.record, title },
});

it('stores the same batch, sent five times at once, as one entry with its sets once', async () => {
  const [ana, sent] = [await club.member(), workout()];
  const answers = await Promise.all(Array.from({ length: 5 }, () => outcomes(ana, sent)));
  expect(answers.flat().sort()).toEqual([
    'applied',
    'repeated',
    'repeated',
    'repeated',
    'repeated',
  ]);
  expect(await historyOf(ana)).toMatchObject([{ ...sent.record, id: sent.id, userId: ana.id }]);
  expect(await setLogsOf(sent)).toHaveLength(3);
});

it('keeps an entry deleted, with its sets, whatever a second phone sends afterwards', async () => {
  const [ana, sent, unseen] = [await club.member(), workout(), workout()];
  await sync(ana, [sent, deletion(sent), deletion(unseen)]);
  const later = edit(sent, 'Edited later', Date.now() + MINUTE);
  expect(await outcomes(ana, sent, later, unseen)).toEqual(['outdated', 'outdated', 'outdated']);
  expect(await historyOf(ana)).toEqual([]);
  expect(await setLogsOf(sent)).toEqual([]);
});

it("refuses a record under another member's id, and leaves hers untouched", async () => {
  const coach = await club.coach();
  const [ana, hers] = [await club.member({ coachId: coach.id }), workout()];
  const before = await sync(ana, [hers]);
  for (const other of [await club.member(), coach, await club.admin()]) {
    const tries = [
      edit(hers, 'Taken', Date.now() + HOUR),
      deletion(hers),
      workout({ userId: ana.id }),
    ];
    expect(await outcomes(other, ...tries)).toEqual(['forbidden', 'forbidden', 'forbidden']);
    expect((await sync(other)).changes).toEqual([]);
    await other.get(`/history/${hers.id}`).expect(404);
  }
  expect((await sync(ana)).changes).toEqual(before.changes);
});

it('gives an id that two members send at once to one of them', async () => {
  const [members, sent] = [await club.members(4), workout()];
  const answers = await Promise.all(members.map((member) => outcomes(member, sent)));
  expect(answers.flat().sort()).toEqual(['applied', 'forbidden', 'forbidden', 'forbidden']);
});

it('answers for each record, so that a refused one blocks no other and can be fixed', async () => {
  const ana = await club.member();
  const tooHeavy = workout({ sets: setsOf(BENCH, [501, 10]) });
  const { results } = await sync(ana, [
    tooHeavy,
    workout({ sets: setsOf(BENCH, [40, 0], [40, 101], [40]) }),
    workout({ title: 'a\0b', date: '2027-02-30T10:00:00Z' }),
    workout({}, { id: 'no-uuid', updatedAt: 'yesterday' }),
    workout({}, { type: 'diary' }),
    workout({}, { record: null }),
    workout({ sets: setsOf(ana.id, [40, 10]) }),
    workout(),
  ]);
  expect(
    results.map(({ status, error }) =>
      error?.fields ? Object.keys(error.fields) : (error?.code ?? status),
    ),
  ).toEqual([
    ['sets.0.weightKg'],
    ['sets.0.reps', 'sets.1.reps', 'sets.2.reps'],
    ['date', 'title'],
    ['id', 'updatedAt'],
    ['type'],
    ['body'],
    'unknown_exercise',
    'applied',
  ]);
  expect(await outcomes(ana, { ...tooHeavy, record: workout().record })).toEqual(['applied']);
  expect(await historyOf(ana)).toHaveLength(2);
});

it('lets a wrong clock win once, and its repeat never again', async () => {
  const [ana, sent, now] = [await club.member(), workout(), Date.now()];
  await club.clock.set(now);
  const ahead = edit(sent, 'Wrong clock', now + HOUR);
  await sync(ana, [ahead]);
  await club.clock.advance(MINUTE);
  const [right, old] = [edit(sent, 'Right clock', now + MINUTE), edit(sent, 'Old', now - HOUR)];
  expect(await outcomes(ana, right, old, ahead)).toEqual(['applied', 'outdated', 'repeated']);
  await club.clock.advance(2 * HOUR);
  expect(await outcomes(ana, ahead)).toEqual(['repeated']);
  expect(await historyOf(ana)).toMatchObject([{ title: 'Right clock' }]);
});

it('brings everything down in pages, then only the news, and under 1 KB when there is none', async () => {
  const ana = await club.member();
  const sent = Array.from({ length: SYNC_PAGE_SIZE + 1 }, () => workout({ sets: [] }));
  const first = syncAnswerSchema.parse(await sync(ana, sent));
  const second = await sync(ana, [], first.cursor);
  expect([first.more, second.more]).toEqual([true, false]);
  expect([...first.changes, ...second.changes].map(({ id }) => id)).toEqual(
    sent.map(({ id }) => id),
  );
  expect(JSON.stringify(await sync(ana, [], second.cursor)).length).toBeLessThan(1024);

  const live = await ana.live();
  const news = await sync(ana, [deletion(sent[0])], second.cursor);
  expect(news.changes).toMatchObject([{ id: sent[0].id, deleted: true }]);
  await expect
    .poll(() => live.events)
    .toContainEqual({ topic: 'sync.changed', data: { cursor: news.cursor } });
  live.socket.close();
});

it('lets a cursor miss nothing that other devices write while it reads', async () => {
  const ana = await club.member();
  const sent = Array.from({ length: 30 }, () => workout());
  let writing = true;
  const writes = Promise.all(sent.map((each) => sync(ana, [each]))).finally(
    () => (writing = false),
  );
  const seen: string[] = [];
  for (let cursor, again = true; again;) {
    again = writing;
    const answer = await sync(ana, [], cursor);
    seen.push(...answer.changes.map(({ id }) => id));
    cursor = answer.cursor;
  }
  await writes;
  expect(seen.sort()).toEqual(sent.map(({ id }) => id).sort());
});

it('refuses a call that is too long, has a false cursor or no sign-in', async () => {
  const ana = await club.member();
  await ana.post('/sync', { changes: Array(501).fill(deletion(workout())) }).expect(422);
  await ana.post('/sync', { changes: [], cursor: '9'.repeat(30) }).expect(422);
  await club.anonymous.post('/sync', { changes: [] }).expect(401);
});
