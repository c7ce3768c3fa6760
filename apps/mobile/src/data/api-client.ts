import { SECOND, commonErrors, type ErrorBody } from '@spotset/core';
import { signedInSchema, type SignedIn } from '@spotset/core/accounts';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError, isApiError, offlineError } from './api-error';

const TIMEOUT = 15 * SECOND;

export type CallOptions = Pick<
  AxiosRequestConfig,
  'params' | 'data' | 'headers' | 'signal' | 'timeout' | 'onUploadProgress'
> & {
  /** Sends no token, and takes a 401 as the answer. */
  anonymous?: boolean;
};

/** Each call gives the answer's body or fails with an `ApiError`. */
export interface ApiClient {
  get<Answer>(path: string, options?: CallOptions): Promise<Answer>;
  delete<Answer = void>(path: string, options?: CallOptions): Promise<Answer>;
  post<Answer = void>(path: string, body?: unknown, options?: CallOptions): Promise<Answer>;
  put<Answer = void>(path: string, body?: unknown, options?: CallOptions): Promise<Answer>;
  patch<Answer = void>(path: string, body?: unknown, options?: CallOptions): Promise<Answer>;
  /** Replaces an access token that the server refused, unless that has been done already. */
  renew(refusedToken: string): Promise<void>;
}

export interface ApiClientParts {
  baseUrl: () => string;
  signedIn: () => SignedIn | null;
  onRenewed: (signedIn: SignedIn) => void | Promise<void>;
  onRefused: () => void | Promise<void>;
  /** In place of `onRefused`, when the server knows that the account was deleted. */
  onDeleted?: (accountId: string) => void | Promise<void>;
  onReachable?: (reachable: boolean) => void;
  language?: () => string;
  /** What a signed-in read waits for, if anything. */
  heldReads?: () => Promise<void> | undefined;
  /** How requests travel. By default, over the network. */
  adapter?: AxiosAdapter;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof (body as Partial<ErrorBody> | null)?.code === 'string';
}

/** A proxy's error page or a Wi-Fi portal answers too, but our server has not been reached. */
function readAnswer({ status, data, headers }: AxiosResponse): { body: unknown } | ApiError | null {
  if (status < 300) return /text\/html/.test(`${headers['content-type']}`) ? null : { body: data };
  if (isErrorBody(data)) return new ApiError(status, data);
  return status === 413 ? new ApiError(status, commonErrors.too_large) : null;
}

export function createApiClient(parts: ApiClientParts): ApiClient {
  const http = axios.create({
    adapter: parts.adapter,
    timeout: TIMEOUT,
    validateStatus: null,
    paramsSerializer: { indexes: null },
  });
  const renewals = new Map<string, Promise<void>>();

  async function send(request: AxiosRequestConfig, accessToken?: string): Promise<unknown> {
    const headers = {
      'Accept-Language': parts.language?.(),
      Authorization: accessToken && `Bearer ${accessToken}`,
      ...request.headers,
    };
    const answer = await http
      .request({ ...request, baseURL: parts.baseUrl(), headers })
      .then(readAnswer, (error: unknown) => {
        if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
        return null;
      });
    parts.onReachable?.(answer !== null);
    if (answer === null) throw offlineError();
    if (answer instanceof ApiError) throw answer;
    return answer.body;
  }

  async function refresh({ refreshToken, user }: SignedIn): Promise<void> {
    const isCurrent = (): boolean => parts.signedIn()?.refreshToken === refreshToken;
    try {
      const answer = await send({ method: 'post', url: '/auth/refresh', data: { refreshToken } });
      if (isCurrent()) await parts.onRenewed(signedInSchema.parse(answer));
    } catch (error) {
      if (!isApiError(error) || error.status !== 401) throw error;
      if (error.details?.accountDeleted === true) await parts.onDeleted?.(user.id);
      else if (isCurrent()) await parts.onRefused();
      throw new ApiError(401, commonErrors.unauthorized);
    }
  }

  async function renew(refusedToken: string): Promise<void> {
    const current = parts.signedIn();
    if (current?.accessToken !== refusedToken) return;
    const renewal =
      renewals.get(refusedToken) ?? refresh(current).finally(() => renewals.delete(refusedToken));
    renewals.set(refusedToken, renewal);
    await renewal;
  }

  async function sendSignedIn(request: AxiosRequestConfig, accountId: string): Promise<unknown> {
    /** One person's call is never repeated as, or answered to, the next one on this phone. */
    const ownToken = (): string => {
      const current = parts.signedIn();
      if (current?.user.id !== accountId) throw new ApiError(401, commonErrors.unauthorized);
      return current.accessToken;
    };
    const token = ownToken();
    const body = await send(request, token).catch(async (error: unknown) => {
      if (!isApiError(error) || error.status !== 401) throw error;
      await renew(token);
      return send(request, ownToken());
    });
    // An empty answer gives nothing away, and may confirm the very call that ended her sign-in.
    if (body !== '') ownToken();
    return body;
  }

  async function call<Answer>(
    method: string,
    url: string,
    options: CallOptions = {},
  ): Promise<Answer> {
    const { anonymous, ...rest } = options;
    const accountId = anonymous ? undefined : parts.signedIn()?.user.id;
    const request = { ...rest, method, url };
    const held = method === 'get' && parts.heldReads?.();
    if (held) await held;
    return (accountId ? sendSignedIn(request, accountId) : send(request)) as Promise<Answer>;
  }

  return {
    get: (path, options) => call('get', path, options),
    delete: (path, options) => call('delete', path, options),
    post: (path, data = {}, options) => call('post', path, { ...options, data }),
    put: (path, data = {}, options) => call('put', path, { ...options, data }),
    patch: (path, data = {}, options) => call('patch', path, { ...options, data }),
    renew,
  };
}
