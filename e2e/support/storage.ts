import { expect, type BrowserContext, type Page } from '@playwright/test';

/** Keeps the ids of the calls that SQLite's worker has yet to answer. */
export function watchStorage(context: BrowserContext) {
  return context.addInitScript(() => {
    const unanswered = (window.unansweredBySqlite = new Set());
    window.Worker = class extends Worker {
      constructor(...start) {
        super(...start);
        this.addEventListener('message', ({ data }) => unanswered.delete(data?.id));
      }
      postMessage(call, ...rest) {
        if (call?.isSync === false) unanswered.add(call.id);
        super.postMessage(call, ...rest);
      }
    };
  });
}

/**
 * Waits until all that the app has shown is on disk. It starts each write at once, but a reload
 * ends SQLite's worker far faster than anyone closes an app.
 */
export function storageIsIdle(page: Page) {
  return expect
    .poll(() => page.evaluate(() => window.unansweredBySqlite?.size ?? 0), {
      message: 'calls that SQLite has not answered',
      intervals: [50],
    })
    .toBe(0);
}
