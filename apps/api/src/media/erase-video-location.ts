import { open } from 'node:fs/promises';
import { eraseMovieLocation } from './erase-movie-location.js';
import { eraseWebmLocation } from './erase-webm-location.js';

/**
 * Erases where a video was filmed: the tags that say so, and the sensor and text tracks, which may
 * hold the whole route in any notation. No byte moves, so pictures and sound stay as they are.
 */
export async function eraseVideoLocation(path: string, type: string, size: number): Promise<void> {
  const erase = type === 'video/webm' ? eraseWebmLocation : eraseMovieLocation;
  const file = await open(path, 'r+');
  try {
    await erase(file, { start: 0, end: size });
    await file.sync();
  } finally {
    await file.close();
  }
}
