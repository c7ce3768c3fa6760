import { Injectable } from '@nestjs/common';
import { contactTopics, type Message, type ThreadEvent } from '@spotset/core/contact';
import { IsNull, type EntityManager } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';
import { NoticesService } from '../notices/notices.service.js';
import { LiveEvents, type Audience } from '../platform/live/live-events.service.js';
import type { ThreadRow } from './thread.queries.js';

function factsOf({ id, userId, subject }: ThreadRow): {
  threadId: string;
  memberId: string;
  subject: string;
} {
  return { threadId: id, memberId: userId, subject };
}

/** Who hears of what happens in a thread. */
@Injectable()
export class ThreadNews {
  constructor(
    private readonly live: LiveEvents,
    private readonly notices: NoticesService,
  ) {}

  /** For notes and assignments, of which the member learns nothing. */
  changedForDesk(tx: EntityManager, { id }: ThreadEvent): Promise<void> {
    return this.publish(tx, { roles: ['admin'] }, { id });
  }

  async changed(tx: EntityManager, { id, userId }: ThreadRow): Promise<void> {
    await this.changedForDesk(tx, { id });
    await this.publish(tx, { userIds: [userId] }, { id });
  }

  async replied(
    tx: EntityManager,
    thread: ThreadRow,
    { authorName, body }: Message,
  ): Promise<void> {
    const reply = { ...factsOf(thread), authorName: authorName ?? '', body: body || '📷' };
    await this.notices.tell(tx, [thread.userId], { type: 'reply', ...reply });
  }

  /** To its assignee, or else to every admin. */
  async beganWaiting(tx: EntityManager, thread: ThreadRow): Promise<void> {
    const { assignee, memberName } = thread;
    const told = assignee ? [assignee.id] : await this.admins(tx);
    await this.notices.tell(tx, told, { type: 'thread_new', ...factsOf(thread), memberName });
  }

  /** To every admin, because its assignee may be away. */
  async stillWaiting(tx: EntityManager, thread: ThreadRow): Promise<void> {
    const facts = { ...factsOf(thread), memberName: thread.memberName };
    await this.notices.tell(tx, await this.admins(tx), { type: 'thread_waiting', ...facts });
  }

  async assigned(tx: EntityManager, thread: ThreadRow, assigneeId: string): Promise<void> {
    const facts = { ...factsOf(thread), memberName: thread.memberName };
    await this.notices.tell(tx, [assigneeId], { type: 'thread_assigned', ...facts });
  }

  private publish(tx: EntityManager, audience: Audience, data: ThreadEvent): Promise<void> {
    return this.live.publish(tx, audience, { topic: contactTopics.thread, data });
  }

  private async admins(tx: EntityManager): Promise<string[]> {
    const where = { role: 'admin', membershipId: IsNull() } as const;
    return (await tx.find(UserEntity, { select: { id: true }, where })).map(({ id }) => id);
  }
}
