/** The dev server. `npm run dev` starts it with its settings, and again whenever a source changes. */
import { runCommand } from '../src/platform/run-command.js';
import { readSettings } from '../src/platform/settings.js';
import { createDevServer } from './create-dev-server.js';
import { loadDemoClub } from './demo/load-demo-club.js';

await runCommand(async () => {
  // Given as an argument, since the settings refuse a plain-HTTP address that is not loopback.
  const [publicUrl = '', browserAppOrigin] = process.argv.slice(2);
  const settings = {
    ...readSettings({ ...process.env, PUBLIC_URL: 'http://localhost' }),
    publicUrl,
  };
  await loadDemoClub(await createDevServer({ settings, browserAppOrigin }));
  console.log('The server is ready.');
});
