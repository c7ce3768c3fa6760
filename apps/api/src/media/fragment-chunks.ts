import type { Box, MovieFile } from './movie-file.js';
import type { Span } from './video-file.js';

/** The flags of a fragment's header, `tfhd`, and of a run of its samples, `trun`. */
const HEADER = { base: 0x1, beforeSize: [0x2, 0x8], size: 0x10, baseIsFragment: 0x20000 };
const RUN = { offset: 0x1, beforeSamples: [0x1, 0x4], size: 0x200 };
const SAMPLE = { beforeSize: [0x100], all: [0x100, 0x200, 0x400, 0x800] };

const has = (box: Buffer, flag: number): boolean => (box.readUInt32BE(0) & flag) !== 0;
/** Each of these flags that is set adds a 32-bit field. */
const bytesFor = (box: Buffer, flags: number[]): number =>
  4 * flags.filter((flag) => has(box, flag)).length;

function sampleSizeIn(header: Buffer): number | undefined {
  if (!has(header, HEADER.size)) return undefined;
  const at = has(header, HEADER.base) ? 16 : 8;
  return header.readUInt32BE(at + bytesFor(header, HEADER.beforeSize));
}

function bytesOf(run: Buffer, sampleSize: number): number {
  const samples = run.readUInt32BE(4);
  if (!has(run, RUN.size)) return samples * sampleSize;
  const first = 8 + bytesFor(run, RUN.beforeSamples) + bytesFor(run, SAMPLE.beforeSize);
  const step = bytesFor(run, SAMPLE.all);
  let bytes = 0;
  for (let index = 0; index < samples; index += 1) bytes += run.readUInt32BE(first + step * index);
  return bytes;
}

/** Where a track's samples lie in a file's fragments. An incomplete index throws a RangeError. */
export async function fragmentChunks(
  movie: MovieFile,
  track: Box,
  defaults: Box,
  top: Box[],
): Promise<Span[]> {
  const tkhd = await movie.read(await movie.find(track, 'tkhd'));
  const trackId = tkhd.readUInt32BE(tkhd[0] === 1 ? 20 : 12);
  const sampleSizes = new Map<number, number>();
  for (const box of await movie.boxesIn(defaults, 'trex')) {
    const trex = await movie.read(box);
    sampleSizes.set(trex.readUInt32BE(4), trex.readUInt32BE(16));
  }

  const chunks: Span[] = [];
  for (const fragment of top.filter(({ type }) => type === 'moof')) {
    // Samples that name no place follow those before them, so the other tracks are measured too.
    let end = fragment.headerStart;
    for (const part of await movie.boxesIn(fragment, 'traf')) {
      const header = await movie.read(await movie.find(part, 'tfhd'));
      const id = header.readUInt32BE(4);
      if (has(header, HEADER.base)) end = Number(header.readBigUInt64BE(8));
      else if (has(header, HEADER.baseIsFragment)) end = fragment.headerStart;
      const base = end;
      for (const box of await movie.boxesIn(part, 'trun')) {
        const run = await movie.read(box);
        const start = has(run, RUN.offset) ? base + run.readInt32BE(8) : end;
        end = start + bytesOf(run, sampleSizeIn(header) ?? sampleSizes.get(id) ?? 0);
        if (id === trackId) chunks.push({ start, end });
      }
    }
  }
  return chunks;
}
