import { commonErrors, fieldErrorsOf, type ErrorKind } from '@spotset/core';
import { AxiosError, type AxiosAdapter } from 'axios';
import { ZodError } from 'zod';
import { createApiClient } from '../../../src/data/api-client';
import { bookingRoutes } from './booking-routes';
import { clubRoutes } from './club-routes';
import { createMember } from './member';
import { recordRoutes } from './record-routes';

/**
 * One member's view of the API, from memory, behind the app's real HTTP client. It shows how the
 * app copes with success, refusal and failure, not that its calls are right.
 */
export function createStandIn() {
  const switches = {
    /** Slow: each answer waits this long, or for this promise, after the call has taken effect. */
    delay: 0 as number | Promise<unknown>,
    /** Unreachable: calls never arrive, or they take effect and their answers are lost. */
    loses: null as 'calls' | 'answers' | null,
    /** Refusing: every call gets this 4xx or 5xx. */
    refusal: null as ErrorKind | null,
  };
  const member = createMember();
  const [records, bookings, club] = [
    recordRoutes(member),
    bookingRoutes(member),
    clubRoutes(member),
  ];
  const routes = { ...records.routes, ...bookings.routes, ...club.routes };

  function callRoute(method: string, path: string, body: unknown): object | null {
    const id = /[\da-f-]{36}/.exec(path)?.[0] ?? ':id';
    const name = `${method.toUpperCase()} ${path.replace(id, ':id')}`;
    const route = routes[name as keyof typeof routes] ?? (() => commonErrors.not_found);
    try {
      return route(body as never, id);
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      return { ...commonErrors.invalid, fields: fieldErrorsOf(error.issues) };
    }
  }

  function answer(method: string, path: string, body: unknown) {
    const data = switches.refusal ?? callRoute(method, path, body);
    if (data === null) return { status: 204, data: '' };
    if (!('code' in data)) return { status: 200, data: JSON.stringify(data) };
    const { status, ...refusal } = data as ErrorKind;
    return { status, data: JSON.stringify(refusal) };
  }

  const adapter: AxiosAdapter = async (config) => {
    const { delay, loses } = switches;
    const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (loses === 'calls') throw networkError;
    const answered = answer(config.method!, config.url!, JSON.parse(config.data ?? '{}'));
    if (delay)
      await (typeof delay === 'number' ? new Promise((go) => setTimeout(go, delay)) : delay);
    if (loses === 'answers') throw networkError;
    return { ...answered, statusText: '', headers: {}, config };
  };

  const api = createApiClient({
    baseUrl: () => '',
    signedIn: () => null,
    onRenewed() {},
    onRefused() {},
    adapter,
  });
  return { ...records.state, ...bookings.state, ...club.state, member, switches, adapter, api };
}
