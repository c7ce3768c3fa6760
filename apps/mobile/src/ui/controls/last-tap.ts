import { useState } from 'react';
import { create } from 'zustand';
import { motion } from '../tokens';

/** A button's tap, for as long as the next one may be the second half of a double tap. */
const useLastTap = create<{ tap: symbol | null }>(() => ({ tap: null }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function noteTap(): void {
  useLastTap.setState({ tap: Symbol() });
  clearTimeout(timer);
  timer = setTimeout(() => useLastTap.setState({ tap: null }), motion.secondTapMs);
}

export function useJustTapped(): boolean {
  return useLastTap(({ tap }) => tap !== null);
}

/** Whether a button has only just brought this component up. */
export function useBroughtByTap(): boolean {
  const [bringer] = useState(() => useLastTap.getState().tap);
  return useLastTap(({ tap }) => tap !== null && tap === bringer);
}
