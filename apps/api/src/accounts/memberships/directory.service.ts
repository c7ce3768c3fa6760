import { Injectable } from '@nestjs/common';
import { idSchema, type Page } from '@spotset/core';
import {
  memberSummarySchema,
  type MemberQuery,
  type Membership,
  type MemberSummary,
} from '@spotset/core/accounts';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Clock } from '../../platform/clock.js';
import { readCursor, toPage } from '../../platform/database/paging.js';
import { found } from '../../platform/errors/refusal.js';
import { directoryPage, membershipWithId } from './directory.queries.js';

const cursorSchema = z.tuple([z.string().refine((entry) => !entry.includes('\0')), idSchema]);

/** Reads the member list. */
@Injectable()
export class Directory {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  async one(id: string, manager = this.database.manager): Promise<Membership> {
    return found((await membershipWithId(manager, id))[0]);
  }

  async search({ q = '', filter, cursor, limit }: MemberQuery): Promise<Page<Membership>> {
    const after = readCursor(cursor, cursorSchema) ?? ['', null];
    const rows = await directoryPage(q !== '', filter)(
      this.database.manager,
      q,
      ...after,
      this.clock.today(),
      limit + 1,
    );
    const { items, next } = toPage(rows, limit, ({ entry, id }) => [entry, id]);
    return { items: items.map(({ entry, ...membership }) => membership), next };
  }

  async summaries(query: MemberQuery): Promise<Page<MemberSummary>> {
    const { items, next } = await this.search(query);
    return { items: items.map((membership) => memberSummarySchema.parse(membership)), next };
  }
}
