import { DAY, HOUR, MINUTE } from '@spotset/core';
import { readMailedLink, signedInSchema } from '@spotset/core/accounts';
import { describe, expect, test } from 'vitest';
import { SignUpReferrals } from '../../src/accounts/sign-up-referrals.service.js';
import { Refusal } from '../../src/platform/errors/refusal.js';
import { caller } from '../support/caller.js';
import { openClub } from '../support/club.js';
import { connectLive } from '../support/live.js';

const club = await openClub({ now: '2027-03-01T10:00:00Z' });
const other = caller((await club.secondServer()).url);
const admin = await club.admin();
const { post } = club.anonymous;
const password = 'a long password';

let made = 0;
async function listed(facts = {}) {
  made += 1;
  const entry = {
    memberNo: `A-00${made}`,
    email: `zoe${made}@test.example`,
    firstName: 'Zoé',
    lastName: 'Roy',
    validUntil: '2030-01-01',
  };
  const { id, memberNo, email } = (
    await admin.post('/memberships', { ...entry, ...facts }).expect(201)
  ).body;
  return { id, memberNo, email };
}
const me = ({ accessToken }) => caller(club.url, () => accessToken).get('/me');
const tokenIn = (mail) => readMailedLink(mail.link).token;
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const logIn = async ({ email, memberNo, password }) =>
  (await post('/auth/login', { email, memberNo, password }).expect(200)).body;
async function fieldErrors(request) {
  const { fields } = (await request.expect(422)).body;
  return Object.fromEntries(Object.keys(fields).map((name) => [name, fields[name].code]));
}

describe('signing up', () => {
  test('takes the mailed code, whatever the case and spacing of what she types', async () => {
    const { email, memberNo } = await listed();
    const typed = {
      email: ` ${email.toUpperCase()} `,
      memberNo: ` ${memberNo.toLowerCase()}`,
      password,
      language: 'fr',
    };
    await post('/auth/signup', typed).expect(202, { sentTo: 'z•••@t•••.example' });
    const { code, subject } = await club.nextMail(email);
    expect(subject).toMatch(/^Terminez votre inscription/);

    const { body } = await post('/auth/signup', {
      ...typed,
      code: code.replace(/.../, '$& '),
    }).expect(200);
    expect(signedInSchema.parse(body).user).toMatchObject({
      email,
      memberNo,
      role: 'member',
      firstName: 'Zoé',
      language: 'fr',
      hasPassword: true,
      profileComplete: false,
      membershipValidUntil: '2030-01-01',
    });
    await me(body).expect(200, body.user);
    await logIn(typed);
    expect(await fieldErrors(post('/auth/signup', { ...typed, code }))).toEqual({
      memberNo: 'member_no_claimed',
    });
  });

  test.each(['signup', 'login', 'magic'])(
    'an unknown number is a 422 on that field of /auth/%s',
    async (route) => {
      const request = post(`/auth/${route}`, {
        email: 'a@test.example',
        password,
        memberNo: 'nobody',
      });
      expect(await fieldErrors(request)).toEqual({ memberNo: 'member_no_unknown' });
    },
  );

  test('a network gets 100 guesses at numbers an hour, and members on it still get in', async () => {
    const [ana, zoe, eva] = [await club.member(), await listed(), await listed({ email: null })];
    const from = (ip: string, route: string, body, send = post) =>
      send(`/auth/${route}`, { password, ...body }).set('X-Forwarded-For', ip);
    const wifi = '2001:db8::1';
    const guess = (memberNo: string) => ({ email: 'guess@test.example', memberNo });
    await Promise.all(
      Array.from({ length: 100 }, (_, n) =>
        from(`2001:db8::${n}`, 'signup', guess(`G${n}`), n % 2 ? post : other.post).expect(422),
      ),
    );

    for (const route of ['signup', 'login', 'magic']) {
      for (const memberNo of ['nobody', ana.memberNo, zoe.memberNo])
        await from(wifi, route, guess(memberNo)).expect(429);
    }
    const { email, memberNo } = ana;
    await from(wifi, 'login', { email, memberNo, password: ana.password }).expect(200);
    await from(wifi, 'login', { email: admin.email, password: admin.password }).expect(200);
    await from(wifi, 'signup', zoe).expect(202);
    await from('203.0.113.9', 'signup', guess(eva.memberNo)).expect(202);
    await club.clock.advance(HOUR);
    await from(wifi, 'signup', guess(eva.memberNo)).expect(202);
  });

  test('a link survives a mail scanner, works once, and gives nothing to whoever asked for it', async () => {
    const { email, memberNo } = await listed();
    const stranger = { email: 'stranger@test.example', memberNo, password };
    await post('/auth/signup', stranger).expect(202);
    const mail = await club.nextMail(email);
    const { origin, pathname, search } = new URL(mail.link);
    expect(origin + pathname + search).toBe(`${club.url}/app/link/signup`);
    await fetch(mail.link);

    const answers = await Promise.all(
      [post, other.post].map((send) => send('/auth/link', { token: tokenIn(mail) })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 410]);
    expect(answers.find(({ ok }) => ok).body.user).toMatchObject({ email, hasPassword: false });
    await post('/auth/login', stranger).expect(401);
    await post('/auth/login', { ...stranger, email }).expect(401);
    expect(club.mailbox.mails.map(({ to }) => to)).not.toContain(stranger.email);
  });

  test('a code allows five tries, even when they come at once', async () => {
    const member = await listed();
    await post('/auth/signup', member).expect(202);
    const { code } = await club.nextMail(member.email);
    const guess = (send) => fieldErrors(send('/auth/signup', { ...member, code: otherThan(code) }));
    expect(await guess(post)).toEqual({ code: 'code_wrong' });
    await Promise.all([post, post, other.post, other.post].map(guess));
    expect(await fieldErrors(post('/auth/signup', { ...member, code }))).toEqual({
      code: 'code_expired',
    });
  });

  test('code and link expire after fifteen minutes, and asking again keeps the first good', async () => {
    const member = await listed();
    const ask = () =>
      post('/auth/signup', member)
        .expect(202)
        .then(() => club.nextMail(member.email));
    const stale = await ask();
    await club.clock.advance(15 * MINUTE);
    expect(await fieldErrors(post('/auth/signup', { ...member, code: stale.code }))).toEqual({
      code: 'code_expired',
    });
    await post('/auth/link', { token: tokenIn(stale) }).expect(410);

    const { code } = await ask();
    await ask();
    await post('/auth/signup', { ...member, code }).expect(200);
  });

  test('a code dies when the desk corrects the address that it went to', async () => {
    const member = await listed();
    await post('/auth/signup', member).expect(202);
    const mail = await club.nextMail(member.email);
    await admin.patch(`/memberships/${member.id}`, { email: 'right@test.example' }).expect(200);
    await post('/auth/link', { token: tokenIn(mail) }).expect(410);
  });

  test('with no address on the list, the latest desk code claims the membership', async () => {
    const { id, memberNo } = await listed({ email: null });
    const typed = { memberNo, email: 'own@test.example', password };
    await post('/auth/signup', typed).expect(202, { sentTo: null });
    const first = (await admin.post(`/memberships/${id}/desk-code`).expect(201)).body;
    const { code } = (await admin.post(`/memberships/${id}/desk-code`).expect(201)).body;

    await post('/auth/signup', { ...typed, code: first.code }).expect(422);
    expect((await post('/auth/signup', { ...typed, code }).expect(200)).body.user.email).toBe(
      typed.email,
    );
    await admin.post(`/memberships/${id}/desk-code`).expect(409);
  });

  test('a referral code is checked first, and recorded in the transaction of the sign-up', async () => {
    const recorded = [];
    const refusal = Refusal.onField('referralCode', { code: 'invalid_value', message: 'No.' });
    club.app.get(SignUpReferrals).register({
      check: async (_, { referralCode }) => {
        if (referralCode !== 'GOOD') throw refusal;
      },
      record: async (tx, { referralCode, userId }) => {
        if (referralCode !== 'GOOD') throw refusal;
        recorded.push(...(await tx.query('SELECT email FROM users WHERE id = $1', [userId])));
      },
    });
    const member = await listed();
    await post('/auth/signup', { ...member, referralCode: 'BAD' }).expect(422);
    await post('/auth/signup', { ...member, referralCode: ' GOOD ' }).expect(202);
    const mail = await club.nextMail(member.email);
    await post('/auth/signup', { ...member, referralCode: 'BAD', code: mail.code }).expect(422);
    await post('/auth/link', { token: tokenIn(mail) }).expect(200);
    expect(recorded).toEqual([{ email: member.email }]);
  });
});

describe('signing in', () => {
  test('members give their number, so a family can share an address; staff have none', async () => {
    const [mother, son] = await club.members(2, () => ({ email: 'family@test.example' }));
    expect((await logIn(mother)).user.id).toBe(mother.id);
    expect((await logIn(son)).user.id).toBe(son.id);
    expect(
      await fieldErrors(post('/auth/login', { email: son.email, password: son.password })),
    ).toEqual({ memberNo: 'member_no_required' });
    expect((await logIn({ ...admin, memberNo: '' })).user).toMatchObject({
      role: 'admin',
      memberNo: null,
    });
    await post('/auth/login', {
      email: admin.email,
      password: admin.password,
      memberNo: son.memberNo,
    }).expect(401);
  });

  test('a magic mail signs in by its code or its link, but only once', async () => {
    const { id, email, memberNo } = await club.member({ language: 'de' });
    const ask = () =>
      post('/auth/magic', { email, memberNo })
        .expect(202)
        .then(() => club.nextMail(email));
    const first = await ask();
    expect(first.subject).toMatch(/^Melde dich/);
    expect(
      (await post('/auth/magic', { email, memberNo, code: first.code }).expect(200)).body.user.id,
    ).toBe(id);
    await post('/auth/link', { token: tokenIn(first) }).expect(410);

    const second = await ask();
    await post('/auth/reset', { email, code: second.code, password }).expect(422);
    await post('/auth/link', { token: tokenIn(second) }).expect(200);
    await post('/auth/magic', { email, memberNo, code: second.code }).expect(422);
  });

  test('a magic mail signs up a listed member who has no account yet', async () => {
    const member = await listed();
    await post('/auth/magic', member).expect(202);
    const { code } = await club.nextMail(member.email);
    expect((await post('/auth/magic', { ...member, code }).expect(200)).body.user.memberNo).toBe(
      member.memberNo,
    );
  });

  test('ten wrong passwords pause that account on every server, and nobody else', async () => {
    const [ana, bea] = await club.members(2);
    const guess = { email: ana.email, memberNo: ana.memberNo, password: 'wrong' };
    const answers = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        (index % 2 ? post : other.post)('/auth/login', guess),
      ),
    );
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    await post('/auth/login', { ...guess, password: ana.password }).expect(429);
    await logIn(bea);
    await club.clock.advance(15 * MINUTE);
    await logIn(ana);
  });

  test.each(['magic', 'forgot'])(
    '/auth/%s answers a stranger as it does the staff, five times',
    async (route) => {
      for (const email of [(await club.coach()).email, `nobody-${route}@test.example`]) {
        for (let asked = 0; asked < 5; asked += 1)
          await post(`/auth/${route}`, { email }).expect(202, '');
        await other.post(`/auth/${route}`, { email }).expect(429);
      }
    },
  );

  test.each(['magic', 'reset'])(
    'a guess at /auth/%s does not show who has an account',
    async (route) => {
      for (const email of [(await club.coach()).email, 'nobody@test.example']) {
        expect(
          await fieldErrors(post(`/auth/${route}`, { email, password, code: '123456' })),
        ).toEqual({ code: 'code_wrong' });
      }
    },
  );

  test('a forgotten password or number: one mail has both, and the reset signs her devices out', async () => {
    const ana = await club.member();
    await post('/auth/forgot', { email: ana.email }).expect(202);
    const mail = await club.nextMail(ana.email);
    expect(mail.text).toContain(`Your membership number is ${ana.memberNo}.`);
    expect(await fieldErrors(post('/auth/link', { token: tokenIn(mail) }))).toEqual({
      password: 'required',
    });

    const { body } = await post('/auth/reset', {
      email: ana.email,
      code: mail.code,
      password: 'cafe\u0301 au lait',
    }).expect(200);
    await me(body).expect(200);
    await ana.get('/me').expect(401);
    await post('/auth/login', {
      email: ana.email,
      memberNo: ana.memberNo,
      password: ana.password,
    }).expect(401);
    await logIn({ ...ana, password: 'caf\u00e9 au lait' });
  });

  test('a member with no account is told her number too', async () => {
    const { email, memberNo } = await listed();
    await post('/auth/forgot', { email, language: 'es' }).expect(202);
    expect((await club.nextMail(email)).text).toContain(`Tu número de socio es el ${memberNo}.`);
  });
});

describe('staying signed in', () => {
  const refresh = ({ refreshToken }, send = post) => send('/auth/refresh', { refreshToken });

  test('a lost answer, or five refreshes at once, sign nobody out', async () => {
    const first = await logIn(await club.member());
    await refresh(first).expect(200);
    await club.clock.advance(30 * DAY);
    await me(first).expect(401);

    const answers = await Promise.all(
      [post, post, post, other.post, other.post].map((send) => refresh(first, send).expect(200)),
    );
    const tokens = new Set(answers.map(({ body }) => body.refreshToken));
    expect(tokens.size).toBe(1);
    expect(tokens).not.toContain(first.refreshToken);
    await me((await refresh(answers[0].body).expect(200)).body).expect(200);
  });

  test('a token whose successor was used ends the sign-in', async () => {
    const first = await logIn(await club.member());
    const third = (await refresh((await refresh(first)).body).expect(200)).body;
    expect((await refresh(first).expect(401)).body.code).toBe('refresh_refused');
    await refresh(third).expect(401);
    await me(third).expect(401);
  });

  test('signing out ends that device at once, and no other', async () => {
    const ana = await club.member();
    const phone = await logIn(ana);
    const live = await connectLive(club.url, phone.accessToken);
    await other.post('/auth/logout', phone).expect(204);
    expect(await live.closed).toBe(4401);
    await me(phone).expect(401);
    await refresh(phone).expect(401);
    await ana.get('/me').expect(200);
  });

  test('a device unused for half a year signs in again', async () => {
    const phone = await logIn(await club.member());
    await club.clock.advance(180 * DAY);
    await refresh(phone).expect(401);
  });

  test('the database holds no part of a refresh token', async () => {
    const { refreshToken } = await logIn(await club.member());
    const stored = JSON.stringify(await club.sql('SELECT * FROM sign_ins'));
    for (const part of refreshToken.split('.')) expect(stored).not.toContain(part);
  });
});
