import { startTransition, useEffect, useState } from 'react';

const PAUSE_MS = 150;

/**
 * How many of the tabs to have drawn before she opens them. It counts up after launch, in
 * transitions, which give way to whatever she does meanwhile.
 */
export function useDrawnAhead(tabCount: number): number {
  const [drawn, setDrawn] = useState(0);
  useEffect(() => {
    if (drawn >= tabCount) return;
    const timer = setTimeout(() => startTransition(() => setDrawn(drawn + 1)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drawn, tabCount]);
  return drawn;
}
