import { textSchema, type Page } from '@spotset/core';
import { fullName } from '@spotset/core/accounts';
import { MAX_SEARCH_LENGTH, wordsOf } from '@spotset/core/contact';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { readCursor, toPage } from '../../platform/database/paging.js';
import { statement } from '../../platform/database/statement.js';
import { findMember } from '../find-member.js';
import { FILTER, filterValues, type ThreadFilter } from '../thread-list.queries.js';
import type { ThreadEntity } from '../thread.entity.js';
import {
  cursorNumberSchema,
  LAST_MESSAGE,
  THREAD_COLUMNS,
  type ThreadRow,
} from '../thread.queries.js';

const addWords = statement(`
  INSERT INTO thread_words ("threadId", rank, word) SELECT $1, $2, unnest($3::text[])
  ON CONFLICT DO NOTHING`);

/** Lets the thread be found by this text, and by what it and its member are called now. */
export async function indexThread(
  tx: EntityManager,
  thread: ThreadEntity,
  text: string,
): Promise<void> {
  const { id, number, userId, subject, context } = thread;
  const member = await findMember(tx, userId);
  const about = context && 'name' in context ? context.name : '';
  const texts = [fullName(member), member.membership.memberNo, subject, about, text];
  await addWords(tx, id, -number, wordsOf(texts.join(' ')));
}

const beginsWith = (start: string): string =>
  `word >= ${start} AND word < ${start} || chr(1114111)`;

/**
 * Reads the index in order from the rarest typed word on, and stops when the page is full. A thread
 * stands only under the first of its words that fits, so that it is found once.
 */
const searchPage = statement<ThreadRow & { start: string; word: string }>(`
  WITH rarest AS MATERIALIZED (
    SELECT typed COLLATE "C" AS start FROM unnest($4::text[]) typed
    ORDER BY (SELECT count(*) FROM (
        SELECT FROM thread_words WHERE cardinality($4) > 1 AND ${beginsWith('typed')}
        ORDER BY word LIMIT 100) sample),
      length(typed) DESC, typed
    LIMIT 1)
  SELECT ${THREAD_COLUMNS} FROM (SELECT coalesce($5::text, start) AS start FROM rarest) lead, LATERAL (
    SELECT t.*, w.word, start FROM thread_words w,
      LATERAL (SELECT * FROM threads WHERE id = w."threadId" LIMIT 1) t
    WHERE (w.word, w.rank) > (coalesce($6::text, start), $7::int) AND w.word < start || chr(1114111)
      AND NOT EXISTS (SELECT FROM unnest($4) typed WHERE typed <> start AND (
        SELECT word FROM thread_words WHERE "threadId" = w."threadId" AND ${beginsWith('typed')}
        LIMIT 1) IS NULL)
      AND (w.word = start OR w.word = (
        SELECT min(word) FROM thread_words WHERE "threadId" = w."threadId" AND word >= start))
      AND ${FILTER}
    ORDER BY w.word, w.rank LIMIT $8) t, ${LAST_MESSAGE}
  ORDER BY t.word, t.number DESC`);

const wordSchema = textSchema(MAX_SEARCH_LENGTH);
const cursorSchema = z.tuple([wordSchema, wordSchema, cursorNumberSchema]);
const BEGINNING = [null, null, -(2 ** 31)];

/** Threads in which each word begins some word: whole words first, and then the newest first. */
export async function searchThreads(
  manager: EntityManager,
  words: string[],
  filter: ThreadFilter,
): Promise<Page<ThreadRow>> {
  const from = readCursor(filter.cursor, cursorSchema) ?? BEGINNING;
  const rows = await searchPage(manager, ...filterValues(filter), words, ...from, filter.limit + 1);
  return toPage(rows, filter.limit, ({ start, word, number }) => [start, word, -number]);
}
