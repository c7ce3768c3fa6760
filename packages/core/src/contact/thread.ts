import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  textSchema,
} from '../index.ts';
import { MAX_MESSAGE_LENGTH, messageSchema, sideSchema } from './message.ts';

export const MAX_SUBJECT_LENGTH = 150;
export const MAX_SEARCH_LENGTH = 200;

export const threadTopics = ['question', 'suggestion', 'equipment', 'membership'] as const;
export const threadTopicSchema = z.enum(threadTopics);
export type ThreadTopic = z.infer<typeof threadTopicSchema>;

export const threadStatuses = ['open', 'answered', 'closed'] as const;
const threadStatusSchema = z.enum(threadStatuses);
export type ThreadStatus = z.infer<typeof threadStatusSchema>;

/** What a thread is about, as it stood when she wrote. */
const threadContextSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('class'),
    sessionId: idSchema,
    name: z.string(),
    startAt: instantSchema,
  }),
  z.object({ type: z.literal('machine'), machineId: idSchema, name: z.string() }),
  z.object({ type: z.literal('card'), validUntil: calendarDateSchema }),
]);
export type ThreadContext = z.infer<typeof threadContextSchema>;

export const threadSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  memberName: z.string(),
  topic: threadTopicSchema,
  subject: z.string(),
  status: threadStatusSchema,
  context: threadContextSchema.nullable(),
  helped: z.boolean().nullable(),
  createdAt: instantSchema,
  /** Since when she has been waiting for the desk. Null unless the thread is open. */
  waitingSince: instantSchema.nullable(),
  /** The newest message that is not a note, cut short. */
  preview: z.object({ side: sideSchema, body: z.string(), at: instantSchema }),
  /** Whether the caller's side has a message left to see. */
  unread: z.boolean(),
  /** The number of the newest message that the other side has seen. */
  seenUpTo: z.number(),
  /** Only admins get this field. */
  assignee: z.object({ id: idSchema, name: z.string() }).nullable().optional(),
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

export const threadSchema = threadSummarySchema.extend({
  /** The newest ones, in the order of their writing. */
  messages: z.array(messageSchema),
  /** The cursor that gives the messages before these, or null if there are none. */
  next: z.string().nullable(),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadFormSchema = z.object({
  topic: threadTopicSchema.default('question'),
  subject: textSchema(MAX_SUBJECT_LENGTH),
  body: textSchema(MAX_MESSAGE_LENGTH),
});
export type ThreadForm = z.infer<typeof threadFormSchema>;

export const newThreadSchema = threadFormSchema.extend({
  /** Chosen by the sender, so that a retry starts nothing twice. The first message shares it. */
  id: idSchema,
  photoId: idSchema.optional(),
  sessionId: idSchema.optional(),
  machineId: idSchema.optional(),
  /** The member whom an admin writes to. */
  userId: idSchema.optional(),
});
export type NewThread = z.infer<typeof newThreadSchema>;

export const threadChangeSchema = z
  .object({
    /** Only an admin can open a thread without writing in it. */
    status: z.enum(['open', 'closed']),
    /** The member's alone. */
    helped: z.boolean(),
    /** The admins' alone. */
    assigneeId: idSchema.nullable(),
    /** As in a new message: keeps a thread from being closed over a message that nobody has read. */
    afterId: idSchema,
  })
  .partial();
export type ThreadChange = z.infer<typeof threadChangeSchema>;

export const threadsQuerySchema = pageQuerySchema.extend({
  status: threadStatusSchema.optional(),
  topic: threadTopicSchema.optional(),
  /** For admins: those assigned to the caller. */
  mine: z.stringbool().optional(),
  /** For admins. */
  q: textSchema(MAX_SEARCH_LENGTH, 0).optional(),
});
export type ThreadsQuery = z.infer<typeof threadsQuerySchema>;
