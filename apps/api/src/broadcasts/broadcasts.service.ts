import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@spotset/core';
import {
  broadcastErrors,
  type Audience,
  type AudienceSize,
  type Broadcast,
  type NewBroadcast,
} from '@spotset/core/notices';
import { DataSource, type EntityManager } from 'typeorm';
import { ClassTypeEntity } from '../classes/class-type.entity.js';
import { readSession, readStartCursor } from '../classes/session.queries.js';
import { Clock } from '../platform/clock.js';
import { toPage } from '../platform/database/paging.js';
import { found, Refusal } from '../platform/errors/refusal.js';
import { BroadcastSender } from './broadcast-sender.service.js';
import { BroadcastEntity } from './broadcast.entity.js';
import { readBroadcast, readBroadcasts } from './broadcast.queries.js';

/** Keeps only the id that the audience goes by, and checks that it names something. */
async function checked(tx: EntityManager, chosen: Audience): Promise<Audience> {
  const { audience } = chosen;
  const sessionId = audience === 'session' ? chosen.sessionId : null;
  const classTypeId = audience === 'regulars' ? chosen.classTypeId : null;
  if (sessionId) await readSession(tx, sessionId);
  if (classTypeId) found(await tx.findOneBy(ClassTypeEntity, { id: classTypeId }));
  return { audience, sessionId, classTypeId };
}

function isRepeatOf(stored: BroadcastEntity, wanted: BroadcastEntity): boolean {
  const fields = ['kind', 'title', 'body', 'audience', 'sessionId', 'classTypeId'] as const;
  const sameTime = stored.sendAt.getTime() === wanted.sendAt.getTime();
  return (
    fields.every((field) => stored[field] === wanted[field]) &&
    (stored.status !== 'scheduled' || sameTime)
  );
}

@Injectable()
export class BroadcastsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly sender: BroadcastSender,
  ) {}

  async list({ cursor, limit }: PageQuery): Promise<Page<Broadcast>> {
    const rows = await readBroadcasts(this.database.manager, ...readStartCursor(cursor), limit + 1);
    return toPage(rows, limit, ({ sendAt, id }) => [sendAt, id]);
  }

  async get(id: string): Promise<Broadcast> {
    return found((await readBroadcast(this.database.manager, id))[0]);
  }

  async sizeOf(audience: Audience): Promise<AudienceSize> {
    const { manager } = this.database;
    return { size: await this.sender.sizeOf(manager, await checked(manager, audience)) };
  }

  async create(wanted: NewBroadcast): Promise<Broadcast> {
    await this.database.transaction(async (tx) => {
      const broadcast = tx.create(BroadcastEntity, {
        ...wanted,
        ...(await checked(tx, wanted)),
        status: 'scheduled',
        sendAt: new Date(wanted.sendAt ?? this.clock.now()),
      });
      await tx
        .createQueryBuilder()
        .insert()
        .into(BroadcastEntity)
        .values(broadcast)
        .orIgnore()
        .execute();
      if (!isRepeatOf(await tx.findOneByOrFail(BroadcastEntity, { id: wanted.id }), broadcast)) {
        throw new Refusal(broadcastErrors.broadcast_differs);
      }
      await this.sender.sendWhenDue(tx, wanted.id);
    });
    return this.get(wanted.id);
  }

  withdraw(id: string): Promise<void> {
    return this.database.transaction(async (tx) => {
      await tx.update(BroadcastEntity, { id, status: 'scheduled' }, { status: 'withdrawn' });
      const { status } = found(await tx.findOneBy(BroadcastEntity, { id }));
      if (status === 'sent') throw new Refusal(broadcastErrors.broadcast_already_sent);
      await this.sender.tellAdmins(tx);
    });
  }
}
