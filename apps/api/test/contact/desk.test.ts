import { DAY, HOUR, MINUTE } from '@spotset/core';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { WaitReminders } from '../../src/contact/desk/reminders.service.js';
import { inboxOf, NOW } from '../notices/support.js';
import { openClub } from '../support/club.js';
import { ask, ODD_TEXT, read, subjects, write } from './fixtures.js';

const club = await openClub({ now: NOW });
const [ada, bob] = [await club.admin(), await club.admin({ firstName: 'Bob' })];

beforeEach(() => club.sql('DELETE FROM threads'));

const change = (person, thread, fields) => person.patch(`/threads/${thread.id}`, fields);
const toldOf = async (person, thread) =>
  (await inboxOf(person)).items
    .filter(({ threadId }) => threadId === thread.id)
    .map(({ title }) => title)
    .sort();

test('the inbox puts the longest wait first, filters, and has its four figures', async () => {
  const figures = async () => (await ada.get('/thread-figures').expect(200)).body;
  expect(await figures()).toEqual({
    open: 0,
    waitingSince: null,
    medianFirstReplySec: null,
    helpedShare: null,
  });

  const ana = await club.member();
  const threads = {};
  for (const subject of 'ABCDEF') {
    threads[subject] = await ask(ana, {
      subject,
      topic: 'BE'.includes(subject) ? 'equipment' : 'question',
    });
    await club.clock.advance(10 * MINUTE);
  }
  await write(ada, threads.A, 'After 60 minutes').expect(201);
  await write(bob, threads.E, 'After 20').expect(201);
  await write(bob, threads.F, 'After 10').expect(201);
  await write(bob, threads.C, 'A note is no answer', { note: true }).expect(201);
  await write(ana, threads.A, 'Back in the queue').expect(201);
  await write(ana, threads.B, 'Still first').expect(201);
  await change(ana, threads.F, { status: 'closed', helped: true }).expect(200);
  await change(ana, threads.E, { helped: false }).expect(200);

  expect(await subjects(ada, { status: 'open' })).toEqual(['B', 'C', 'D', 'A']);
  expect(await subjects(ada, { status: 'answered' })).toEqual(['E']);
  expect(await subjects(ada, { status: 'closed' })).toEqual(['F']);
  expect(await subjects(ada, { status: 'open', topic: 'equipment' })).toEqual(['B']);
  expect(await subjects(ada, { mine: true })).toEqual(['A']);
  expect(await subjects(bob, { mine: true })).toEqual(['F', 'E']);
  expect(await figures()).toEqual({
    open: 4,
    waitingSince: threads.B.createdAt,
    medianFirstReplySec: 20 * 60,
    helpedShare: 0.5,
  });
});

test('the search ignores case and accents, and takes signs as text', async () => {
  const zoe = await club.member({ firstName: 'Zoé', lastName: 'Müller', memberNo: 'M77' });
  const ana = await club.member();
  await ask(zoe, { subject: 'Café', body: 'The shower, the showers and the showerhead' });
  await ask(ana, { subject: 'Odd', body: ODD_TEXT });
  const late = await ask(ana, { subject: 'Late', body: 'Cold showers', topic: 'equipment' });
  await ask(ana, { subject: 'Last', body: 'A shower' });
  await write(ada, late, 'Plumber booked', { note: true }).expect(201);

  for (const [q, found] of [
    ['CAFE', ['Café']],
    ['zoe MULL', ['Café']],
    ['m77', ['Café']],
    ['trés', ['Odd']],
    ['shower', ['Last', 'Café', 'Late']],
    ['sho ana?', ['Last', 'Late']],
    ['plumber', ['Late']],
    ['%', ['Odd']],
    ['100%', ['Odd']],
    ["'", ['Odd']],
    ['it’s', ['Odd']],
    ['مرحبا', ['Odd']],
    ['🏋️‍♀️', ['Odd']],
    ['<img onerror=', ['Odd']],
    ['_', []],
    ['\\', []],
    ['sh%er', []],
    ['cold café', []],
  ]) {
    expect.soft(await subjects(ada, { q }), q).toEqual(found);
  }
  expect(await subjects(ada, { q: 'shower', topic: 'equipment' })).toEqual(['Late']);
});

test('a new thread tells every admin; once assigned, only its assignee', async () => {
  const ana = await club.member({ lastName: 'Lee' });
  const thread = await ask(ana);
  await write(ana, thread, 'One more thing').expect(201);
  const assigned = await change(ada, thread, { assigneeId: bob.id }).expect(200);
  expect(assigned.body.assignee).toEqual({ id: bob.id, name: 'Bob' });
  await write(ada, thread, 'Bob will look.').expect(201);
  await write(ana, thread, 'When?').expect(201);

  const news = 'New message from Ana Lee';
  expect(await toldOf(ada, thread)).toEqual([news]);
  expect(await toldOf(bob, thread)).toEqual(['Assigned to you: Ana Lee', news, news]);

  await change(ada, thread, { assigneeId: (await club.coach()).id }).expect(422);
  await change(ana, thread, { assigneeId: null }).expect(403);
  await change(ada, thread, { helped: true }).expect(403);
  expect((await change(ada, thread, { assigneeId: null })).body.assignee).toBeNull();
});

test('the thread of an admin who has left falls back to everyone', async () => {
  const [ana, leaver] = [await club.member(), await club.admin()];
  const thread = await ask(leaver, { userId: ana.id });
  await ada.patch(`/staff/${leaver.id}`, { active: false }).expect(200);
  await write(ana, thread, 'Anyone?').expect(201);
  expect(await toldOf(bob, thread)).toHaveLength(1);
  await write(bob, thread, 'Here.').expect(201);
  expect((await read(ada, thread)).assignee.id).toBe(bob.id);
});

test('of two replies typed at once one is held back, and so is closing over a new message', async () => {
  const ana = await club.member();
  const thread = await ask(ana);
  const replies = await Promise.all(
    [ada, bob].map((admin) => write(admin, thread, 'Yes', { afterId: thread.id })),
  );
  const [sent, held] = replies.toSorted((a, b) => a.status - b.status);
  expect([sent.status, held.status, held.body.code]).toEqual([201, 409, 'thread_moved_on']);

  const { body: more } = await write(ana, thread, 'And robes?').expect(201);
  await change(ada, thread, { status: 'closed', afterId: sent.body.id }).expect(409);
  await change(ada, thread, { status: 'closed', afterId: more.id }).expect(200);
  expect((await read(ana, thread)).messages).toHaveLength(3);
  expect((await change(ada, thread, { status: 'open' })).body.waitingSince).not.toBeNull();
});

test('an admin starts a thread with a member', async () => {
  const ana = await club.member();
  const thread = await ask(ada, { userId: ana.id, body: 'We found your towel.' });
  expect(await read(ana, thread)).toMatchObject({ status: 'answered', unread: true });
  expect(await toldOf(ana, thread)).toHaveLength(1);
  expect((await ada.get('/thread-figures')).body.medianFirstReplySec).toBeNull();

  const nameless = { id: randomUUID(), subject: 'A', body: 'B' };
  await ada.post('/threads', nameless).expect(422);
  await ada.post('/threads', { ...nameless, userId: bob.id }).expect(404);
});

test('the desk sees the class, machine or card in question, and her next bookings', async () => {
  const ana = await club.member({ validUntil: '2031-12-31' });
  const startAt = new Date(club.clock.now().getTime() + DAY).toISOString();
  const { body: type } = await ada.post('/class-types', { name: 'Yoga' }).expect(201);
  const { body: session } = await ada
    .post('/sessions', { classTypeId: type.id, startAt })
    .expect(201);
  const { body: machine } = await ada
    .post('/machines', { name: 'Rower', howTo: 'Row.', why: 'Fit.' })
    .expect(201);
  await ana.post(`/sessions/${session.id}/bookings`).expect(201);

  const thread = await ask(ana, { sessionId: session.id });
  expect(thread.context).toEqual({ type: 'class', sessionId: session.id, name: 'Yoga', startAt });
  expect((await ask(ana, { machineId: machine.id })).context).toMatchObject({ name: 'Rower' });
  expect((await ask(ana, { topic: 'membership' })).context).toEqual({
    type: 'card',
    validUntil: '2031-12-31',
  });
  expect((await ada.get(`/threads/${thread.id}/member`).expect(200)).body).toMatchObject({
    validUntil: '2031-12-31',
    bookings: [{ status: 'booked', session: { className: 'Yoga' } }],
  });
});

test('admins are reminded once of a thread left waiting a whole opening day', async () => {
  const hours = [1, 2, 3, 4, 5].map((day) => ({ day, open: '08:00', close: '20:00' }));
  await ada.patch('/club', { hours }).expect(200);
  await club.insert('closures', [{ date: '2031-03-10', lastDate: '2031-03-10', reason: 'Works' }]);
  await club.clock.set('2031-03-07T15:00:00+01:00');
  const ana = await club.member();
  const [waiting, answered] = [await ask(ana), await ask(ana)];
  await write(ada, answered, 'Yes').expect(201);

  async function reminders(thread) {
    await Promise.all([1, 2].map(() => club.app.get(WaitReminders).remindOfThoseDue()));
    return (await toldOf(bob, thread)).filter((title) => title.includes('still waiting')).length;
  }
  await club.clock.set('2031-03-11T14:59:00+01:00');
  expect(await reminders(waiting)).toBe(0);
  await club.clock.advance(MINUTE);
  expect(await reminders(waiting)).toBe(1);
  await write(ana, waiting, 'Hello?').expect(201);
  await club.clock.advance(72 * HOUR);
  expect([await reminders(waiting), await reminders(answered)]).toEqual([1, 0]);
});

test.each([
  ['/faq', { question: 'Parking?', answer: 'Yes.' }, { answer: 'No.' }, 200],
  ['/saved-replies', { title: 'Thanks', body: 'Thanks, {name}.' }, { body: 'Ta.' }, 403],
])('admins edit %s', async (path, first, edit, statusForMembers) => {
  const ana = await club.member();
  const [one, two] = [
    (await ada.post(path, first).expect(201)).body,
    (await ada.post(path, first)).body,
  ];
  await bob.put(`${path}/${one.id}`, { ...first, ...edit }).expect(200);
  const { body: page } = await ada.get(`${path}?limit=1`);
  expect(page.items).toEqual([{ id: one.id, ...first, ...edit }]);
  expect((await ada.get(path).query({ cursor: page.next })).body).toEqual({
    items: [two],
    next: null,
  });
  await ana.get(path).expect(statusForMembers);

  await ada.delete(`${path}/${one.id}`).expect(204);
  await ada.put(`${path}/${one.id}`, first).expect(404);
  expect((await ada.get(path)).body.items).toEqual([two]);
});
