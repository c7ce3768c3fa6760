import type { Broadcast } from '@spotset/core/notices';
import { asInstant } from '../classes/session.queries.js';
import { statement } from '../platform/database/statement.js';

const NEWEST_FIRST = 'ORDER BY b."sendAt" DESC, b.id DESC';

const selectBroadcasts = (which: string): string => `
  SELECT b.id, b.kind, b.title, b.body, b.audience, b.status, ${asInstant('b."sendAt"')} AS "sendAt",
    t.name AS "className", ${asInstant('s."startAt"')} AS "classStartAt", reach.*
  FROM (SELECT * FROM broadcasts b WHERE ${which}) b
  LEFT JOIN class_sessions s ON s.id = b."sessionId"
  LEFT JOIN class_types t ON t.id = coalesce(s."classTypeId", b."classTypeId"),
  LATERAL (
    SELECT coalesce(sum(recipients), 0)::int AS recipients,
      coalesce(sum(received), 0)::int AS received, coalesce(sum(read), 0)::int AS read
    FROM broadcast_reach WHERE "announcementId" = b."announcementId"
  ) reach
  ${NEWEST_FIRST}`;

export const readBroadcast = statement<Broadcast>(selectBroadcasts('id = $1'));

export const readBroadcasts = statement<Broadcast>(
  selectBroadcasts(
    `$1::timestamptz IS NULL OR ("sendAt", id) < ($1, $2::uuid) ${NEWEST_FIRST} LIMIT $3`,
  ),
);
