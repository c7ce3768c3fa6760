import type { Page } from '@playwright/test';
import type { Club } from '../support/club.js';

/** Monday 22 March 2027, 09:00 in Paris. Summer time starts there on the Sunday. */
export const MONDAY_MORNING = '2027-03-22T08:00:00Z';

/** Puts a session of a new class type on the timetable. `at` is on the club's winter clock. */
export async function schedule(club: Club, name: string, at: string, wishes = {}) {
  const { booked = 0, queued = 0, type = {}, ...setup } = { ...wishes };
  const admin = await club.admin();
  const description = `${name} for every level. Bring water and a towel.`;
  const classType = await admin
    .post('/class-types', { name, description, durationMin: 45, kcal: 420, ...type })
    .expect(201);
  const { body: session } = await admin
    .post('/sessions', {
      classTypeId: classType.body.id,
      startAt: `${at}:00+01:00`,
      room: 'Studio 1',
      coachName: 'Marta Ruiz',
      capacity: 10,
      ...setup,
    })
    .expect(201);
  for (const member of await club.members(booked + queued)) await book(member, session);
  return session;
}

export const book = (member, session) =>
  member.post(`/sessions/${session.id}/bookings`, { waitlist: true }).expect(201);

/** A session's card in any list. */
export const card = (page: Page, className: string) =>
  page.getByRole('button', { name: new RegExp(`\\d:\\d\\d.* ${className} .*45 [Mm]in`) });
