import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { commonErrors, pickLanguage, type ErrorKind } from '@spotset/core';
import type { Request, Response } from 'express';
import { failurePage } from './failure.page.js';
import { Refusal } from './refusal.js';

type Fault = Partial<Error> & { code?: unknown; status?: unknown };

/** A record was removed, or the same one was added, by a call that ran at the same time. */
const lostRaces: Record<string, ErrorKind> = {
  '23503': commonErrors.conflict,
  '23505': commonErrors.conflict,
};

function isDatabaseAway({ code, name, message = '' }: Fault): boolean {
  return (
    /^(08|57P0|53300|ECONNREFUSED|ECONNRESET|EPIPE)/.test(String(code)) ||
    name === 'QueryRunnerAlreadyReleasedError' ||
    /Connection terminated|not queryable|timeout exceeded when trying to connect/.test(message)
  );
}

/** Nest and Express's middleware each mark their refusals in their own way. */
function statusOf(fault: object): unknown {
  return fault instanceof HttpException ? fault.getStatus() : (fault as Fault).status;
}

function kindOf(fault: Fault): ErrorKind {
  const status = statusOf(fault);
  if (typeof status === 'number' && status < 500) {
    return (
      Object.values(commonErrors).find((kind) => kind.status === status) ?? commonErrors.bad_request
    );
  }
  if (isDatabaseAway(fault)) return commonErrors.unavailable;
  return lostRaces[String(fault.code)] ?? commonErrors.internal;
}

/** Gives every failure the one shape `{code, message, fields?}`, or a page if a browser opened it. */
@Catch()
export class ErrorsFilter implements ExceptionFilter {
  private readonly logger = new Logger('Http');

  catch(fault: Fault, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const { status, body } = fault instanceof Refusal ? fault : new Refusal(kindOf(fault));
    if (status >= 500) {
      // The route's pattern and the stack only: an address or a query's values may hold secrets.
      const route = (request.route as { path?: string } | undefined)?.path;
      this.logger.error(`${request.method} ${route} failed`, fault.stack);
    }
    if (response.headersSent) return void response.destroy();
    response.status(status);
    if (request.accepts('json', 'html') === 'html') {
      response.type('html').send(failurePage(status, pickLanguage(request.acceptsLanguages())));
    } else response.type('json').json(body);
  }
}
