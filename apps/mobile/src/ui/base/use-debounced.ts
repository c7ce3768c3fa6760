import { useEffect, useState } from 'react';
import { motion } from '../tokens';

/** The value as it stood when typing last paused: what a search sends to the server. */
export function useDebounced<Value>(value: Value, pauseMs: number = motion.typingPauseMs): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
