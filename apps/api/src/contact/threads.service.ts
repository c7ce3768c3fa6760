import { Injectable } from '@nestjs/common';
import { commonErrors, pageQuerySchema, type Page, type PageQuery } from '@spotset/core';
import {
  contactErrors,
  searchWords,
  sideOf,
  withStatus,
  type Thread,
  type ThreadChange,
  type ThreadsQuery,
  type ThreadSummary,
} from '@spotset/core/contact';
import { DataSource, LessThan, type EntityManager } from 'typeorm';
import { UserEntity } from '../accounts/user.entity.js';
import { Clock } from '../platform/clock.js';
import { found, Refusal } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { searchThreads } from './desk/search.queries.js';
import { MessageEntity } from './message.entity.js';
import { checkNothingMissed, findThread, holdThread } from './thread-access.js';
import { listThreads } from './thread-list.queries.js';
import { ThreadNews } from './thread-news.service.js';
import { ThreadEntity } from './thread.entity.js';
import { readMessages, toSummary, type ThreadRow } from './thread.queries.js';

const FIRST_PAGE = pageQuerySchema.parse({});

function mayChange({ role }: Actor, { status, helped, assigneeId }: ThreadChange): boolean {
  return role === 'admin' ? helped === undefined : status !== 'open' && assigneeId === undefined;
}

@Injectable()
export class ThreadsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly news: ThreadNews,
  ) {}

  async list(actor: Actor, { q = '', mine, ...query }: ThreadsQuery): Promise<Page<ThreadSummary>> {
    const side = sideOf(actor);
    // The search also finds the words of notes.
    if (side === 'member' && (q || mine)) throw new Refusal(commonErrors.forbidden);
    const { manager } = this.database;
    const filter = { ...query, assigneeId: mine ? actor.id : undefined };
    const words = searchWords(q);
    const { items, next } =
      words.length > 0
        ? await searchThreads(manager, words, filter)
        : await listThreads(manager, {
            ...filter,
            userId: side === 'member' ? actor.id : undefined,
          });
    return { items: items.map((row) => toSummary(row, side)), next };
  }

  async read(actor: Actor, id: string, page: PageQuery = FIRST_PAGE): Promise<Thread> {
    const { manager } = this.database;
    const thread = await findThread(manager, actor, id);
    const { items, next } = await readMessages(manager, thread, sideOf(actor), page);
    return { ...toSummary(thread, sideOf(actor)), messages: items, next };
  }

  change(actor: Actor, id: string, change: ThreadChange): Promise<ThreadSummary> {
    const { status, helped, assigneeId, afterId } = change;
    return this.database.transaction(async (tx) => {
      const thread = await holdThread(tx, actor, id);
      if (!mayChange(actor, change)) throw new Refusal(commonErrors.forbidden);
      await checkNothingMissed(tx, actor, id, afterId);
      if (assigneeId !== undefined) await this.assign(tx, actor, thread, assigneeId);
      if (status || helped !== undefined) {
        const wait = status && withStatus(thread, status, this.clock.now());
        await tx.update(ThreadEntity, { id }, { ...wait, helped: helped ?? thread.helped });
        await this.news.changed(tx, thread);
      }
      return toSummary(await findThread(tx, actor, id), sideOf(actor));
    });
  }

  /** The caller's side has seen the thread up to that message. The mark never moves back. */
  markSeen(actor: Actor, id: string, messageId: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      const thread = await holdThread(tx, actor, id);
      const message = { id: messageId, threadId: id, noteNumber: 0 };
      const { number } = found(await tx.findOneBy(MessageEntity, message));
      const mark = `${sideOf(actor)}Seen` as const;
      const moved = await tx.update(
        ThreadEntity,
        { id, [mark]: LessThan(number) },
        { [mark]: number },
      );
      if (moved.affected) await this.news.changed(tx, thread);
    });
  }

  private async assign(
    tx: EntityManager,
    actor: Actor,
    thread: ThreadRow,
    assigneeId: string | null,
  ): Promise<void> {
    if (
      assigneeId &&
      !(await tx.existsBy(UserEntity, { id: assigneeId, role: 'admin', active: true }))
    ) {
      throw new Refusal(contactErrors.not_an_admin);
    }
    if (assigneeId === thread.assigneeId) return;
    await tx.update(ThreadEntity, { id: thread.id }, { assigneeId });
    await this.news.changedForDesk(tx, thread);
    if (assigneeId && assigneeId !== actor.id) await this.news.assigned(tx, thread, assigneeId);
  }
}
