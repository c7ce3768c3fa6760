import { once } from 'node:events';
import { createServer } from 'node:net';

/** The first port from this one up on which nothing listens. */
export async function freePortFrom(port: number): Promise<number> {
  const probe = createServer().listen(port, '127.0.0.1');
  const free = await once(probe, 'listening').catch(() => false);
  await new Promise((closed) => probe.close(closed));
  return free ? port : freePortFrom(port + 1);
}
