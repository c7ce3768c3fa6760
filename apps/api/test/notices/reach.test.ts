import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openClub } from '../support/club.js';
import { inboxOf } from './support.js';

const club = await openClub({ pushChannel: null });
const ada = await club.admin();

const countedAfresh = (announcementId: string) =>
  club.sql(
    `SELECT count(*)::int AS recipients, count("readAt")::int AS read,
       count(coalesce("receivedAt", "pushedAt", "mailedAt"))::int AS received
     FROM notice_recipients WHERE "announcementId" = $1`,
    announcementId,
  );

test("a broadcast's figures are right after any receipts and deletions, all at once", async () => {
  const deeds = fc.array(fc.constantFrom('received', 'seen', 'read', 'leave'), { maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(fc.array(deeds, { minLength: 4, maxLength: 12 }), async (plans) => {
      const members = await club.members(plans.length);
      const broadcast = { id: randomUUID(), title: 'Open day', body: 'Come along.' };
      await ada.post('/broadcasts', broadcast).expect(201);
      const [{ id }] = (await inboxOf(members[0])).items;

      await Promise.all(
        members.map(async (member, at) => {
          const stages = plans[at].filter((deed) => deed !== 'leave');
          await Promise.all(
            stages.map((stage) =>
              member.post('/announcements/receipts', { stage, ids: [id] }).expect(204),
            ),
          );
          if (stages.length === plans[at].length) return;
          await ada.delete(`/memberships/${member.membershipId}/account`).expect(204);
        }),
      );

      const [figures] = await countedAfresh(id);
      const readers = plans.filter((plan) => plan.includes('read') && !plan.includes('leave'));
      expect(figures.read).toBe(readers.length);
      expect((await ada.get(`/broadcasts/${broadcast.id}`)).body).toMatchObject(figures);
    }),
    { numRuns: 8 },
  );
});

test('a broadcast that leaves the inbox takes its figures along', async () => {
  await club.member();
  await ada.post('/broadcasts', { id: randomUUID(), title: 'Old', body: 'News' }).expect(201);
  expect(await club.sql('SELECT FROM broadcast_reach')).not.toEqual([]);
  await club.sql('DELETE FROM announcements');
  expect(await club.sql('SELECT FROM broadcast_reach')).toEqual([]);
});
