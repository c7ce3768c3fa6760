import { useEffect, useRef } from 'react';

/** Runs the work after each change of the value, but not for its first one. */
export function useOnChange(value: unknown, work: () => void): void {
  const last = useRef(value);
  useEffect(() => {
    if (last.current === value) return;
    last.current = value;
    work();
  });
}
