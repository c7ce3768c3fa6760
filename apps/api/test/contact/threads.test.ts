import { DAY, MINUTE } from '@spotset/core';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { ThreadPhotos } from '../../src/contact/photos/photos.service.js';
import { inboxOf, noticeTools, NOW } from '../notices/support.js';
import { openClub } from '../support/club.js';
import { ask, ODD_TEXT, phonePhoto, read, subjects, write } from './fixtures.js';

const club = await openClub({ now: NOW });
const admin = await club.admin();
const small = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

const upload = (person, content = small) =>
  person.post('/thread-photos').attach('file', content, 'photo.jpg');
const photoOf = async (person) => (await upload(person).expect(201)).body.id;

test('a thread is answered, seen, closed, and opened again by her reply', async () => {
  const ana = await club.member();
  const thread = await ask(ana);
  const path = `/threads/${thread.id}`;
  expect(thread).toMatchObject({
    userId: ana.id,
    topic: 'question',
    status: 'open',
    unread: false,
    seenUpTo: 0,
    messages: [{ authorId: ana.id, body: 'Do you lend them?', at: NOW }],
  });

  await admin.post(`${path}/seen`, { messageId: thread.id }).expect(204);
  const { body: reply } = await write(admin, thread, 'Yes, at the desk.').expect(201);
  expect(await read(ana, thread)).toMatchObject({
    status: 'answered',
    unread: true,
    seenUpTo: 2,
    messages: [{ side: 'member' }, { side: 'desk', authorName: 'Ada', body: 'Yes, at the desk.' }],
  });
  expect((await inboxOf(ana)).items).toMatchObject([{ kind: 'reply', threadId: thread.id }]);

  await ana.post(`${path}/seen`, { messageId: reply.id }).expect(204);
  await ana.post(`${path}/seen`, { messageId: thread.id }).expect(204);
  const closed = await ana.patch(path, { status: 'closed', helped: true }).expect(200);
  expect(closed.body).toMatchObject({ status: 'closed', helped: true, unread: false });

  await write(ana, thread, 'And robes?').expect(201);
  expect(await read(admin, thread)).toMatchObject({ status: 'open', unread: true });
});

describe('a retry', () => {
  test('posts one thread and one message, and tells once, even when the tries cross', async () => {
    const ana = await club.member();
    const [threadId, id] = [randomUUID(), randomUUID()];
    const [thread] = await Promise.all([1, 2, 3].map(() => ask(ana, { id: threadId })));
    await Promise.all([1, 2, 3].map(() => write(admin, thread, 'Yes', { id }).expect(201)));
    await write(ana, thread, 'Thanks').expect(201);
    await write(admin, thread, 'Yes', { id, afterId: threadId }).expect(201);

    expect(await subjects(ana)).toEqual(['Towels']);
    const { messages, status } = await read(ana, thread);
    expect(messages.map(({ body }) => body)).toEqual(['Do you lend them?', 'Yes', 'Thanks']);
    expect(status).toBe('open');
    expect((await inboxOf(ana)).items).toHaveLength(1);
  });

  test("under another's id is refused", async () => {
    const [ana, bea] = await club.members(2);
    const [{ id }, own] = [await ask(ana), await ask(bea)];
    await bea.post('/threads', { id, subject: 'Mine', body: 'Mine' }).expect(409);
    await write(bea, own, 'Mine', { id }).expect(409);
  });
});

test('another member or a coach is refused her thread and its photo', async () => {
  const [ana, bea] = await club.members(2);
  const photoId = await photoOf(ana);
  await admin.get(`/thread-photos/${photoId}`).expect(404);
  await write(bea, await ask(bea, { subject: 'Own' }), 'Hers', { photoId }).expect(422);
  const thread = await ask(ana, { photoId });

  for (const [stranger, status] of [
    [bea, 404],
    [await club.coach(), 403],
    [club.anonymous, 401],
  ]) {
    await stranger.get(`/threads/${thread.id}`).expect(status);
    await stranger.get(`/thread-photos/${photoId}`).expect(status);
    await stranger.get(`/media/${photoId}`).expect(404);
    await stranger.patch(`/threads/${thread.id}`, { status: 'closed' }).expect(status);
    await stranger.post(`/threads/${thread.id}/seen`, { messageId: thread.id }).expect(status);
    await write(stranger, thread, 'Hello').expect(status);
  }
  await bea
    .post('/threads', { id: randomUUID(), subject: 'A', body: 'B', userId: ana.id })
    .expect(403);
  expect(await subjects(bea)).toEqual(['Own']);
  await admin.get(`/thread-photos/${photoId}`).expect(200);
});

test('an internal note is in nothing that reaches the member', async () => {
  const ana = await club.member({ pushTokens: ['token-of-ana'] });
  const thread = await ask(ana);
  const [hers, desks] = [await ana.live(), await admin.live()];
  const herView = async () => [await read(ana, thread), (await ana.get('/threads')).body];
  const before = await herView();

  const photoId = await photoOf(admin);
  const { body: note } = await write(admin, thread, 'Confidential', { note: true, photoId }).expect(
    201,
  );
  await admin.patch(`/threads/${thread.id}`, { assigneeId: admin.id }).expect(200);
  // Events keep their order, so once this one has come, any about the note would have too.
  await admin.post('/faq', { question: 'Parking?', answer: 'Yes.' }).expect(201);
  await expect.poll(() => hers.events).toEqual([{ topic: 'contact.faq' }]);
  await expect
    .poll(() => desks.events)
    .toContainEqual({ topic: 'contact.thread', data: { id: thread.id } });
  expect(await herView()).toEqual(before);
  expect((await read(admin, thread)).messages[1]).toMatchObject({
    note: true,
    body: 'Confidential',
  });

  await ana.get(`/thread-photos/${photoId}`).expect(404);
  await ana.get('/threads?q=confidential').expect(403);
  await write(ana, thread, 'A note', { note: true }).expect(403);
  await write(ana, thread, 'Hello?', { afterId: thread.id }).expect(201);
  await write(admin, thread, 'We do.').expect(201);
  await write(admin, thread, 'Confidential too', { note: true }).expect(201);
  const { jobsDone, runJobs } = noticeTools(club);
  await jobsDone();
  await club.clock.advance(3 * MINUTE);
  await runJobs();
  expect((await club.nextMail(ana.email)).text).toContain('We do.');
  expect((await read(ana, thread)).messages.map(({ number }) => number)).toEqual([1, 2, 3]);

  const exported = (await ana.get('/me/export').expect(200)).text;
  expect(exported).toContain('We do.');
  const all = JSON.stringify([
    await herView(),
    await inboxOf(ana),
    exported,
    hers.events,
    club.pushed,
    club.mailbox.mails,
  ]);
  for (const secret of ['Confidential', note.id, photoId]) expect(all).not.toContain(secret);
});

test('emoji, Arabic, line breaks and markup are kept as typed, in the mail too', async () => {
  const ana = await club.member();
  const thread = await ask(ana, { subject: '<b>Hi</b> 💪', body: ODD_TEXT });
  await write(admin, thread, ODD_TEXT).expect(201);
  expect(await read(ana, thread)).toMatchObject({
    subject: '<b>Hi</b> 💪',
    messages: [{ body: ODD_TEXT }, { body: ODD_TEXT }],
  });
  await club.clock.advance(3 * MINUTE);
  await noticeTools(club).runJobs();
  const mail = await club.nextMail(ana.email);
  expect(mail.text).toContain(ODD_TEXT);
  expect(mail.html).not.toContain('<img src=x');
});

describe('limits', () => {
  test('a subject has 150 characters and a message 5,000', async () => {
    const ana = await club.member();
    const thread = await ask(ana, { subject: 'é'.repeat(150), body: 'ﷺ'.repeat(5000) });
    const tooLong = { id: randomUUID(), subject: 's'.repeat(151), body: 'b'.repeat(5001) };
    expect((await ana.post('/threads', tooLong).expect(422)).body.fields).toMatchObject({
      subject: { code: 'too_long', params: { max: 150 } },
      body: { code: 'too_long', params: { max: 5000 } },
    });
    await write(ana, thread, 'b'.repeat(5000)).expect(201);
    await write(ana, thread, tooLong.body).expect(422);
    expect((await write(ana, thread, ' \n').expect(422)).body.fields.body.code).toBe('required');
  });

  test('a member sends 30 messages an hour, over all her threads', async () => {
    const ana = await club.member();
    const threads = [await ask(ana), await ask(ana)];
    await club.clock.advance(20 * MINUTE);
    const answers = await Promise.all(
      Array.from({ length: 31 }, (_, index) => write(ana, threads[index % 2], 'More')),
    );
    const refused = answers.filter(({ status }) => status !== 201);
    expect(refused.map(({ status }) => status)).toEqual([429, 429, 429]);
    expect(refused[0].body).toMatchObject({
      code: 'too_many_messages',
      details: { max: 30, minutes: 40 },
    });

    await ana.post('/threads', { id: randomUUID(), subject: 'Third', body: 'B' }).expect(429);
    await ask(ana, { id: threads[0].id });
    expect(await subjects(ana)).toHaveLength(2);
    await club.clock.advance(40 * MINUTE);
    await write(ana, threads[0], 'Again').expect(201);
  });
});

describe('a photo', () => {
  test('is scaled down, turned upright and stripped of its location', async () => {
    const ana = await club.member();
    const { body: photo } = await upload(ana, await phonePhoto()).expect(201);
    const sent = await write(ana, await ask(ana), '', { photoId: photo.id }).expect(201);
    expect(sent.body.photo).toEqual({ id: photo.id, width: 1200, height: 1600 });
    const { body } = await admin
      .get(`/thread-photos/${photo.id}`)
      .expect('Content-Type', 'image/jpeg');
    const { width, height, exif } = await sharp(body).metadata();
    expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
  });

  test('is refused over 15 MB, as no picture, and as the 31st of an hour', async () => {
    const ana = await club.member();
    const heavy = await upload(ana, Buffer.concat([small], 15 * 1024 * 1024 + 1)).expect(413);
    expect(heavy.body).toMatchObject({ code: 'picture_too_large', details: { maxMb: 15 } });
    await upload(ana, Buffer.from('Just text')).expect(415);
    await Promise.all(Array.from({ length: 30 }, () => photoOf(ana)));
    expect((await upload(ana).expect(429)).body.code).toBe('too_many_photos');
  });

  test('that is never sent goes after a week; all the others go with her account', async () => {
    const ana = await club.member();
    const [unsent, hers, desks] = [await photoOf(ana), await photoOf(ana), await photoOf(admin)];
    const thread = await ask(ana, { photoId: hers });
    await write(admin, thread, 'This one?', { photoId: desks }).expect(201);
    const kept = () =>
      club.sql('SELECT id FROM private_pictures WHERE id = ANY($1)', [unsent, hers, desks]);

    await club.clock.advance(8 * DAY);
    await club.app.get(ThreadPhotos).removeUnsent();
    expect(await kept()).toHaveLength(2);
    expect((await write(ana, thread, 'Late', { photoId: unsent })).body.code).toBe('photo_gone');
    expect((await ana.get('/me/export')).text).toContain('data:image/png;base64,');

    await ana.delete('/me', { currentPassword: ana.password }).expect(204);
    expect(await kept()).toEqual([]);
    await admin.get(`/threads/${thread.id}`).expect(404);
    expect(await club.sql('SELECT FROM thread_words WHERE "threadId" = $1', thread.id)).toEqual([]);
    expect(JSON.stringify(await inboxOf(admin))).not.toContain(thread.id);
  });
});

test('a long thread is read from its end, page by page', async () => {
  const ana = await club.member();
  const thread = await ask(ana, { body: '1' });
  for (const body of ['2', '3', '4', '5']) {
    await write(admin, thread, 'Note', { note: true }).expect(201);
    await write(admin, thread, body).expect(201);
  }
  const end = await read(ana, thread, { limit: 3 });
  const start = await read(ana, thread, { limit: 3, cursor: end.next });
  expect([start, end].map(({ messages }) => messages.map(({ body }) => body).join())).toEqual([
    '1,2',
    '3,4,5',
  ]);
  expect(start.next).toBeNull();
});
