import { mediaErrors } from '@spotset/core/media';
import sharp from 'sharp';
import { Refusal } from '../platform/errors/refusal.js';

export interface Picture {
  content: Buffer;
  contentType: string;
  width: number;
  height: number;
}

const LONGEST_SIDE = 1600;

// Each picture is read once, so a cache would only hold memory and deleted files.
sharp.cache(false);

/** Upright, scaled down, and without any of its metadata, so also without where it was taken. */
export async function scalePicture(path: string): Promise<Picture> {
  try {
    // Some phones write JPEGs that decode well but raise warnings, which the default refuses.
    const { data, info } = await sharp(path, { failOn: 'truncated' })
      .autoOrient()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    return {
      content: data,
      contentType: `image/${info.format}`,
      width: info.width,
      height: info.height,
    };
  } catch {
    throw new Refusal(mediaErrors.picture_unreadable);
  }
}
