import type { FileHandle } from 'node:fs/promises';
import { readAt, refuseVideo, zero, type Span } from './video-file.js';

const ID = {
  segment: 0x18538067,
  tags: 0x1254c367,
  attachments: 0x1941a469,
  chapters: 0x1043a770,
  tracks: 0x1654ae6b,
  track: 0xae,
  trackNumber: 0xd7,
  trackType: 0x83,
  cluster: 0x1f43b675,
  simpleBlock: 0xa3,
  blockGroup: 0xa0,
  block: 0xa1,
  padding: 0xec,
};
/** A tag can have any name, and none is needed to play. */
const NOTES = [ID.tags, ID.attachments, ID.chapters];
/** Pictures and sound. */
const KEPT_TRACK_TYPES = [1, 2];

/** Its span is that of its content, which follows the header. */
interface Element extends Span {
  id: number;
  headerStart: number;
}

const numberOf = (bytes: Buffer): number => bytes.reduce((sum, byte) => sum * 256 + byte, 0);

/** A number whose leading zero bits count its further bytes. All ones after them mean "unknown". */
function varintOf(bytes: Buffer): { width: number; value: number; isUnknown: boolean } {
  const width = Math.clz32(bytes.readUInt8()) - 23;
  const mask = 0xff >> width;
  const digits = Buffer.from([bytes.readUInt8() & mask, ...bytes.subarray(1, width)]);
  const isUnknown = digits.every((digit, index) => digit === (index === 0 ? mask : 0xff));
  return { width, value: numberOf(digits), isUnknown };
}

/**
 * In file order, up to the first bytes that are no element. It goes into the elements of the given
 * ids, and into those whose size a recorder left open.
 */
async function* elementsIn(
  file: FileHandle,
  within: Span,
  ...entered: number[]
): AsyncGenerator<Element> {
  for (let headerStart = within.start; headerStart < within.end;) {
    const header = await readAt(file, headerStart, 18);
    const idWidth = varintOf(header).width;
    const size = varintOf(header.subarray(idWidth));
    const start = headerStart + idWidth + size.width;
    if (idWidth > 4 || size.width > 8 || start > within.end) return;
    const id = numberOf(header.subarray(0, idWidth));
    const isEntered = size.isUnknown || entered.includes(id);
    const end = isEntered ? start : Math.min(start + size.value, within.end);
    yield { id, headerStart, start, end };
    headerStart = end;
  }
}

async function find(file: FileHandle, within: Span, id: number): Promise<Element | undefined> {
  for await (const element of elementsIn(file, within)) if (element.id === id) return element;
  return undefined;
}

async function numberIn(file: FileHandle, within: Span, id: number): Promise<number> {
  const { start, end } = (await find(file, within, id)) ?? refuseVideo();
  return numberOf(await readAt(file, start, Math.min(end - start, 8)));
}

/** Turns the element into padding, which players skip. */
async function blank(file: FileHandle, { headerStart, end }: Element): Promise<void> {
  const length = end - headerStart;
  const header = Buffer.from([ID.padding, 0x01, 0, 0, 0, 0, 0, 0, 0]);
  if (length < header.length) header[1] = 0x80 + length - 2;
  else header.writeUIntBE(length - header.length, 3, 6);
  await zero(file, { start: headerStart, end });
  await file.write(header, 0, Math.min(length, header.length), headerStart);
}

async function eraseBlocks(file: FileHandle, whole: Span, tracks: Set<number>): Promise<void> {
  let reached = 0;
  for await (const element of elementsIn(file, whole, ID.segment, ID.cluster)) {
    reached = element.end;
    if (element.id !== ID.simpleBlock && element.id !== ID.blockGroup) continue;
    const block = element.id === ID.blockGroup ? await find(file, element, ID.block) : element;
    const track = block && varintOf(await readAt(file, block.start, 8)).value;
    if (track && tracks.has(track)) await blank(file, element);
  }
  // More is left than half a header: blocks may lie beyond the damage.
  if (whole.end - reached > 12) refuseVideo();
}

export async function eraseWebmLocation(file: FileHandle, whole: Span): Promise<void> {
  const otherTracks = new Set<number>();
  for await (const element of elementsIn(file, whole, ID.segment, ID.tracks)) {
    if (NOTES.includes(element.id)) await blank(file, element);
    if (element.id !== ID.track) continue;
    if (KEPT_TRACK_TYPES.includes(await numberIn(file, element, ID.trackType))) continue;
    otherTracks.add(await numberIn(file, element, ID.trackNumber));
  }
  if (otherTracks.size > 0) await eraseBlocks(file, whole, otherTracks);
}
