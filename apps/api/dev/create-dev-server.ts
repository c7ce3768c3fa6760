import { join } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { createServer, type ServerParts } from '../src/create-server.js';

/** The server with the dev parts handed in. */
export function createDevServer(parts: ServerParts): Promise<NestExpressApplication> {
  return createServer({
    browserAppDir: join(import.meta.dirname, '../../mobile/dev/dist'),
    ...parts,
  });
}
