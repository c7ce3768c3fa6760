import { join } from 'node:path';
import type { DynamicModule } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { systemClock, type TimeSource } from '@spotset/core';
import type { PushSender } from '@spotset/core/notices';
import { AppModule } from './app.module.js';
import { openDatabase } from './platform/database/open-database.js';
import { HttpAdapter } from './platform/http/http-adapter.js';
import { setUpHttp, type HttpParts } from './platform/http/set-up-http.js';
import { PlatformModule } from './platform/platform.module.js';
import type { Settings } from './platform/settings.js';
import { stopStart } from './platform/start-error.js';

export interface ServerParts extends Partial<HttpParts> {
  settings: Settings;
  clock?: TimeSource;
  pushChannel?: PushSender;
  /** The entry's own modules, such as the routes that its push channel needs. */
  modules?: DynamicModule[];
}

const RELEASE_BROWSER_APP = join(import.meta.dirname, '../../mobile/dist');

/** Migrates the database, then serves at the settings' host and port. */
export async function createServer(parts: ServerParts): Promise<NestExpressApplication> {
  const {
    settings,
    clock = systemClock,
    pushChannel = null,
    modules = [],
    browserAppDir = RELEASE_BROWSER_APP,
  } = parts;
  const platform = PlatformModule.with(settings, clock, await openDatabase(settings.databaseUrl));
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.on([platform, ...modules], pushChannel),
    new HttpAdapter(),
    {
      bodyParser: false,
      abortOnError: false,
      logger: ['fatal', 'error', 'warn'],
    },
  );
  setUpHttp(app, { ...parts, browserAppDir });
  await app
    .listen(settings.port, settings.host)
    .catch(stopStart('HOST and PORT cannot be listened on'));
  return app;
}
