/** The entry of `startServerProcess`: the server from its sources, on the test's clock. */
import { loadDemoClub } from '../../dev/demo/load-demo-club.js';
import { createDevServer } from '../../dev/create-dev-server.js';
import { createServer } from '../../src/create-server.js';
import { readSettings } from '../../src/platform/settings.js';
import { TestClock } from './test-clock.js';

const { dev, demo, frozenAt } = JSON.parse(process.argv[2]);
const clock = new TestClock();
await clock.set(frozenAt);
process.on('message', (message) => clock.set(message.frozenAt).then(() => process.send('set')));
process.on('disconnect', () => process.exit());

const app = await (dev ? createDevServer : createServer)({
  settings: readSettings(process.env),
  clock,
});
app.enableShutdownHooks();
if (demo) await loadDemoClub(app);
console.log('Spotset listens');
