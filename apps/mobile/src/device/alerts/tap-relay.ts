import type { AlertTap } from './alert';

let handler: ((tap: AlertTap) => void) | undefined;
let waiting: AlertTap | undefined;

/** A tap may start the app, or come before anyone has signed in: it waits for its handler. */
export function relayTap(tap: AlertTap): void {
  if (handler) handler(tap);
  else waiting = tap;
}

export function onTap(next: (tap: AlertTap) => void): () => void {
  const tap = waiting;
  [handler, waiting] = [next, undefined];
  if (tap) next(tap);
  return () => {
    if (handler === next) handler = undefined;
  };
}
