import { SECOND } from '@spotset/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { api } from './api';

const PROBE_EVERY = 4 * SECOND;

const isOnline = (): boolean => onlineManager.isOnline();
export const isInFront = (): boolean => focusManager.isFocused();

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function onFrontChange(listener: (inFront: boolean) => void): () => void {
  return focusManager.subscribe(listener);
}

/** Whether the last call reached the server. It is for wording: never hold a call back for it. */
export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}

export function useInFront(): boolean {
  return useSyncExternalStore(onFrontChange, isInFront);
}

let probing = false;

/** Finds out whether the server answers. The client notes the outcome, as for any call. */
export function probeServer(): void {
  if (probing) return;
  probing = true;
  const done = (): void => {
    probing = false;
  };
  api.get('/health', { anonymous: true }).then(done, done);
}

export function keepProbingWhileOffline(): void {
  // "Online" means that our server answers, whatever the browser believes about the internet.
  onlineManager.setEventListener(() => undefined);
  setInterval(() => {
    if (!isOnline() && isInFront()) probeServer();
  }, PROBE_EVERY);
}
