import { Injectable } from '@nestjs/common';
import { DAY, HOUR, idSchema, instantSchema } from '@spotset/core';
import {
  INBOX_KEEPS_DAYS,
  type Announcement,
  type InboxPage,
  type InboxQuery,
  type Receipts,
} from '@spotset/core/notices';
import { DataSource, LessThan } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../platform/clock.js';
import { readCursor, toPage, writeCursor } from '../platform/database/paging.js';
import { found } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { Jobs } from '../platform/jobs/jobs.service.js';
import { AnnouncementEntity } from './announcement.entity.js';
import {
  checkpointSchema,
  markReceipts,
  readEntry,
  readInbox,
  readInboxFrom,
  readInboxSince,
} from './inbox.queries.js';
import { toAnnouncement } from './wording/to-announcement.js';

const cursorSchema = z.tuple([instantSchema.transform((time) => new Date(time)), idSchema]);
const FROM_THE_TOP = ['infinity', '00000000-0000-0000-0000-000000000000'];

@Injectable()
export class InboxService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.repeat('forget-old-notices', '20 3 * * *', () => this.forgetOld());
  }

  async list(actor: Actor, { cursor, since, limit }: InboxQuery): Promise<InboxPage> {
    const { manager } = this.database;
    const at = this.clock.now();
    const seen = readCursor(since, checkpointSchema);
    const page = [actor.id, ...(readCursor(cursor, cursorSchema) ?? FROM_THE_TOP), limit + 1];

    let [answer] = await (seen
      ? readInboxSince(manager, ...page, seen.next, seen.running)
      : readInbox(manager, ...page));
    if (seen && seen.epoch !== answer?.snapshot.epoch) {
      [answer] = await readInboxFrom(manager, ...page, new Date(Date.parse(seen.at) - HOUR));
    }

    const { entries, snapshot } = found(answer);
    const worded = entries.map((entry) =>
      toAnnouncement(entry, actor.language, this.clock.timeZone),
    );
    return {
      ...toPage(worded, limit, ({ sentAt, id }) => [sentAt, id]),
      checkpoint: writeCursor({ ...snapshot, at }),
    };
  }

  async get(actor: Actor, id: string): Promise<Announcement> {
    const [entry] = await readEntry(this.database.manager, actor.id, id);
    return toAnnouncement(found(entry), actor.language, this.clock.timeZone);
  }

  async acknowledge(actor: Actor, { ids, stage }: Receipts): Promise<void> {
    await markReceipts(this.database.manager, actor.id, ids, stage, this.clock.now());
  }

  private async forgetOld(): Promise<void> {
    const oldest = new Date(this.clock.now().getTime() - INBOX_KEEPS_DAYS * DAY);
    await this.database.manager.delete(AnnouncementEntity, { sentAt: LessThan(oldest) });
  }
}
