import { instantSchema, type Page, type PageQuery } from '@spotset/core';
import type { ThreadStatus, ThreadTopic } from '@spotset/core/contact';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { readCursor, toPage } from '../platform/database/paging.js';
import {
  cursorNumberSchema,
  LAST_MESSAGE,
  THREAD_COLUMNS,
  type ThreadRow,
} from './thread.queries.js';

export interface ThreadFilter extends PageQuery {
  status?: ThreadStatus;
  topic?: ThreadTopic;
  assigneeId?: string;
}

/** Of a thread `t`. Its values are the first three of the query, from `filterValues`. */
export const FILTER = `($1::text IS NULL OR t.status = $1) AND ($2::text IS NULL OR t.topic = $2)
  AND ($3::uuid IS NULL OR t."assigneeId" = $3)`;

export function filterValues({ status, topic, assigneeId }: ThreadFilter): unknown[] {
  return [status, topic, assigneeId];
}

const LONGEST_WAIT_FIRST = { time: 'waitingSince', after: '>', direction: 'ASC' } as const;
const LATEST_FIRST = { time: 'lastMessageAt', after: '<', direction: 'DESC' } as const;

const cursorSchema = z.tuple([instantSchema, cursorNumberSchema]);

/** Not a prepared statement, because the best index depends on which filters are set. */
export async function listThreads(
  manager: EntityManager,
  filter: ThreadFilter & { userId?: string },
): Promise<Page<ThreadRow>> {
  const { time, after, direction } = filter.status === 'open' ? LONGEST_WAIT_FIRST : LATEST_FIRST;
  const order = `ORDER BY t."${time}" ${direction}, t.number ${direction}`;
  const from = readCursor(filter.cursor, cursorSchema) ?? [null, null];
  const rows = await manager.query<ThreadRow[]>(
    `SELECT ${THREAD_COLUMNS} FROM (
      SELECT * FROM threads t WHERE ${FILTER} AND ($4::uuid IS NULL OR t."userId" = $4)
        AND ($5::timestamptz IS NULL OR (t."${time}", t.number) ${after} ($5, $6::int))
      ${order} LIMIT $7) t, ${LAST_MESSAGE} ${order}`,
    [...filterValues(filter), filter.userId, ...from, filter.limit + 1],
  );
  return toPage(rows, filter.limit, (last) => [last[time], last.number]);
}
