import { MEGABYTE } from '@spotset/core/media';
import { open, type FileHandle } from 'node:fs/promises';

interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

const CONTAINERS = ['moov', 'trak'];
const TAG_BOXES = ['udta', 'meta'];
/** As Android, 3GPP and Apple name it. */
const LOCATION_TAG = /©xyz|loci|quicktime\.location/;
/** Far more than a camera writes. */
const MAX_TAG_BYTES = 16 * MEGABYTE;
const MAX_BOXES = 10_000;

/** Null where the bytes are no box that ends by `limit`. */
async function readBox(file: FileHandle, start: number, limit: number): Promise<Box | null> {
  const { buffer: header } = await file.read(Buffer.alloc(16), { position: start });
  const size = header.readUInt32BE(0);
  // A size of 1 is followed by the real one in 64 bits, and 0 means "all the rest".
  const isLarge = size === 1;
  const contentStart = start + (isLarge ? 16 : 8);
  const end = size === 0 ? limit : start + (isLarge ? Number(header.readBigUInt64BE(8)) : size);
  if (end < contentStart || end > limit) return null;
  return { type: header.toString('latin1', 4, 8), start, contentStart, end };
}

async function blankIfLocated(file: FileHandle, { start, contentStart, end }: Box): Promise<void> {
  if (end - contentStart > MAX_TAG_BYTES) return;
  const { buffer } = await file.read(Buffer.alloc(end - contentStart), { position: contentStart });
  if (!LOCATION_TAG.test(buffer.toString('latin1'))) return;
  await file.write(buffer.fill(0), 0, buffer.length, contentStart);
  await file.write('free', start + 4);
}

/**
 * Turns the tags of an MP4 or MOV file into padding, if they say where it was filmed. No byte moves,
 * so the file's index stays right and its pictures are never read.
 */
export async function eraseVideoLocation(path: string, size: number): Promise<void> {
  const file = await open(path, 'r+');
  try {
    let box = await readBox(file, 0, size);
    for (let count = 0; box && count < MAX_BOXES; count += 1) {
      if (TAG_BOXES.includes(box.type)) await blankIfLocated(file, box);
      box = await readBox(file, CONTAINERS.includes(box.type) ? box.contentStart : box.end, size);
    }
    await file.sync();
  } finally {
    await file.close();
  }
}
