import { useSyncExternalStore } from 'react';
import { navigationRef } from '../../../shell';

function openRecord(): string | undefined {
  if (!navigationRef.isReady()) return undefined;
  return (navigationRef.getCurrentRoute()?.params as { id?: string } | undefined)?.id;
}

function subscribe(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

/** The id of the class, thread or other record whose screen is on top. */
export function useOpenRecord(): string | undefined {
  return useSyncExternalStore(subscribe, openRecord);
}
