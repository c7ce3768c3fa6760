import { randomUUID } from 'node:crypto';
import { HOUR } from '@spotset/core';
import { rosterSchema } from '@spotset/core/classes';
import { DataSource } from 'typeorm';
import { beforeEach, describe, expect, it } from 'vitest';
import { AttendanceHooks } from '../../src/classes/attendance-hooks.service.js';
import { SeriesService } from '../../src/classes/series.service.js';
import { openClub } from '../support/club.js';
import { book, fillSession, makeClassType, makeSession, seen, toldOf } from './fixtures.js';

const NOW = '2027-03-22T09:00:00Z';
const club = await openClub({ now: NOW });
const admin = await club.admin();
const coach = await club.coach({ firstName: 'Cleo', lastName: 'Roux' });
beforeEach(() => club.clock.set(NOW));

const session = (fields = {}) => makeSession(club, admin, fields);
const change = ({ id }, body) => admin.patch(`/sessions/${id}`, body);
const later = (instant, hours) => new Date(Date.parse(instant) + hours * HOUR).toISOString();

describe('class types', () => {
  it('need only a name, keep what an edit leaves out, and go once off the timetable', async () => {
    const { body: type } = await admin.post('/class-types', { name: ' Barre ' }).expect(201);
    const path = `/class-types/${type.id}`;
    expect(type).toMatchObject({ name: 'Barre', durationMin: 60, bookingRequired: true });
    await admin.patch(path, { kcal: 300 }).expect(200);
    await admin.patch(path, {}).expect(200, { ...type, kcal: 300 });

    const { body } = await admin
      .post('/sessions', { classTypeId: type.id, startAt: later(NOW, 5) })
      .expect(201);
    expect(body).toMatchObject({ status: 'scheduled', bookedCount: 0, bookingOpensHours: 72 });
    await admin.delete(path).expect(409);
    await change(body, { status: 'cancelled' }).expect(200);
    await admin.delete(path).expect(204);
    expect((await coach.get('/class-types')).body.items.map(({ id }) => id)).not.toContain(type.id);
    await admin.post('/sessions', { classTypeId: type.id, startAt: body.startAt }).expect(422);
  });
});

it.each([
  ['/sessions', { startAt: '2027-03-25T17:30:00Z' }],
  ['/series', { startDate: '2027-03-25', time: '18:30' }],
])('adds nothing when POST %s is repeated with its id', async (path, when) => {
  const { id: classTypeId } = await makeClassType(admin);
  const body = { id: randomUUID(), classTypeId, ...when };
  const [one, other] = await Promise.all([1, 2].map(() => admin.post(path, body).expect(201)));
  expect(one.body.id).toBe(body.id);
  expect(other.body).toEqual(one.body);
  expect((await admin.get(`/timetable?classTypeId=${classTypeId}`)).body.items).toHaveLength(1);
});

describe('a session', () => {
  it('promotes two of three when its capacity goes from 10 to 12, and cannot shrink below them', async () => {
    const spin = await session({ capacity: 10 });
    const queued = (await fillSession(club, spin, 13)).slice(10);
    expect((await change(spin, { capacity: 12 })).body).toMatchObject({
      bookedCount: 12,
      waitlistCount: 1,
    });
    expect(await Promise.all(queued.map((member) => toldOf(member, spin)))).toEqual([
      ['promotion'],
      ['promotion'],
      [],
    ]);
    expect((await seen(queued[2], spin)).myBooking.position).toBe(1);

    const { body } = await change(spin, { capacity: 11 }).expect(422);
    expect(body.fields.capacity).toMatchObject({ code: 'below_booked', params: { min: 12 } });
  });

  it('tells those booked and queued of a move, and stays bookable', async () => {
    const spin = await session({ capacity: 1 });
    const [ana, bea] = await fillSession(club, spin, 2);
    await book(ana, await session({ inHours: 26 }));
    await admin
      .get(`/sessions/${spin.id}/impact`)
      .expect(200, { sessions: 1, booked: 1, waitlisted: 1, members: 2 });

    const { body } = await change(spin, { startAt: later(spin.startAt, 2) }).expect(200);
    expect(body).toMatchObject({ status: 'moved', movedFrom: spin.startAt, bookedCount: 1 });
    expect(await toldOf(ana, spin)).toEqual(['booking', 'moved']);
    expect(await toldOf(bea, spin)).toEqual(['moved']);
    expect(await book(await club.member(), spin)).toMatchObject({ position: 2 });

    await change(spin, { startAt: later(NOW, -1) }).expect(422);
    expect((await change(spin, { startAt: spin.startAt })).body).toMatchObject({
      status: 'scheduled',
      movedFrom: null,
    });
  });

  it('tells of a new room or coach, and of nothing that stayed the same', async () => {
    const spin = await session();
    const [ana] = await fillSession(club, spin, 1);
    const { startAt, room, coachName } = spin;
    await change(spin, { startAt, room, coachName, capacity: 30 }).expect(200);
    await change(spin, {}).expect(200);
    expect(await toldOf(ana, spin)).toEqual([]);

    await change(spin, { room: 'Pool' }).expect(200);
    await change(spin, { coachId: ana.id }).expect(422);
    expect((await change(spin, { coachId: coach.id })).body).toMatchObject({
      status: 'scheduled',
      room: 'Pool',
      coachName: 'Cleo Roux',
    });
    expect(await toldOf(ana, spin)).toEqual(['moved', 'moved']);

    await change(spin, { startAt: later(startAt, 1), room: 'Roof' }).expect(200);
    const { items } = (await ana.get('/announcements')).body;
    expect(items.map(({ body }) => body)).toContainEqual(
      expect.stringMatching(/^It starts on .*\. New room: Roof\.$/),
    );
  });

  it('releases and tells everyone, once, when it is cancelled', async () => {
    const spin = await session({ capacity: 1 });
    const members = await fillSession(club, spin, 2);
    expect((await change(spin, { status: 'cancelled' })).body).toMatchObject({
      status: 'cancelled',
      bookedCount: 0,
      waitlistCount: 0,
    });
    await change(spin, { status: 'cancelled' }).expect(409);
    for (const member of members) {
      expect(await toldOf(member, spin)).toEqual(['closure']);
      await member.post(`/sessions/${spin.id}/bookings`).expect(409);
    }
  });
});

describe('a weekly series', () => {
  async function tuesdays(fields = {}) {
    const { id: classTypeId } = await makeClassType(admin);
    const weekly = { classTypeId, startDate: '2027-03-23', time: '18:30', bookingOpensHours: 999 };
    await admin.post('/series', { ...weekly, room: 'Studio 1', ...fields }).expect(201);
    const list = async (cursor = '') => {
      const query = `from=2027-03-01&to=2027-12-31&limit=5&classTypeId=${classTypeId}`;
      const { items, next } = (await admin.get(`/timetable?${query}&cursor=${cursor}`)).body;
      return [...items, ...(next ? await list(next) : [])];
    };
    return list;
  }
  async function weeksPass(weeks: number) {
    await club.clock.advance(weeks * 168 * HOUR);
    await club.app.get(DataSource).transaction((tx) => club.app.get(SeriesService).extendAll(tx));
  }

  it('holds 18:30 in Paris through the change of clocks, twelve rolling weeks ahead', async () => {
    const list = await tuesdays();
    const weeks = await list();
    expect(weeks.slice(0, 2).map(({ startAt }) => startAt)).toEqual([
      '2027-03-23T17:30:00.000Z',
      '2027-03-30T16:30:00.000Z',
    ]);
    expect(weeks).toHaveLength(12);

    await change(weeks[3], { status: 'cancelled' }).expect(200);
    await change(weeks[4], { startAt: later(weeks[4].startAt, 24) }).expect(200);
    await weeksPass(2);
    expect(await list()).toHaveLength(14);
  });

  it('changes "this and the following", also in weeks still to be made', async () => {
    const list = await tuesdays();
    const weeks = await list();
    const ana = await club.member();
    for (const week of weeks.slice(1, 3)) await book(ana, week);
    await admin
      .get(`/sessions/${weeks[1].id}/impact?scope=following`)
      .expect(200, { sessions: 11, booked: 2, waitlisted: 0, members: 1 });

    const scope = 'following';
    await change(weeks[1], { scope, startAt: '2027-03-31T19:00:00+02:00', capacity: 5 }).expect(
      200,
    );
    expect(await toldOf(ana, weeks[1])).toEqual(['moved']);
    await weeksPass(1);
    const after = await list();
    expect(after[0]).toEqual(weeks[0]);
    expect(after[2]).toMatchObject({
      startAt: '2027-04-07T17:00:00.000Z',
      status: 'moved',
      bookedCount: 1,
    });
    expect(after.slice(12)).toMatchObject([
      { startAt: '2027-06-16T17:00:00.000Z', status: 'scheduled', capacity: 5 },
    ]);
  });

  it('ends when "the following" are cancelled', async () => {
    const list = await tuesdays();
    const weeks = await list();
    await fillSession(club, weeks[3], 1);
    await change(weeks[1], { scope: 'following', status: 'cancelled' }).expect(200);
    await weeksPass(1);
    expect((await list()).map(({ id, status }) => [id, status])).toEqual([
      [weeks[0].id, 'scheduled'],
      [weeks[1].id, 'cancelled'],
      [weeks[3].id, 'cancelled'],
    ]);
  });

  it('never runs on a day when the club is closed', async () => {
    await club.insert('closures', [
      { date: '2027-10-05', lastDate: '2027-10-05', reason: 'Works' },
    ]);
    const skipping = await tuesdays({ startDate: '2027-09-28', endDate: '2027-10-12' });
    expect((await skipping()).map(({ startAt }) => startAt.slice(0, 10))).toEqual([
      '2027-09-28',
      '2027-10-12',
    ]);

    const mondays = await tuesdays({ startDate: '2027-09-27', endDate: '2027-10-11' });
    await change((await mondays())[0], {
      scope: 'following',
      startAt: '2027-09-28T10:00:00Z',
    }).expect(200);
    expect((await mondays()).map(({ status }) => status)).toEqual(['moved', 'cancelled', 'moved']);
  });
});

it("lists the timetable by the club's days, both ends included", async () => {
  const times = ['01T23:59', '02T00:00', '03T23:59', '04T00:00'];
  const made = await Promise.all(
    times.map((time) => session({ startAt: `2028-02-${time}:00+01:00` })),
  );
  const { body } = await coach.get('/timetable?from=2028-02-02&to=2028-02-03').expect(200);
  expect(body.items.map(({ id }) => id)).toEqual([made[1].id, made[2].id]);
  await coach.get('/timetable?from=2028-02-03&to=2028-02-02').expect(422);
});

describe('the roster', () => {
  const rosterOf = async ({ id }) =>
    rosterSchema.parse((await coach.get(`/sessions/${id}/roster`)).body);

  it('is closed to a coach who does not lead the session', async () => {
    const spin = await session();
    const [ana] = await fillSession(club, spin, 1);
    await coach.get(`/sessions/${spin.id}/roster`).expect(403);
    await coach.post(`/sessions/${spin.id}/roster`, { userId: ana.id }).expect(403);
    await coach.patch(`/bookings/${ana.booking.id}`, { status: 'attended' }).expect(403);
    await coach.delete(`/bookings/${ana.booking.id}`).expect(404);
  });

  it('removes someone after the deadline, and promotes', async () => {
    const spin = await session({ coachId: coach.id, capacity: 1, inHours: 1 });
    const [ana, bea] = await fillSession(club, spin, 2);
    await coach.delete(`/bookings/${ana.booking.id}`).expect(204);
    expect(await rosterOf(spin)).toMatchObject({ booked: [{ userId: bea.id }], waitlist: [] });
    expect([await toldOf(ana, spin), await toldOf(bea, spin)]).toEqual([
      ['booking'],
      ['promotion'],
    ]);
  });

  it("marks attendance, and gives a no-show's place to a walk-in", async () => {
    const attendance = [];
    club.app
      .get(AttendanceHooks)
      .register(async (_, { userId, attended }) => void attendance.push([userId, attended]));
    const spin = await session({ coachId: coach.id, capacity: 1, inHours: 1 });
    const [ana, bea, cleo] = await fillSession(club, spin, 3);
    const mark = (status) => coach.patch(`/bookings/${ana.booking.id}`, { status });
    const walkIn = (to, { id }) => coach.post(`/sessions/${to.id}/roster`, { userId: id });

    await mark('no_show').expect(409);
    await mark('attended').expect(200);
    await mark('attended').expect(200);
    await walkIn(spin, bea).expect(409);
    await club.clock.set(spin.startAt);
    await mark('no_show').expect(200);
    await walkIn(spin, bea).expect(201);
    await mark('attended').expect(409);

    expect(attendance).toEqual([
      [ana.id, true],
      [ana.id, false],
      [bea.id, true],
    ]);
    expect((await rosterOf(spin)).waitlist).toMatchObject([{ userId: cleo.id, position: 1 }]);

    const nextWeek = await session({ coachId: coach.id, inHours: 168 });
    await walkIn(nextWeek, ana).expect(201);
    await walkIn(nextWeek, await club.member({ validUntil: '2027-03-01' })).expect(403);
    expect((await rosterOf(nextWeek)).booked).toMatchObject([
      { memberNo: ana.memberNo, status: 'booked', recentNoShows: 1 },
    ]);
  });
});
