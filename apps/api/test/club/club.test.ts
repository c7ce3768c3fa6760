import { clubInfoSchema, clubTopics, openingState } from '@spotset/core/club';
import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';
import { ClosuresService } from '../../src/club/closures.service.js';
import { Letterhead } from '../../src/platform/mail/letterhead.js';
import { openClub } from '../support/club.js';

const club = await openClub();
const admin = await club.admin();
const info = async () => clubInfoSchema.parse((await club.anonymous.get('/club').expect(200)).body);

test('a new club has no name or hours, and writes as Spotset', async () => {
  expect(await info()).toMatchObject({ name: '', hours: [], closures: [] });
  await admin.patch('/club', {}).expect(200);
  expect(await club.app.get(Letterhead).clubName()).toBe('Spotset');
});

test('an admin names the club, which open apps hear and mails then use', async () => {
  const live = await (await club.member()).live();
  await admin.patch('/club', { name: ' Iron\nWorks ', email: 'Desk@Iron.example' }).expect(200);

  expect(await info()).toMatchObject({ name: 'Iron Works', email: 'desk@iron.example' });
  expect(await club.app.get(Letterhead).clubName()).toBe('Iron Works');
  await expect.poll(() => live.events).toContainEqual({ topic: clubTopics.info });
});

test('open Friday 18:00–01:00, it is open until 01:00 on Saturday at 00:30', async () => {
  await admin.patch('/club', { name: 'Night Owls' }).expect(200);
  await admin.patch('/club', { hours: [{ day: 5, open: '18:00', close: '01:00' }] }).expect(200);

  expect((await info()).name).toBe('Night Owls');
  expect(openingState(await info(), new Date('2027-01-09T00:30+01:00'))).toEqual({
    status: 'open',
    until: new Date('2027-01-09T01:00+01:00'),
  });
});

test('what is refused changes nothing', async () => {
  const before = await info();
  const period = { day: 1, open: '07:00', close: '22:00' };
  const { body } = await admin
    .patch('/club', { name: 'Other', phone: 'ring us', hours: [period, period] })
    .expect(422);
  await (await club.coach()).patch('/club', { name: 'Other' }).expect(403);

  expect(body.fields).toMatchObject({
    phone: { code: 'invalid_phone' },
    hours: { code: 'hours_overlap' },
  });
  expect(await info()).toEqual(before);
});

test('closures are listed, earliest first, until the night after their last day', async () => {
  const closures = club.app.get(ClosuresService);
  const database = club.app.get(DataSource);
  const add = (date: string, lastDate: string) =>
    database.transaction((tx) => closures.add(tx, { date, lastDate, reason: 'Works' }));
  const later = await add('2027-05-01', '2027-05-01');
  const sooner = await add('2027-03-01', '2027-03-03');

  await club.clock.set('2027-03-04T00:30+01:00');
  expect((await info()).closures).toEqual([sooner, later]);
  await club.clock.set('2027-03-05T00:30+01:00');
  expect((await info()).closures).toEqual([later]);
  await database.transaction((tx) => closures.remove(tx, later.id));
  expect((await info()).closures).toEqual([]);
});
