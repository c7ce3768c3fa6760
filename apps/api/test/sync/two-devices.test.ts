import { randomUUID } from 'node:crypto';
import { HOUR } from '@spotset/core';
import { historyRecordSchema } from '@spotset/core/training';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { openPhone } from '../../../mobile/test/sync/phone.js';
import { openClub } from '../support/club.js';
import { BENCH, historyOf, setsOf, sync } from '../training/fixtures.js';

const club = await openClub();

const anyStep = fc.record({
  device: fc.nat(1),
  entry: fc.nat(3),
  reps: fc.integer({ min: 1, max: 100 }),
  wait: fc.constantFrom(0, 1, 60_000, HOUR),
  action: fc.constantFrom(
    'save',
    'save',
    'save',
    'delete',
    'sync',
    'sync',
    'dropCall',
    'dropAnswer',
    'replay',
  ),
});
const anySkew = fc.constantFrom(0, 0, -HOUR, HOUR, 9000 * HOUR);
const DROPPED = new Error('dropped');

it('leaves two devices equal to the server after random edits, with dropped and repeated calls', async () => {
  const steps = fc.array(anyStep, { minLength: 15, maxLength: 30 });
  const converges = fc.asyncProperty(fc.tuple(anySkew, anySkew), steps, async (skews, steps) => {
    const ana = await club.member();
    const ids = Array.from({ length: 4 }, () => randomUUID());
    const [sent, saved, deleted] = [[], new Set<string>(), new Set<string>()];
    let network = 'sync';

    async function post(_path, { changes, cursor }) {
      sent.push(changes);
      if (network === 'dropCall') throw DROPPED;
      const answer = await sync(ana, changes, cursor);
      if (network === 'dropAnswer') throw DROPPED;
      return answer;
    }
    const phones = await Promise.all(
      skews.map((skew) =>
        openPhone({ post }, { now: () => new Date(club.clock.now().getTime() + skew) }),
      ),
    );

    for (const [index, { device, entry, reps, wait, action }] of steps.entries()) {
      const [phone, id] = [phones[device], ids[entry]];
      await club.clock.advance(wait);
      network = action;
      if (action === 'save') {
        await phone.save(id, `Edit ${index}`, { sets: setsOf(BENCH, [61.235, reps]) });
        saved.add(id);
      } else if (action === 'delete') {
        await phone.remove(id);
        deleted.add(id);
      } else if (action === 'replay') {
        await sync(ana, sent[reps % sent.length]);
      } else {
        await phone.sync().catch((error) => expect(error).toBe(DROPPED));
      }
    }
    network = 'sync';
    for (const phone of [...phones, phones[0]]) await phone.sync();

    const onServer = await historyOf(ana);
    expect(onServer.map(({ id }) => id).sort()).toEqual(
      [...saved].filter((id) => !deleted.has(id)).sort(),
    );
    for (const phone of phones) {
      expect(await phone.list()).toEqual(
        onServer.map((entry) => ({
          id: entry.id,
          record: historyRecordSchema.parse(entry),
          state: 'synced',
          refusal: null,
        })),
      );
    }
  });
  await fc.assert(converges, { numRuns: 25 });
});
