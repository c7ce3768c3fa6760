import { cardLink, cardSchema, cardTopics } from '@spotset/core/card';
import { beforeEach, describe, expect, test } from 'vitest';
import { openClub } from '../support/club.js';
import type { Person } from '../support/people.js';
import { headingOf } from './till-browser.js';

const club = await openClub({ timeZone: 'Pacific/Auckland' });
const admin = await club.admin();

const clubTimeIs = (dayAndTime: string) => club.clock.set(`2027-01-${dayAndTime}+13:00`);
const cardOf = async (member: Person) =>
  cardSchema.parse((await member.get('/card').expect(200)).body);
const verdictOn = async (token: string) => headingOf(await club.anonymous.get(`/c/${token}`));

beforeEach(() => clubTimeIs('11T09:00'));

describe('tokens', () => {
  test('she gets one for today and each of the next seven days, the same on every phone', async () => {
    const ana = await club.member();
    const [card, ...others] = await Promise.all([cardOf(ana), cardOf(ana), cardOf(ana)]);

    expect(card.tokens[0]).toEqual({ date: '2027-01-11', cardToken: card.cardToken });
    expect(card.tokens.at(-1).date).toBe('2027-01-18');
    expect(new Set(card.tokens.map(({ cardToken }) => cardToken)).size).toBe(8);
    expect(others).toEqual([card, card]);

    await clubTimeIs('12T09:00');
    expect((await cardOf(ana)).tokens.slice(0, 7)).toEqual(card.tokens.slice(1));
  });

  test("yesterday's and tomorrow's are not recognised, except minutes from midnight", async () => {
    const ana = await club.member();
    const tokens = (await cardOf(ana)).tokens.slice(0, 3).map(({ cardToken }) => cardToken);
    const verdictsAt = async (dayAndTime: string) => {
      await clubTimeIs(dayAndTime);
      await cardOf(ana);
      return Promise.all(tokens.map(verdictOn));
    };

    expect(await verdictsAt('12T00:03')).toEqual(['Valid', 'Valid', 'Not recognised']);
    expect(await verdictsAt('12T00:06')).toEqual(['Not recognised', 'Valid', 'Not recognised']);
    expect(await verdictsAt('12T23:57')).toEqual(['Not recognised', 'Valid', 'Valid']);
  });

  test.each([
    ['she', (ana: Person) => ana.post('/card/reset').expect(200)],
    ['an admin', (ana: Person) => admin.post(`/card-holders/${ana.id}/reset`).expect(204)],
  ])('when %s resets the card, every token given out is void', async (_, reset) => {
    const [ana, bea] = await club.members(2);
    const [before, beas, live] = await Promise.all([cardOf(ana), cardOf(bea), ana.live()]);
    await reset(ana);

    expect(await verdictOn(before.cardToken)).toBe('Not recognised');
    expect(await verdictOn((await cardOf(ana)).cardToken)).toBe('Valid');
    expect(await verdictOn(beas.cardToken)).toBe('Valid');
    await expect.poll(() => live.events).toContainEqual({ topic: cardTopics.reset });
    await clubTimeIs('14T09:00');
    expect(await verdictOn(before.tokens[3].cardToken)).toBe('Not recognised');
  });
});

describe('validity', () => {
  test('valid until today: Valid at 23:59, Expired at 00:01, and then no token', async () => {
    const ana = await club.member({ validUntil: '2027-01-11' });
    const { cardToken, tokens } = await cardOf(ana);
    expect(tokens).toHaveLength(1);

    await clubTimeIs('11T23:59');
    expect(await verdictOn(cardToken)).toBe('Valid');
    await clubTimeIs('12T00:01');
    expect(await verdictOn(cardToken)).toBe('Expired');
    expect(await cardOf(ana)).toMatchObject({
      cardToken: null,
      tokens: [],
      validUntil: '2027-01-11',
    });
  });

  test('a membership ended after its tokens were fetched is Expired, until it is renewed', async () => {
    const ana = await club.member();
    const { cardToken } = await cardOf(ana);
    const setEnd = (validUntil: string) =>
      admin.patch(`/memberships/${ana.membershipId}`, { validUntil }).expect(200);

    await setEnd('2027-01-10');
    const page = await club.anonymous.get(`/c/${cardToken}`);
    expect(headingOf(page)).toBe('Expired');
    expect(page.text).not.toContain(ana.firstName);
    expect((await cardOf(ana)).tokens).toEqual([]);

    await setEnd('2028-01-10');
    expect(await verdictOn(cardToken)).toBe('Valid');
  });
});

describe('the page that any phone opens', () => {
  test('shows her first name and initial only, and is neither cached nor indexed', async () => {
    const lea = await club.member({ firstName: 'Léa', lastName: 'Martin', memberNo: 'X-7731' });
    const page = await club.anonymous
      .get(`/c/${(await cardOf(lea)).cardToken}`)
      .expect(200)
      .expect('Cache-Control', 'no-store')
      .expect('X-Robots-Tag', /noindex/)
      .expect('Referrer-Policy', 'no-referrer');

    expect(page.text).toContain('Léa M.');
    for (const secret of ['Martin', lea.memberNo, lea.email, lea.id, '2099', '<form']) {
      expect(page.text).not.toContain(secret);
    }
  });

  test.each([
    ['fr-CA,fr;q=0.9', 'Non reconnue'],
    ['ja,de;q=0.8,en;q=0.5', 'Nicht erkannt'],
    ['es-419', 'No reconocida'],
    ['ja', 'Not recognised'],
    ['en_??;q=x', 'Not recognised'],
  ])('speaks the language of a phone set to %s', async (wanted, heading) => {
    const page = await club.anonymous.get('/c/anything').set('Accept-Language', wanted).expect(404);
    expect(headingOf(page)).toBe(heading);
  });

  test('a link that is cut short is a page for a browser, and JSON for the app', async () => {
    const open = (Accept: string) =>
      club.anonymous.get('/c/').set({ Accept, 'Accept-Language': 'de' }).expect(404);
    expect(headingOf(await open('text/html,*/*;q=0.8'))).toBe('Dieser Link funktioniert nicht');
    expect((await open('application/json, text/plain, */*')).body.code).toBe('not_found');
  });
});

describe('the desk', () => {
  test("staff see the member and today's bookings, by scan or by name", async () => {
    const [ana, coach] = await Promise.all([club.member(), club.coach()]);
    const { id: classTypeId } = (await admin.post('/class-types', { name: 'Spin' }).expect(201))
      .body;
    for (const startAt of ['2027-01-11T18:00:00+13:00', '2027-01-12T07:00:00+13:00']) {
      const session = { classTypeId, startAt, room: 'Studio', coachName: 'Sam', capacity: 5 };
      const { id } = (await admin.post('/sessions', session).expect(201)).body;
      await ana.post(`/sessions/${id}/bookings`).expect(201);
    }

    const scanned = cardLink(club.url, (await cardOf(ana)).cardToken).toUpperCase();
    const { body } = await coach.post('/card-holders/scan', { scanned }).expect(200);
    expect(body).toMatchObject({
      userId: ana.id,
      memberNo: ana.memberNo,
      bookings: [{ status: 'booked', session: { startAt: '2027-01-11T05:00:00.000Z' } }],
    });
    await coach.get(`/card-holders/${ana.id}`).expect(200, body);
  });

  test("another code is not recognised, and members can neither scan nor reset another's", async () => {
    const [ana, bea] = await club.members(2);
    const { body } = await admin.post('/card-holders/scan', { scanned: 'a menu' }).expect(404);
    expect(body.code).toBe('card_not_recognised');
    await bea.post('/card-holders/scan', { scanned: (await cardOf(ana)).cardToken }).expect(403);
    await bea.post(`/card-holders/${ana.id}/reset`).expect(403);
  });
});
