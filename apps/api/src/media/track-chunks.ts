import type { Box, MovieFile } from './movie-file.js';
import type { Span } from './video-file.js';

/** A table's 32-bit numbers, from the one after its version. Reading past its end throws. */
function numberIn(table: Buffer, index: number): number {
  return table.readUInt32BE(4 + 4 * index);
}

/** Where each chunk starts: `stco` lists 32-bit places, and `co64` 64-bit ones. */
function startsOf(stco: Buffer, co64: Buffer): number[] {
  const starts: number[] = [];
  const isWide = co64.length > 0;
  for (let chunk = 0; chunk < numberIn(isWide ? co64 : stco, 0); chunk += 1) {
    starts.push(isWide ? Number(co64.readBigUInt64BE(8 + 8 * chunk)) : numberIn(stco, 1 + chunk));
  }
  return starts;
}

/** `stsz` has one size for all samples, or else 0 and a size for each. */
function bytesOf(stsz: Buffer, firstSample: number, samples: number): number {
  let bytes = numberIn(stsz, 0) * samples;
  if (bytes > 0) return bytes;
  for (let index = 0; index < samples; index += 1) bytes += numberIn(stsz, 2 + firstSample + index);
  return bytes;
}

/** `stsc` has three numbers for each run of chunks: its first, from 1, and the samples in each. */
function spansOf(starts: number[], stsc: Buffer, stsz: Buffer): Span[] {
  let [run, firstSample] = [0, 0];
  return starts.map((start, chunk) => {
    if (run + 1 < numberIn(stsc, 0) && numberIn(stsc, 1 + 3 * (run + 1)) === chunk + 1) run += 1;
    const samples = numberIn(stsc, 2 + 3 * run);
    const end = start + bytesOf(stsz, firstSample, samples);
    firstSample += samples;
    return { start, end };
  });
}

/** Where in the file a track's samples lie. An incomplete index throws a RangeError. */
export async function trackChunks(movie: MovieFile, track: Box): Promise<Span[]> {
  const table = async (type: string): Promise<Buffer> =>
    movie.read(await movie.find(track, 'mdia', 'minf', 'stbl', type));
  const starts = startsOf(await table('stco'), await table('co64'));
  return spansOf(starts, await table('stsc'), await table('stsz'));
}
