import { useDebounced } from '../../ui';

export const SCREENFUL = 8;

/** Longer than a slow thumb takes between letters, or each would build rows for the next to drop. */
const PAUSE_MS = 700;

/** Holds back the rows below the screen while the question keeps changing, so typing never waits for them. */
export function useFirstScreenful<Item>(found: readonly Item[], question: string): readonly Item[] {
  return useDebounced(question, PAUSE_MS) === question ? found : found.slice(0, SCREENFUL);
}

/** As a list's key, it lets each keystroke redraw the rows in place instead of building new ones. */
export function byPosition(_item: unknown, index: number): string {
  return String(index);
}
