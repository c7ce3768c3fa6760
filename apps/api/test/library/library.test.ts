import { randomUUID } from 'node:crypto';
import { machineForCode } from '@spotset/core/library';
import { describe, expect, it } from 'vitest';
import { builtInExercises, exerciseIdOf } from '../../src/library/content/index.js';
import { builtInSessions } from '../../src/programs/content/sessions.js';
import { openClub } from '../support/club.js';

const club = await openClub();
const [admin, coach, ana] = [await club.admin(), await club.coach(), await club.member()];

const listed = async (path, query = '') =>
  (await ana.get(`${path}?limit=500${query}`).expect(200)).body.items;
const stored = async (path, id) =>
  (await listed(path, '&withArchived=true')).find((item) => item.id === id);
const tyreFlip = {
  name: 'Tyre flip',
  muscleGroupIds: ['glutes'],
  steps: ['Flip it.'],
  equipment: 'other',
  kind: 'bodyweight',
};
const sheet = { name: 'Leg press', howTo: 'Sit.\nPush.', why: 'Strong legs.' };
const addMachine = async (more = {}) =>
  (await admin.post('/machines', { ...sheet, ...more }).expect(201)).body;

describe('exercises', () => {
  it('are all there on the first start, page by page', async () => {
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const { body } = await ana.get(`/exercises?cursor=${cursor}`).expect(200);
      seen.push(...body.items);
      cursor = body.next;
    }
    const byId = (a, b) => a.id.localeCompare(b.id);
    expect(seen[0].name).toBe('Ab wheel rollout');
    expect(seen.toSorted(byId)).toEqual(builtInExercises.toSorted(byId));
  });

  it("keep the club's edits and removals when an upgrade brings a new one", async () => {
    const [edited, removed, brought] = ['bench-press', 'burpee', 'pogo-jump'].map(exerciseIdOf);
    await admin.patch(`/exercises/${edited}`, { name: 'Développé couché' }).expect(200);
    await admin.delete(`/exercises/${removed}`).expect(204);
    await club.sql('DELETE FROM exercises WHERE id = $1', brought);

    await club.secondServer();

    const original = builtInExercises.find(({ id }) => id === edited);
    expect(await stored('/exercises', edited)).toEqual({ ...original, name: 'Développé couché' });
    expect(await stored('/exercises', removed)).toMatchObject({ archived: true });
    expect(await stored('/exercises', brought)).toMatchObject({ name: 'Pogo jump' });
  });

  it('can be added, archived and restored, and open apps hear of it', async () => {
    const live = await ana.live();
    const { body } = await admin
      .post('/exercises', { ...tyreFlip, secondaryMuscleGroupIds: ['glutes', 'abs', 'abs'] })
      .expect(201);
    expect(body).toMatchObject({
      ...tyreFlip,
      secondaryMuscleGroupIds: ['abs'],
      machineId: null,
      archived: false,
    });
    await expect.poll(() => live.events).toContainEqual({ topic: 'library.changed' });

    await admin.delete(`/exercises/${body.id}`).expect(204);
    expect((await listed('/exercises')).map(({ id }) => id)).not.toContain(body.id);
    await admin.patch(`/exercises/${body.id}`, { archived: false }).expect(200);
    expect(await listed('/exercises')).toContainEqual(body);
  });

  it("take the club's own equipment, which an app that knows only the list sees as other", async () => {
    const added = await admin.post('/exercises', { ...tyreFlip, equipment: 'Tyre' }).expect(201);
    const changed = async (change) =>
      (await admin.patch(`/exercises/${added.body.id}`, change).expect(200)).body;
    const own = { equipment: 'other', equipmentName: 'Tyre' };
    expect(added.body).toMatchObject(own);
    expect(await changed(tyreFlip)).toMatchObject(own);
    expect(await changed({ equipment: 'Ball' })).toMatchObject({
      equipment: 'ball',
      equipmentName: '',
    });
  });

  it('name only muscle groups that the server lists', async () => {
    const groups = await listed('/muscle-groups');
    expect(groups).toContainEqual({ id: 'upper_back', name: 'Upper back', side: 'back' });
    expect(new Set(builtInExercises.flatMap((each) => each.muscleGroupIds))).toEqual(
      new Set(groups.map(({ id }) => id)),
    );
  });

  it.each([
    [{ name: ' ' }, 'name'],
    [{ muscleGroupIds: [] }, 'muscleGroupIds'],
    [{ muscleGroupIds: ['wings'] }, 'muscleGroupIds.0'],
    [{ steps: ['Lift.', ''] }, 'steps.1'],
    [{ machineId: randomUUID() }, 'machineId'],
    [{ mediaUrl: 'clip.mp4' }, 'mediaUrl'],
  ])('refuse a wrong field (%#)', async (fault, field) => {
    const { body } = await admin.post('/exercises', { ...tyreFlip, ...fault }).expect(422);
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});

describe('machines', () => {
  it('keep their printed code through a rename', async () => {
    const { id, qrCode } = await addMachine();
    await admin.patch(`/machines/${id}`, { name: 'Big sled' }).expect(200);
    expect(machineForCode(await listed('/machines'), qrCode)).toMatchObject({
      id,
      qrCode,
      name: 'Big sled',
      why: sheet.why,
    });
  });

  it('agree with their exercises, whichever end is edited', async () => {
    const [press, calf] = ['leg-press', 'leg-press-calf-raise'].map(exerciseIdOf);
    const first = await addMachine({ exerciseIds: [calf, press, press] });
    expect(first.exerciseIds).toEqual([press, calf]);

    const second = await addMachine({ exerciseIds: [calf] });
    expect((await stored('/machines', first.id)).exerciseIds).toEqual([press]);
    await admin.patch(`/exercises/${press}`, { machineId: second.id }).expect(200);
    expect((await stored('/machines', second.id)).exerciseIds).toEqual([press, calf]);
    await admin.patch(`/machines/${second.id}`, { exerciseIds: [] }).expect(200);
    expect((await stored('/exercises', calf)).machineId).toBeNull();
  });

  it('come back from the archive with their code and exercises', async () => {
    const machine = await addMachine({ exerciseIds: [exerciseIdOf('hack-squat')] });
    await admin.delete(`/machines/${machine.id}`).expect(204);
    expect(
      machineForCode(await listed('/machines', '&withArchived=true'), machine.qrCode),
    ).toBeUndefined();
    await admin.patch(`/machines/${machine.id}`, { archived: false }).expect(200, machine);
  });

  it('save nothing when an exercise is unknown', async () => {
    const machine = await addMachine();
    const { body } = await admin
      .patch(`/machines/${machine.id}`, { name: 'Other', exerciseIds: [randomUUID()] })
      .expect(422);
    expect(body.fields).toHaveProperty('exerciseIds');
    expect(await stored('/machines', machine.id)).toEqual(machine);
  });
});

it.each([
  ['/exercises', { ...tyreFlip, kind: undefined }, { kind: 'weighted' }],
  ['/machines', sheet, { videoUrls: [] }],
  [
    '/programs',
    { name: 'Short', sex: 'any', goal: 'tone', weeks: 2, sessionIds: [builtInSessions[0].id] },
    { sessionsPerWeek: 3 },
  ],
])('%s adds from the least fields, and once for one id', async (path, fields, defaults) => {
  const [id, before] = [randomUUID(), await listed(path)];
  await admin.post(path, { ...fields, id }).expect(201);
  await admin.post(path, { ...fields, id, name: 'Second try' }).expect(201);
  expect(await listed(path)).toHaveLength(before.length + 1);
  expect(await stored(path, id)).toMatchObject({ ...defaults, name: 'Second try' });
});

it.each(['/exercises', '/machines', '/programs'])(
  '%s is read by all who are signed in, and changed by admins only',
  async (path) => {
    const one = `${path}/${randomUUID()}`;
    await club.anonymous.get(path).expect(401);
    for (const person of [ana, coach]) {
      await person.get(path).expect(200);
      await person.post(path, {}).expect(403);
      await person.patch(one, {}).expect(403);
      await person.delete(one).expect(403);
    }
    await admin.patch(one, {}).expect(404);
    await admin.delete(one).expect(404);
    await admin.get(`${path}?cursor=nonsense`).expect(422);
  },
);
