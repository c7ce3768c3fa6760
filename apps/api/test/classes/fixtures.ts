/** Builds classes through the API alone, so that suites, journeys and benches can all use it. */
import type { Person } from '../support/people.js';
import type { Premises } from '../support/premises.js';

const HOUR = 3_600_000;

export async function makeClassType(admin: Person, fields = {}) {
  const body = { name: 'Spin', description: 'Ride to the beat.', durationMin: 45, kcal: 450 };
  return (await admin.post('/class-types', { ...body, ...fields }).expect(201)).body;
}

/**
 * A session `inHours` from the club's now, or at `startAt`. Without `classTypeId` it gets a class
 * type of its own, called `name`.
 */
export async function makeSession(
  club: Pick<Premises, 'clock'>,
  admin: Person,
  { inHours = 24, name = 'Spin', ...fields }: Record<string, unknown> = {},
) {
  const body = {
    classTypeId: fields.classTypeId ?? (await makeClassType(admin, { name })).id,
    startAt: new Date(club.clock.now().getTime() + Number(inHours) * HOUR).toISOString(),
    room: 'Studio 1',
    coachName: 'Sam Guest',
    capacity: 10,
    ...fields,
  };
  return (await admin.post('/sessions', body).expect(201)).body;
}

/** Books, or queues when the class is full. Answers `{id, status, position}`. */
export async function book(member: Person, session: { id: string }) {
  return (await member.post(`/sessions/${session.id}/bookings`, { waitlist: true }).expect(201))
    .body;
}

/** New members book one after another, and queue once it is full. Each gets her `booking`. */
export async function fillSession(
  club: Pick<Premises, 'members'>,
  session: { id: string; capacity: number },
  count = session.capacity,
) {
  const members = [];
  for (const member of await club.members(count)) {
    members.push({ ...member, booking: await book(member, session) });
  }
  return members;
}

/** The session as this person sees it now. */
export async function seen(person: Person, session: { id: string }) {
  return (await person.get(`/sessions/${session.id}`).expect(200)).body;
}

/** The kinds of the notices that alerted her about the session. */
export async function toldOf(member: Person, session: { id: string }): Promise<string[]> {
  const { items } = (await member.get('/announcements').expect(200)).body;
  return items
    .filter((item) => item.concernsMe && item.sessionId === session.id)
    .map((item) => item.kind)
    .sort();
}
