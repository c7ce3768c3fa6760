import { HOUR } from '@spotset/core';
import { cardSchema } from '@spotset/core/card';
import { bookingStateSchema, type TimetableSession } from '@spotset/core/classes';
import { expect, it } from 'vitest';
import { createStandIn } from '../support/stand-in';

it("answers the app's client with the server's shapes and refusals", async () => {
  const { api, sessions } = createStandIn();
  const [id, startAt] = [crypto.randomUUID(), new Date(Date.now() + HOUR).toISOString()];
  const session = { id, startAt, capacity: 1, bookedCount: 1, waitlistCount: 0, myBooking: null };
  sessions.push(session as TimetableSession);
  const book = (body = {}) =>
    api.post(`/sessions/${id}/bookings`, body).then(bookingStateSchema.parse);

  await expect(book()).rejects.toMatchObject({ status: 409, code: 'full' });
  const queued = await book({ waitlist: true });
  expect(queued).toMatchObject({ status: 'waitlisted', position: 1 });
  await api.delete(`/bookings/${queued.id}`);
  session.capacity = 2;
  await expect(api.delete(`/bookings/${(await book()).id}`)).rejects.toMatchObject({ status: 403 });

  expect(cardSchema.safeParse(await api.get('/card')).success).toBe(true);
  await api.post('/metrics', { weightKg: 80 });
  expect(await api.get('/metrics')).toMatchObject({ items: [{ weightKg: 80 }], next: null });
  await api.post('/threads', { id, subject: 'Towels', body: 'Do you lend them?' });
  expect(await api.get('/threads')).toMatchObject({ items: [{ id, status: 'open' }] });
});
