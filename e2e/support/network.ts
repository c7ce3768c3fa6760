import type { BrowserContext, Page, WebSocketRoute } from '@playwright/test';
import { storageIsIdle } from './storage.js';

const lines = new WeakMap<BrowserContext, { cut: boolean; sockets: WebSocketRoute[] }>();
const isApiCall = (url: URL) => url.protocol === 'http:' && !url.pathname.startsWith('/app/');

/** Passes the live connection through a switch that `cutOff` can throw. */
export async function wireNetwork(context: BrowserContext) {
  const line = { cut: false, sockets: [] };
  lines.set(context, line);
  await context.routeWebSocket(/./, (socket) => {
    if (line.cut) return socket.close();
    line.sockets.push(socket, socket.connectToServer());
  });
}

/**
 * The API stops answering, while the app itself still loads, as on a phone with no signal. What the
 * app had by then is there after a reload.
 */
export async function cutOff(page: Page) {
  const context = page.context();
  const line = lines.get(context);
  line.cut = true;
  await context.route(isApiCall, (route) => route.abort('internetdisconnected'));
  await Promise.allSettled(line.sockets.splice(0).map((socket) => socket.close()));
  await storageIsIdle(page);
  return async function reconnect() {
    line.cut = false;
    await context.unroute(isApiCall);
  };
}

/** The next change sent to that address reaches the server, but its answer never comes back. */
export function loseAnswer(page: Page, url: string) {
  let lost = false;
  return page.route(url, async (route) => {
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
