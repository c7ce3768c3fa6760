import { MINUTE, systemClock, type TimeSource } from '@spotset/core';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

let source: TimeSource = systemClock;

/** The app's clock: whichever one the entry handed in. */
export const clock: TimeSource = { now: () => source.now() };

export function setTimeSource(next: TimeSource): void {
  source = next;
}

/** The time, read again on each whole `everyMs` and whenever the app comes back to the front. */
export function useNow(everyMs: number = MINUTE): Date {
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (): void => {
      timer = setTimeout(tick, everyMs - (clock.now().getTime() % everyMs));
    };
    const tick = (): void => {
      clearTimeout(timer);
      setNow(clock.now());
      wait();
    };
    wait();
    const stopWatching = focusManager.subscribe(tick);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [everyMs]);

  return now;
}
