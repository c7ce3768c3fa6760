import { wholeNumberSchema, type Page, type PageQuery } from '@spotset/core';
import type { Message, Side, ThreadSummary } from '@spotset/core/contact';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { readCursor, toPage } from '../platform/database/paging.js';
import { statement } from '../platform/database/statement.js';
import type { ThreadEntity } from './thread.entity.js';

export interface ThreadRow extends ThreadEntity {
  memberName: string;
  assignee: ThreadSummary['assignee'];
  lastSide: Side;
  lastBody: string;
}

/** Of a thread `t`. One whose assignee is no longer an admin counts as nobody's. */
export const THREAD_COLUMNS = `t.*,
  (SELECT trim("firstName" || ' ' || "lastName") FROM users WHERE id = t."userId") AS "memberName",
  (SELECT json_build_object('id', id, 'name', "firstName") FROM users
    WHERE id = t."assigneeId" AND role = 'admin' AND active) AS assignee, last.*`;

export const LAST_MESSAGE = `LATERAL (
  SELECT side AS "lastSide", left(body, 140) AS "lastBody" FROM thread_messages
  WHERE "threadId" = t.id AND number = t."messageCount" AND "noteNumber" = 0 LIMIT 1) last`;

export const threadWithId = statement<ThreadRow>(
  `SELECT ${THREAD_COLUMNS} FROM threads t, ${LAST_MESSAGE} WHERE t.id = $1`,
);

/** A PostgreSQL `int` in a cursor. */
export const cursorNumberSchema = wholeNumberSchema(-(2 ** 31), 2 ** 31 - 1);

export function toSummary(row: ThreadRow, reader: Side): ThreadSummary {
  const { id, userId, memberName, topic, subject, status, context, helped } = row;
  const [ownSeen, otherSeen] =
    reader === 'member' ? [row.memberSeen, row.deskSeen] : [row.deskSeen, row.memberSeen];
  return {
    ...{ id, userId, memberName, topic, subject, status, context, helped },
    createdAt: row.createdAt.toISOString(),
    waitingSince: row.waitingSince?.toISOString() ?? null,
    preview: { side: row.lastSide, body: row.lastBody, at: row.lastMessageAt.toISOString() },
    unread: ownSeen < row.messageCount,
    seenUpTo: otherSeen,
    ...(reader === 'desk' && { assignee: row.assignee }),
  };
}

type MessageRow = Omit<Message, 'at' | 'note'> & { at: Date; noteNumber: number };

const MESSAGES = `
  SELECT m.id, m.number, m."noteNumber", m.side, m."authorId", m.body, m.at,
    (SELECT "firstName" FROM users WHERE id = m."authorId") AS "authorName",
    (SELECT json_build_object('id', id, 'width', width, 'height', height) FROM thread_photos
      WHERE id = m."photoId") AS photo
  FROM thread_messages m WHERE m."threadId" = $1`;

const messageWithId = statement<MessageRow>(`${MESSAGES} AND m.id = $2`);

const messagesBefore = statement<MessageRow>(`${MESSAGES}
  AND ($2::boolean OR m."noteNumber" = 0) AND (m.number, m."noteNumber") < ($3, $4)
  ORDER BY m.number DESC, m."noteNumber" DESC LIMIT $5`);

function toMessage({ noteNumber, at, ...message }: MessageRow): Message {
  return { ...message, note: noteNumber > 0, at: at.toISOString() };
}

export async function readMessage(
  tx: EntityManager,
  threadId: string,
  id: string,
): Promise<Message | undefined> {
  return (await messageWithId(tx, threadId, id)).map(toMessage)[0];
}

const messageCursorSchema = z.tuple([cursorNumberSchema, cursorNumberSchema]);

/** Pages run from the thread's end to its start; within one, messages are in their own order. */
export async function readMessages(
  tx: EntityManager,
  thread: Pick<ThreadEntity, 'id' | 'messageCount'>,
  reader: Side,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  const before = readCursor(cursor, messageCursorSchema) ?? [thread.messageCount + 1, 0];
  const rows = await messagesBefore(tx, thread.id, reader === 'desk', ...before, limit + 1);
  const { items, next } = toPage(rows, limit, ({ number, noteNumber }) => [number, noteNumber]);
  return { items: items.map(toMessage).reverse(), next };
}
