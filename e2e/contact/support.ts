import { writeFile } from 'node:fs/promises';
import { test, type Locator, type Page } from '@playwright/test';
import { button } from '../support/steps.js';

export const messageBox = (page: Page) => page.getByRole('textbox', { name: 'Message' });
export const bubble = (page: Page, hasText: string) =>
  page.getByRole('article').filter({ hasText });

export async function send(page: Page, text: string) {
  await messageBox(page).fill(text);
  await button(page, 'Send').click();
}

export async function addPhoto(page: Page, buffer: Buffer) {
  // From a file, since Playwright takes seconds to rebuild a large buffer inside the page.
  const file = test.info().outputPath(`${buffer.length}.jpg`);
  await writeFile(file, buffer);
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles(file);
}

/** Whether the text has reached the files of the app's own database. */
export function isOnDisk(page: Page, text: string) {
  return page.evaluate(async (wanted) => {
    const handles = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'directory') handles.push(...(await Array.fromAsync(handle.values())));
      else if ((await (await handle.getFile()).text().catch(() => '')).includes(wanted))
        return true;
    }
    return false;
  }, text);
}

/** Taps a button. At the moment when its label becomes the next one, would another tap reach it? */
export async function secondTapHits(target: Locator, nextLabel: string) {
  const watch = await target.evaluateHandle((element, label) => {
    const hit = new Promise((resolve) => {
      new MutationObserver(() => {
        if (!element.textContent.includes(label)) return;
        const { x, y, width, height } = element.getBoundingClientRect();
        resolve(element.contains(document.elementFromPoint(x + width / 2, y + height / 2)));
      }).observe(element, { subtree: true, childList: true, characterData: true });
    });
    return { hit };
  }, nextLabel);
  await target.click();
  return watch.evaluate(({ hit }) => hit);
}
