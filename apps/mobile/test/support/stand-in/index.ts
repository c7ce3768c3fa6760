import { commonErrors, type ErrorKind } from '@spotset/core';
import { AxiosError, type AxiosAdapter } from 'axios';
import { createApiClient } from '../../../src/data/api-client';
import { clubRoutes } from './club-routes';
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
  const [records, club] = [recordRoutes(), clubRoutes()];
  const routes = { ...records.routes, ...club.routes };

  function answer(method: string, path: string, body: unknown) {
    const id = /[\da-f-]{36}/.exec(path)?.[0] ?? ':id';
    const name = `${method.toUpperCase()} ${path.replace(id, ':id')}`;
    const route = routes[name as keyof typeof routes] ?? (() => commonErrors.not_found);
    const data: object = switches.refusal ?? route(body as never, id);
    return {
      status: 'code' in data ? (data as ErrorKind).status : 200,
      data: JSON.stringify(data),
    };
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
  return { ...records.state, ...club.state, switches, adapter, api };
}
