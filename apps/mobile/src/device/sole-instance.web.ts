import { create } from 'zustand';
import type { SoleInstance } from './sole-instance.types';
import { clearUnusedStorage } from './unused-storage.web';

const NAME = 'spotset.instance';
const GAVE_WAY = 'spotset.gaveWay';
const FAILED_OPENS = 'spotset.failedOpens';
const MAX_FAILED_OPENS = 3;
/** How long the page that this one replaces may take to let go. */
const HANDOVER_MS = 1500;

const useOpenElsewhere = create<boolean>(() => false);
const tabs = new BroadcastChannel(NAME);

let onHeld: () => void;
const held = new Promise<void>((resolve) => (onHeld = resolve));

/** Holds the lock for the page's life. Only leaving the page closes SQLite's files. */
function hold(): Promise<never> {
  tabs.onmessage = () => {
    sessionStorage.setItem(GAVE_WAY, 'yes');
    location.reload();
  };
  useOpenElsewhere.setState(false);
  onHeld();
  return new Promise(() => undefined);
}

async function holdIfFree(): Promise<void> {
  const gaveWay = sessionStorage.getItem(GAVE_WAY) !== null;
  sessionStorage.removeItem(GAVE_WAY);
  if (!gaveWay) await navigator.locks.request(NAME, { ifAvailable: true }, (got) => got && hold());
  useOpenElsewhere.setState(true);
  if (gaveWay) return;
  const signal = AbortSignal.timeout(HANDOVER_MS);
  await navigator.locks.request(NAME, { signal }, hold).catch(() => undefined);
}

export const soleInstance: SoleInstance = {
  async run(open) {
    await Promise.race([held, holdIfFree().then(() => held)]);
    try {
      if (sessionStorage.getItem(FAILED_OPENS)) await clearUnusedStorage();
      const opened = await open();
      sessionStorage.removeItem(FAILED_OPENS);
      return opened;
    } catch (error) {
      // The last page's files can close a moment after its lock, and SQLite tries once a page.
      const failures = Number(sessionStorage.getItem(FAILED_OPENS)) + 1;
      if (failures > MAX_FAILED_OPENS) throw error;
      sessionStorage.setItem(FAILED_OPENS, String(failures));
      location.reload();
      return new Promise(() => undefined);
    }
  },
  useOpenElsewhere,
  takeOver() {
    void navigator.locks.request(NAME, hold);
    tabs.postMessage('give way');
  },
};
