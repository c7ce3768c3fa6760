import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DataSource } from 'typeorm';
import { expect, onTestFinished, test } from 'vitest';
import { createServer } from '../../src/create-server.js';
import { openPremises } from '../support/premises.js';

const migrations = new URL('../../src/migrations/', import.meta.url);

/** A club whose database has only the migrations before the named one. `upgrade` starts a server. */
async function clubBefore(migration: string) {
  const club = await openPremises();
  onTestFinished(club.close);
  const files = (await readdir(migrations)).sort();
  const earlier = files.slice(
    0,
    files.findIndex((file) => file.includes(migration)),
  );
  const modules = await Promise.all(earlier.map((file) => import(new URL(file, migrations).href)));
  const database = await new DataSource({
    type: 'postgres',
    url: club.settings.databaseUrl,
    migrations: modules.flatMap(Object.values),
    migrationsRun: true,
  }).initialize();
  await database.destroy();

  async function upgrade() {
    const app = await createServer({ settings: club.settings, clock: club.clock });
    onTestFinished(() => app.close());
  }
  return { ...club, upgrade };
}

test('the member list keeps its order, search and filters', async () => {
  const club = await clubBefore('directory-lines');
  const admin = await club.admin();
  await club.member({ memberNo: '1', lastName: 'Zeller' });
  await club.insert('memberships', [
    { memberNo: '2', firstName: 'Bo', lastName: 'Abel', validUntil: '2020-01-01' },
  ]);
  await club.upgrade();

  const found = async (query: string) =>
    (await admin.get(`/memberships?${query}`)).body.items.map(({ memberNo }) => memberNo).join();
  const queries = ['', 'q=zel', 'filter=valid', 'filter=expired', 'filter=claimed'];
  expect(await Promise.all(queries.map(found))).toEqual(['2,1', '1', '1', '2', '1']);
});

test('a sent broadcast keeps its figures', async () => {
  const club = await clubBefore('broadcast-reach');
  const [admin, members] = [await club.admin(), await club.members(3)];
  const [id, at] = [randomUUID(), club.clock.now()];
  const text = { title: 'Open day', body: 'Come along.' };
  await club.insert('announcements', [
    { id, notice: { type: 'event', ...text }, clubWide: true, sentAt: at, transactionId: 1 },
  ]);
  await club.insert('broadcasts', [
    {
      id,
      ...text,
      kind: 'event',
      audience: 'everyone',
      status: 'sent',
      sendAt: at,
      announcementId: id,
    },
  ]);
  await club.insert(
    'notice_recipients',
    members.map((member, place) => ({
      announcementId: id,
      userId: member.id,
      receivedAt: place < 2 ? at : null,
      readAt: place < 1 ? at : null,
    })),
  );
  await club.upgrade();

  const figures = async () => (await admin.get(`/broadcasts/${id}`)).body;
  expect(await figures()).toMatchObject({ recipients: 3, received: 2, read: 1 });
  await members[2].post('/announcements/receipts', { stage: 'read', ids: [id] }).expect(204);
  expect(await figures()).toMatchObject({ recipients: 3, received: 3, read: 2 });
});
