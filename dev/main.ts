/** `npm run dev`: the database, a mailbox, the server with the demo club, and Expo. */
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { concurrently } from 'concurrently';
import { createDatabaseIfMissing, devDatabaseUrl } from '../apps/api/dev/databases.js';
import { openMailbox } from '../apps/api/dev/mailbox.js';
import { freePortFrom } from '../apps/api/dev/ports.js';
import { runCommand } from '../apps/api/src/platform/run-command.js';
import { lanAddress } from './lan-address.js';
import { serveMailboxPage } from './mailbox-page.js';
import { warmBundle } from './warm-bundle.js';
import { printWelcome } from './welcome.js';

/** Random, and kept, so that sign-ins outlive a restart. */
function keptSecret(): string {
  const file = '.data/secret';
  mkdirSync('.data', { recursive: true });
  if (!existsSync(file)) writeFileSync(file, randomBytes(48).toString('base64'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

await runCommand(async () => {
  const forPhone = process.argv.includes('--phone');
  const host = forPhone ? lanAddress() : 'localhost';
  await createDatabaseIfMissing(devDatabaseUrl());

  const apiPort = await freePortFrom(Number(process.env.PORT) || 3000);
  const [appPort, mailPort] = [await freePortFrom(8081), await freePortFrom(8025)];
  const [api, app] = [`http://${host}:${apiPort}`, `http://localhost:${appPort}`];
  const mailbox = await openMailbox();
  await serveMailboxPage(mailbox, mailPort);

  const server = {
    name: 'server',
    command: `npm run -s ts -- --watch --watch-preserve-output apps/api/dev/main.ts ${api} ${app}`,
    env: {
      DATABASE_URL: devDatabaseUrl(),
      JWT_SECRET: keptSecret(),
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'club@demo.example',
      CLUB_TIME_ZONE:
        process.env.CLUB_TIME_ZONE || new Intl.DateTimeFormat().resolvedOptions().timeZone,
      HOST: forPhone ? '0.0.0.0' : '127.0.0.1',
      PORT: apiPort,
      MEDIA_DIR: '.data/media',
    },
  };
  const expo = {
    name: 'app',
    command: `expo start --dev-client --port ${appPort} ${forPhone ? '--lan' : '--localhost'}`,
    cwd: 'apps/mobile/dev',
    env: { EXPO_PUBLIC_API_URL: api, ...(forPhone && { REACT_NATIVE_PACKAGER_HOSTNAME: host }) },
  };
  const { commands, result } = concurrently([server, expo], {
    killOthersOn: ['failure', 'success'],
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  const serverReady = new Promise<void>((ready) =>
    commands[0]?.stdout.subscribe((text) => text.includes('The server is ready') && ready()),
  );
  // On a slow computer the wait may time out. Expo goes on bundling, so that is no reason to stop.
  await Promise.all([serverReady, warmBundle(app).catch(() => undefined)]);
  printWelcome({
    app: `${app}/app/`,
    mailbox: `http://localhost:${mailPort}`,
    API: `${api}/docs`,
    ...(forPhone && { 'on the phone': `http://${host}:${appPort}, in the development build` }),
  });
});
