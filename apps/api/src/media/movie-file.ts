import { MEGABYTE } from '@spotset/core/media';
import type { FileHandle } from 'node:fs/promises';
import { readAt, refuseVideo, zero, type Span } from './video-file.js';

/** Its span is that of its content, which follows the header. */
export interface Box extends Span {
  type: string;
  headerStart: number;
}

/** Both are far more than a camera writes, even with a fragment for each frame. */
const MAX_READ_BYTES = 16 * MEGABYTE;
const MAX_BOXES = 1_000_000;

export const isTooLarge = (box: Box): boolean => box.end - box.start > MAX_READ_BYTES;

/** An MP4 or MOV file, which is boxes within boxes. It is changed in place, and no byte moves. */
export class MovieFile {
  private boxesRead = 0;

  constructor(private readonly file: FileHandle) {}

  /** All, or those of one type, up to the first bytes that are no box. */
  async boxesIn({ start, end }: Span, type?: string): Promise<Box[]> {
    const boxes: Box[] = [];
    for (let box = await this.boxAt(start, end); box; box = await this.boxAt(box.end, end)) {
      if (!type || box.type === type) boxes.push(box);
    }
    return boxes;
  }

  /** Follows the types downwards, taking the first box of each. */
  async find(within: Span, type: string, ...deeper: string[]): Promise<Box | undefined> {
    const [box] = await this.boxesIn(within, type);
    const [next, ...rest] = deeper;
    return box && next ? this.find(box, next, ...rest) : box;
  }

  /** Empty for a box that is missing or too large. */
  async read(box: Box | undefined): Promise<Buffer> {
    if (!box || isTooLarge(box)) return Buffer.alloc(0);
    return readAt(this.file, box.start, box.end - box.start);
  }

  /** Turns the box into padding, which players skip. */
  async blank(box: Box): Promise<void> {
    await zero(this.file, box);
    await this.file.write('free', box.headerStart + 4);
  }

  private async boxAt(headerStart: number, limit: number): Promise<Box | null> {
    if (headerStart >= limit) return null;
    if (++this.boxesRead > MAX_BOXES) refuseVideo();
    const header = await readAt(this.file, headerStart, 16);
    const type = header.toString('latin1', 4, 8);
    const size = header.readUInt32BE(0);
    // A size of 1 is followed by the real one in 64 bits, and 0 means "all the rest".
    const isLarge = size === 1;
    const start = headerStart + (isLarge ? 16 : 8);
    const end =
      size === 0 ? limit : headerStart + (isLarge ? Number(header.readBigUInt64BE(8)) : size);
    // A recording that was cut short ends inside its samples, and still plays.
    if (end < start || (end > limit && type !== 'mdat')) return null;
    return { type, headerStart, start, end: Math.min(end, limit) };
  }
}
