import type { Page } from '@spotset/core';
import type { z } from 'zod';
import { Refusal } from '../errors/refusal.js';

/**
 * Makes a page of rows that were read with `limit + 1`. `keyOf` gives a row's place in the order,
 * which comes back through `readCursor`.
 */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (last: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  return { items, next: last === undefined ? null : writeCursor(keyOf(last)) };
}

export function writeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function readCursor<Key>(
  cursor: string | undefined,
  schema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw Refusal.onField('cursor', {
      code: 'invalid_value',
      message: 'Not a cursor that this list gave out.',
    });
  }
}
