import { HOUR, pageSchema } from '@spotset/core';
import { metricEntrySchema } from '@spotset/core/assessment';
import { cardSchema } from '@spotset/core/card';
import { bookingStateSchema, classIconSchema, timetableSessionSchema } from '@spotset/core/classes';
import { threadSchema, threadSummarySchema } from '@spotset/core/contact';
import { referralPageSchema } from '@spotset/core/referrals';
import { syncAnswerSchema } from '@spotset/core/sync';
import { historyEntrySchema } from '@spotset/core/training';
import { expect, it } from 'vitest';
import type { z } from 'zod';
import { createStandIn } from '../support/stand-in';
import { openPhone } from './phone';

/** The schema must take the answer whole: it may neither add a default nor drop a field. */
async function fitting<Value>(schema: z.ZodType<Value>, call: Promise<unknown>) {
  const answer = await call;
  const parsed = schema.parse(answer);
  expect(answer).toEqual(parsed);
  return parsed;
}

it("books, queues and cancels with the server's shapes and refusals", async () => {
  const { api, sessions } = createStandIn();
  const session = timetableSessionSchema.parse({
    id: crypto.randomUUID(),
    classTypeId: crypto.randomUUID(),
    seriesId: null,
    className: 'Yoga',
    icon: classIconSchema.options[0],
    durationMin: 45,
    bookingRequired: true,
    startAt: new Date(Date.now() + HOUR).toISOString(),
    movedFrom: null,
    room: 'Studio',
    coachId: null,
    coachName: 'Mia',
    capacity: 1,
    bookedCount: 1,
    waitlistCount: 0,
    status: 'scheduled',
    bookingOpensHours: 72,
    myBooking: null,
  });
  sessions.push(session);
  const book = (body = {}) =>
    fitting(bookingStateSchema, api.post(`/sessions/${session.id}/bookings`, body));

  await expect(book()).rejects.toMatchObject({ status: 409, code: 'full' });
  const queued = await book({ waitlist: true });
  expect(queued).toMatchObject({ status: 'waitlisted', position: 1 });
  await api.delete(`/bookings/${queued.id}`);

  session.capacity = 2;
  session.status = 'cancelled';
  await expect(book()).rejects.toMatchObject({ code: 'session_cancelled' });
  session.status = 'scheduled';
  const myBooking = await book();
  await expect(api.delete(`/bookings/${myBooking.id}`)).rejects.toMatchObject({ status: 403 });
  const { items } = await fitting(pageSchema(timetableSessionSchema), api.get('/timetable'));
  expect(items).toMatchObject([{ bookedCount: 2, waitlistCount: 0, myBooking }]);
});

it('answers history and metrics as the server does, however they were written', async () => {
  const { api, member } = createStandIn();
  const phone = await openPhone(api);
  await phone.save(crypto.randomUUID(), 'Push');
  await phone.sync();
  const history = await fitting(pageSchema(historyEntrySchema), api.get('/history'));
  expect(history.items).toMatchObject([{ title: 'Push', userId: member.id }]);

  const date = '2027-01-04';
  await fitting(metricEntrySchema, api.post('/metrics', { date, weightKg: 80 }));
  const change = { type: 'metric', id: crypto.randomUUID(), updatedAt: new Date().toISOString() };
  const changes = [{ ...change, record: { date, waistCm: 70 } }];
  await fitting(syncAnswerSchema, api.post('/sync', { changes }));
  await expect(api.post('/metrics', { date, weightKg: 400 })).rejects.toMatchObject({
    status: 422,
    fields: { weightKg: {} },
  });
  const metrics = await fitting(pageSchema(metricEntrySchema), api.get('/metrics'));
  expect(metrics.items).toMatchObject([{ weightKg: 80 }, { waistCm: 70, authorId: member.id }]);
});

it('answers the card, referrals and threads as the server does', async () => {
  const { api, member } = createStandIn();
  expect((await fitting(cardSchema, api.get('/card'))).cardToken).not.toBeNull();
  member.validUntil = '2020-01-01';
  expect(await fitting(cardSchema, api.get('/card'))).toMatchObject({
    cardToken: null,
    tokens: [],
  });

  const { link } = await fitting(referralPageSchema, api.get('/referrals'));
  expect(link).toContain(member.referralCode);

  const sent = { id: crypto.randomUUID(), subject: 'Towels', body: 'Do you lend them?' };
  const thread = await fitting(threadSchema, api.post('/threads', sent));
  expect(await api.post('/threads', sent)).toEqual(thread);
  const threads = await fitting(pageSchema(threadSummarySchema), api.get('/threads'));
  expect(threads.items).toMatchObject([{ id: sent.id, status: 'open' }]);
});
