import { MAX_PAGE_SIZE, type Page } from '@spotset/core';
import { api } from './api';

/** Every page of a list that the phone keeps whole. */
export async function readAll<Item>(path: string, params: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await api.get(path, {
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
}
