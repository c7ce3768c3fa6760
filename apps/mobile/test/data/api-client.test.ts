import type { SignedIn } from '@spotset/core/accounts';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../src/data/api-client';
import { person } from './people';

type Handler = (request: IncomingMessage, response: ServerResponse) => unknown;

const ana = person('Ana', '0001');
const renewed = { ...ana, accessToken: 'Ana-access-1', refreshToken: 'Ana-refresh-1' };

const json =
  (status: number, body: unknown): Handler =>
  (_, response) =>
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
const refuse = (status: number, code: string) => json(status, { code, message: code });
const accountDeleted = json(401, {
  code: 'refresh_refused',
  message: 'Ended.',
  details: { accountDeleted: true },
});
const page =
  (status: number): Handler =>
  (_, response) =>
    response.writeHead(status, { 'content-type': 'text/html' }).end('<h1>Not Spotset</h1>');
const hangUp: Handler = (request) => request.socket.destroy();
const guarded: Handler = (request, response) =>
  (request.headers.authorization === `Bearer ${renewed.accessToken}`
    ? json(200, { path: request.url })
    : refuse(401, 'unauthorized'))(request, response);

let signedIn: SignedIn | null;
let reachable: boolean | undefined;
let deleted: string[];
let refreshes: number;
let onRefresh: Handler;
let onCall: Handler;
let held: Promise<void> | undefined;

const server = createServer((request, response) => {
  if (request.url !== '/auth/refresh') return onCall(request, response);
  refreshes += 1;
  return onRefresh(request, response);
});

const api = createApiClient({
  baseUrl: () => `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  signedIn: () => signedIn,
  onRenewed: (next) => void (signedIn = next),
  onRefused: () => void (signedIn = null),
  onDeleted: (accountId) => void deleted.push(accountId),
  onReachable: (next) => (reachable = next),
  heldReads: () => held,
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening').then(() => undefined));
afterAll(() => server.close().closeAllConnections());
beforeEach(() => {
  [signedIn, reachable, deleted, refreshes] = [ana, undefined, [], 0];
  onRefresh = json(200, renewed);
  onCall = guarded;
  held = undefined;
});

it('holds every read back while it is told to, and never a write', async () => {
  const asked: string[] = [];
  onCall = (request, response) => {
    asked.push(request.url!);
    return json(200, {})(request, response);
  };
  let release = () => {};
  held = new Promise((resolve) => (release = resolve));
  const reads = [api.get('/hers'), api.get('/public', { anonymous: true })];
  await api.post('/write');
  expect(asked).toEqual(['/write']);
  release();
  await Promise.all(reads);
  expect(asked.sort()).toEqual(['/hers', '/public', '/write']);
});

describe('an expired access token', () => {
  it('is refreshed once for five calls that get a 401 together', async () => {
    const paths = ['/a', '/b', '/c', '/d', '/e'];
    expect(await Promise.all(paths.map((path) => api.get(path)))).toEqual(
      paths.map((path) => ({ path })),
    );
    expect(refreshes).toBe(1);
    expect(signedIn).toEqual(renewed);
  });

  it('is not refreshed again for a 401 that arrives after the refresh', async () => {
    const quick = api.get('/quick');
    onCall = async (request, response) => {
      if (request.url === '/slow') await quick;
      guarded(request, response);
    };
    expect(await api.get('/slow')).toEqual({ path: '/slow' });
    expect(refreshes).toBe(1);
  });

  it('signs out when the refresh is refused', async () => {
    onRefresh = refuse(401, 'refresh_refused');
    await expect(api.get('/a')).rejects.toMatchObject({ status: 401 });
    expect(signedIn).toBeNull();
    expect(deleted).toEqual([]);
  });

  it('erases her account when the refusal says that it was deleted', async () => {
    onRefresh = accountDeleted;
    await expect(api.get('/a')).rejects.toMatchObject({ status: 401 });
    expect(deleted).toEqual([ana.user.id]);
  });

  it.each([
    ['its answer is lost', hangUp, 'offline'],
    ['the server fails', refuse(500, 'internal'), 'internal'],
    ['it is rate-limited', refuse(429, 'rate_limited'), 'rate_limited'],
    ['a proxy answers 502', page(502), 'offline'],
    ['a proxy answers 401', page(401), 'offline'],
    ['a Wi-Fi portal answers 200', page(200), 'offline'],
  ])('keeps her signed in when, on refreshing, %s', async (_, failure, code) => {
    onRefresh = failure;
    await expect(api.get('/a')).rejects.toMatchObject({ code });
    expect(signedIn).toEqual(ana);

    onRefresh = json(200, renewed);
    expect(await api.get('/a')).toEqual({ path: '/a' });
  });

  it('repeats a call only once', async () => {
    onCall = refuse(401, 'unauthorized');
    await expect(api.get('/a')).rejects.toMatchObject({ status: 401 });
    expect(refreshes).toBe(1);
  });

  it('is not what a wrong password means', async () => {
    onCall = refuse(401, 'wrong_credentials');
    await expect(api.post('/auth/login', {}, { anonymous: true })).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
    expect(refreshes).toBe(0);
  });
});

describe('when someone else signs in meanwhile', () => {
  const ben = person('Ben', '0002');
  const afterSwitch =
    (handler: Handler): Handler =>
    (request, response) => {
      signedIn = ben;
      handler(request, response);
    };

  it('her answer is dropped', async () => {
    onCall = afterSwitch(json(200, { secret: 'of Ana' }));
    await expect(api.get('/a')).rejects.toMatchObject({ status: 401 });
  });

  it('her deletion is not taken for his', async () => {
    onRefresh = afterSwitch(accountDeleted);
    await expect(api.get('/a')).rejects.toMatchObject({ status: 401 });
    expect([deleted, signedIn]).toEqual([[ana.user.id], ben]);
  });

  it('a bare confirmation still arrives', async () => {
    onCall = afterSwitch((_, response) => response.writeHead(204).end());
    await expect(api.delete('/me')).resolves.toBe('');
  });

  it('her call is not repeated with his token', async () => {
    const tokens: unknown[] = [];
    onCall = afterSwitch((request, response) => {
      tokens.push(request.headers.authorization);
      guarded(request, response);
    });
    await expect(api.post('/sync')).rejects.toMatchObject({ status: 401 });
    expect(tokens).toEqual([`Bearer ${ana.accessToken}`]);
  });

  it.each([json(200, renewed), refuse(401, 'refresh_refused')])(
    'her refresh leaves his sign-in alone (%#)',
    async (answer) => {
      onRefresh = afterSwitch(answer);
      await expect(api.get('/a')).rejects.toMatchObject({ status: 401 });
      expect(signedIn).toEqual(ben);
    },
  );
});

describe('offline', () => {
  it('is a call that times out', async () => {
    onCall = () => undefined;
    await expect(api.get('/a', { timeout: 20 })).rejects.toMatchObject({ code: 'offline' });
    expect(reachable).toBe(false);
  });

  it('is not a refusal, which keeps its fields', async () => {
    const fields = { memberNo: { code: 'member_no_unknown', message: 'Unknown.' } };
    onCall = json(422, { code: 'invalid', message: 'Invalid.', fields });
    await expect(api.post('/a')).rejects.toMatchObject({ status: 422, code: 'invalid', fields });
    expect(reachable).toBe(true);
  });

  it('is not a call that the app cancelled', async () => {
    const controller = new AbortController();
    onCall = () => controller.abort();
    await expect(api.get('/a', { signal: controller.signal })).rejects.toThrow('canceled');
    expect(reachable).toBeUndefined();
  });
});
