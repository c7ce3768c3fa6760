import { open } from 'node:fs/promises';
import { MovieFile, type Box, type Span } from './movie-file.js';
import { trackChunks } from './track-chunks.js';

const TAG_BOXES = ['udta', 'meta', 'uuid'];
/** As Android, 3GPP, Apple and XMP name it. */
const LOCATION_TAG = /©xyz|loci|quicktime\.location|exif:GPS/;
/** The kinds of track in which cameras log their sensors. Nobody sees or hears them. */
const SENSOR_TRACKS = ['meta', 'camm'];

async function eraseTags(movie: MovieFile, boxes: Box[]): Promise<void> {
  for (const box of boxes) {
    if (box.type === 'moov' || box.type === 'trak') {
      await eraseTags(movie, await movie.boxesIn(box));
    } else if (TAG_BOXES.includes(box.type)) {
      if (LOCATION_TAG.test((await movie.read(box)).toString('latin1'))) await movie.blank(box);
    }
  }
}

/** A damaged index must not have anything but samples overwritten. */
function lieInOrderWithin(chunks: Span[], data: Span[]): boolean {
  return chunks.every(
    ({ start, end }, index) =>
      start >= (chunks[index - 1]?.end ?? 0) &&
      data.some((span) => span.start <= start && end <= span.end),
  );
}

async function eraseSensorTracks(movie: MovieFile, top: Box[]): Promise<void> {
  const index = top.find(({ type }) => type === 'moov');
  // In a fragmented file the samples are listed elsewhere, under a track that must then remain.
  if (!index || (await movie.find(index, 'mvex'))) return;
  const data = top.filter(({ type }) => type === 'mdat');
  for (const track of (await movie.boxesIn(index)).filter(({ type }) => type === 'trak')) {
    const handler = await movie.read(await movie.find(track, 'mdia', 'hdlr'));
    if (!SENSOR_TRACKS.includes(handler.toString('latin1', 8, 12))) continue;
    const chunks = await trackChunks(movie, track);
    if (!chunks || !lieInOrderWithin(chunks, data)) continue;
    for (const chunk of chunks) await movie.zero(chunk);
    await movie.blank(track);
  }
}

/**
 * Erases where an MP4 or MOV file was filmed: the tags that say so, and the sensor tracks, which may
 * hold the whole route. Its pictures and sound are never read.
 */
export async function eraseVideoLocation(path: string, size: number): Promise<void> {
  const file = await open(path, 'r+');
  try {
    const movie = new MovieFile(file);
    const top = await movie.boxesIn({ start: 0, end: size });
    await eraseTags(movie, top);
    await eraseSensorTracks(movie, top);
    await file.sync();
  } finally {
    await file.close();
  }
}
