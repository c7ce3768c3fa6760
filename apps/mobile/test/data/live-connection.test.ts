import { LIVE_HEARTBEAT, LIVE_READY, LIVE_UNAUTHORIZED, MINUTE, SECOND } from '@spotset/core';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { connectLive } from '../../src/data/live-connection';

class Socket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = vi.fn();
  close = vi.fn();

  say(topic: string, data?: unknown) {
    this.onmessage?.({ data: JSON.stringify({ topic, data }) });
  }
}

function connect() {
  const sockets: Socket[] = [];
  let token = 'first';
  const parts = {
    openSocket: () => sockets[sockets.push(new Socket()) - 1]!,
    accessToken: () => token,
    renew: vi.fn(async () => void (token = 'second')),
    onEvent: vi.fn(),
    onLost: vi.fn(),
  };
  return { ...parts, ...connectLive(parts), sockets, last: () => sockets.at(-1)! };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('says hello with the token, and passes events on', () => {
  const live = connect();
  live.last().onopen?.();
  live.last().say('places', { id: 'a' });
  expect(live.last().send).toHaveBeenCalledWith('{"accessToken":"first"}');
  expect(live.onEvent).toHaveBeenCalledWith({ topic: 'places', data: { id: 'a' } });
});

it('waits longer after each failure, up to 30 s, and briefly again once it has worked', () => {
  const live = connect();
  const waitAfterLoss = () => {
    const lostAt = Date.now();
    live.last().onclose?.({ code: 1006 });
    vi.advanceTimersToNextTimer();
    return Date.now() - lostAt;
  };
  const waits = Array.from({ length: 10 }, waitAfterLoss);
  expect(live.sockets).toHaveLength(11);
  expect(waits.at(-1)).toBeGreaterThanOrEqual(15 * SECOND);
  expect(Math.max(...waits)).toBeLessThanOrEqual(30 * SECOND);

  live.last().say(LIVE_READY);
  expect(waitAfterLoss()).toBeLessThan(SECOND);
});

it('comes back with a new token when its own is refused', async () => {
  const live = connect();
  live.last().onclose?.({ code: LIVE_UNAUTHORIZED });
  await vi.advanceTimersByTimeAsync(SECOND);
  live.last().onopen?.();
  expect(live.renew).toHaveBeenCalledWith('first');
  expect(live.last().send).toHaveBeenCalledWith('{"accessToken":"second"}');
});

it('tells a dead connection from a quiet one', () => {
  const live = connect();
  for (let beat = 0; beat < 5; beat += 1) {
    vi.advanceTimersByTime(LIVE_HEARTBEAT.everyMs);
    live.last().say(LIVE_HEARTBEAT.topic);
  }
  expect(live.sockets).toHaveLength(1);
  vi.advanceTimersByTime(MINUTE);
  expect(live.sockets).toHaveLength(2);
  expect(live.onLost).toHaveBeenCalledOnce();
});

it('stays closed once stopped, even during a renewal', async () => {
  const live = connect();
  live.last().onclose?.({ code: LIVE_UNAUTHORIZED });
  live.stop();
  live.wake();
  await vi.advanceTimersByTimeAsync(5 * MINUTE);
  expect(live.sockets).toHaveLength(1);
});
