import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { expect } from '../support/journey.js';

export const codeOn = (page: Page) =>
  page.getByRole('img', { name: 'QR code of your member card' });

/** Reads a QR code with a decoder that shares nothing with the library that drew it. */
export async function decode(png: Buffer) {
  const { data, info } = await sharp(png).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** The link that a camera would read from the whole screen. */
export async function scan(page: Page) {
  await expect(codeOn(page)).toBeVisible();
  let link: string;
  await expect.poll(async () => (link = await decode(await page.screenshot()))).toBeDefined();
  return link;
}
