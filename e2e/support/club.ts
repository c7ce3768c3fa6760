import { test } from '@playwright/test';
import { DEMO_PASSWORD, demoLogins, type DemoLoginName } from '../../apps/api/dev/demo/logins.js';
import { openPremises, type Premises } from '../../apps/api/test/support/premises.js';
import {
  startReusedServer,
  type ProcessOptions,
} from '../../apps/api/test/support/server-process.js';

export type Club = Premises & { server: Awaited<ReturnType<typeof startReusedServer>> };

/** A club with its own database and server for this file's journeys. It is filled before they run. */
export function clubForFile(
  options: Omit<ProcessOptions, 'release'> & Parameters<typeof openPremises>[0] = {},
) {
  const club = {} as Club;
  test.beforeAll(async () => {
    Object.assign(club, await openPremises(options));
    club.server = await startReusedServer(club, options);
  });
  test.afterAll(async () => {
    await club.server?.stop();
    await club.close?.();
    if (club.server?.output().includes('ERROR')) console.error(club.server.output());
  });
  return club;
}

export const demoPerson = (name: DemoLoginName) => ({
  ...demoLogins[name],
  password: DEMO_PASSWORD,
});
