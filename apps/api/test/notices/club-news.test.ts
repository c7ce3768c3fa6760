import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE } from '@spotset/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { BookingOpenings } from '../../src/follows/booking-openings.service.js';
import { MembershipEnding } from '../../src/notices/membership-ending.service.js';
import {
  book,
  fillSession,
  makeClassType,
  makeSession,
  seen,
  toldOf,
} from '../classes/fixtures.js';
import { openClub } from '../support/club.js';
import { inboxOf, noticeTools, NOW } from './support.js';

const club = await openClub({ now: NOW });
const { runJobs } = noticeTools(club);
const ada = await club.admin();

const told = async (person) => (await inboxOf(person)).items.filter((item) => item.concernsMe);
const titles = async (person) => (await inboxOf(person)).items.map(({ title }) => title);

async function weekly(startDate, fields = {}) {
  const classTypeId = fields.classTypeId ?? (await makeClassType(ada)).id;
  const series = (await ada.post('/series', { classTypeId, startDate, time: '18:30' }).expect(201))
    .body;
  const sessions = async () => {
    const { body } = await ada
      .get('/timetable')
      .query({ classTypeId, from: startDate, to: '2031-04-30' })
      .expect(200);
    return body.items.filter(({ seriesId }) => seriesId === series.id);
  };
  return { ...series, sessions };
}

beforeEach(() => club.clock.set(NOW));

describe('broadcasts', () => {
  const draft = (fields = {}) => ({
    id: randomUUID(),
    title: randomUUID(),
    body: 'Text',
    ...fields,
  });
  const send = async (broadcast) => (await ada.post('/broadcasts', broadcast).expect(201)).body;
  const sizeOf = async (query) =>
    (await ada.get('/broadcasts/audience').query(query).expect(200)).body.size;

  test('"Send" tapped twice makes one broadcast, for every valid member', async () => {
    const [ana, expired] = [await club.member(), await club.member({ validUntil: '2031-03-02' })];
    const broadcast = draft();
    const answers = [
      ...(await Promise.all([send(broadcast), send(broadcast)])),
      await send(broadcast),
    ];

    const once = { id: broadcast.id, status: 'sent', recipients: await sizeOf({}) };
    expect(answers).toMatchObject([once, once, once]);
    expect(await told(ana)).toMatchObject([{ title: broadcast.title }]);
    expect(await told(expired)).toEqual([]);
  });

  test('one that was changed after a lost answer is refused, not taken for sent', async () => {
    const broadcast = draft({ sendAt: '2032-01-01T10:00:00+01:00' });
    await send(broadcast);
    for (const change of [{ body: 'Corrected' }, { sendAt: null }]) {
      const { body } = await ada.post('/broadcasts', { ...broadcast, ...change }).expect(409);
      expect(body.code).toBe('broadcast_differs');
    }
    expect(await send(broadcast)).toMatchObject({ body: 'Text', status: 'scheduled' });
  });

  test("one to a session is its members' alone, and counts who got and read it", async () => {
    const session = await makeSession(club, ada, { capacity: 2 });
    const [reader, fetcher, queued] = await fillSession(club, session, 3);
    const audience = { audience: 'session', sessionId: session.id };
    expect(await sizeOf(audience)).toBe(3);
    const { id, title } = await send(draft(audience));

    const [entry] = await told(queued);
    expect(entry).toMatchObject({ title, sessionId: session.id });
    expect(await titles(await club.member())).not.toContain(title);
    await reader.post('/announcements/receipts', { stage: 'read', ids: [entry.id] });
    await fetcher.post('/announcements/receipts', { stage: 'received', ids: [entry.id] });
    expect((await ada.get(`/broadcasts/${id}`)).body).toMatchObject({
      className: 'Spin',
      recipients: 3,
      received: 2,
      read: 1,
    });
  });

  test("one to a class type's regulars leaves out who came once", async () => {
    const { id: classTypeId } = await makeClassType(ada);
    const [regular, visitor] = await fillSession(
      club,
      await makeSession(club, ada, { classTypeId }),
      2,
    );
    await book(regular, await makeSession(club, ada, { classTypeId, inHours: 48 }));
    const { title } = await send(draft({ audience: 'regulars', classTypeId }));

    expect([await told(regular), await told(visitor)]).toMatchObject([[{ title }], []]);
  });

  test('a scheduled one goes out at its time, unless it is withdrawn', async () => {
    const sendAt = new Date(Date.parse(NOW) + HOUR).toISOString();
    const [kept, withdrawn] = [await send(draft({ sendAt })), await send(draft({ sendAt }))];
    await ada.delete(`/broadcasts/${withdrawn.id}`).expect(204);
    const joinedSince = await club.member();
    await runJobs();
    expect(await told(joinedSince)).toEqual([]);

    await club.clock.set(sendAt);
    await runJobs();
    expect(await told(joinedSince)).toMatchObject([{ title: kept.title }]);
    expect((await ada.delete(`/broadcasts/${kept.id}`).expect(409)).body.code).toBe(
      'broadcast_already_sent',
    );
  });

  test('the list pages without a gap', async () => {
    const list = async (query) => (await ada.get('/broadcasts').query(query).expect(200)).body;
    for (const broadcast of [draft(), draft(), draft()]) await send(broadcast);
    const first = await list({ limit: 2 });
    expect([...first.items, ...(await list({ cursor: first.next })).items]).toEqual(
      (await list({})).items,
    );
  });

  test('an audience must name its class', async () => {
    const { body } = await ada.post('/broadcasts', draft({ audience: 'session' })).expect(422);
    expect(body.fields.sessionId.code).toBe('required');
    await ada
      .post('/broadcasts', draft({ audience: 'session', sessionId: randomUUID() }))
      .expect(404);
  });
});

describe('closures', () => {
  const close = (date, lastDate = date) =>
    ada.post('/closures', { date, lastDate, reason: 'Flood' });
  const at = (startAt, fields = {}) =>
    makeSession(club, ada, { startAt, bookingOpensHours: 8760, ...fields });

  test('one cancels the classes of its club days, and tells each member once', async () => {
    const coach = await club.coach();
    const before = await at('2031-03-19T23:00:00+01:00');
    const first = await at('2031-03-20T00:30:00+01:00', { name: 'Yoga', coachId: coach.id });
    const last = await at('2031-03-21T23:30:00+01:00', { name: 'Boxing', capacity: 1 });
    const [ana, queued, bystander] = await club.members(3);
    for (const session of [before, first, last]) await book(ana, session);
    await book(queued, last);

    const impact = (
      await ada.get('/closures/impact?date=2031-03-20&lastDate=2031-03-21').expect(200)
    ).body;
    expect(impact).toMatchObject({ sessions: [{ id: first.id }, { id: last.id }], members: 2 });
    expect(impact.told).toBe((await ada.get('/broadcasts/audience')).body.size + 1);
    expect((await seen(ana, first)).status).toBe('scheduled');

    await Promise.all([1, 2].map(() => close('2031-03-20', '2031-03-21').expect(201)));
    expect(await seen(ana, first)).toMatchObject({ status: 'cancelled', myBooking: null });
    expect((await seen(ana, before)).myBooking.status).toBe('booked');
    const closure = (body) => [{ kind: 'closure', body: expect.stringMatching(body) }];
    expect(await told(ana)).toMatchObject(closure(/booking for Yoga .* and Boxing .*Flood/));
    expect(await told(queued)).toMatchObject(closure(/booking for Boxing/));
    expect(await told(bystander)).toMatchObject(closure(/^No classes/));
    expect(await told(coach)).toMatchObject(closure(/^No classes/));
  });

  test('weekly series skip it, and come back if it is called off', async () => {
    const earlier = await weekly('2031-04-01');
    const closure = (await close('2031-04-08').expect(201)).body;
    const later = await weekly('2031-04-01');
    const onThatDay = async (series) =>
      (await series.sessions())
        .filter(({ startAt }) => startAt.startsWith('2031-04-08'))
        .map(({ status }) => status);
    expect([await onThatDay(earlier), await onThatDay(later)]).toEqual([['cancelled'], []]);

    const ana = await club.member();
    await ada.delete(`/closures/${closure.id}`).expect(204);
    expect([await onThatDay(earlier), await onThatDay(later)]).toEqual([
      ['scheduled'],
      ['scheduled'],
    ]);
    expect(await told(ana)).toMatchObject([{ title: 'The club is open after all' }]);
  });

  test('days that have passed or are closed already are refused', async () => {
    await close('2031-08-01', '2031-08-05').expect(201);
    expect((await close('2031-08-05', '2031-08-06').expect(422)).body.fields.date.code).toBe(
      'already_closed',
    );
    expect((await close('2031-03-02').expect(422)).body.fields.date.code).toBe(
      'closure_in_the_past',
    );
  });
});

test('followers hear once that booking is open, at the moment it opens', async () => {
  const fridays = await weekly('2031-03-07');
  const { classTypeId } = fridays;
  const saturdays = await weekly('2031-03-08', { classTypeId });
  const [[friday], [saturday]] = [await fridays.sessions(), await saturdays.sessions()];
  const [ofSeries, ofBoth, stopped] = await club.members(3);
  const leaving = await club.member({ validUntil: '2031-03-06' });
  for (const member of [ofSeries, ofSeries, ofBoth])
    await member.put(`/series/${fridays.id}/follow`).expect(204);
  for (const member of [ofBoth, stopped, leaving])
    await member.put(`/class-types/${classTypeId}/follow`).expect(204);
  await stopped.delete(`/class-types/${classTypeId}/follow`).expect(204);
  await stopped.put(`/series/${randomUUID()}/follow`).expect(404);
  expect((await ofSeries.get('/follows')).body.items).toEqual([
    { id: fridays.id, className: 'Spin', weekly: { weekday: 5, time: '18:30' } },
  ]);

  const heardAfter = async (ms, session) => {
    await club.clock.advance(ms);
    await Promise.all([1, 2].map(() => club.app.get(BookingOpenings).tellFollowers()));
    const followers = [ofSeries, ofBoth, stopped, leaving];
    return Promise.all(followers.map(async (member) => (await toldOf(member, session)).length));
  };
  await club.clock.set('2031-03-04T18:29+01:00');
  expect(await heardAfter(0, friday)).toEqual([0, 0, 0, 0]);
  expect(await heardAfter(MINUTE, friday)).toEqual([1, 1, 0, 0]);
  expect(await heardAfter(DAY, saturday)).toEqual([0, 1, 0, 0]);
  expect(await toldOf(ofBoth, friday)).toEqual(['booking_open']);
});

test('a membership about to end is told once for each last day, and not at night', async () => {
  const ana = await club.member({ validUntil: '2031-06-15' });
  const toldAt = async (time) => {
    await club.clock.set(time);
    await Promise.all([1, 2].map(() => club.app.get(MembershipEnding).tellThoseDue()));
    return (await told(ana)).map(({ body }) => /\d+ June/.exec(body)[0]);
  };
  expect(await toldAt('2031-05-31T12:00+02:00')).toEqual([]);
  expect(await toldAt('2031-06-01T03:00+02:00')).toEqual([]);
  expect(await toldAt('2031-06-01T09:00+02:00')).toEqual(['15 June']);
  expect(await toldAt('2031-06-02T09:00+02:00')).toEqual(['15 June']);

  await club.sql(
    `UPDATE memberships SET "validUntil" = '2031-06-30' WHERE id = $1`,
    ana.membershipId,
  );
  expect(await toldAt('2031-06-20T09:00+02:00')).toEqual(['30 June', '15 June']);
});
