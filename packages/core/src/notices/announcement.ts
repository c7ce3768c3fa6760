import { z } from 'zod';
import { idSchema, instantSchema, pageQuerySchema } from '../index.ts';
import { noticeKinds } from './notice.ts';

export const INBOX_KEEPS_DAYS = 180;

/** One entry of an inbox: a notice, worded in its reader's language and in club time. */
export const announcementSchema = z.object({
  id: idSchema,
  kind: z.enum(noticeKinds),
  title: z.string(),
  body: z.string(),
  sentAt: instantSchema,
  /** False for club news that is in her inbox without alerting her. */
  concernsMe: z.boolean(),
  /** Whether one of her devices has reported it read. Each keeps its own marks besides. */
  read: z.boolean(),
  sessionId: idSchema.nullable(),
  threadId: idSchema.nullable(),
  programId: idSchema.nullable(),
  /** When the class that it is about starts, or would have; quiet hours go by it. */
  classTime: instantSchema.nullable(),
});
export type Announcement = z.infer<typeof announcementSchema>;

/** The path of its page in the app. */
export function announcementLink(id: string): string {
  return `/inbox/${id}`;
}

export const inboxQuerySchema = pageQuerySchema.extend({
  /** The `checkpoint` of an earlier answer: list only what that answer could not yet see. */
  since: z.string().max(8000).optional(),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const inboxPageSchema = z.object({
  items: z.array(announcementSchema),
  next: z.string().nullable(),
  checkpoint: z.string(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

/** Each stage implies those before it. `seen` stops the e-mail; `read` is counted for admins. */
export const receiptStages = ['received', 'seen', 'read'] as const;
export type ReceiptStage = (typeof receiptStages)[number];

export const MAX_RECEIPTS = 500;
export const receiptsSchema = z.object({
  stage: z.enum(receiptStages),
  ids: z.array(idSchema).min(1).max(MAX_RECEIPTS),
});
export type Receipts = z.infer<typeof receiptsSchema>;

/** The live topic that says that an inbox has grown. */
export const INBOX_TOPIC = 'inbox';
export interface InboxEvent {
  /** Sent with news for many: each app waits a random part of it, so that they don't all ask at once. */
  spreadMs?: number;
}
