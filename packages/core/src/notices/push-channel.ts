import { z } from 'zod';
import { textSchema } from '../index.ts';
import type { Announcement } from './announcement.ts';

/** What one device receives. */
export interface PushMessage {
  userId: string;
  announcement: Announcement;
}

export interface PushPayload {
  /** Worded in the language that all the recipients of this call share. */
  announcement: Announcement;
  /** Each recipient's `pushTokens`, by user id. None is empty. */
  tokens: Record<string, string[]>;
}

export interface PushResult {
  /** Tokens that the service no longer knows. The server forgets them. */
  deadTokens?: string[];
}

/** A way to wake a phone. Spotset ships none: an entry may hand one in. */
export interface PushChannel {
  /** On the device: its token. The app stores it in the signed-in user's `pushTokens`. */
  register(): Promise<string>;
  /** On the device: calls the handler with each message. Returns a function that stops it. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** On the server. A call that rejects or hangs is made again later. */
  send(userIds: string[], payload: PushPayload): Promise<PushResult | void>;
}

export type PushSender = Pick<PushChannel, 'send'>;
export type PushReceiver = Pick<PushChannel, 'register' | 'onMessage'>;

/** For each user; the devices that registered longest ago make room. */
export const MAX_PUSH_TOKENS = 10;

export const pushTokenSchema = z.object({ token: textSchema(600, 16) });
export type PushTokenInput = z.infer<typeof pushTokenSchema>;
