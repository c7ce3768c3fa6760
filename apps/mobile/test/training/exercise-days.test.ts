import { bestsOf, numberSets, workingSets } from '@spotset/core/training';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readBestsBefore, readPasts } from '../../src/features/training/exercise-days';
import { createStandIn } from '../support/stand-in';
import { openPhone } from '../sync/phone';

const exerciseIds = [crypto.randomUUID(), crypto.randomUUID()];
const dateOf = (entry: number) => `2027-01-0${entry + 1}T18:00:00.000Z`;

const anySet = fc.record({
  exerciseId: fc.constantFrom(...exerciseIds),
  weightKg: fc.integer({ min: 1, max: 200 }).map((steps) => steps * 2.5),
  reps: fc.constantFrom(15, 30, 45),
  durationSec: fc.constant(null),
  warmUp: fc.boolean(),
});
const anyStep = fc.record({
  entry: fc.nat(4),
  sets: fc.option(fc.array(anySet)),
  syncs: fc.boolean(),
});

it('knows the last sets and the bests that the whole history holds, after any edits', async () => {
  const holds = fc.asyncProperty(fc.array(anyStep), async (steps) => {
    const phone = await openPhone(createStandIn().api);
    for (const { entry, sets, syncs } of steps) {
      const id = String(entry);
      await (sets
        ? phone.save(id, 'Push', { date: dateOf(entry), sets: numberSets(sets) })
        : phone.remove(id));
      if (syncs) await phone.sync();
    }

    const pasts = await readPasts(phone.store);
    const before = await readBestsBefore(phone.store, exerciseIds, dateOf(3));
    for (const id of exerciseIds) {
      const days = (await phone.list())
        .map(({ record: { date, sets } }) => ({
          date,
          sets: workingSets(sets).filter((set) => set.exerciseId === id),
        }))
        .filter(({ sets }) => sets.length > 0);
      const bestOf = (some: typeof days) => some[0] && bestsOf(some.flatMap(({ sets }) => sets));
      expect(pasts[id]?.bests).toEqual(bestOf(days));
      expect(pasts[id]?.sets.map((set) => set.weightKg)).toEqual(
        days[0]?.sets.map((set) => set.weightKg),
      );
      expect(before[id]).toEqual(bestOf(days.filter(({ date }) => date < dateOf(3))));
    }
  });
  await fc.assert(holds, { numRuns: 40 });
});
