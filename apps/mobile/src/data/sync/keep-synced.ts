import { LIVE_READY } from '@spotset/core';
import { syncTopics, type SyncNews } from '@spotset/core/sync';
import { useEffect } from 'react';
import { api } from '../api';
import { isApiError } from '../api-error';
import { onFrontChange, onOnlineChange } from '../connection';
import { database } from '../database';
import { onLive } from '../live';
import { report } from '../report';
import { useUser } from '../use-user';
import { exchange, readCursor } from './exchange';
import { keepTrying } from './keep-trying';
import { showChanges, writeListeners } from './own-records';

function startSyncing(accountId: string): () => void {
  const store = { database, accountId };
  const { run, stop } = keepTrying(
    () => exchange(store, api, showChanges),
    (error) => isApiError(error) || report(error),
  );
  writeListeners.add(run);
  const stops = [
    stop,
    () => writeListeners.delete(run),
    onOnlineChange((online) => online && run()),
    onFrontChange((inFront) => inFront && run()),
    onLive(LIVE_READY, run),
    onLive(syncTopics.changed, async ({ cursor }: SyncNews) => {
      if (cursor !== (await readCursor(store))) run();
    }),
  ];
  run();
  return () => stops.forEach((each) => each());
}

/** While it is mounted, sends each write and fetches what other devices wrote. */
export function KeepSynced(): null {
  const { id } = useUser();
  useEffect(() => startSyncing(id), [id]);
  return null;
}
