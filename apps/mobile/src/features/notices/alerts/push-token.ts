import { api, currentUser, takeTurns } from '../../../data';
import { secureStorage } from '../../../device/secure-storage';
import { appParts } from '../../../shell';

/** Outlives a sign-in, so that a token can be taken back after a sign-out without a connection. */
const GIVEN_KEY = 'spotset.push-token.v1';

const inTurn = takeTurns();

async function takeBack(token: string | null): Promise<void> {
  if (!token) return;
  await api.delete('/push-tokens', { data: { token }, anonymous: true });
  await secureStorage.set(GIVEN_KEY, '');
}

/** Gives this device's token to whoever is signed in and consents, and else takes it back. */
export function syncPushToken(): Promise<void> {
  return inTurn(async () => {
    const { pushChannel } = appParts();
    const given = await secureStorage.get(GIVEN_KEY);
    if (!pushChannel || !currentUser()?.notificationConsent) return takeBack(given);

    const token = await pushChannel.register();
    if (token !== given) await takeBack(given);
    await secureStorage.set(GIVEN_KEY, token);
    await api.put('/push-tokens', { token });
  });
}
