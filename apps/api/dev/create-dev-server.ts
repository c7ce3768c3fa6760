import { join } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { createServer, type ServerParts } from '../src/create-server.js';
import { LocalPushChannel, LocalPushModule } from './local-push-channel.js';

/** The server with the dev parts handed in. */
export function createDevServer(parts: ServerParts): Promise<NestExpressApplication> {
  const pushChannel = new LocalPushChannel();
  return createServer({
    browserAppDir: join(import.meta.dirname, '../../mobile/dev/dist'),
    pushChannel,
    modules: [LocalPushModule.of(pushChannel)],
    ...parts,
  });
}
