import { instantSchema } from '@spotset/core';
import { z } from 'zod';
import { statement } from '../platform/database/statement.js';
import type { StoredNotice } from './wording/to-announcement.js';

/**
 * Which transactions an answer could see: those before `next`, except the ones still `running`.
 * Their numbers mean nothing to a restored database, so under another `epoch` the time decides.
 */
export const checkpointSchema = z.object({
  epoch: z.int(),
  next: z.int(),
  running: z.array(z.int()),
  at: instantSchema,
});
type Snapshot = Omit<z.infer<typeof checkpointSchema>, 'at'>;

/** Of announcement `a`, as recipient `r` reads it. */
export const OWN_NOTICE = `a.notice || coalesce(r."ownFacts", '{}')`;

const SELECT_FOR_READER = `
  SELECT a.id, ${OWN_NOTICE} AS notice, a."sentAt",
    r."userId" IS NOT NULL AS "concernsMe", r."readAt" IS NOT NULL AS read
  FROM announcements a
  LEFT JOIN notice_recipients r ON r."announcementId" = a.id AND r."userId" = $1`;

const EPOCH = 'extract(epoch FROM pg_postmaster_start_time())::bigint';
const NEXT_TRANSACTION = 'pg_snapshot_xmax(pg_current_snapshot())::text::bigint';

/** Takes the reader, the `sentAt` and id to list from, and a limit. */
function inboxPage(condition: string): string {
  const newest = 'ORDER BY a."sentAt" DESC, a.id DESC LIMIT $4';
  const page = `(a."sentAt", a.id) < ($2::timestamptz, $3::uuid) AND ${condition} ${newest}`;
  return `
    WITH listed AS (
      (SELECT a.id FROM announcements a WHERE a."clubWide" AND ${page})
      UNION
      (SELECT a.id FROM notice_recipients r JOIN announcements a ON a.id = r."announcementId"
       WHERE r."userId" = $1 AND ${page})
    ), entry AS (${SELECT_FOR_READER} WHERE a.id IN (TABLE listed) ${newest})
    SELECT
      (SELECT coalesce(json_agg(entry ORDER BY "sentAt" DESC, id DESC), '[]') FROM entry) AS entries,
      json_build_object(
        'epoch', ${EPOCH},
        'next', ${NEXT_TRANSACTION},
        'running', array(SELECT pg_snapshot_xip(pg_current_snapshot())::text::bigint)
      ) AS snapshot`;
}

interface InboxRow {
  entries: StoredNotice[];
  snapshot: Snapshot;
}

export const readInbox = statement<InboxRow>(inboxPage('true'));

/** Also takes a checkpoint's `next` and `running`. */
export const readInboxSince = statement<InboxRow>(
  inboxPage(`(a."transactionId" >= $5 AND a."transactionId" < ${NEXT_TRANSACTION}
    OR a."transactionId" = ANY($6::bigint[]))`),
);

/** Also takes a time. */
export const readInboxFrom = statement<InboxRow>(inboxPage('a."sentAt" >= $5'));

export const readEntry = statement<StoredNotice>(
  `${SELECT_FOR_READER} WHERE a.id = $2 AND (a."clubWide" OR r."userId" IS NOT NULL)`,
);

export const readOwnEntries = statement<StoredNotice>(
  `${SELECT_FOR_READER} WHERE r."userId" = $1 ORDER BY a."sentAt"`,
);

export const markReceipts = statement(`
  UPDATE notice_recipients SET
    "receivedAt" = coalesce("receivedAt", $4),
    "seenAt" = coalesce("seenAt", CASE WHEN $3 <> 'received' THEN $4::timestamptz END),
    "readAt" = coalesce("readAt", CASE WHEN $3 = 'read' THEN $4::timestamptz END)
  WHERE "userId" = $1 AND "announcementId" = ANY($2::uuid[])`);
