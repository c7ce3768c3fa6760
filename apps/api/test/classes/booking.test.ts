import { HOUR, MINUTE } from '@spotset/core';
import { bookingSchema, classTopics, sessionDetailSchema } from '@spotset/core/classes';
import { DataSource } from 'typeorm';
import { beforeEach, describe, expect, it } from 'vitest';
import { MemberPlaces } from '../../src/classes/member-places.service.js';
import { openClub } from '../support/club.js';
import { book, fillSession, makeClassType, makeSession, seen, toldOf } from './fixtures.js';

const NOW = '2027-03-10T09:00:00Z';
const club = await openClub({ now: NOW });
const admin = await club.admin();
beforeEach(() => club.clock.set(NOW));

const session = (fields = {}) => makeSession(club, admin, fields);
const ask = (member, { id }, body = {}) => member.post(`/sessions/${id}/bookings`, body);
const refusal = async (call) => {
  const { status, body } = await call;
  return [status, body.code];
};
const bookingsOf = async (member, query = '') => (await member.get(`/bookings?${query}`)).body;

describe('booking', () => {
  it('takes the last place, then refuses or queues', async () => {
    const spin = await session();
    await fillSession(club, spin, 9);
    const [ana, bea] = await club.members(2);

    const { body } = await ask(ana, spin).expect(201);
    expect(body).toEqual({ id: expect.any(String), status: 'booked', position: null });
    expect(sessionDetailSchema.parse(await seen(ana, spin))).toMatchObject({
      bookedCount: 10,
      myBooking: body,
    });
    expect(bookingSchema.array().parse((await bookingsOf(ana)).items)).toMatchObject([
      { ...body, sessionId: spin.id, session: { className: 'Spin' } },
    ]);

    expect(await refusal(ask(bea, spin))).toEqual([409, 'full']);
    expect(await book(bea, spin)).toMatchObject({ status: 'waitlisted', position: 1 });
  });

  it('answers a double tap and a retry with the one booking', async () => {
    const [spin, ana] = await Promise.all([session({ capacity: 1 }), club.member()]);
    const taps = await Promise.all([ask(ana, spin), ask(ana, spin), ask(ana, spin)]);
    const retry = await ask(ana, spin).expect(201);
    expect(taps.map(({ body }) => body)).toEqual([retry.body, retry.body, retry.body]);
    expect((await seen(ana, spin)).bookedCount).toBe(1);
  });

  it('opens exactly 72 hours before the start, and closes at the start', async () => {
    const spin = await session({ inHours: 73 });
    const [ana, bea] = await club.members(2);
    await club.clock.advance(HOUR - 1);
    expect(await refusal(ask(ana, spin))).toEqual([409, 'booking_not_open']);
    await club.clock.advance(1);
    await ask(ana, spin).expect(201);
    await club.clock.set(spin.startAt);
    expect(await refusal(ask(bea, spin))).toEqual([409, 'session_started']);
  });

  it('needs a membership on the day, and a class that takes bookings', async () => {
    const ana = await club.member({ validUntil: '2027-03-11' });
    await ask(ana, await session({ startAt: '2027-03-11T22:00:00+01:00' })).expect(201);
    const afterMidnight = await session({ startAt: '2027-03-12T00:30:00+01:00' });
    expect(await refusal(ask(ana, afterMidnight))).toEqual([403, 'booking_needs_membership']);

    const { id: classTypeId } = await makeClassType(admin, { bookingRequired: false });
    expect(await refusal(ask(ana, await session({ classTypeId })))).toEqual([
      409,
      'booking_not_needed',
    ]);
  });

  it('holds the cap against simultaneous requests', async () => {
    const ana = await club.member();
    const sessions = await Promise.all([10, 20, 30, 40].map((inHours) => session({ inHours })));
    await admin.put('/booking-policy', { maxUpcomingBookings: 2 }).expect(200);
    const answers = await Promise.all(sessions.map((one) => ask(ana, one)));
    await admin.put('/booking-policy', { maxUpcomingBookings: null }).expect(200);
    expect(answers.map(({ body }) => body.code ?? body.status).sort()).toEqual([
      'booked',
      'booked',
      'booking_cap_reached',
      'booking_cap_reached',
    ]);
  });
});

describe('cancelling', () => {
  it('promotes the head of the queue at the deadline, and is refused after it', async () => {
    const spin = await session({ capacity: 2, inHours: 2 });
    const [ana, bea, cleo, dana] = await fillSession(club, spin, 4);

    await ana.delete(`/bookings/${ana.booking.id}`).expect(204);
    await ana.delete(`/bookings/${ana.booking.id}`).expect(204);
    expect((await seen(cleo, spin)).myBooking.status).toBe('booked');
    expect(await toldOf(cleo, spin)).toEqual(['promotion']);
    expect((await seen(dana, spin)).myBooking.position).toBe(1);

    await club.clock.advance(1);
    expect(await refusal(bea.delete(`/bookings/${bea.booking.id}`))).toEqual([
      403,
      'cancel_cutoff',
    ]);
    await dana.delete(`/bookings/${dana.booking.id}`).expect(204);
    expect(await seen(dana, spin)).toMatchObject({
      bookedCount: 2,
      waitlistCount: 0,
      myBooking: null,
    });
  });

  it('is for her alone among members', async () => {
    const [ana, bea] = await fillSession(club, await session(), 2);
    await bea.delete(`/bookings/${ana.booking.id}`).expect(404);
  });

  it('shows live to everyone, and to those whose rank changed', async () => {
    const spin = await session({ capacity: 1 });
    const [ana, , cleo] = await fillSession(club, spin, 3);
    const { events, socket } = await cleo.live();
    await ana.delete(`/bookings/${ana.booking.id}`).expect(204);
    const places = { id: spin.id, capacity: 1, bookedCount: 1, waitlistCount: 1 };
    await expect
      .poll(() => events)
      .toContainEqual({ topic: classTopics.places, data: expect.arrayContaining([places]) });
    await expect.poll(() => events).toContainEqual({ topic: classTopics.bookings });
    socket.close();
  });
});

describe('two classes at once', () => {
  it('offers a switch, which promotes into the place that she leaves', async () => {
    const [spin, yoga] = await Promise.all([session({ capacity: 1 }), session({ inHours: 24.5 })]);
    const [ana, bea] = await fillSession(club, spin, 2);

    const { body } = await ask(ana, yoga).expect(409);
    expect(body).toMatchObject({ code: 'overlap', details: { switchFrom: [ana.booking.id] } });
    await ask(ana, yoga, body.details).expect(201);
    expect((await bookingsOf(ana, 'when=upcoming')).items).toMatchObject([{ sessionId: yoga.id }]);
    expect((await bookingsOf(ana, 'when=past')).items).toMatchObject([{ releaseCause: 'switch' }]);
    expect((await seen(bea, spin)).myBooking.status).toBe('booked');
  });

  it('leaves her the old place when the new class is full, and both after a promotion', async () => {
    const [spin, yoga] = await Promise.all([session(), session({ capacity: 1 })]);
    const [ana] = await fillSession(club, spin, 1);
    const [bea] = await fillSession(club, yoga);

    expect(await refusal(ask(ana, yoga, { switchFrom: [ana.booking.id] }))).toEqual([409, 'full']);
    await book(ana, yoga);
    await bea.delete(`/bookings/${bea.booking.id}`).expect(204);
    expect((await bookingsOf(ana)).items).toMatchObject([
      { status: 'booked' },
      { status: 'booked' },
    ]);
    expect(await toldOf(ana, yoga)).toEqual(['booking', 'promotion']);
  });

  it("never releases someone else's place, or her own after the deadline", async () => {
    const [spin, yoga] = await Promise.all([session({ inHours: 1 }), session({ inHours: 1 })]);
    const [ana] = await fillSession(club, spin, 1);
    const switchFrom = [ana.booking.id];
    await ask(await club.member(), yoga, { switchFrom }).expect(201);
    expect(await refusal(ask(ana, yoga, { switchFrom }))).toEqual([403, 'cancel_cutoff']);
    expect((await seen(ana, spin)).myBooking.status).toBe('booked');
  });
});

it('releases what lies after the end of a membership, and promotes', async () => {
  const sessions = [];
  for (const inHours of [5, 24, 48]) sessions.push(await session({ inHours, capacity: 1 }));
  const [today, tomorrow, later] = sessions;
  const [ana, bea] = await fillSession(club, tomorrow, 2);
  await fillSession(club, later);
  await Promise.all([book(ana, today), book(ana, later)]);

  const places = club.app.get(MemberPlaces);
  const ends = [{ userId: ana.id, validUntil: '2027-03-10' }];
  await club.app.get(DataSource).transaction(async (tx) => {
    const preview = await places.after(tx, ends);
    expect(preview.map(({ status }) => status)).toEqual(['booked', 'waitlisted']);
    expect(await places.today(tx, ana.id)).toMatchObject([{ sessionId: today.id }]);
    expect(await places.release(tx, ends)).toEqual(preview);
  });
  expect((await bookingsOf(ana, 'when=upcoming')).items).toMatchObject([{ sessionId: today.id }]);
  expect(await toldOf(bea, tomorrow)).toEqual(['promotion']);
});

it('pages her bookings, and moves one to the past when its class ends', async () => {
  const ana = await club.member();
  const ids = [];
  for (const inHours of [3, 6, 9]) ids.push((await book(ana, await session({ inHours }))).id);
  const all = async (query: string, cursor = '') => {
    const { items, next } = await bookingsOf(ana, `${query}&limit=1&cursor=${cursor}`);
    return [...items.map(({ id }) => id), ...(next ? await all(query, next) : [])];
  };

  await club.clock.advance(3 * HOUR + 44 * MINUTE);
  expect(await all('when=upcoming')).toEqual(ids);
  await club.clock.advance(MINUTE);
  expect(await all('when=upcoming')).toEqual(ids.slice(1));
  expect(await all('when=past')).toEqual(ids.slice(0, 1));
  expect(await all('')).toEqual(ids.toReversed());
});

it('states the chance of a rank once five weeks have shown it', async () => {
  const { id: classTypeId } = await makeClassType(admin);
  await admin
    .post('/series', { classTypeId, startDate: '2027-03-11', time: '18:30', capacity: 1 })
    .expect(201);
  const { items } = (await admin.get(`/timetable?to=2027-06-01&classTypeId=${classTypeId}`)).body;
  const [ana, bea, cleo] = await club.members(3);

  const chances = [];
  const leavers = [ana, null, bea, ana, ana, null, null];
  for (const [week, leaver] of leavers.entries()) {
    await club.clock.set(Date.parse(items[week].startAt) - 24 * HOUR);
    const held = new Map([
      [ana, await book(ana, items[week])],
      [bea, await book(bea, items[week])],
    ]);
    chances.push((await bookingsOf(bea, 'when=upcoming')).items[0].chance);
    if (leaver) await leaver.delete(`/bookings/${held.get(leaver).id}`).expect(204);
  }
  expect(chances).toEqual([...Array(6).fill(null), { gotIn: 3, times: 5 }]);
  expect((await seen(bea, items[6])).chance).toEqual({ gotIn: 3, times: 5 });
  expect((await seen(cleo, items[6])).chance).toBeNull();
});
