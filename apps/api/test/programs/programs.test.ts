import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { exerciseIdOf } from '../../src/library/content/index.js';
import { builtInPrograms, programIdOf } from '../../src/programs/content/programs.js';
import { builtInSessions } from '../../src/programs/content/sessions.js';
import { openClub } from '../support/club.js';

// Already the 8th in Paris.
const club = await openClub({ now: '2027-01-07T23:30:00Z' });
const admin = await club.admin();
const [firstSteps, totalTone] = ['first-steps', 'total-tone'].map(programIdOf);

const plan = {
  name: 'Short and sweet',
  sex: 'any',
  goal: 'tone',
  weeks: 1,
  sessionsPerWeek: 2,
  sessionIds: [builtInSessions[0].id],
};
const addProgram = async () => (await admin.post('/programs', plan).expect(201)).body;
const enrol = async (person, programId, userId = undefined) =>
  (await person.post('/enrolments', { programId, userId }).expect(201)).body;
const items = async (person, path) => (await person.get(path).expect(200)).body.items;
const placeOf = async (member) => (await items(member, '/enrolments'))[0].currentIndex;

function finished(enrolment, programIndex) {
  const date = club.clock.now().toISOString();
  const sets = [{ exerciseId: exerciseIdOf('leg-press'), setNo: 1, weightKg: 60, reps: 12 }];
  const record = {
    kind: 'program',
    refId: enrolment.id,
    programIndex,
    date,
    title: 'Session',
    sets,
  };
  return { type: 'history', id: randomUUID(), updatedAt: date, record };
}

async function sync(member, ...changes) {
  expect((await member.post('/sync', { changes })).ok).toBe(true);
}

describe('programs', () => {
  it('are there on the first start with their sessions, and later starts keep the edits', async () => {
    const ana = await club.member();
    expect(await items(ana, '/programs')).toEqual(expect.arrayContaining([...builtInPrograms]));
    expect(await items(ana, '/workout-sessions?owner=club&limit=500')).toEqual(
      expect.arrayContaining([...builtInSessions]),
    );

    const session = { ...builtInSessions[1], name: 'Our basics' };
    await admin.put(`/workout-sessions/${session.id}`, session).expect(200);
    await admin.patch(`/programs/${programIdOf('move-well')}`, { weeks: 3 }).expect(200);
    await admin.delete(`/programs/${programIdOf('engine-builder')}`).expect(204);
    await club.secondServer();

    const programs = await items(ana, '/programs');
    expect(programs).toHaveLength(builtInPrograms.length - 1);
    expect(programs).toContainEqual(expect.objectContaining({ name: 'Move well', weeks: 3 }));
    expect(await items(ana, '/workout-sessions?owner=club&limit=500')).toContainEqual(session);
  });

  it("hold club sessions only, never a member's own", async () => {
    const ana = await club.member();
    const own = {
      type: 'workout_session',
      id: randomUUID(),
      updatedAt: club.clock.now(),
      record: builtInSessions[0],
    };
    await sync(ana, own);
    expect(await items(ana, '/workout-sessions?owner=me')).toHaveLength(1);

    for (const sessionIds of [[own.id], [randomUUID()], []]) {
      const { body } = await admin.post('/programs', { ...plan, sessionIds }).expect(422);
      expect(body.fields).toHaveProperty('sessionIds');
    }
    expect(await addProgram()).toMatchObject({ ...plan, createdBy: admin.id, archived: false });
  });

  it('can be finished, but not started, once they and their parts are removed', async () => {
    const [ana, bea] = await club.members(2);
    const program = await addProgram();
    const enrolment = await enrol(ana, program.id);
    await admin.delete(`/programs/${program.id}`).expect(204);
    await admin.delete(`/exercises/${exerciseIdOf('leg-press')}`).expect(204);

    await sync(ana, finished(enrolment, 0));
    expect(await items(ana, '/enrolments')).toMatchObject([{ active: true, currentIndex: 1 }]);
    expect(await items(ana, '/history')).toMatchObject([{ sets: [{ weightKg: 60 }] }]);
    const { body } = await bea.post('/enrolments', { programId: program.id }).expect(409);
    expect(body.code).toBe('program_archived');
  });
});

describe('an enrolment', () => {
  it("starts on the club's date, once however often Start is tapped", async () => {
    const ana = await club.member();
    await Promise.all(Array.from({ length: 5 }, () => enrol(ana, firstSteps)));
    expect(await items(ana, '/enrolments')).toMatchObject([
      {
        userId: ana.id,
        programId: firstSteps,
        startedAt: '2027-01-08',
        currentIndex: 0,
        assignedBy: null,
        active: true,
      },
    ]);
    await ana.post('/enrolments', { programId: randomUUID() }).expect(404);
  });

  it('advances once for a program session that is synced twice', async () => {
    const ana = await club.member();
    const change = finished(await enrol(ana, firstSteps), 0);
    await sync(ana, change);
    await sync(ana, change);
    expect(await placeOf(ana)).toBe(1);
  });

  it('advances once for a session done on two phones, and goes back when the last is deleted', async () => {
    const ana = await club.member();
    const enrolment = await enrol(ana, firstSteps);
    await Promise.all([sync(ana, finished(enrolment, 0)), sync(ana, finished(enrolment, 0))]);
    expect(await placeOf(ana)).toBe(1);

    const second = finished(enrolment, 1);
    await sync(ana, second);
    expect(await placeOf(ana)).toBe(2);
    await sync(ana, { ...second, deleted: true, updatedAt: new Date(+club.clock.now() + 1000) });
    expect(await placeOf(ana)).toBe(1);
  });

  it("is not moved by another member's entry", async () => {
    const [ana, bea] = await club.members(2);
    await sync(bea, finished(await enrol(ana, firstSteps), 3));
    expect(await placeOf(ana)).toBe(0);
  });

  it('ends when she starts another or leaves, and a finished program starts afresh', async () => {
    const ana = await club.member();
    const program = await addProgram();
    await enrol(ana, totalTone);
    const first = await enrol(ana, program.id);
    await sync(ana, finished(first, 0), finished(first, 1));
    const again = await enrol(ana, program.id);

    const { body: page } = await ana.get('/enrolments?limit=2').expect(200);
    expect([...page.items, ...(await items(ana, `/enrolments?cursor=${page.next}`))]).toMatchObject(
      [
        { id: again.id, currentIndex: 0, active: true },
        { id: first.id, currentIndex: 2, active: false },
        { programId: totalTone, active: false },
      ],
    );
    await ana.delete(`/enrolments/${again.id}`).expect(204);
    expect((await items(ana, '/enrolments')).filter(({ active }) => active)).toEqual([]);
  });
});

describe('assigning a program', () => {
  it('by her coach enrols her and tells her, once', async () => {
    const coach = await club.coach({ firstName: 'Camille' });
    const ana = await club.member({ coachId: coach.id });
    const live = await ana.live();
    await enrol(coach, totalTone, ana.id);
    await enrol(coach, totalTone, ana.id);

    expect(await items(ana, '/enrolments')).toMatchObject([
      { programId: totalTone, assignedBy: coach.id, assignedByName: 'Camille' },
    ]);
    const inbox = await items(ana, '/announcements');
    expect(inbox).toMatchObject([{ kind: 'program' }]);
    expect(inbox[0].title + inbox[0].body).toContain('Total tone');
    await expect.poll(() => live.events).toContainEqual({ topic: 'programs.enrolment' });
  });

  it('is open to admins, and closed to other members and to a former coach', async () => {
    const former = await club.coach();
    const ana = await club.member({ coachId: former.id });
    const { id } = await enrol(admin, firstSteps, ana.id);
    expect(await items(former, `/enrolments?userId=${ana.id}`)).toMatchObject([{ id }]);
    await club.sql('UPDATE memberships SET "coachId" = NULL WHERE id = $1', ana.membershipId);

    for (const other of [former, await club.member()]) {
      await other.get(`/enrolments?userId=${ana.id}`).expect(403);
      await other.post('/enrolments', { programId: totalTone, userId: ana.id }).expect(403);
      await other.delete(`/enrolments/${id}`).expect(403);
    }
    expect(await items(ana, '/enrolments')).toMatchObject([
      { id, active: true, assignedBy: admin.id },
    ]);
    await admin.post('/enrolments', { programId: totalTone, userId: randomUUID() }).expect(404);
  });
});
