import { readMailedLink } from '@spotset/core/accounts';
import { describe, expect, test } from 'vitest';
import { caller } from '../support/caller.js';
import { openClub } from '../support/club.js';

const club = await openClub({ now: '2027-01-07T08:00:00Z' });
const admin = await club.admin();
const password = 'a long password';

let made = 0;
async function listed() {
  made += 1;
  const entry = { memberNo: `R${made}`, email: `zoe${made}@test.example` };
  const facts = { firstName: 'Zoé', lastName: 'Roy', validUntil: '2030-01-01' };
  await admin.post('/memberships', { ...entry, ...facts }).expect(201);
  return entry;
}
async function referrer() {
  const member = await club.member();
  return { ...member, code: (await member.get('/referrals').expect(200)).body.referralCode };
}
const start = ({ memberNo, email }, referralCode, more = {}) =>
  club.anonymous.post('/auth/signup', { memberNo, email, password, referralCode, ...more });
async function signUp(entry, referralCode, codeAtStart = referralCode) {
  await start(entry, codeAtStart).expect(202);
  const { code } = await club.nextMail(entry.email);
  const { body } = await start(entry, referralCode, { code }).expect(200);
  return caller(club.url, () => body.accessToken);
}
const referralsOf = async (person) => (await person.get('/referrals').expect(200)).body.items;
const enter = ({ memberNo }, by) => admin.post('/referrals', { memberNo, ...by });
const faultOn = async (field, request) => (await request.expect(422)).body.fields[field].code;

test('a member has one code, however often and quickly she asks', async () => {
  const ana = await club.member();
  const answers = await Promise.all([1, 2, 3].map(() => ana.get('/referrals').expect(200)));
  const { referralCode } = answers[0].body;
  expect(referralCode).toMatch(/^[A-Z\d]{8}$/);
  const link = `${club.url}/app/sign-up?referralCode=${referralCode}`;
  for (const { body } of answers)
    expect(body).toEqual({ items: [], next: null, referralCode, link });
});

describe('at sign-up', () => {
  test('a code, however it is typed, makes a pending referral that only its owner sees', async () => {
    const [ana, zoe] = [await referrer(), await listed()];
    expect(await faultOn('referralCode', start(zoe, 'NOSUCH'))).toBe('referral_code_unknown');
    await signUp(zoe, ` ${ana.code.toLowerCase().replace(/..../, '$& - ')}`);
    const referrals = await referralsOf(ana);
    expect(referrals).toMatchObject([
      { referrerId: ana.id, refereeName: 'Zoé Roy', status: 'pending' },
    ]);
    expect((await ana.get('/me/export')).body.referrals.made).toEqual(referrals);
    expect(await referralsOf(await club.member())).toEqual([]);
  });

  test('the referral is made once the mailed link is followed, and no sooner', async () => {
    const [ana, zoe] = [await referrer(), await listed()];
    await start(zoe, ana.code).expect(202);
    expect(await referralsOf(ana)).toEqual([]);
    const { token } = readMailedLink((await club.nextMail(zoe.email)).link);
    await club.anonymous.post('/auth/link', { token }).expect(200);
    expect(await referralsOf(ana)).toHaveLength(1);
  });

  test('a referral that the desk has entered is not made twice, and does not stop her', async () => {
    const [ana, zoe] = [await referrer(), await listed()];
    await enter(zoe, { referralCode: ana.code }).expect(201);
    await signUp(zoe, ana.code);
    expect(await referralsOf(ana)).toHaveLength(1);
  });

  test('deleting her account hides her name, and claiming it again makes no second referral', async () => {
    const [ana, bea, zoe] = [await referrer(), await referrer(), await listed()];
    const account = await signUp(zoe, ana.code);
    await account.delete('/me', { currentPassword: password }).expect(204);

    expect(await faultOn('referralCode', start(zoe, bea.code))).toBe('referral_code_too_late');
    await signUp(zoe, bea.code, '');
    expect(await referralsOf(ana)).toMatchObject([{ refereeName: null }]);
    expect(await referralsOf(bea)).toEqual([]);
  });

  test('a deleted account takes its code along, and those whom it referred stay referred', async () => {
    const [ana, bea, zoe] = [await referrer(), await referrer(), await listed()];
    await enter(zoe, { referrerId: ana.id }).expect(201);
    await ana.delete('/me', { currentPassword: ana.password }).expect(204);
    expect(await faultOn('referralCode', start(ana, ana.code))).toBe('referral_code_unknown');
    expect(await faultOn('memberNo', enter(zoe, { referrerId: bea.id }))).toBe('already_referred');
  });
});

describe('the admin', () => {
  test('cannot have a member refer herself, her own referrer, or be referred twice', async () => {
    const [ana, bea, zoe] = [await referrer(), await referrer(), await listed()];
    expect(await faultOn('referralCode', enter(ana, {}))).toBe('referrer_required');
    expect(await faultOn('referralCode', enter(ana, { referralCode: ana.code }))).toBe(
      'referral_of_self',
    );
    expect(await faultOn('referrerId', enter(ana, { referrerId: ana.id }))).toBe(
      'referral_of_self',
    );
    await enter(ana, { referrerId: admin.id }).expect(404);
    await enter(bea, { referrerId: ana.id }).expect(201);
    expect(await faultOn('referrerId', enter(ana, { referrerId: bea.id }))).toBe('referral_mutual');

    const atOnce = await Promise.all([ana, bea].map(({ id }) => enter(zoe, { referrerId: id })));
    expect(atOnce.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  test('confirms and then rewards, once, and the referrer hears of it', async () => {
    const ana = await referrer();
    const { id } = (await enter(await listed(), { referrerId: ana.id }).expect(201)).body;
    const { events } = await ana.live();
    const move = (status, rewardLabel = undefined) =>
      admin.patch(`/referrals/${id}`, { status, rewardLabel });

    await move('rewarded', 'A towel').expect(409);
    await move('confirmed').expect(200);
    await move('confirmed').expect(200);
    await move('rewarded', 'One month free').expect(200);
    await move('rewarded', 'A towel').expect(409);
    await move('pending').expect(409);
    await admin.delete(`/referrals/${id}`).expect(409);

    const rewarded = [{ id, status: 'rewarded', rewardLabel: 'One month free' }];
    expect(await referralsOf(ana)).toMatchObject(rewarded);
    expect((await admin.get('/referrals?status=rewarded')).body.items).toMatchObject(rewarded);
    await expect.poll(() => events).toContainEqual({ topic: 'referrals.changed' });
  });

  test('removes a mistaken referral, and enters the right one', async () => {
    const [ana, bea, zoe] = [await referrer(), await referrer(), await listed()];
    const { id } = (await enter(zoe, { referrerId: ana.id }).expect(201)).body;
    await admin.delete(`/referrals/${id}`).expect(204);
    await enter(zoe, { referrerId: bea.id }).expect(201);
    expect(await referralsOf(ana)).toEqual([]);
  });

  test('edits the rules, which members read in the order of their making', async () => {
    const add = async (rewardLabel) =>
      (await admin.post('/referral-rules', { rewardLabel, text: 'For a friend.' }).expect(201))
        .body;
    const [towel, month, bottle] = [await add('Towel'), await add('Month'), await add('Bottle')];
    await admin.patch(`/referral-rules/${towel.id}`, { text: 'For two.' }).expect(200);
    await admin.delete(`/referral-rules/${month.id}`).expect(204);
    await admin.patch(`/referral-rules/${month.id}`, { text: 'Back?' }).expect(404);

    const ana = await club.member();
    const { items, next } = (await ana.get('/referral-rules?limit=1').expect(200)).body;
    expect(items).toEqual([{ ...towel, text: 'For two.' }]);
    await ana.get(`/referral-rules?cursor=${next}`).expect(200, { items: [bottle], next: null });
  });
});
