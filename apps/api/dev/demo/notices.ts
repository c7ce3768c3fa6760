import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@spotset/core';
import { bookingOpensAt } from '@spotset/core/classes';
import { MoreThan } from 'typeorm';
import { BroadcastSender } from '../../src/broadcasts/broadcast-sender.service.js';
import { BroadcastEntity } from '../../src/broadcasts/broadcast.entity.js';
import { ClassSessionEntity } from '../../src/classes/class-session.entity.js';
import { ClassTypeEntity } from '../../src/classes/class-type.entity.js';
import { ClosuresService } from '../../src/club/closures.service.js';
import { FollowEntity } from '../../src/follows/follow.entity.js';
import { OpenedSessionEntity } from '../../src/follows/opened-session.entity.js';
import { AnnouncementEntity } from '../../src/notices/announcement.entity.js';
import { NoticesService } from '../../src/notices/notices.service.js';
import type { Demo } from './demo.js';

const broadcasts = [
  {
    inHours: -12 * 24,
    kind: 'info',
    title: 'Two new rowing machines',
    body: 'You will find them by the window on the first floor. Scan the code on either to see how to set it up.',
  },
  {
    inHours: -3 * 24,
    kind: 'info',
    title: 'Lost and found is overflowing',
    body: 'Missing a bottle, a towel or one very nice running shoe? Ask at the desk. What is left at the end of the month goes to charity.',
  },
  {
    inHours: -20,
    kind: 'event',
    title: 'Bring-a-friend Saturday',
    body: 'On the last Saturday of the month your friends train for free.\n\nThere are taster classes from 10:00 and smoothies at the desk.',
  },
  {
    inHours: 4 * 24,
    kind: 'event',
    title: 'The 2,000 m rowing challenge',
    body: 'Row 2,000 m any day next week and give your time to a coach. The fastest in each age group wins a month’s membership.',
  },
] as const;

/** Dates an announcement back. About two in three members have read it by now. */
async function age(
  { tx, people }: Demo,
  id: string,
  sentAt: Date,
  readByLogins: boolean,
): Promise<void> {
  await tx.update(AnnouncementEntity, id, { sentAt });
  await tx.query(
    `UPDATE notice_recipients SET "receivedAt" = $2, "readAt" = CASE
       WHEN "userId" <> ALL($3::uuid[]) THEN CASE WHEN $4 THEN $2::timestamptz END
       WHEN hashtext("userId"::text || "announcementId") % 3 <> 0 THEN $2
     END WHERE "announcementId" = $1`,
    [id, sentAt, people.crowd.map((member) => member.id), readByLogins],
  );
}

export async function loadNotices(demo: Demo): Promise<void> {
  const { app, tx, clock, people } = demo;
  const fromNow = (ms: number): Date => new Date(clock.now().getTime() + ms);

  for (const { inHours, ...text } of broadcasts) {
    const [id, sendAt] = [randomUUID(), fromNow(inHours * HOUR)];
    await tx.insert(BroadcastEntity, {
      id,
      ...text,
      audience: 'everyone',
      status: 'scheduled',
      sendAt,
    });
    await app.get(BroadcastSender).sendWhenDue(tx, id);
    await tx.update(BroadcastEntity, id, { sendAt });
    const { announcementId } = await tx.findOneByOrFail(BroadcastEntity, { id });
    if (announcementId) await age(demo, announcementId, sendAt, text.kind === 'info');
  }

  const [closure] = await app.get(ClosuresService).between(tx, clock.today());
  if (closure) {
    const { date: from, lastDate: to, reason } = closure;
    const id = await app
      .get(NoticesService)
      .announceToAll(tx, { type: 'closure', from, to, reason });
    await age(demo, id, fromNow(-6 * DAY), true);
  }

  const boxing = await tx.findOneByOrFail(ClassTypeEntity, { name: 'Boxing Basics' });
  await tx.insert(FollowEntity, { userId: people.member.id, classTypeId: boxing.id });

  // None of the demo's past is news, so none of it alerts anyone or fills the mailbox.
  const coming = await tx.findBy(ClassSessionEntity, { startAt: MoreThan(clock.now()) });
  const opened = coming.filter((session) => bookingOpensAt(session) <= clock.now());
  await tx.insert(
    OpenedSessionEntity,
    opened.map(({ id }) => ({ sessionId: id })),
  );
  await tx.query('UPDATE notice_recipients SET "seenAt" = $1', [clock.now()]);
}
