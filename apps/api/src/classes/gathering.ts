import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

const MAX_GATHER_MS = 50;

/**
 * The time in which calls gather to share their queries: while the round before theirs runs, so an
 * idle server adds no wait, but never long, in case that round is waiting for a lock.
 */
export async function gatherDuring(latestRound: Promise<unknown> | undefined): Promise<void> {
  await Promise.race([Promise.allSettled([latestRound]), pause(MAX_GATHER_MS)]);
  await nextTurn();
}
