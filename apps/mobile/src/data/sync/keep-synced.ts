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
import { showChanges, syncListeners } from './own-records';
import { useSyncProgress } from './sync-progress';

function startSyncing(accountId: string): () => void {
  const store = { database, accountId };
  let note: typeof useSyncProgress.setState | undefined = useSyncProgress.setState;

  async function catchUp(): Promise<void> {
    const showing: Promise<void>[] = [];
    await exchange(store, api, (types) => showing.push(showChanges(types)));
    await Promise.all(showing);
    note?.({ caughtUp: true, error: null });
  }

  readCursor(store).then((cursor) => note?.({ hadSynced: cursor !== undefined }), report);
  const { run, stop } = keepTrying(catchUp, (error) => {
    note?.({ error });
    if (!isApiError(error)) report(error);
  });
  syncListeners.add(run);
  const stops = [
    stop,
    () => syncListeners.delete(run),
    onOnlineChange((online) => online && run()),
    onFrontChange((inFront) => inFront && run()),
    onLive(LIVE_READY, run),
    onLive(syncTopics.changed, async ({ cursor }: SyncNews) => {
      if (cursor !== (await readCursor(store))) run();
    }),
  ];
  run();
  return () => {
    stops.forEach((each) => each());
    // A call that is still under way must not speak for the next account.
    note = undefined;
    useSyncProgress.setState(useSyncProgress.getInitialState());
  };
}

/** While it is mounted, sends each write and fetches what other devices wrote. */
export function KeepSynced(): null {
  const { id } = useUser();
  useEffect(() => startSyncing(id), [id]);
  return null;
}
