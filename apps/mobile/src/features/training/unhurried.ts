import { useDeferredValue, type ReactNode } from 'react';

/** Its children follow a frame after their parent, so that a tap fills its bead first. */
export function Unhurried({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
