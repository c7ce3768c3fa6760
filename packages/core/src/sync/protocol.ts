import { z } from 'zod';
import { idSchema, instantSchema, type ErrorBody } from '../index.ts';

const MAX_CHANGES_PER_SYNC = 500;
/** How many records one answer brings down. `more` says that others wait. */
export const SYNC_PAGE_SIZE = 200;

export const syncTopics = {
  /** To a member: one of her records changed, so a sync has news. Its data is `SyncNews`. */
  changed: 'sync.changed',
} as const;

export interface SyncNews {
  cursor: string;
}

/** The whole of one record as a device last wrote it, or its deletion. */
export const changeSchema = z.object({
  type: z.string().max(40),
  id: idSchema,
  updatedAt: instantSchema,
  deleted: z.boolean().optional(),
  record: z.unknown().optional(),
});
export type Change = z.infer<typeof changeSchema>;

/** A change needs only a name to be answered. The rest is judged for each one on its own. */
const sentChangeSchema = z.object({
  type: z.string().max(40),
  id: z.string().max(64),
  updatedAt: z.unknown().optional().meta({ type: 'string', format: 'date-time' }),
  deleted: z.unknown().optional().meta({ type: 'boolean' }),
  record: z.unknown().optional().meta({ type: 'object' }),
});
export type SentChange = z.infer<typeof sentChangeSchema>;

export const syncRequestSchema = z.object({
  changes: z.array(sentChangeSchema).max(MAX_CHANGES_PER_SYNC).default([]),
  /** From the last answer. Without one, everything comes down. */
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .nullish(),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

/**
 * `repeated`: this very change arrived before. `outdated`: a later write or a deletion stands.
 * After all but `refused`, the device has nothing left to send for that change.
 */
const changeStatuses = ['applied', 'repeated', 'outdated', 'refused'] as const;
export type ChangeStatus = (typeof changeStatuses)[number];

const refusalSchema: z.ZodType<ErrorBody> = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.looseObject({ code: z.string(), message: z.string() })).optional(),
});

const changeResultSchema = z.object({
  type: z.string(),
  id: z.string(),
  status: z.enum(changeStatuses),
  error: refusalSchema.optional(),
});
export type ChangeResult = z.infer<typeof changeResultSchema>;

export const syncAnswerSchema = z.object({
  /** One for each change sent, in the same order. */
  results: z.array(changeResultSchema),
  /** The caller's records that changed after her cursor, those just applied included. */
  changes: z.array(changeSchema),
  cursor: z.string(),
  more: z.boolean(),
});
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;
