import type { Page, PageQuery } from '@spotset/core';
import {
  Column,
  Generated,
  MoreThan,
  PrimaryGeneratedColumn,
  type DataSource,
  type EntityManager,
} from 'typeorm';
import type { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging.js';
import { found } from '../../platform/errors/refusal.js';
import type { Audience, LiveEvents } from '../../platform/live/live-events.service.js';
import { cursorNumberSchema } from '../thread.queries.js';

export abstract class ListedAnswer {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('int', { unique: true })
  @Generated('increment')
  position!: number;
}

interface AnswerKind<Answer> {
  entity: new () => ListedAnswer;
  schema: z.ZodType<Answer>;
  topic: string;
  audience: Audience;
}

/** Answers that the desk has written ahead, in the order in which it added them. */
export class AnswerList<Answer extends { id: string }> {
  constructor(
    private readonly database: DataSource,
    private readonly live: LiveEvents,
    private readonly kind: AnswerKind<Answer>,
  ) {}

  async page({ cursor, limit }: PageQuery): Promise<Page<Answer>> {
    const rows = await this.database.manager.find(this.kind.entity, {
      where: { position: MoreThan(readCursor(cursor, cursorNumberSchema) ?? 0) },
      order: { position: 'ASC' },
      take: limit + 1,
    });
    const { items, next } = toPage(rows, limit, ({ position }) => position);
    return { items: items.map((row) => this.kind.schema.parse(row)), next };
  }

  add(input: Omit<Answer, 'id'>): Promise<Answer> {
    return this.edit((tx) => tx.save(Object.assign(new this.kind.entity(), input)));
  }

  replace(id: string, input: Omit<Answer, 'id'>): Promise<Answer> {
    return this.edit(async (tx) => tx.save(Object.assign(await this.hold(tx, id), input)));
  }

  async remove(id: string): Promise<void> {
    await this.edit(async (tx) => {
      const answer = await this.hold(tx, id);
      await tx.delete(this.kind.entity, { id });
      return answer;
    });
  }

  private async hold(tx: EntityManager, id: string): Promise<ListedAnswer> {
    const lock = { mode: 'pessimistic_write' } as const;
    return found(await tx.findOne(this.kind.entity, { where: { id }, lock }));
  }

  private edit(work: (tx: EntityManager) => Promise<ListedAnswer>): Promise<Answer> {
    const { schema, audience, topic } = this.kind;
    return this.database.transaction(async (tx) => {
      const answer = schema.parse(await work(tx));
      await this.live.publish(tx, audience, { topic });
      return answer;
    });
  }
}
