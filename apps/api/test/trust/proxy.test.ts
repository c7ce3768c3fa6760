import { ThrottlerStorage } from '@nestjs/throttler';
import { expect, test, vi } from 'vitest';
import { caller } from '../support/caller.js';
import { openClub } from '../support/club.js';

const club = await openClub();
const [ANA, BEN] = ['203.0.113.7', '203.0.113.8'];

const statusFor = async ({ url }, forwardedFor: string) =>
  (await caller(url).post('/auth/login', {}).set('X-Forwarded-For', forwardedFor)).status;

/** Makes one call, and counts it as often as its limit allows: that many real ones are slow. */
async function useUpLimit(server, forwardedFor: string) {
  const counts = server.app.get(ThrottlerStorage);
  const increment = vi.spyOn(counts, 'increment');
  expect(await statusFor(server, forwardedFor)).toBe(422);
  const [key, ttl, limit, ...rest] = increment.mock.lastCall;
  increment.mockRestore();
  for (let calls = 1; calls < limit; calls++) await counts.increment(key, ttl, limit, ...rest);
}

test('behind a trusted proxy, a rate limit holds for the address that the proxy saw', async () => {
  await useUpLimit(club, ANA);

  expect(await statusFor(club, ANA)).toBe(429);
  expect(await statusFor(club, `${BEN}, ${ANA}`), 'with a header of her own').toBe(429);
  expect(await statusFor(club, BEN)).toBe(422);
});

test('a caller that is no trusted proxy cannot name another address', async () => {
  club.settings.trustedProxies = '192.0.2.1, 198.51.100.0/24';
  const server = await club.secondServer();
  await useUpLimit(server, ANA);

  expect(await statusFor(server, BEN)).toBe(429);
});
