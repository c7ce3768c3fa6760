import { DAY } from '@spotset/core';
import { readMailedLink } from '@spotset/core/accounts';
import { DataSource } from 'typeorm';
import { expect, test } from 'vitest';
import { makeAdmin } from '../../src/accounts/staff/make-admin.js';
import { caller } from '../support/caller.js';
import { openClub } from '../support/club.js';

const club = await openClub();
const { post } = club.anonymous;
const password = 'a long password';
const invitation = (email: string, role = 'coach') => ({
  email,
  role,
  firstName: 'Sam',
  lastName: 'Lee',
});

async function onlyAdmins(count: number) {
  await club.sql(`UPDATE users SET active = false WHERE role = 'admin'`);
  return Promise.all(Array.from({ length: count }, () => club.admin()));
}

test('an invited coach chooses her password through the mailed link, within a week', async () => {
  const admin = await club.admin({ language: 'es' });
  const email = 'sam@test.example';
  const { id, status } = (await admin.post('/staff', invitation(' Sam@Test.example')).expect(201))
    .body;
  expect(status).toBe('invited');
  expect((await admin.post('/staff', invitation(email)).expect(422)).body.fields.email.code).toBe(
    'staff_email_taken',
  );
  const stale = await club.nextMail(email);
  expect(stale.subject).toMatch(/^Únete al equipo/);

  await club.clock.advance(7 * DAY);
  await post('/auth/link', { ...readMailedLink(stale.link), password }).expect(410);
  await admin.post(`/staff/${id}/invitation`).expect(202);
  const { link } = await club.nextMail(email);
  const { user } = (await post('/auth/link', { ...readMailedLink(link), password }).expect(200))
    .body;

  expect(user).toMatchObject({ id, role: 'coach', profileComplete: true });
  await post('/auth/login', { email, password }).expect(200);
  expect((await admin.get(`/staff/${id}`)).body.status).toBe('active');
  await admin.post(`/staff/${id}/invitation`).expect(409);
});

test('a change of role holds at once, on her live connection too', async () => {
  const [admin, other] = await onlyAdmins(2);
  const live = await other.live();
  await admin.patch(`/staff/${other.id}`, { role: 'coach' }).expect(200);
  await other.get('/memberships').expect(403);
  expect(await live.closed).toBe(4401);
  expect((await other.get('/me').expect(200)).body.role).toBe('coach');
});

test('deactivating shuts her out everywhere and frees her members, until she is reactivated', async () => {
  const [admin, coach] = await Promise.all([club.admin(), club.coach()]);
  const member = await club.member({ coachId: coach.id });
  const credentials = { email: coach.email, password: coach.password };
  await post('/auth/magic', credentials).expect(202);
  const { link } = await club.nextMail(coach.email);
  const live = await coach.live();

  await admin.patch(`/staff/${coach.id}`, { active: false }).expect(200);
  expect(await live.closed).toBe(4401);
  await coach.get('/me').expect(401);
  await post('/auth/link', readMailedLink(link)).expect(410);
  expect((await post('/auth/login', credentials).expect(403)).body.code).toBe(
    'account_deactivated',
  );
  expect((await member.get('/me')).body.coachId).toBeNull();
  expect((await admin.get('/coaches')).body.items.map(({ id }) => id)).not.toContain(coach.id);

  await admin.patch(`/staff/${coach.id}`, { active: true }).expect(200);
  await coach.get('/me').expect(401);
  await post('/auth/login', credentials).expect(200);
});

test('the last admin cannot be removed, and one who is only invited does not count', async () => {
  const [admin] = await onlyAdmins(1);
  await admin.post('/staff', invitation('second@test.example', 'admin')).expect(201);
  for (const request of [
    () => admin.patch(`/staff/${admin.id}`, { role: 'coach' }),
    () => admin.patch(`/staff/${admin.id}`, { active: false }),
    () => admin.delete('/me', { currentPassword: admin.password }),
  ]) {
    expect((await request().expect(409)).body.code).toBe('last_admin');
  }
});

test('when two admins deactivate each other at once, one remains', async () => {
  const [ada, bo] = await onlyAdmins(2);
  await Promise.all([
    ada.patch(`/staff/${bo.id}`, { active: false }),
    bo.patch(`/staff/${ada.id}`, { active: false }),
  ]);
  expect(await club.sql(`SELECT FROM users WHERE role = 'admin' AND active`)).toHaveLength(1);
});

test('a member cannot be made staff, and the staff list pages through everyone once', async () => {
  const [admin, member] = await Promise.all([club.admin(), club.member()]);
  await admin.patch(`/staff/${member.id}`, { role: 'admin' }).expect(404);

  const ids = [];
  let cursor = '';
  do {
    const { items, next } = (await admin.get(`/staff?limit=2&cursor=${cursor}`).expect(200)).body;
    ids.push(...items.map(({ id }) => id));
    cursor = next;
  } while (cursor);
  const staff = await club.sql(`SELECT id FROM users WHERE role <> 'member'`);
  expect(ids.sort()).toEqual(staff.map(({ id }) => id).sort());
});

test('create-admin makes the first admin, and lets a locked-out one back in', async () => {
  const database = club.app.get(DataSource);
  const email = 'owner@test.example';
  expect(await makeAdmin(database, email, password)).toBe('created');
  const { body } = await post('/auth/login', { email, password }).expect(200);
  expect(body.user).toMatchObject({ role: 'admin', profileComplete: false });
  const { patch } = caller(club.url, () => body.accessToken);
  expect((await patch('/me', { language: 'de' })).body.profileComplete).toBe(false);
  expect((await patch('/me', { firstName: 'Olga' })).body.profileComplete).toBe(true);

  expect(await makeAdmin(database, email, 'another password')).toBe('reset');
  await post('/auth/refresh', body).expect(401);
  const again = await post('/auth/login', { email, password: 'another password' }).expect(200);
  expect(again.body.user).toMatchObject({ firstName: 'Olga', profileComplete: true });
});
