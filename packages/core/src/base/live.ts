import { z } from 'zod';

/**
 * The live connection is a WebSocket at this path. The app's first message is a `LiveHello`; the
 * server answers with the topic `ready`, and from then on only the server speaks.
 */
export const LIVE_PATH = '/live';

export const liveHelloSchema = z.object({ accessToken: z.string() });
export type LiveHello = z.infer<typeof liveHelloSchema>;

/** Says what changed, by id. It may be lost, so the app refreshes after each `ready`. */
export interface LiveEvent<Data = unknown> {
  topic: string;
  data?: Data;
}

export const LIVE_READY = 'ready';
/** Sent at this interval, so that the app can tell a dead connection from a quiet one. */
export const LIVE_HEARTBEAT = { topic: 'heartbeat', everyMs: 25_000 } as const;
/** The close code that asks for a fresh access token: the sign-in was refused or has changed. */
export const LIVE_UNAUTHORIZED = 4401;
