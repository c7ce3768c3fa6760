import { SECOND } from '@spotset/core';
import type { PushMessage, PushReceiver } from '@spotset/core/notices';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { secureStorage } from '../src/device/secure-storage';

const TOKEN_KEY = 'spotset.local-push-token';
const RETRY_AFTER = 3 * SECOND;

async function deviceToken(): Promise<string> {
  const token = (await secureStorage.get(TOKEN_KEY)) ?? `local-${randomUUID()}`;
  await secureStorage.set(TOKEN_KEY, token);
  return token;
}

/** Collects this device's messages from the dev server, for as long as the app runs. */
export function localPushChannel(serverUrl: string): PushReceiver {
  const handlers = new Set<(message: PushMessage) => void>();
  let registered: Promise<string> | undefined;

  function collect(token: string): void {
    axios.post<PushMessage[]>(`${serverUrl}/dev/push`, { token }, { timeout: 30 * SECOND }).then(
      ({ data: messages }) => {
        for (const message of messages) handlers.forEach((handler) => handler(message));
        setTimeout(() => collect(token), messages.length > 0 ? 0 : SECOND);
      },
      () => setTimeout(() => collect(token), RETRY_AFTER),
    );
  }

  return {
    register: () =>
      (registered ??= deviceToken().then((token) => {
        collect(token);
        return token;
      })),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
