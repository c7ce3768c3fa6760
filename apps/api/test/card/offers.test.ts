import { MINUTE } from '@spotset/core';
import { cardTopics, MAX_OFFERS_A_PARTNER } from '@spotset/core/card';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { DataSource } from 'typeorm';
import { beforeEach, describe, expect, test } from 'vitest';
import { PersonalData } from '../../src/accounts/personal-data.service.js';
import { RedemptionEntity } from '../../src/card/redemptions/redemption.entity.js';
import { openClub } from '../support/club.js';
import type { Person } from '../support/people.js';
import { addPartner, formsOf, headingOf, tillBrowser } from './till-browser.js';

const club = await openClub();
const admin = await club.admin();

const tokenOf = async (member: Person) => (await member.get('/card').expect(200)).body.cardToken;
const usedBy = async (member: Person) => (await member.get('/redemptions').expect(200)).body.items;
const partnerAs = async (person: Person, id: string) =>
  (await person.get('/partners').expect(200)).body.items.find((partner) => partner.id === id);

/** A partner with a signed-in till, and a member who stands before it. */
async function shop(offers: object[], details?: object) {
  const [partner, ana] = await Promise.all([addPartner(admin, offers, details), club.member()]);
  const till = tillBrowser(club.url);
  await till.signIn(partner).expect(200);
  const redeem = async (member = ana, offerId = partner.offers[0].id) =>
    (await till.redeem(await tokenOf(member), { id: randomUUID(), offerId })).status;
  return { partner, till, ana, redeem, token: await tokenOf(ana) };
}

// A Wednesday.
beforeEach(() => club.clock.set('2027-01-13T12:00+01:00'));

describe('redeeming', () => {
  test('opening the page never redeems; the button does, and her phone hears it', async () => {
    const { till, ana, token } = await shop([{ title: 'A free juice' }]);
    const live = await ana.live();
    const [form] = formsOf(await till.open(token));
    await till.open(`${token}?redeemed=${form.id}`).expect(200);
    expect(await usedBy(ana)).toEqual([]);

    expect((await till.redeem(token, form).expect(200)).text).toContain('Redeemed at 12:00');
    await till.redeem(token, form).expect(200);

    const used = await usedBy(ana);
    expect(used).toMatchObject([{ offerTitle: 'A free juice', partnerName: 'Juice Bar' }]);
    await expect
      .poll(() => live.events)
      .toContainEqual({ topic: cardTopics.redeemed, data: used[0] });
  });

  test('a confirmation has no button that the second half of a double tap could hit', async () => {
    const { till, token } = await shop([{ title: 'A free juice' }, { title: 'A free bowl' }]);
    const [, bowl] = formsOf(await till.open(token));
    const confirmation = await till.redeem(token, bowl).expect(200);
    expect(confirmation.text).toContain('A free bowl');
    expect(formsOf(confirmation)).toEqual([]);
  });

  test('limits outlive a deleted account, and her other uses lose their tie to her', async () => {
    const { partner, ana, redeem } = await shop([
      { title: 'Once', limitPer: 'ever' },
      { title: 'Weekly', limitPer: 'week' },
      { title: 'Always' },
    ]);
    const redeemAll = (member: Person) =>
      Promise.all(partner.offers.map(({ id }) => redeem(member, id)));
    expect(await redeemAll(ana)).toEqual([200, 200, 200]);

    await ana.delete('/me').send({ currentPassword: ana.password }).expect(204);
    const { manager } = club.app.get(DataSource);
    const { membershipId } = ana;
    const kept = await manager.findBy(RedemptionEntity, { membershipId });
    expect(kept.map(({ offerTitle }) => offerTitle).sort()).toEqual(['Once', 'Weekly']);

    const again = await club.member();
    await manager.update('users', { id: again.id }, { membershipId });
    expect(await usedBy(again)).toEqual([]);
    expect((await partnerAs(again, partner.id)).offers[0].usedAt).toHaveLength(1);
    expect(await redeemAll(again)).toEqual([409, 409, 200]);
  });

  test('a once-only offer redeemed ten times at once is one redemption', async () => {
    const { till, ana, token, redeem } = await shop([{ title: 'A gift', limitPer: 'ever' }]);
    const statuses = await Promise.all(Array.from({ length: 10 }, () => redeem()));

    expect(statuses.sort()).toEqual([200, ...Array(9).fill(409)]);
    expect(await usedBy(ana)).toHaveLength(1);
    expect((await till.open(token)).text).toContain('Already used');
    expect(await redeem(await club.member())).toBe(200);
  });

  test("twice a week comes back on the club's Monday", async () => {
    const { partner, till, ana, token, redeem } = await shop([
      { title: 'A coffee', limitPer: 'week', limitCount: 2 },
    ]);
    expect([await redeem(), await redeem(), await redeem()]).toEqual([200, 200, 409]);
    expect((await till.open(token)).text).toContain('Available again on Mon, Jan 18');
    expect((await partnerAs(ana, partner.id)).offers[0].usedAt).toHaveLength(2);

    await club.clock.set('2027-01-17T23:59+01:00');
    expect(await redeem()).toBe(409);
    await club.clock.set('2027-01-18T00:00+01:00');
    expect(await redeem()).toBe(200);
  });

  test('an offer outside its dates is refused, and one that has ended is not listed', async () => {
    const { partner, till, ana, token, redeem } = await shop([
      { title: 'Gone by', endsOn: '2027-01-12' },
      { title: 'To come', startsOn: '2027-01-14' },
    ]);
    for (const { id } of partner.offers) expect(await redeem(ana, id)).toBe(409);
    expect(formsOf(await till.open(token))).toEqual([]);
    expect(await partnerAs(ana, partner.id)).toMatchObject({ offer: 'To come', offers: [{}] });
    expect((await partnerAs(admin, partner.id)).offers).toHaveLength(2);
  });

  test('an expired member can look but not redeem, even on a page opened before', async () => {
    const { partner, till, ana, token } = await shop([{ title: 'A free juice' }]);
    const [form] = formsOf(await till.open(token));
    await admin.patch(`/memberships/${ana.membershipId}`, { validUntil: '2027-01-12' }).expect(200);

    expect(headingOf(await till.redeem(token, form).expect(409))).toBe('Expired');
    expect((await partnerAs(ana, partner.id)).offer).toBe('A free juice');
    expect(await usedBy(ana)).toEqual([]);
  });
});

describe('signing a till in', () => {
  test('wrong PINs, again and again, lead to a pause that the right one does not end', async () => {
    const partner = await addPartner(admin, [{ title: 'A free juice' }]);
    const attempt = async (pin: string) =>
      (await tillBrowser(club.url).signIn({ ...partner, pin })).status;
    const wrong = partner.pin === '000000' ? '111111' : '000000';

    const statuses = await Promise.all(Array.from({ length: 8 }, () => attempt(wrong)));
    expect(statuses.sort()).toEqual([403, 403, 403, 403, 429, 429, 429, 429]);
    expect(await attempt(partner.pin)).toBe(429);

    await club.clock.advance(MINUTE);
    expect(await attempt(wrong)).toBe(429);
    await club.clock.advance(MINUTE);
    expect(await attempt(partner.pin)).toBe(429);
    await club.clock.advance(MINUTE);
    expect(await attempt(` ${partner.pin.slice(0, 3)} ${partner.pin.slice(3)}`)).toBe(200);
  });

  test("no partner sees or redeems another's offers, and a stranger redeems none", async () => {
    const mine = await shop([{ title: 'A free juice' }]);
    const theirs = await shop([{ title: 'Half-price socks' }]);
    const [theirForm] = formsOf(await theirs.till.open(mine.token));

    expect((await mine.till.redeem(mine.token, theirForm).expect(409)).text).not.toContain('socks');
    await tillBrowser(club.url).redeem(mine.token, theirForm).expect(403);
    expect(await usedBy(mine.ana)).toEqual([]);

    await theirs.till.redeem(mine.token, theirForm).expect(200);
    expect((await mine.till.open(`${mine.token}?redeemed=${theirForm.id}`)).text).not.toMatch(
      /socks|Redeemed/,
    );
  });

  test.each([
    ['a new PIN', ({ partner }) => admin.post(`/partners/${partner.id}/pin`).expect(201)],
    ['signing out', ({ till }) => till.signOut().expect(200)],
    ['removing the partner', ({ partner }) => admin.delete(`/partners/${partner.id}`).expect(204)],
  ])('%s signs its browser out', async (_, act) => {
    const place = await shop([{ title: 'A free juice' }]);
    const { body } = await admin.get(`/partners/${place.partner.id}/till`).expect(200);
    expect(body).toEqual({
      link: place.partner.link,
      pinMadeAt: '2027-01-13T11:00:00.000Z',
      signedInBrowsers: 1,
    });

    await act(place);
    expect(formsOf(await place.till.open(place.token))).toEqual([]);
    expect(await place.redeem()).toBe(403);
  });
});

describe('the admin', () => {
  test('adds a partner with one `offer`, and changes it by that field', async () => {
    const bare = { name: 'Bike Shed', category: 'Sport' };
    expect((await admin.post('/partners', bare).expect(422)).body.fields.offers.code).toBe(
      'required',
    );
    const { body } = await admin.post('/partners', { ...bare, offer: 'A free check' }).expect(201);
    expect(body).toMatchObject({ category: 'sport', offer: 'A free check' });
    const offersAfter = async (offer: string) =>
      (await admin.patch(`/partners/${body.id}`, { offer }).expect(200)).body.offers;

    expect(await offersAfter('5% off')).toEqual([{ ...body.offers[0], title: '5% off' }]);
    await admin.put(`/offers/${body.offers[0].id}`, { title: 'Gone', endsOn: '2027-01-12' });
    expect(await offersAfter('')).toMatchObject([{ title: 'Gone' }]);
    expect(await offersAfter('A bell')).toMatchObject([{ title: 'Gone' }, { title: 'A bell' }]);
  });

  test("gives a category of the club's own, which an older app reads and saves as `other`", async () => {
    const { id } = await addPartner(admin, [{ title: 'A bell' }], { category: 'Bike repair' });
    const after = async (change: object) => {
      await admin.patch(`/partners/${id}`, change).expect(200);
      const { category, categoryName } = await partnerAs(admin, id);
      return [category, categoryName];
    };
    expect(await after({ category: 'other' })).toEqual(['other', 'Bike repair']);
    expect(await after({ categoryName: 'Bikes' })).toEqual(['other', 'Bikes']);
    expect(await after({ category: 'sport' })).toEqual(['sport', '']);
    expect(await after({ category: 'Cycling' })).toEqual(['other', 'Cycling']);
  });

  test('switches a partner off and on', async () => {
    const { partner, ana, redeem } = await shop([{ title: 'A free juice' }], {
      website: 'juice.example',
    });
    await admin.patch(`/partners/${partner.id}`, { active: false }).expect(200);
    expect([await partnerAs(ana, partner.id), await redeem()]).toEqual([undefined, 409]);

    await admin.patch(`/partners/${partner.id}`, { active: true }).expect(200);
    expect((await partnerAs(ana, partner.id)).website).toBe('https://juice.example');
    expect(await redeem()).toBe(200);
  });

  test("edits and removes offers, but not the last, and members' pasts stay as they were", async () => {
    const { partner, ana, redeem } = await shop([{ title: '10% off' }]);
    const path = `/offers/${partner.offers[0].id}`;
    await redeem();
    await admin.put(path, { title: '5% off', limitPer: 'day' }).expect(200);
    expect(await redeem()).toBe(409);

    expect((await admin.delete(path).expect(409)).body.code).toBe('last_offer');
    await admin.post(`/partners/${partner.id}/offers`, { title: 'A gift' }).expect(201);
    await admin.delete(path).expect(204);
    expect((await partnerAs(ana, partner.id)).offers).toMatchObject([{ title: 'A gift' }]);
    expect(await usedBy(ana)).toMatchObject([{ offerTitle: '10% off' }]);
  });

  test("can give a partner only as many offers as keep the till's page under 20 KB", async () => {
    const longest = {
      title: 't'.repeat(120),
      terms: 'x'.repeat(1000),
      limitPer: 'day',
      limitCount: 9,
    };
    const { partner, till, token } = await shop(Array(MAX_OFFERS_A_PARTNER).fill(longest));
    await admin.post(`/partners/${partner.id}/offers`, longest).expect(409);
    expect(Buffer.byteLength((await till.open(token)).text)).toBeLessThan(20_000);
  });

  test("reads redemptions by offer and the club's month, which outlive an account", async () => {
    await club.clock.set('2030-01-31T23:30+01:00');
    const { ana, redeem } = await shop([{ title: 'A free juice' }]);
    await Promise.all([redeem(), redeem(), redeem(await club.member())]);
    await club.clock.set('2030-02-01T00:30+01:00');
    await redeem();

    expect((await admin.get('/redemptions/report')).body.rows).toMatchObject([
      { month: '2030-02', offerTitle: 'A free juice', redemptions: 1, members: 1 },
      { month: '2030-01', offerTitle: 'A free juice', redemptions: 3, members: 2 },
    ]);
    const { manager } = club.app.get(DataSource);
    expect((await club.app.get(PersonalData).export(manager, ana.id)).redemptions).toHaveLength(3);
    await manager.delete('users', { id: ana.id });
    expect((await admin.get('/redemptions/report')).body.rows).toMatchObject([
      { redemptions: 1 },
      { redemptions: 3 },
    ]);
  });
});

test('a name or offer that is a script or a formula is text in the page and in the CSV', async () => {
  await club.clock.set('2031-06-01T12:00+02:00');
  const script = '<script>alert(1)</script>';
  const { partner, till, redeem } = await shop(
    [{ title: script, terms: script }, { title: '=1+1\n+"x"' }],
    { name: '=1+1' },
  );
  const eve = await club.member({ firstName: script });
  for (const { id } of partner.offers) await redeem(eve, id);

  const { text } = await till.open(await tokenOf(eve));
  expect(text).not.toContain('<script');
  expect(text.match(/&lt;script&gt;alert\(1\)/g)).toHaveLength(3);

  const csv = await admin.get('/redemptions/report.csv').expect('Content-Type', /text\/csv/);
  expect(Papa.parse(csv.text).data).toEqual([
    ['Month', 'Partner', 'Offer', 'Redemptions', 'Members'],
    ['2031-06', "'=1+1", script, '1', '1'],
    ['2031-06', "'=1+1", `'=1+1\n+"x"`, '1', '1'],
  ]);
  const german = await club.admin({ language: 'de' });
  expect((await german.get('/redemptions/report.csv')).text).toContain('Monat;Partner;Angebot');
});

test.each(['/partners', '/redemptions'])('%s pages without gaps or repeats', async (path) => {
  const { ana, redeem } = await shop([{ title: 'A free juice' }]);
  await Promise.all([redeem(), redeem(), redeem()]);
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await ana.get(path).query({ limit: 2, cursor }).expect(200);
    paged.push(...body.items);
    cursor = body.next;
  }
  expect(paged).toEqual((await ana.get(path)).body.items);
});
