import { create } from 'zustand';

/** How far the phone's records can be trusted to be all that she has. */
interface SyncProgress {
  /** The phone had synced this account before the app started. */
  hadSynced: boolean;
  /** Since it started, everything has come down and is on the screens. */
  caughtUp: boolean;
  /** Why the latest try failed. */
  error: unknown;
}

export const useSyncProgress = create<SyncProgress>(() => ({
  hadSynced: false,
  caughtUp: false,
  error: null,
}));
