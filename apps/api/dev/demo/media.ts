import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import sharp from 'sharp';
import { MediaService } from '../../src/media/media.service.js';
import type { Demo } from './demo.js';

/** Four-second animations of a drawn figure. */
export type DemoClip = 'box' | 'cycle' | 'jump' | 'pull' | 'row' | 'run' | 'squat' | 'stretch';

async function store({ app }: Pick<Demo, 'app'>, content: Readable): Promise<string> {
  return (await app.get(MediaService).store({ content })).url;
}

/** Uploads the clip and gives its address. */
export function demoClip(demo: Pick<Demo, 'app'>, clip: DemoClip): Promise<string> {
  return store(demo, createReadStream(join(import.meta.dirname, 'media', `${clip}.mp4`)));
}

/** Uploads the drawing as a PNG and gives its address. */
export async function demoPicture(demo: Pick<Demo, 'app'>, svg: string): Promise<string> {
  return store(demo, Readable.from(await sharp(Buffer.from(svg)).png().toBuffer()));
}
