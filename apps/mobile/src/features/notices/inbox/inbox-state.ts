import { languageSchema } from '@spotset/core';
import {
  announcementSchema,
  receiptStages,
  type Announcement,
  type ReceiptStage,
} from '@spotset/core/notices';
import { z } from 'zod';

const MAX_MARKS = 2000;

/** The phone's copy of the inbox. */
export const inboxStateSchema = z.object({
  /** Newest first. */
  items: z.array(announcementSchema),
  /** The language that the items are worded in. */
  language: languageSchema.nullable(),
  /** Where the next catch-up starts; null before the first. */
  checkpoint: z.string().nullable(),
  /** The cursor of the entries that are older than these. */
  older: z.string().nullable(),
});
export type InboxState = z.infer<typeof inboxStateSchema>;

export const emptyInbox: InboxState = { items: [], language: null, checkpoint: null, older: null };

/** How far she has got with each entry on this device, and which the server has yet to hear. */
export const marksSchema = z.object({
  stages: z.record(z.string(), z.enum(receiptStages)),
  unsent: z.array(z.string()),
});
export type Marks = z.infer<typeof marksSchema>;

export const noMarks: Marks = { stages: {}, unsent: [] };

export function mergeItems(known: Announcement[], incoming: Announcement[]): Announcement[] {
  const byId = new Map([...known, ...incoming].map((item) => [item.id, item]));
  const order = ({ sentAt, id }: Announcement): string => sentAt + id;
  return [...byId.values()].sort((one, other) => (order(one) < order(other) ? 1 : -1));
}

export function isUnread(item: Announcement, marks: Marks): boolean {
  return !item.read && marks.stages[item.id] !== 'read';
}

/** A mark only ever moves forward. */
export function withMarks(marks: Marks, items: Announcement[], stage: ReceiptStage): Marks {
  const rank = (of: ReceiptStage | undefined): number => (of ? receiptStages.indexOf(of) : -1);
  const advanced = items.filter(({ id }) => rank(marks.stages[id]) < rank(stage));
  if (advanced.length === 0) return marks;
  const stages = [
    ...Object.entries(marks.stages),
    ...advanced.map(({ id }) => [id, stage] as const),
  ];
  const counted = advanced.filter((item) => item.concernsMe && !item.read).map(({ id }) => id);
  return {
    stages: Object.fromEntries(stages.slice(-MAX_MARKS)),
    unsent: [...new Set([...marks.unsent, ...counted])].slice(-MAX_MARKS),
  };
}
