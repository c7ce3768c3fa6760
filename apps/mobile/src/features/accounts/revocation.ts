import { api, currentSignIn, isOffline, onOnlineChange, report, takeTurns } from '../../data';
import { secureStorage } from '../../device/secure-storage';

/** The refresh tokens of sign-ins that this device has left, until the server has ended them. */
const LEFT_KEY = 'spotset.left-sign-ins.v1';

const inTurn = takeTurns();

async function leftTokens(): Promise<string[]> {
  return (await secureStorage.get(LEFT_KEY))?.split(' ').filter(Boolean) ?? [];
}

function changeLeft(change: (tokens: string[]) => string[]): Promise<void> {
  return inTurn(async () => secureStorage.set(LEFT_KEY, change(await leftTokens()).join(' ')));
}

async function revokeLeft(): Promise<void> {
  try {
    for (const refreshToken of await leftTokens()) {
      await api.post('/auth/logout', { refreshToken }, { anonymous: true });
      await changeLeft((tokens) => tokens.filter((token) => token !== refreshToken));
    }
  } catch (error) {
    if (!isOffline(error)) report(error);
  }
}

/** Runs what ends or replaces this device's sign-in, and tells the server as soon as it answers. */
export async function revokingSignIn(leave: () => Promise<void>): Promise<void> {
  const refreshToken = currentSignIn()?.refreshToken;
  if (refreshToken) await changeLeft((tokens) => [...tokens, refreshToken]).catch(report);
  await leave();
  void revokeLeft();
}

export function keepRevoking(): void {
  void revokeLeft();
  onOnlineChange((online) => online && void revokeLeft());
}
