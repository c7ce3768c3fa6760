import { Injectable } from '@nestjs/common';
import { idSchema, instantSchema, type Page } from '@spotset/core';
import { historyEntryOf, type HistoryEntry, type HistoryQuery } from '@spotset/core/training';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { readCursor, toPage } from '../platform/database/paging.js';
import { found } from '../platform/errors/refusal.js';
import type { Actor } from '../platform/http/access.js';
import { entriesBefore, entriesById } from './history.queries.js';

const cursorSchema = z.tuple([instantSchema.transform((date) => new Date(date)), idSchema]);

@Injectable()
export class HistoryService {
  constructor(private readonly database: DataSource) {}

  async list(actor: Actor, { cursor, limit, kind }: HistoryQuery): Promise<Page<HistoryEntry>> {
    const before = readCursor(cursor, cursorSchema) ?? ['infinity', null];
    const rows = await entriesBefore(this.database.manager, actor.id, ...before, kind, limit + 1);
    return toPage(rows.map(historyEntryOf), limit, ({ date, id }) => [date, id]);
  }

  async read(actor: Actor, id: string): Promise<HistoryEntry> {
    const rows = await entriesById(this.database.manager, [id]);
    return historyEntryOf(found(rows.find(({ userId }) => userId === actor.id)));
  }
}
