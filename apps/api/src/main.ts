import { createServer } from './create-server.js';
import { runCommand } from './platform/run-command.js';
import { readSettings } from './platform/settings.js';

await runCommand(async () => {
  const settings = readSettings(process.env);
  const server = await createServer({ settings });
  server.enableShutdownHooks();
  console.log(`Spotset listens on ${settings.host}:${settings.port} for ${settings.publicUrl}`);
});
