import { exerciseNoteId, historyEntrySchema } from '@spotset/core/training';
import { describe, expect, it } from 'vitest';
import { book, makeSession } from '../classes/fixtures.js';
import { openClub } from '../support/club.js';
import { BENCH, change, deletion, historyOf, outcomes, sync, workout } from './fixtures.js';

const club = await openClub();
const admin = await club.admin();
const plan = { name: 'Monday', items: [{ exerciseId: BENCH }] };
const sessionsOf = async (person, query = '') =>
  (await person.get(`/workout-sessions?limit=500${query}`).expect(200)).body.items;

describe('history', () => {
  it('comes in pages, the latest first, with no entry lost between equal dates', async () => {
    const ana = await club.member();
    const dates = ['2026-03-01T10:00:00+01:00', '2026-03-01T09:00:00Z', '2026-03-02T09:00:00Z'];
    await sync(
      ana,
      dates.map((date) => workout({ date })),
    );
    const first = (await ana.get('/history?limit=2').expect(200)).body;
    const second = (await ana.get(`/history?limit=2&cursor=${first.next}`).expect(200)).body;
    const entries = historyEntrySchema.array().parse([...first.items, ...second.items]);
    expect(entries.map(({ date }) => date.slice(8, 13))).toEqual(['02T09', '01T09', '01T09']);
    expect([new Set(entries.map(({ id }) => id)).size, second.next]).toEqual([3, null]);
    expect((await ana.get(`/history/${entries[0].id}`).expect(200)).body).toEqual(entries[0]);
  });

  it('does not change when its session is renamed or deleted', async () => {
    const [ana, session] = [await club.member(), change('workout_session', plan)];
    await sync(ana, [session, workout({ title: 'Monday', refId: session.id })]);
    const before = await historyOf(ana);
    const renamed = change('workout_session', { ...plan, name: 'Tuesday' }, { id: session.id });
    expect(await outcomes(ana, renamed, deletion(session))).toEqual(['applied', 'applied']);
    expect(await historyOf(ana)).toEqual(before);
  });

  it('follows the roster, and holds a class once when she also says that she went', async ({
    onTestFinished,
  }) => {
    onTestFinished(() => club.clock.set(null));
    const [ana, spin] = [await club.member(), await makeSession(club, admin)];
    const booking = await book(ana, spin);
    await club.clock.set(Date.parse(spin.startAt) + 60_000);
    const mark = (status: string) => admin.patch(`/bookings/${booking.id}`, { status }).expect(200);

    await mark('attended');
    const record = {
      kind: 'class',
      refId: spin.id,
      title: 'Spin',
      date: spin.startAt,
      durationMin: 45,
    };
    expect((await sync(ana)).changes).toMatchObject([{ record }]);
    await mark('no_show');
    expect((await sync(ana)).changes).toMatchObject([{ deleted: true }]);

    await mark('attended');
    const herWord = change('history', record);
    await sync(ana, [herWord]);
    await mark('no_show');
    await mark('attended');
    expect(await historyOf(ana)).toMatchObject([{ id: herWord.id }]);
  });
});

describe('sessions', () => {
  it("are their owner's alone", async () => {
    const [ana, hers] = [await club.member(), change('workout_session', plan)];
    await sync(ana, [hers]);
    expect(await sessionsOf(ana, '&owner=me')).toMatchObject([
      { ownerId: ana.id, items: [{ sets: 3, reps: 10, restSec: 90 }] },
    ]);
    expect((await sessionsOf(admin)).map(({ id }) => id)).not.toContain(hers.id);
    await admin.put(`/workout-sessions/${hers.id}`, plan).expect(404);
    await admin.delete(`/workout-sessions/${hers.id}`).expect(404);
    await admin.patch(`/workout-sessions/${hers.id}`, { archived: true }).expect(404);
  });

  it('of the club are read-only for a member, and only archived and restored by an admin', async () => {
    const ana = await club.member();
    const { id } = (await admin.post('/workout-sessions', plan).expect(201)).body;
    const taken = change('workout_session', plan, { id });
    expect(await outcomes(ana, taken, deletion(taken))).toEqual(
      Array(2).fill('club_session_read_only'),
    );
    await ana.put(`/workout-sessions/${id}`, plan).expect(403);

    await admin.put(`/workout-sessions/${id}`, { ...plan, name: 'Renamed' }).expect(200);
    await admin.delete(`/workout-sessions/${id}`).expect(204);
    const kept = (await sessionsOf(ana, '&owner=club')).find((session) => session.id === id);
    expect(kept).toMatchObject({ name: 'Renamed', ownerId: null, archived: true });

    await admin.patch(`/workout-sessions/${id}`, { archived: false }).expect(200);
    expect(await sessionsOf(ana, '&owner=club')).toContainEqual({ ...kept, archived: false });
  });

  it.each([[[]], [[{ exerciseId: admin.id }]], [[{ exerciseId: BENCH, restSec: 601 }]]])(
    'need items that can be done (%#)',
    (items) => admin.post('/workout-sessions', { ...plan, items }).expect(422),
  );
});

it("lets nobody take the id of another member's note or preferences", async () => {
  const [ana, other] = await club.members(2);
  const hers = [
    change(
      'exercise_note',
      { exerciseId: BENCH, text: 'Seat on 4' },
      { id: exerciseNoteId(ana.id, BENCH) },
    ),
    change('training_preferences', { unit: 'lb' }, { id: ana.id }),
  ];
  expect(await outcomes(other, ...hers, ...hers.map(deletion))).toEqual(Array(4).fill('forbidden'));
  expect((await sync(ana, hers)).changes).toMatchObject([
    { record: { text: 'Seat on 4' } },
    { record: { unit: 'lb' } },
  ]);
});
