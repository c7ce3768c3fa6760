import { HOUR } from '@spotset/core';
import { afterMessage, withStatus } from '@spotset/core/contact';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { indexThread } from '../../src/contact/desk/search.queries.js';
import { FaqEntryEntity } from '../../src/contact/answers/faq-entry.entity.js';
import { SavedReplyEntity } from '../../src/contact/answers/saved-reply.entity.js';
import { findMember } from '../../src/contact/find-member.js';
import { MessageEntity } from '../../src/contact/message.entity.js';
import { PhotoEntity } from '../../src/contact/photos/photo.entity.js';
import { contextOf } from '../../src/contact/thread-context.js';
import { ThreadEntity } from '../../src/contact/thread.entity.js';
import { MachineEntity } from '../../src/library/machine.entity.js';
import { PrivatePictures } from '../../src/media/private-pictures.service.js';
import { demoFaq, demoSavedReplies, demoThreads, type DemoThread } from './contact-texts.js';
import type { Demo } from './demo.js';

async function addPhoto(
  { app, tx, clock }: Demo,
  uploaderId: string,
  svg: string,
): Promise<string> {
  const { data, info } = await sharp(Buffer.from(svg)).png().toBuffer({ resolveWithObject: true });
  const size = { width: info.width, height: info.height };
  const picture = { content: data, contentType: 'image/png', ...size };
  const id = await app.get(PrivatePictures).keep(tx, uploaderId, picture);
  await tx.insert(PhotoEntity, { id, uploaderId, at: clock.now(), ...size });
  return id;
}

async function addThread(demo: Demo, wish: DemoThread): Promise<void> {
  const { tx, clock, dice, people } = demo;
  const { topic, subject, lines, closed } = wish;
  const userId = (wish.member ? people[wish.member] : dice.pick(people.crowd)).id;
  const ago = (hours = 0): Date => new Date(clock.now().getTime() - hours * HOUR);
  const machine = wish.machine ? await tx.findOneBy(MachineEntity, { name: wish.machine }) : null;
  const { membership } = await findMember(tx, userId);
  const thread = await tx.save(
    tx.create(ThreadEntity, {
      id: randomUUID(),
      userId,
      topic,
      subject,
      context: await contextOf(tx, { topic, machineId: machine?.id }, membership),
      startedBy: 'member',
      status: 'closed',
      createdAt: ago(lines[0]?.[1]),
      lastMessageAt: ago(),
    }),
  );

  for (const [by, hoursAgo, body] of lines) {
    const [side, at] = [by === 'member' ? by : 'desk', ago(hoursAgo)] as const;
    const photo = thread.messageCount === 0 && wish.photo;
    Object.assign(thread, { [`${side}Seen`]: thread.messageCount });
    if (by !== 'note') Object.assign(thread, afterMessage(thread, side, at));
    if (side === 'desk') thread.assigneeId = people.admin.id;
    await tx.insert(MessageEntity, {
      id: randomUUID(),
      threadId: thread.id,
      number: thread.messageCount,
      noteNumber: by === 'note' ? 1 : 0,
      authorId: side === 'member' ? userId : people.admin.id,
      photoId: photo ? await addPhoto(demo, userId, photo) : null,
      side,
      body,
      at,
    });
    await indexThread(tx, thread, body);
  }
  if (closed) {
    Object.assign(thread, withStatus(thread, 'closed', ago()), closed, {
      memberSeen: thread.messageCount,
    });
  }
  await tx.save(thread);
}

export async function loadContact(demo: Demo): Promise<void> {
  await demo.tx.insert(FaqEntryEntity, structuredClone(demoFaq));
  await demo.tx.insert(SavedReplyEntity, structuredClone(demoSavedReplies));
  for (const thread of demoThreads) await addThread(demo, thread);
}
