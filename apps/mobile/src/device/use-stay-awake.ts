import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on. A device that refuses, as on a low battery, just dims as usual. */
export function useStayAwake(wanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return undefined;
    const taken = activateKeepAwakeAsync(tag);
    taken.catch(() => undefined);
    return () => void taken.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [wanted, tag]);
}
