import type { Page } from '@spotset/core';

const [OPENING, COMMA] = [Buffer.from('{"items":['), Buffer.from(',')];

const jsonOf = (value: unknown): Buffer => Buffer.from(JSON.stringify(value));

/** A page that many callers get at once, nearly alike. What they share becomes JSON only once. */
export class SharedPage<Item> {
  private readonly items: { item: Item; json: Buffer }[];
  private readonly closing: Buffer;

  constructor({ items, next }: Page<Item>) {
    this.items = items.map((item) => ({ item, json: jsonOf(item) }));
    this.closing = Buffer.from(`],"next":${JSON.stringify(next)}}`);
  }

  /** `personal` answers the very item that it was given, unless the caller sees it differently. */
  jsonWith(personal: (item: Item) => Item): Buffer {
    const parts: Buffer[] = [OPENING];
    for (const { item, json } of this.items) {
      const own = personal(item);
      if (parts.length > 1) parts.push(COMMA);
      parts.push(own === item ? json : jsonOf(own));
    }
    parts.push(this.closing);
    return Buffer.concat(parts);
  }
}
