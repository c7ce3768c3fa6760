import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { openClub } from '../support/club.js';

const club = await openClub({ now: '2027-01-07T08:00:00Z' });
const admin = await club.admin();
const weighed = { date: '2027-01-05', weightKg: 70.5 };

async function coached() {
  const coach = await club.coach();
  return { coach, ana: await club.member({ coachId: coach.id }) };
}
const add = async (person, entry) => (await person.post('/metrics', entry).expect(201)).body;
const entriesOf = async (member, reader = member) =>
  (await reader.get(`/metrics?userId=${member.id}`).expect(200)).body.items;
async function send(person, change) {
  await club.clock.advance(1000);
  const updatedAt = club.clock.now().toISOString();
  const changes = [{ type: 'metric', id: randomUUID(), updatedAt, ...change }];
  const [result] = (await person.post('/sync', { changes }).expect(200)).body.results;
  return result.error?.code ?? result.status;
}

describe('entries', () => {
  test('one that is posted is listed, exported and synced, and can be edited and deleted', async () => {
    const ana = await club.member();
    const entry = await add(ana, { ...weighed, restingHr: 61, note: ' Morning ' });
    const { id, ...record } = entry;
    expect(record).toMatchObject({ ...weighed, restingHr: 61, waistCm: null, note: 'Morning' });
    expect(record).toMatchObject({ userId: ana.id, authorId: ana.id });
    await ana.get('/metrics').expect(200, { items: [entry], next: null });
    expect((await ana.get('/me/export')).body.metrics).toEqual([entry]);
    expect((await ana.post('/sync', {})).body.changes).toMatchObject([
      { type: 'metric', id, record },
    ]);

    expect(await send(ana, { id, record: { date: '2027-01-04', waistCm: 80 } })).toBe('applied');
    expect(await send(ana, { id, record, updatedAt: '2027-01-06T00:00:00Z' })).toBe('outdated');
    expect(await entriesOf(ana)).toMatchObject([
      { date: '2027-01-04', waistCm: 80, weightKg: null },
    ]);
    expect(await send(ana, { id, deleted: true })).toBe('applied');
    expect(await entriesOf(ana)).toEqual([]);
  });

  test('pages run from the latest, through entries of one day', async () => {
    const ana = await club.member();
    for (const [day, weightKg] of [
      [5, 71],
      [6, 74],
      [5, 72],
      [4, 70],
      [5, 73],
    ]) {
      await send(ana, { record: { date: `2027-01-0${day}`, weightKg } });
    }
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await ana.get(`/metrics?limit=2&cursor=${cursor}`).expect(200);
      seen.push(...body.items.map(({ weightKg }) => weightKg));
      cursor = body.next;
    }
    expect(seen).toEqual([74, 73, 72, 71, 70]);
  });

  test.each([
    [{ weightKg: 400 }, 'weightKg', 'out_of_range'],
    [{ weightKg: null, note: 'Only words' }, 'body', 'metric_value_missing'],
    [{ date: '2027-01-08' }, 'date', 'metric_date_ahead'],
  ])('%j is refused by both routes', async (fault, field, code) => {
    const ana = await club.member();
    const record = { ...weighed, ...fault };
    expect((await ana.post('/metrics', record).expect(422)).body.fields[field].code).toBe(code);
    expect(await send(ana, { record })).toBe('invalid');
    expect((await ana.post('/sync', {})).body.changes).toEqual([]);
  });
});

describe('access', () => {
  test('her coach and admins read and write, and nobody can pass an entry off as theirs', async () => {
    const { ana, coach } = await coached();
    const { events } = await coach.live();
    await send(ana, { record: { ...weighed, authorId: coach.id } });
    await expect
      .poll(() => events)
      .toContainEqual({ topic: 'metrics.changed', data: { userId: ana.id } });
    await send(coach, { record: { ...weighed, userId: ana.id, authorId: ana.id } });
    await add(admin, { ...weighed, date: '2027-01-06', userId: ana.id });

    for (const reader of [ana, coach, admin]) {
      const authors = (await entriesOf(ana, reader)).map(({ authorId }) => authorId);
      expect(authors).toEqual([admin.id, coach.id, ana.id]);
    }
    expect((await coach.post('/sync', {})).body.changes).toEqual([]);
  });

  test('another member, another coach and a former coach are shut out of every route', async () => {
    const { ana, coach } = await coached();
    const record = { ...weighed, userId: ana.id };
    const entry = await add(coach, record);
    await coach.get(`/coached-members/${ana.id}`).expect(200);
    await admin.patch(`/memberships/${ana.membershipId}`, { coachId: null }).expect(200);

    for (const outsider of [await club.member(), await club.coach(), coach]) {
      await outsider.get(`/metrics?userId=${ana.id}`).expect(403);
      await outsider.get(`/coached-members/${ana.id}`).expect(403);
      await outsider.post('/metrics', record).expect(403);
      expect(await send(outsider, { record })).toBe('forbidden');
      expect(await send(outsider, { id: entry.id, record: weighed })).toBe('forbidden');
      expect(await send(outsider, { id: entry.id, deleted: true })).toBe('forbidden');
    }
    expect(await entriesOf(ana)).toEqual([entry]);
  });

  test('an entry for an account that does not exist is refused', async () => {
    const record = { ...weighed, userId: randomUUID() };
    await admin.post('/metrics', record).expect(404);
    expect(await send(admin, { record })).toBe('forbidden');
  });

  test('a coach lists her own members, and her entries outlive her account', async () => {
    const { ana, coach } = await coached();
    await coached();
    const { items } = (await coach.get('/coached-members').expect(200)).body;
    expect(items).toMatchObject([{ userId: ana.id, memberNo: ana.memberNo, goal: ana.goal }]);

    await add(coach, { ...weighed, userId: ana.id });
    await coach.delete('/me', { currentPassword: coach.password }).expect(204);
    expect(await entriesOf(ana)).toMatchObject([{ ...weighed, authorId: null }]);
  });
});

test.each([
  ['Los Angeles at 23:00', '2027-01-10T23:00:00-08:00'],
  ['Auckland at 07:00', '2027-01-12T07:00:00+13:00'],
])("today's entry in %s keeps its day", async (_, localTime) => {
  await club.clock.set(localTime);
  const ana = await club.member();
  const record = { date: localTime.slice(0, 10), weightKg: 70 };
  await add(ana, record);
  await send(ana, { record });
  expect(await entriesOf(ana)).toMatchObject([record, record]);
});
