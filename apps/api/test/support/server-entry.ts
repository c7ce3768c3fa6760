/** What a server process runs from the sources: one club after another, as its parent orders. */
import type { INestApplication } from '@nestjs/common';
import { createDevServer } from '../../dev/create-dev-server.js';
import { createServer } from '../../src/create-server.js';
import { readSettings } from '../../src/platform/settings.js';
import { TestClock } from './test-clock.js';

const clock = new TestClock();
let app: INestApplication;

const orders = {
  async open({ environment, dev, demo }) {
    app = await (dev ? createDevServer : createServer)({
      settings: readSettings(environment),
      clock,
    });
    app.enableShutdownHooks();
    if (demo) await (await import('../../dev/demo/load-demo-club.js')).loadDemoClub(app);
  },
  close: () => app.close(),
  setClock: (frozenAt: number | null) => clock.set(frozenAt),
};
export type Order = keyof typeof orders;

process.on('message', async ({ order, details }) => {
  await orders[order](details);
  process.send('done');
});
process.on('disconnect', () => process.exit());
console.log('Spotset listens');
