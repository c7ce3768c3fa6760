/** The release build as an operator runs it: two at once, killed, cut off, backed up. */
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { workbook } from '../accounts/member-lists.js';
import { book, makeSession, seen } from '../classes/fixtures.js';
import { ask } from '../contact/fixtures.js';
import { freePort, openPremises } from '../support/premises.js';
import { startServerProcess } from '../support/server-process.js';

const run = promisify(execFile);
const club = await openPremises();
const servers = [];
async function start(port?: number, premises = club) {
  const server = await startServerProcess(premises, {
    release: true,
    port: port ?? (await freePort()),
  });
  servers.push(server);
  return server;
}
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await club.close();
});

const [first, second] = await Promise.all([start(club.settings.port), start()]);
const admin = await club.admin();

/** Members book and sync without pause; `disaster` strikes once 20 of them are through. */
async function rushThrough(server, disaster) {
  const session = await makeSession(club, admin, { capacity: 20 });
  const members = await club.members(200);
  const acknowledged = { bookings: [], workouts: [] };
  let struck;
  const rush = async () => {
    for (let member; (member = members.pop()?.at(server.url));) {
      const booking = await member
        .post(`/sessions/${session.id}/bookings`, { waitlist: true })
        .catch(() => null);
      if (booking?.ok) acknowledged.bookings.push(booking.body.id);
      const [id, date] = [randomUUID(), new Date().toISOString()];
      const record = { kind: 'manual', date, durationMin: 30, title: 'Run', sets: [] };
      const sync = await member
        .post('/sync', { changes: [{ type: 'history', id, updatedAt: date, record }] })
        .catch(() => null);
      if (sync?.body.results?.[0].status === 'applied') acknowledged.workouts.push(id);
      if (acknowledged.workouts.length >= 20) struck ??= disaster();
    }
  };
  await Promise.all(Array.from({ length: 20 }, rush));
  await struck;

  const stored = async (table) => (await club.sql(`SELECT id FROM ${table}`)).map(({ id }) => id);
  expect(struck).toBeDefined();
  expect(await stored('bookings')).toEqual(expect.arrayContaining(acknowledged.bookings));
  expect(await stored('history_entries')).toEqual(expect.arrayContaining(acknowledged.workouts));
  const [{ queued }] = await club.sql(
    `SELECT count(*)::int AS queued FROM bookings WHERE "sessionId" = $1 AND status = 'waitlisted'`,
    session.id,
  );
  await expect
    .poll(() => seen(admin, session))
    .toMatchObject({ bookedCount: 20, waitlistCount: queued });
}

test('two servers that start together on an empty database migrate and fill it once', async () => {
  for (const { url } of [first, second]) await admin.at(url).get('/health').expect(200);
  for (const table of ['migrations', 'exercises', 'programs']) {
    const [{ most }] = await club.sql(
      `SELECT count(*)::int AS most FROM ${table} GROUP BY name ORDER BY 1 DESC`,
    );
    expect(most, table).toBe(1);
  }
});

test('a taken port, or a folder that cannot be made, stops the start with its name', async () => {
  const environment = { ...club.environment, MEDIA_DIR: join(import.meta.filename, 'media') };
  await Promise.all([
    expect(start(club.settings.port)).rejects.toThrow(/^HOST and PORT cannot/m),
    expect(start(undefined, { ...club, environment })).rejects.toThrow(/^MEDIA_DIR cannot/m),
  ]);
});

test('a workbook is read on a thread of its own, from which a question comes back whole', async () => {
  const { body } = await admin
    .post('/memberships/import')
    .attach('file', await workbook([['Lidnummer'], ['1']]), 'list.xlsx')
    .expect(422);
  expect(body).toMatchObject({
    code: 'import_columns_unmatched',
    details: { headings: ['Lidnummer'] },
  });
});

test('all that was acknowledged outlives a server killed in a rush', async () => {
  await rushThrough(second, () => second.stop('SIGKILL'));
});

test('a server whose database connections are cut in a rush recovers by itself', async () => {
  await rushThrough(first, () =>
    club.sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = 'spotset'`),
  );
  const ana = await club.member();
  await club.anonymous.post('/auth/magic', { email: ana.email, memberNo: ana.memberNo });
  expect((await club.nextMail(ana.email)).code).toMatch(/^\d{6}$/);

  let live = await ana.live();
  await expect
    .poll(
      async () => {
        if (live.socket.readyState !== live.socket.OPEN) live = await ana.live();
        await makeSession(club, admin);
        return live.events.map(({ topic }) => topic);
      },
      { interval: 300 },
    )
    .toContain('classes.timetable');
});

test('SIGTERM finishes the calls under way', async () => {
  const server = await start();
  const session = await makeSession(club, admin);
  const obstacle = new pg.Client(club.settings.databaseUrl);
  await obstacle.connect();
  await obstacle.query(`BEGIN; SELECT FROM class_sessions WHERE id = '${session.id}' FOR UPDATE`);

  const booking = book((await club.member()).at(server.url), session);
  await expect
    .poll(() =>
      club.sql(
        `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    )
    .not.toEqual([]);
  const stopped = server.stop('SIGTERM');
  await expect
    .poll(() =>
      fetch(`${server.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  await obstacle.end();

  expect((await booking).status).toBe('booked');
  await stopped;
});

test('the documented backup, restored into an empty database, gives the same club', async ({
  onTestFinished,
}) => {
  const clip = join(import.meta.dirname, '../../dev/demo/media/row.mp4');
  const video = (await admin.post('/media').attach('file', clip).expect(201)).body;
  const copy = await openPremises();
  onTestFinished(async () => {
    await servers.at(-1).stop();
    await copy.close();
  });

  const dump = join(copy.settings.mediaDir, 'club.dump');
  await run('pg_dump', ['--format=custom', `--file=${dump}`, club.settings.databaseUrl]);
  await run('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${copy.settings.databaseUrl}`,
    dump,
  ]);
  await cp(club.settings.mediaDir, copy.settings.mediaDir, { recursive: true });
  copy.environment.JWT_SECRET = club.environment.JWT_SECRET;
  const restored = admin.at((await start(undefined, copy)).url);

  const [{ sessionId }] = await club.sql(
    `SELECT "sessionId" FROM bookings WHERE status = 'waitlisted' LIMIT 1`,
  );
  for (const path of [
    '/memberships',
    '/class-types',
    `/sessions/${sessionId}/roster`,
    `/media/${video.id}`,
  ]) {
    expect((await restored.get(path).expect(200)).body, path).toEqual((await admin.get(path)).body);
  }
  await makeSession(club, restored);
});

test('the logs hold no password, token, code or text, even of a call or a mail that fails', async () => {
  const ana = await club.member();
  const { email, memberNo, password } = ana;
  const { body } = await club.anonymous.post('/auth/login', { email, memberNo, password });
  await club.anonymous.post('/auth/login').type('json').send(`{"password": "${password}`);
  await ask(ana, { body: 'Private words' });
  await club.sql(`ALTER TABLE thread_messages ADD CONSTRAINT broken CHECK (false) NOT VALID`);
  await ana
    .post('/threads?token=in-the-address', {
      id: randomUUID(),
      subject: 'Hi',
      body: 'Private words',
    })
    .expect(500);
  const logs = () => servers.map((server) => server.output()).join();
  await expect.poll(logs).toContain('POST /threads failed');

  club.mailbox.refusals.set(email, { at: 'DATA', responseCode: 451, message: 'Not now' });
  await club.anonymous.post('/auth/magic', { email, memberNo });
  await expect.poll(logs).toContain('Not now');
  club.mailbox.refusals.clear();
  const { code, link } = await club.nextMail(email);

  const { accessToken, refreshToken } = body;
  const secrets = [password, accessToken, refreshToken, ana.accessToken(), code, link];
  for (const secret of [...secrets, 'in-the-address', 'Private words']) {
    expect(logs()).not.toContain(secret);
  }
});
