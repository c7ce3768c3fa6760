import { Injectable } from '@nestjs/common';
import { commonErrors } from '@spotset/core';
import {
  afterMessage,
  contactErrors,
  sideOf,
  type Message,
  type NewMessage,
  type NewThread,
} from '@spotset/core/contact';
import { DataSource, type EntityManager } from 'typeorm';
import { lockUsers } from '../accounts/lock-users.js';
import { Clock } from '../platform/clock.js';
import { found, Refusal } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { indexThread } from './desk/search.queries.js';
import { findMember } from './find-member.js';
import { checkHourlyLimit, OLDEST_THAT_COUNTS } from './hourly-limit.js';
import { MessageEntity } from './message.entity.js';
import { ThreadPhotos } from './photos/photos.service.js';
import { checkNothingMissed, findThread, holdThread } from './thread-access.js';
import { contextOf } from './thread-context.js';
import { ThreadNews } from './thread-news.service.js';
import { ThreadEntity } from './thread.entity.js';
import { readMessage } from './thread.queries.js';

function memberOf(actor: Actor, { userId }: NewThread): string {
  if (actor.role === 'member') {
    if (userId && userId !== actor.id) throw new Refusal(commonErrors.forbidden);
    return actor.id;
  }
  if (userId) return userId;
  throw Refusal.onField('userId', { code: 'required', message: 'Name the member to write to.' });
}

/** Writes threads and messages. What is sent a second time under its id changes nothing. */
@Injectable()
export class Posting {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly photos: ThreadPhotos,
    private readonly news: ThreadNews,
  ) {}

  async start(actor: Actor, input: NewThread): Promise<void> {
    const userId = memberOf(actor, input);
    const { id, topic, subject } = input;
    await this.database.transaction(async (tx) => {
      await lockUsers(tx, [userId]);
      if (await this.sentBefore(tx, actor, id, id)) {
        if (await tx.existsBy(ThreadEntity, { id, userId })) return;
        throw new Refusal(commonErrors.conflict);
      }
      const now = this.clock.now();
      await tx.insert(ThreadEntity, {
        ...{ id, userId, topic, subject, createdAt: now, lastMessageAt: now },
        context: await contextOf(tx, input, (await findMember(tx, userId)).membership),
        startedBy: sideOf(actor),
        // Until its first message, below, gives it its status.
        status: 'closed',
      });
      await this.addMessage(tx, actor, await tx.findOneByOrFail(ThreadEntity, { id }), input);
    });
  }

  post(actor: Actor, threadId: string, input: NewMessage): Promise<Message> {
    return this.database.transaction(async (tx) => {
      const thread = await holdThread(tx, actor, threadId);
      if (input.note && actor.role !== 'admin') throw new Refusal(commonErrors.forbidden);
      const sent = await this.sentBefore(tx, actor, threadId, input.id);
      if (sent) return sent;
      await checkNothingMissed(tx, actor, threadId, input.afterId);
      if (input.note) return this.addNote(tx, actor, thread, input);
      return this.addMessage(
        tx,
        actor,
        { ...thread, assigneeId: thread.assignee?.id ?? null },
        input,
      );
    });
  }

  private async sentBefore(
    tx: EntityManager,
    actor: Actor,
    threadId: string,
    id: string,
  ): Promise<Message | null> {
    if (!(await tx.existsBy(MessageEntity, { id }))) return null;
    const message = await readMessage(tx, threadId, id);
    if (message?.authorId !== actor.id) throw new Refusal(commonErrors.conflict);
    return message;
  }

  private async addMessage(
    tx: EntityManager,
    actor: Actor,
    before: ThreadEntity,
    input: NewMessage,
  ): Promise<Message> {
    const [side, at] = [sideOf(actor), this.clock.now()];
    if (side === 'member') {
      const where = { authorId: actor.id };
      const oldest = await tx.find(MessageEntity, { where, ...OLDEST_THAT_COUNTS });
      checkHourlyLimit(oldest, at, contactErrors.too_many_messages);
    }
    const state = afterMessage(before, side, at);
    const assigneeId = before.assigneeId ?? (side === 'desk' ? actor.id : null);
    await tx.update(ThreadEntity, { id: before.id }, { ...state, assigneeId });
    const place = { number: state.messageCount, noteNumber: 0, at };
    const message = await this.store(tx, actor, before, input, place);

    const thread = await findThread(tx, actor, before.id);
    if (side === 'desk') await this.news.replied(tx, thread, message);
    else if (before.status !== 'open') await this.news.beganWaiting(tx, thread);
    await this.news.changed(tx, thread);
    return message;
  }

  private async addNote(
    tx: EntityManager,
    actor: Actor,
    thread: ThreadEntity,
    input: NewMessage,
  ): Promise<Message> {
    const number = thread.messageCount;
    const noteNumber = await tx.countBy(MessageEntity, { threadId: thread.id, number });
    await this.news.changedForDesk(tx, thread);
    return this.store(tx, actor, thread, input, { number, noteNumber, at: this.clock.now() });
  }

  private async store(
    tx: EntityManager,
    actor: Actor,
    thread: ThreadEntity,
    { id, body, photoId }: NewMessage,
    place: Pick<MessageEntity, 'number' | 'noteNumber' | 'at'>,
  ): Promise<Message> {
    if (photoId) await this.photos.handOver(tx, actor, photoId, thread.userId);
    const author = { authorId: actor.id, side: sideOf(actor) };
    await tx.insert(MessageEntity, { id, threadId: thread.id, body, photoId, ...author, ...place });
    await indexThread(tx, thread, body);
    return found(await readMessage(tx, thread.id, id));
  }
}
