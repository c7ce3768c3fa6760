import { StandardSchemaValidationPipe } from '@nestjs/common';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { commonErrors, fieldErrorsOf, HOUR } from '@spotset/core';
import compression from 'compression';
import type { RequestHandler, Response } from 'express';
import helmet from 'helmet';
import type { z } from 'zod';
import { ErrorsFilter } from '../errors/errors.filter.js';
import { Refusal } from '../errors/refusal.js';
import type { Settings } from '../settings.js';
import { browserApp } from './browser-app.js';
import { jsonBody } from './json-body.js';

export interface HttpParts {
  settings: Settings;
  /** The folder of the browser build, served under `/app`. */
  browserAppDir: string;
  /** Where the browser build is served from instead, if not from this server. */
  browserAppOrigin?: string;
}

/** Longer than a reverse proxy's, so that it never reuses a connection that we are closing. */
const KEEP_ALIVE_MS = 125_000;
/** Time for the largest video over a slow uplink; Node's own limit is five minutes. */
const REQUEST_TIMEOUT_MS = HOUR;

function securityHeaders({ settings: { publicUrl }, browserAppOrigin }: HttpParts): RequestHandler {
  const secure = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:', publicUrl.replace('http', 'ws')],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    crossOriginResourcePolicy: { policy: browserAppOrigin ? 'cross-origin' : 'same-origin' },
    strictTransportSecurity: secure && { includeSubDomains: false },
  });
}

function describeApi(app: NestExpressApplication): void {
  const outline = new DocumentBuilder().setTitle('Spotset').setVersion('1').addBearerAuth().build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, outline), {
    jsonDocumentUrl: 'openapi.json',
    raw: ['json'],
    customSiteTitle: 'Spotset API',
  });
}

function leadToBrowserApp(app: NestExpressApplication, parts: HttpParts): void {
  const origin = parts.browserAppOrigin;
  const elsewhere: RequestHandler = (request, response) =>
    response.redirect(origin + request.originalUrl);
  if (origin) app.enableCors({ origin, exposedHeaders: '*', maxAge: 7200 });
  app.use('/app', origin ? elsewhere : browserApp(parts.browserAppDir));
  app.getHttpAdapter().get('/', (_request, response: Response) => response.redirect('/app/'));
}

export function setUpHttp(app: NestExpressApplication, parts: HttpParts): void {
  app.set('trust proxy', parts.settings.trustedProxies);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
  app.getHttpServer().requestTimeout = REQUEST_TIMEOUT_MS;
  app.use(securityHeaders(parts), compression());
  leadToBrowserApp(app, parts);
  app.use(jsonBody());
  app.useGlobalFilters(new ErrorsFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: (issues) =>
        new Refusal(commonErrors.invalid, { fields: fieldErrorsOf(issues as z.core.$ZodIssue[]) }),
    }),
  );
  describeApi(app);
}
