import { MINUTE } from '@spotset/core';

const EVERY = 15 * MINUTE;

/** A hidden tab keeps its timers. Work that fails is simply done the next time. */
export async function runInBackground(_name: string, work: () => Promise<void>): Promise<void> {
  setInterval(() => {
    if (document.hidden) work().catch(() => undefined);
  }, EVERY);
}
