import type { Instant } from '../index.ts';
import type { Change } from './protocol.ts';

/** What the server remembers of a record's writes. Times are in milliseconds. */
export interface Version {
  /** When the standing write was made, or when it arrived if it claimed a later time. */
  updatedAt: number;
  deleted: boolean;
  /** The times claimed by applied changes that would win again if they were sent again. */
  claims: number[];
}

type Verdict = { status: 'applied'; version: Version } | { status: 'repeated' | 'outdated' };

/** Only a device whose clock runs far ahead leaves more than one or two. */
const MAX_CLAIMS = 1000;

/** Last write wins, capped at the server's time; a repeat never wins anew; a deletion is final. */
export function judgeChange(
  standing: Version | undefined,
  change: Pick<Change, 'updatedAt' | 'deleted'>,
  now: Date,
): Verdict {
  const claim = Date.parse(change.updatedAt);
  const updatedAt = Math.min(claim, now.getTime());

  if (standing?.deleted) return { status: change.deleted ? 'repeated' : 'outdated' };
  if (change.deleted)
    return { status: 'applied', version: { updatedAt, deleted: true, claims: [] } };
  if (standing?.claims.includes(claim)) return { status: 'repeated' };
  if (standing && updatedAt < standing.updatedAt) return { status: 'outdated' };

  const stillAhead = standing?.claims.filter((earlier) => earlier >= updatedAt) ?? [];
  const claims = [...stillAhead, claim].slice(-MAX_CLAIMS);
  return { status: 'applied', version: { updatedAt, deleted: false, claims } };
}

/** The time to put on an edit: later than the version it was made from, even on a slow clock. */
export function stampAfter(now: Date, edited: Instant | undefined): Instant {
  return new Date(Math.max(now.getTime(), edited ? Date.parse(edited) + 1 : 0)).toISOString();
}
