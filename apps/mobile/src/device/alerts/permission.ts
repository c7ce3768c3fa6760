import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import type { AlertPermission } from './alert';
import { systemAlerts } from './system-alerts';

const usePermissionStore = create<{ permission?: AlertPermission }>(() => ({}));

async function readPermission(): Promise<AlertPermission> {
  const permission = await systemAlerts.permission();
  usePermissionStore.setState({ permission });
  return permission;
}

/**
 * The system puts its question once, so say why first. `explain` is called only while the question
 * is still open, and answers whether she wants to go on.
 */
export async function explainThenAsk(explain: () => Promise<boolean>): Promise<AlertPermission> {
  if ((await readPermission()) === 'unasked' && (await explain())) {
    await systemAlerts.requestPermission();
  }
  return readPermission();
}

/** Undefined until it is known. Read again whenever she comes back, as from the system's settings. */
export function useAlertPermission(): AlertPermission | undefined {
  useEffect(() => {
    void readPermission();
    const subscription = AppState.addEventListener('change', () => void readPermission());
    return () => subscription.remove();
  }, []);
  return usePermissionStore((state) => state.permission);
}
