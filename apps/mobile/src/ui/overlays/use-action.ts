import { useRef, useState } from 'react';
import { errorText } from '../../i18n';
import { toast } from './overlay-store';

export function toastError(error: unknown): void {
  toast(errorText(error), { tone: 'bad' });
}

/** What a button does: one run at a time, with a failure shown as a toast. */
export function useAction<Inputs extends unknown[]>(
  work: (...inputs: Inputs) => unknown,
): { run: (...inputs: Inputs) => Promise<void>; busy: boolean } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const run = async (...inputs: Inputs): Promise<void> => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...inputs);
    } catch (error) {
      toastError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return { run, busy };
}
