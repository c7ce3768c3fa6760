import { DAY } from '@spotset/core';
import { expect, test } from 'vitest';
import { SignIns } from '../../src/accounts/auth/sign-ins.service.js';
import { book, makeSession, toldOf } from '../classes/fixtures.js';
import { openClub } from '../support/club.js';
import { connectLive } from '../support/live.js';

const club = await openClub({ now: '2027-03-01T10:00:00Z' });
const admin = await club.admin();
const { post } = club.anonymous;

const logIn = async ({ email, memberNo, password }) =>
  (await post('/auth/login', { email, memberNo, password }).expect(200)).body;
const refresh = async (phone) => (await post('/auth/refresh', phone).expect(200)).body;
const refusalOf = async (phone) => (await post('/auth/refresh', phone).expect(401)).body;
const ended = { code: 'refresh_refused', message: expect.any(String) };
const deleted = { ...ended, details: { accountDeleted: true } };

test('the profile is complete once it has sex, birth year and goal, and holds nothing else', async () => {
  const nora = await club.member({
    profileComplete: false,
    sex: null,
    birthYear: null,
    goal: null,
  });
  expect((await nora.patch('/me', { language: 'de' }).expect(200)).body.profileComplete).toBe(
    false,
  );
  expect(
    (await nora.patch('/me', { birthYear: 2028 }).expect(422)).body.fields.birthYear,
  ).toMatchObject({ code: 'out_of_range', params: { max: 2027 } });

  const profile = {
    firstName: 'Nono',
    sex: 'other',
    birthYear: 1999,
    goal: 'tone',
    notificationConsent: false,
  };
  const { body } = await nora
    .patch('/me', { ...profile, lastName: 'Else', role: 'admin' })
    .expect(200);
  expect(body).toMatchObject({
    ...profile,
    profileComplete: true,
    language: 'de',
    lastName: nora.lastName,
    role: 'member',
  });
  expect((await admin.patch('/me', { lastName: 'Else' })).body.lastName).toBe('Else');
});

test('changing the password takes the present one, and signs her other devices out', async () => {
  const ana = await club.member({ pushTokens: ['lost phone'] });
  const { email, memberNo, password: currentPassword } = ana;
  const lostPhone = (await post('/auth/login', { email, memberNo, password: currentPassword }))
    .body;
  const live = await connectLive(club.url, lostPhone.accessToken);
  const password = 'a new password';

  await ana.post('/me/password', { password }).expect(422);
  expect(
    (await ana.post('/me/password', { password, currentPassword: 'wrong' }).expect(422)).body.fields
      .currentPassword.code,
  ).toBe('password_wrong');
  await ana.post('/me/password', { password, currentPassword }).expect(200);

  expect(await live.closed).toBe(4401);
  await post('/auth/refresh', lostPhone).expect(401);
  expect(await club.sql('SELECT "pushTokens" FROM users WHERE id = $1', ana.id)).toEqual([
    { pushTokens: [] },
  ]);
  await ana.get('/me').expect(200);
  await post('/auth/login', { email, memberNo, password }).expect(200);
});

test('someone who signs in by mail can set a first password', async () => {
  const ana = await club.member({ passwordHash: null });
  expect(
    (await ana.post('/me/password', { password: 'a new password' }).expect(200)).body.hasPassword,
  ).toBe(true);
});

test("her export holds her data, and no secret or other member's data", async () => {
  const [ana, bea] = await club.members(2);
  const session = await makeSession(club, admin, { name: 'Pilates' });
  await Promise.all([book(ana, session), book(bea, session)]);

  const { body, text } = await ana.get('/me/export').expect(200);
  expect(body).toMatchObject({
    account: { email: ana.email, birthYear: 1990 },
    membership: { memberNo: ana.memberNo },
  });
  expect(text).toContain('Pilates');
  for (const foreign of ['argon2', bea.id, bea.email]) expect(text).not.toContain(foreign);
});

const deletions = {
  herself: async (ana) => {
    await ana.delete('/me').expect(422);
    await ana.delete('/me', { currentPassword: ana.password }).expect(204);
  },
  'an admin': async ({ memberNo }) => {
    const [{ id }] = await club.sql('SELECT id FROM memberships WHERE "memberNo" = $1', memberNo);
    await admin.delete(`/memberships/${id}/account`).expect(204);
    await admin.delete(`/memberships/${id}/account`).expect(204);
  },
};

test.each(Object.keys(deletions))(
  'a deletion by %s frees her places and number, and leaves no trace',
  async (who) => {
    const [ana, bea] = await club.members(2);
    const session = await makeSession(club, admin, { capacity: 1, inHours: 1 });
    await book(ana, session);
    const { id } = await book(bea, session);

    const phone = await logIn(ana);
    const live = await connectLive(club.url, phone.accessToken);

    await deletions[who](ana);
    expect(await live.closed).toBe(4401);
    expect(await refusalOf(phone)).toEqual(deleted);
    await ana.get('/me').expect(401);
    expect((await bea.get('/bookings')).body.items).toMatchObject([{ id, status: 'booked' }]);
    expect(await toldOf(bea, session)).toHaveLength(1);
    for (const { tablename } of await club.sql(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
    )) {
      expect(
        await club.sql(`SELECT * FROM ${tablename} t WHERE strpos(t::text, $1) > 0`, ana.id),
        tablename,
      ).toEqual([]);
    }

    const again = { email: ana.email, memberNo: ana.memberNo };
    await post('/auth/signup', again).expect(202);
    const { code } = await club.nextMail(ana.email);
    expect((await post('/auth/signup', { ...again, code }).expect(200)).body.user).toMatchObject({
      profileComplete: false,
      birthYear: null,
    });
  },
);

test('only a token that still worked is told of a deletion, for as long as it would have', async () => {
  const [ana, bea] = await club.members(2);
  const [spent, signedOut, beas] = await Promise.all([ana, ana, bea].map(logIn));
  const answerLost = await refresh(spent);
  const latest = await refresh(answerLost);
  await post('/auth/logout', signedOut).expect(204);
  // As after restoring a backup from before she signed up.
  await club.sql('DELETE FROM users WHERE id = $1', bea.id);
  await club.clock.advance(100 * DAY);
  await deletions['an admin'](ana);

  for (const phone of [spent, signedOut, beas, { refreshToken: 'of.another-server' }]) {
    expect(await refusalOf(phone)).toEqual(ended);
  }
  await club.clock.advance(79 * DAY);
  await club.app.get(SignIns).endIdle();
  for (const phone of [answerLost, latest, latest]) expect(await refusalOf(phone)).toEqual(deleted);

  await club.clock.advance(2 * DAY);
  expect(await refusalOf(latest)).toEqual(ended);
  await club.app.get(SignIns).endIdle();
  expect(await club.sql('SELECT * FROM erased_sign_ins')).toEqual([]);
});
