import { startTransition, useEffect, useState } from 'react';

function afterPaint(work: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/**
 * Counts from 0 to `last`, one step for each draw, so that a tap never waits for all of the work.
 * The steps after `firm` give way to whatever else has to be drawn, and then start again.
 */
export function useCountUp(last: number, { firm = last, oncePainted = false } = {}): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count >= last) return undefined;
    const step = (): void => {
      if (count < firm) setCount(count + 1);
      else startTransition(() => setCount(count + 1));
    };
    return oncePainted && count === 0 ? afterPaint(step) : step();
  }, [count, last, firm, oncePainted]);
  return count;
}
