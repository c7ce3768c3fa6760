import { z } from 'zod';
import { idSchema } from '../index.ts';
import { releasedPlaceSchema } from './memberships.ts';

export const IMPORT_MAX_ROWS = 100_000;
export const IMPORT_MAX_BYTES = 20 * 1024 * 1024;
/** A report spells out this many lines of each kind; `counts` always has the whole. */
export const IMPORT_MAX_LISTED = 1000;

export const importFields = ['memberNo', 'firstName', 'lastName', 'email', 'validUntil'] as const;
const importFieldSchema = z.enum(importFields);
export type ImportField = z.infer<typeof importFieldSchema>;

export const dateOrders = ['dmy', 'mdy'] as const;
const dateOrderSchema = z.enum(dateOrders);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** The column of each field, counted from 0. A field that is left out is not imported. */
const columnMatchSchema = z
  .partialRecord(importFieldSchema, z.number().int().min(0).max(16_383))
  .refine(
    (match) => new Set(Object.values(match)).size === Object.keys(match).length,
    'A column can fill only one field.',
  );
export type ColumnMatch = z.infer<typeof columnMatchSchema>;

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('Must be JSON.');
    return z.NEVER;
  }
});

/** The query of `POST /memberships/import`. */
export const importOptionsSchema = z.object({
  dryRun: z.stringbool().default(false),
  /** Imports the other rows when some are refused. */
  skipRefused: z.stringbool().default(false),
  dateOrder: dateOrderSchema.optional(),
  /** A `ColumnMatch` as JSON, in place of the match by headings. */
  columns: jsonText.pipe(columnMatchSchema).optional(),
  /** Comes back in the live `ImportProgress` events. */
  progressId: idSchema.optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

/** How the file was read. The errors that ask about columns or dates carry it as `details`. */
export const importLayoutSchema = z.object({
  headings: z.array(z.string()),
  /** A value from each column, to recognise it by. */
  examples: z.array(z.string()),
  columns: columnMatchSchema,
});
export type ImportLayout = z.infer<typeof importLayoutSchema>;

const refusalReasons = [
  'missing',
  'too_long',
  'invalid_email',
  'invalid_date',
  'duplicate_number',
  'damaged_number',
  'lost_zeros',
  'extra_cells',
] as const;
export type RefusalReason = (typeof refusalReasons)[number];

/** `row` is counted as a spreadsheet shows it, from 1. */
const importLineSchema = z.object({ row: z.number(), memberNo: z.string(), name: z.string() });
export type ImportLine = z.infer<typeof importLineSchema>;

const changedLineSchema = importLineSchema.extend({
  changes: z.array(
    z.object({ field: importFieldSchema, from: z.string().nullable(), to: z.string() }),
  ),
});
export type ChangedLine = z.infer<typeof changedLineSchema>;

const refusedLineSchema = importLineSchema.extend({
  field: importFieldSchema.nullable(),
  value: z.string(),
  reason: z.enum(refusalReasons),
  message: z.string(),
  /** For `duplicate_number`, another row with that number. */
  otherRow: z.number().optional(),
});
export type RefusedLine = z.infer<typeof refusedLineSchema>;

export const importReportSchema = importLayoutSchema.extend({
  applied: z.boolean(),
  /** Null when no date in the file needed one. */
  dateOrder: dateOrderSchema.nullable(),
  counts: z.object({
    added: z.number(),
    changed: z.number(),
    unchanged: z.number(),
    refused: z.number(),
    released: z.number(),
  }),
  added: z.array(importLineSchema),
  changed: z.array(changedLineSchema),
  refused: z.array(refusedLineSchema),
  released: z.array(releasedPlaceSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export interface ImportProgress {
  progressId: string;
  step: 'checking' | 'saving';
  done: number;
  total: number;
}
