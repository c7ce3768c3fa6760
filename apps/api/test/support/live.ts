import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Opens a live connection and resolves once it is ready. `events` grows as they arrive. */
export async function connectLive(url: string, accessToken: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const events: { topic: string; data?: unknown }[] = [];
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken }));
  await Promise.race([once(socket, 'message'), closed]);
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  return { socket, events, closed };
}
