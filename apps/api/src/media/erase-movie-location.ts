import type { FileHandle } from 'node:fs/promises';
import { fragmentChunks } from './fragment-chunks.js';
import { isTooLarge, MovieFile, type Box } from './movie-file.js';
import { trackChunks } from './track-chunks.js';
import { refuseVideo, zero, type Span } from './video-file.js';

const TAG_HOLDERS = ['moov', 'trak', 'mdia', 'moof', 'traf'];
/** An editor may leave the old tags behind as padding. */
const TAG_BOXES = ['udta', 'meta', 'uuid', 'emsg', 'free', 'skip'];
/** As Android, 3GPP, Apple, FFmpeg and XMP name it, and a thumbnail's Exif data. */
const LOCATION_TAG = /©xyz|loci|location|GPS|Exif\0/;
/** Pictures, their depth or transparency, stills, sound and the time code. */
const KEPT_TRACKS = ['vide', 'auxv', 'pict', 'soun', 'tmcd'];

async function eraseTags(movie: MovieFile, boxes: Box[]): Promise<void> {
  for (const box of boxes) {
    if (TAG_HOLDERS.includes(box.type)) {
      await eraseTags(movie, await movie.boxesIn(box));
    } else if (TAG_BOXES.includes(box.type)) {
      const tags = (await movie.read(box)).toString('latin1');
      if (isTooLarge(box) || LOCATION_TAG.test(tags)) await movie.blank(box);
    }
  }
}

async function otherTracks(movie: MovieFile, index: Box): Promise<Box[]> {
  const tracks: Box[] = [];
  for (const track of await movie.boxesIn(index, 'trak')) {
    const handler = await movie.read(await movie.find(track, 'mdia', 'hdlr'));
    if (!KEPT_TRACKS.includes(handler.toString('latin1', 8, 12))) tracks.push(track);
  }
  return tracks;
}

/** A damaged index must not have anything but samples overwritten. A file may be cut short. */
async function eraseChunks(
  file: FileHandle,
  chunks: Span[],
  top: Box[],
  size: number,
): Promise<void> {
  let [at, erasedTo] = [0, 0];
  for (const chunk of chunks.sort((a, b) => a.start - b.start)) {
    const [start, end] = [Math.max(chunk.start, erasedTo), Math.min(chunk.end, size)];
    if (start >= end) continue;
    while ((top[at]?.end ?? size) <= start) at += 1;
    const data = top[at];
    if (data?.type !== 'mdat' || start < data.start || end > data.end) refuseVideo();
    await zero(file, { start, end });
    erasedTo = end;
  }
}

/** For MP4 and MOV, plain or in fragments. */
export async function eraseMovieLocation(file: FileHandle, whole: Span): Promise<void> {
  const movie = new MovieFile(file);
  const top = await movie.boxesIn(whole);
  await eraseTags(movie, top);

  const index = top.find(({ type }) => type === 'moov');
  if (!index) return;
  const fragmentDefaults = await movie.find(index, 'mvex');
  for (const track of await otherTracks(movie, index)) {
    try {
      await eraseChunks(file, await trackChunks(movie, track), top, whole.end);
      // Fragments name their track, so it must remain, with nothing in its samples.
      if (fragmentDefaults) {
        const chunks = await fragmentChunks(movie, track, fragmentDefaults, top);
        await eraseChunks(file, chunks, top, whole.end);
      } else await movie.blank(track);
    } catch (error) {
      // Reading past the end of a table.
      if (error instanceof RangeError) refuseVideo();
      throw error;
    }
  }
}
