import { useEffect, useState } from 'react';
import { motion } from '../tokens';

/** The value as it stood when typing last paused: what a search sends to the server. */
export function useDebounced<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), motion.typingPauseMs);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
