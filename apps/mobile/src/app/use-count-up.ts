import { startTransition, useEffect, useState } from 'react';

/**
 * Counts from 0 to `last`, one step for each draw, so that a tap never waits for all of the work.
 * The steps after `firm` give way to whatever else has to be drawn, and then start again.
 */
export function useCountUp(last: number, firm = last): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count >= last) return;
    if (count < firm) setCount(count + 1);
    else startTransition(() => setCount(count + 1));
  }, [count, last, firm]);
  return count;
}
