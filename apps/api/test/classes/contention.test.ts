import { HOUR } from '@spotset/core';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { freePort, openPremises } from '../support/premises.js';
import { startServerProcess } from '../support/server-process.js';
import { fillSession, makeClassType, makeSession, seen, toldOf } from './fixtures.js';

const club = await openPremises({ now: '2027-03-10T09:00:00Z' });
const servers = await Promise.all([
  startServerProcess(club),
  startServerProcess(club, { port: await freePort() }),
]);
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await club.close();
});

const admin = await club.admin();
const { id: classTypeId } = await makeClassType(admin);
const session = (fields = {}) => makeSession(club, admin, { classTypeId, ...fields });
const viaEither = (person, index: number) => person.at(servers[index % 2].url);
const ranksTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

it('gives 20 places to 500 members who rush two servers, and ranks the others 1 to 480', async () => {
  const spin = await session({ capacity: 20 });
  const answers = await Promise.all(
    (await club.members(500)).map((member, index) =>
      viaEither(member, index).post(`/sessions/${spin.id}/bookings`, { waitlist: true }),
    ),
  );
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([201]));
  expect(answers.filter(({ body }) => body.status === 'booked')).toHaveLength(20);
  expect(answers.flatMap(({ body }) => body.position ?? []).sort((a, b) => a - b)).toEqual(
    ranksTo(480),
  );
  expect(await seen(admin, spin)).toMatchObject({ bookedCount: 20, waitlistCount: 480 });
});

it('promotes ranks 1 to 20, each told once, when 20 members cancel at once', async () => {
  const spin = await session({ capacity: 20 });
  const members = await fillSession(club, spin, 70);
  const queued = members.slice(20);
  await Promise.all(
    members
      .slice(0, 20)
      .map((member, index) =>
        viaEither(member, index).delete(`/bookings/${member.booking.id}`).expect(204),
      ),
  );
  const outcomes = await Promise.all(
    queued.map(async (member) => {
      const { status, position } = (await seen(member, spin)).myBooking;
      return [status, position, await toldOf(member, spin)];
    }),
  );
  expect(outcomes).toEqual([
    ...ranksTo(20).map(() => ['booked', null, ['promotion']]),
    ...ranksTo(30).map((rank) => ['waitlisted', rank, []]),
  ]);
});

it.each([
  [2, 201],
  [1, 409],
])(
  "leaves one place each to two who switch into each other's classes of %i",
  async (capacity, status) => {
    await Promise.all(
      ranksTo(10).map(async () => {
        const pair = [await session({ capacity }), await session({ capacity })];
        const members = (await Promise.all(pair.map((one) => fillSession(club, one, 1)))).flat();
        await Promise.all(
          members.map((member, index) =>
            viaEither(member, index)
              .post(`/sessions/${pair[1 - index].id}/bookings`, { switchFrom: [member.booking.id] })
              .expect(status),
          ),
        );
        for (const [index, member] of members.entries()) {
          const sessionId = pair[status === 201 ? 1 - index : index].id;
          const { body } = await member.get('/bookings?when=upcoming');
          expect(body.items).toMatchObject([{ sessionId, status: 'booked' }]);
        }
      }),
    );
  },
);

it('lets no code overbook a class or book a member twice', async () => {
  const spin = await session({ capacity: 1 });
  const [ana, bea] = await fillSession(club, spin, 2);
  await expect(
    club.sql(
      `UPDATE bookings SET status = 'booked', position = NULL WHERE id = $1`,
      bea.booking.id,
    ),
  ).rejects.toMatchObject({ constraint: 'class_sessions_not_overbooked' });
  await expect(
    club.sql(`UPDATE bookings SET "userId" = $2 WHERE id = $1`, bea.booking.id, ana.id),
  ).rejects.toMatchObject({ constraint: 'bookings_one_a_member' });
});

it('keeps counts, capacity and queues right through random changes, three at a time', async () => {
  const step = fc.record({
    verb: fc.constantFrom(
      'book',
      'queue',
      'queue',
      'queue',
      'cancel',
      'cancel',
      'switch',
      'move',
      'resize',
    ),
    who: fc.nat(5),
    where: fc.nat(2),
    amount: fc.integer({ min: 1, max: 3 }),
  });
  const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
    minLength: 20,
    maxLength: 25,
  });

  const property = fc.asyncProperty(rounds, async (sequence) => {
    const members = await club.members(6);
    const sessions = await Promise.all(
      [24, 24, 26].map((inHours) => session({ inHours, capacity: 1 })),
    );

    async function take({ verb, who, where, amount }, index: number) {
      const [member, staff] = [viaEither(members[who], index), viaEither(admin, index)];
      const path = `/sessions/${sessions[where].id}`;
      if (verb === 'resize') return staff.patch(path, { capacity: amount });
      if (verb === 'move') {
        return staff.patch(path, {
          startAt: new Date(club.clock.now().getTime() + (23 + amount) * HOUR),
        });
      }
      if (verb === 'book' || verb === 'queue')
        return member.post(`${path}/bookings`, { waitlist: verb === 'queue' });
      const hers = await member.get('/bookings?when=upcoming');
      const ids = hers.body.items.map(({ id }) => id);
      if (verb === 'switch') return member.post(`${path}/bookings`, { switchFrom: ids });
      return ids.length > 0 ? member.delete(`/bookings/${ids[where % ids.length]}`) : hers;
    }

    const queues = new Map<string, string[]>();
    for (const round of sequence) {
      for (const { status, body } of await Promise.all(round.map(take))) {
        expect([undefined, 'full', 'overlap', 'invalid'], `status ${status}`).toContain(body.code);
      }
      const states = await club.sql(
        `SELECT s.*, ARRAY(SELECT to_json(b) FROM bookings b WHERE "sessionId" = s.id ORDER BY position) AS bookings
         FROM class_sessions s WHERE id = ANY($1)`,
        sessions.map(({ id }) => id),
      );
      for (const { id, capacity, bookedCount, waitlistCount, bookings } of states) {
        const idsWith = (status) =>
          bookings.filter((one) => one.status === status).map((one) => one.id);
        const [booked, queue] = [idsWith('booked'), idsWith('waitlisted')];
        expect(bookedCount).toBe(booked.length);
        expect(bookedCount).toBeLessThanOrEqual(capacity);
        expect(bookings.flatMap(({ position }) => position ?? [])).toEqual(ranksTo(waitlistCount));
        if (queue.length > 0) expect(bookedCount).toBe(capacity);

        // Nobody jumps the queue: of those who were in it, the promoted were ahead of the rest.
        const before = queues.get(id) ?? [];
        const promoted = before.filter((one) => booked.includes(one));
        const waiting = before.filter((one) => queue.includes(one));
        expect(before.filter((one) => [...booked, ...queue].includes(one))).toEqual([
          ...promoted,
          ...waiting,
        ]);
        expect(queue.slice(0, waiting.length)).toEqual(waiting);
        queues.set(id, queue);
      }
    }
  });
  await fc.assert(property, { numRuns: 12 });
});
