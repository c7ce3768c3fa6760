import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Gives a hook that tells each component using it whether a later one is mounted over it. */
export function createLayers(): () => boolean {
  const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));
  return function useIsCovered() {
    const id = useId();
    useEffect(() => {
      useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id]);
    return useLayers(({ ids }) => ids.includes(id) && ids.at(-1) !== id);
  };
}
