import { afterAll } from 'vitest';
import { createServer, type ServerParts } from '../../src/create-server.js';
import { freePort, openPremises } from './premises.js';

/**
 * A club with a real server in this process, for one test file: `const club = await openClub()` at
 * its top. `club.pushed` lists what its push channel was sent; pass `pushChannel` to hand in
 * another, or null for none.
 */
export async function openClub({
  pushChannel,
  ...options
}: Parameters<typeof openPremises>[0] & { pushChannel?: ServerParts['pushChannel'] | null } = {}) {
  const premises = await openPremises(options);
  const pushed = [];
  const recorder = { send: async (userIds, payload) => void pushed.push({ userIds, payload }) };
  const servers = [];

  async function start(port: number) {
    const app = await createServer({
      settings: { ...premises.settings, port },
      clock: premises.clock,
      pushChannel: pushChannel === null ? undefined : (pushChannel ?? recorder),
    });
    servers.push(app);
    return { app, url: `http://127.0.0.1:${port}` };
  }

  afterAll(async () => {
    await Promise.all(servers.map((app) => app.close()));
    await premises.close();
  });
  return {
    ...premises,
    ...(await start(premises.settings.port)),
    pushed,
    secondServer: async () => start(await freePort()),
  };
}
