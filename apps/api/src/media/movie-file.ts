import { MEGABYTE } from '@spotset/core/media';
import type { FileHandle } from 'node:fs/promises';

export interface Span {
  start: number;
  end: number;
}

/** Its span is that of its content, which follows the header. */
export interface Box extends Span {
  type: string;
  headerStart: number;
}

/** Both are far more than a camera writes. */
const MAX_READ_BYTES = 16 * MEGABYTE;
const MAX_BOXES = 10_000;

const ZEROS = Buffer.alloc(64 * 1024);

/** An MP4 or MOV file, which is boxes within boxes. It is changed in place, and no byte moves. */
export class MovieFile {
  private boxesRead = 0;

  constructor(private readonly file: FileHandle) {}

  /** Up to the first bytes that are no box. */
  async boxesIn({ start, end }: Span): Promise<Box[]> {
    const boxes: Box[] = [];
    for (let box = await this.boxAt(start, end); box; box = await this.boxAt(box.end, end)) {
      boxes.push(box);
    }
    return boxes;
  }

  /** Follows the types downwards, taking the first box of each. */
  async find(within: Span, type: string, ...deeper: string[]): Promise<Box | undefined> {
    const box = (await this.boxesIn(within)).find((inner) => inner.type === type);
    const [next, ...rest] = deeper;
    return box && next ? this.find(box, next, ...rest) : box;
  }

  /** Empty for a box that is missing or too large. */
  async read(box: Box | undefined): Promise<Buffer> {
    if (!box || box.end - box.start > MAX_READ_BYTES) return Buffer.alloc(0);
    const content = Buffer.alloc(box.end - box.start);
    await this.file.read(content, { position: box.start });
    return content;
  }

  async zero({ start, end }: Span): Promise<void> {
    for (let position = start; position < end; position += ZEROS.length) {
      await this.file.write(ZEROS, 0, Math.min(ZEROS.length, end - position), position);
    }
  }

  /** Turns the box into padding, which players skip. */
  async blank(box: Box): Promise<void> {
    await this.zero(box);
    await this.file.write('free', box.headerStart + 4);
  }

  private async boxAt(headerStart: number, limit: number): Promise<Box | null> {
    if (++this.boxesRead > MAX_BOXES) return null;
    const { buffer: header } = await this.file.read(Buffer.alloc(16), { position: headerStart });
    const size = header.readUInt32BE(0);
    // A size of 1 is followed by the real one in 64 bits, and 0 means "all the rest".
    const isLarge = size === 1;
    const start = headerStart + (isLarge ? 16 : 8);
    const end =
      size === 0 ? limit : headerStart + (isLarge ? Number(header.readBigUInt64BE(8)) : size);
    if (end < start || end > limit) return null;
    return { type: header.toString('latin1', 4, 8), headerStart, start, end };
  }
}
