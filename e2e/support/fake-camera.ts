import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from '@playwright/test';
import QRCode from 'qrcode';
import { launchOptions } from './chromium.js';

const [WIDTH, HEIGHT] = [640, 480];

/** One grey frame of Y4M video, with the code in its middle. */
function filmOf(text: string) {
  const { modules } = QRCode.create(text);
  const scale = Math.floor((HEIGHT * 0.55) / modules.size);
  const moduleAt = (pixel: number, length: number) =>
    Math.floor((pixel - length / 2) / scale + modules.size / 2);
  const brightness = Buffer.alloc(WIDTH * HEIGHT).map((_, index) => {
    const place = [moduleAt(Math.floor(index / WIDTH), HEIGHT), moduleAt(index % WIDTH, WIDTH)];
    const inCode = place.every((at) => at >= 0 && at < modules.size);
    return inCode && modules.get(place[0], place[1]) ? 16 : 235;
  });
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

/**
 * A fake camera, for a Chromium started with `args`. It reads the film whenever a page starts the
 * camera, so call `show` before that. Open the page with `permissions: ['camera']`.
 */
export function fakeCamera() {
  const film = join(tmpdir(), `spotset-camera-${process.pid}.y4m`);
  return {
    args: [
      ...launchOptions.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${film}`,
      '--deny-permission-prompts',
    ],
    show: (text: string) => writeFile(film, filmOf(text)),
    remove: () => rm(film, { force: true }),
  };
}

/** Gives this file's Chromium that camera. */
export function cameraForFile() {
  const { args, show, remove } = fakeCamera();
  test.use({ launchOptions: { ...launchOptions, args } });
  test.afterAll(remove);
  return { show };
}
