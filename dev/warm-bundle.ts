import { setTimeout as pause } from 'node:timers/promises';

/** Waits for Expo, then has it bundle the app, so that the first page opens at once. */
export async function warmBundle(origin: string): Promise<void> {
  let page: Response | undefined;
  while (!page) page = await fetch(origin).catch(() => pause(500, undefined));
  for (const [, script = ''] of (await page.text()).matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(new URL(script, origin))).arrayBuffer();
  }
}
