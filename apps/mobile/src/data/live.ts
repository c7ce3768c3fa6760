import { LIVE_PATH, LIVE_READY, type LiveEvent } from '@spotset/core';
import { useEffect, useEffectEvent } from 'react';
import { api, apiUrl } from './api';
import { isApiError } from './api-error';
import { onFrontChange, onOnlineChange, probeServer } from './connection';
import { heldReads } from './held-reads';
import { connectLive } from './live-connection';
import { queryClient } from './query-cache';
import { report } from './report';
import { currentSignIn } from './sign-in';

/** Annotate `data` with the type that core gives the topic. */
export type LiveHandler = (data: never) => unknown;

const listeners = new Set<{ topic: string; handler: LiveHandler }>();

export function onLive(topic: string, handler: LiveHandler): () => void {
  const listener = { topic, handler };
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Hears a topic for as long as the component is mounted. */
export function useLive(topic: string, handler: LiveHandler): void {
  const hear = useEffectEvent(handler);
  useEffect(() => onLive(topic, (data) => hear(data)), [topic]);
}

async function tell(handler: LiveHandler, data: unknown): Promise<void> {
  try {
    await handler(data as never);
  } catch (error) {
    // A call that failed here is made up for by the refresh after the next `ready`.
    if (!isApiError(error)) report(error);
  }
}

/** Whatever changed before the connection was ready is not announced on it. */
function makeUpForGap(): void {
  void queryClient.invalidateQueries(
    { predicate: ({ meta }) => !meta?.local },
    // A read that has not left yet will see those changes.
    { cancelRefetch: !heldReads() },
  );
}

function dispatch({ topic, data }: LiveEvent): void {
  if (topic === LIVE_READY) makeUpForGap();
  for (const listener of [...listeners]) {
    if (listener.topic === topic) void tell(listener.handler, data);
  }
}

/** Connects as whoever is signed in. Returns a function that disconnects. */
export function startLive(): () => void {
  const connection = connectLive({
    openSocket: () => new WebSocket(apiUrl(LIVE_PATH).replace(/^http/, 'ws')),
    accessToken: () => currentSignIn()?.accessToken ?? '',
    renew: api.renew,
    onEvent: dispatch,
    onLost: probeServer,
  });
  const stops = [
    onOnlineChange((online) => online && connection.reconnect()),
    onFrontChange((inFront) => inFront && connection.wake()),
    connection.stop,
  ];
  return () => stops.forEach((stop) => stop());
}
