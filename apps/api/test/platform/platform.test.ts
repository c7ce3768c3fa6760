import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';
import { schemaChanges } from '../../dev/schema-changes.js';
import { LiveEvents } from '../../src/platform/live/live-events.service.js';
import { Mailer } from '../../src/platform/mail/mailer.service.js';
import { onOwnThread } from '../../src/platform/thread.js';
import { openClub } from '../support/club.js';
import { connectLive } from '../support/live.js';
import { freePort } from '../support/premises.js';
import { startServerProcess } from '../support/server-process.js';

const club = await openClub();
const database = club.app.get(DataSource);

test('the entities and the migrations agree', async () => {
  expect(await schemaChanges(database)).toEqual([]);
});

test('serves its health, its OpenAPI description and the way to the app', async () => {
  await club.anonymous.get('/health').expect(200, { status: 'ok' });
  await club.anonymous.get('/').expect('Location', '/app/');
  expect((await club.anonymous.get('/openapi.json')).body.paths).toHaveProperty(['/health']);
});

test.each([
  ['{"a":', 400, 'bad_request'],
  ['['.repeat(50_000) + ']'.repeat(50_000), 413, 'too_large'],
  [JSON.stringify({ text: 'x'.repeat(3_000_000) }), 413, 'too_large'],
  ['{}', 404, 'not_found'],
])('bad request %# is refused in the one shape', async (body, status, code) => {
  const answer = await club.anonymous.post('/nowhere').type('json').send(body).expect(status);
  expect(answer.body).toEqual({ code, message: expect.any(String) });
});

test('a mail goes out only if its transaction commits, and its text stays text', async () => {
  const queue = (tx, to) =>
    club.app.get(Mailer).queue(tx, {
      to,
      language: 'en',
      subject: 'A\r\nBcc: x@test.example',
      paragraphs: ['<b>hi</b>'],
    });
  const undone = database.transaction(async (tx) => {
    await queue(tx, 'never@test.example');
    throw new Error('undone');
  });
  await expect(undone).rejects.toThrow('undone');
  await database.transaction((tx) => queue(tx, 'ana@test.example'));

  const mail = await club.nextMail('ana@test.example');
  expect(mail.subject).toBe('A Bcc: x@test.example');
  expect(mail.html).toContain('&lt;b&gt;hi&lt;/b&gt;');
  expect(club.mailbox.mails).toHaveLength(1);
});

test('a live event crosses servers and reaches only its audience', async ({ onTestFinished }) => {
  const other = await startServerProcess(club, { port: await freePort() });
  onTestFinished(() => other.stop());
  const [ana, bea] = await club.members(2);
  const [hers, notHers] = await Promise.all([ana.at(other.url).live(), bea.at(other.url).live()]);
  const live = club.app.get(LiveEvents);

  await live.publish(database.manager, { userIds: [ana.id] }, { topic: 'personal' });
  for (let burst = 0; burst < 5; burst += 1) live.publishSoon('everyone', { topic: 'public' });

  await expect.poll(() => hers.events).toEqual([{ topic: 'personal' }, { topic: 'public' }]);
  await expect.poll(() => notHers.events).toEqual([{ topic: 'public' }]);
  await live.disconnect(database.manager, [ana.id]);
  expect(await hers.closed).toBe(4401);
  expect(await (await connectLive(club.url, 'forged')).closed).toBe(4401);
});

test('a link whose id was cut short is not found', async () => {
  const answer = await (await club.member()).get('/sessions/5fd40314-1eb4').expect(404);
  expect(answer.body.code).toBe('not_found');
});

test('work on a thread that outgrows its memory is refused, and the next has its turn', async () => {
  const hoard = `import { parentPort, workerData } from 'node:worker_threads';
    const kept = [];
    while (kept.length < workerData) kept.push(Array(10000).fill(kept));
    parentPort.postMessage({ result: kept.length });`;
  const keep = onOwnThread(new URL(`data:text/javascript,${encodeURIComponent(hoard)}`), 64);

  expect(await Promise.allSettled([keep(Infinity), keep(1)])).toMatchObject([
    { reason: { status: 413, body: { code: 'too_large' } } },
    { value: 1 },
  ]);
});
