import type { NoticeSettingsChange } from '@spotset/core/notices';
import type { EntityManager } from 'typeorm';
import { statement } from '../../platform/database/statement.js';
import { OWN_NOTICE } from '../inbox.queries.js';
import { settingsFrom } from '../notice-settings.service.js';
import type { Parcel } from './courier.js';

/** The recipients that one job is for: those named, or else the next ones in the order of ids. */
export interface Batch {
  announcementId: string;
  userIds?: string[];
  afterUserId?: string;
}

type Row = Omit<Parcel, 'settings'> & { chosen: NoticeSettingsChange | null };

const selectParcels = (which: string): string => `
  SELECT a.id, ${OWN_NOTICE} AS notice, a."sentAt", true AS "concernsMe",
    r."readAt" IS NOT NULL AS read, r."seenAt" IS NOT NULL AS seen,
    r."pushedAt" IS NOT NULL AS pushed, r."mailedAt" IS NOT NULL AS mailed,
    r."userId", u.active, u.email, u.language, u."pushTokens", u."notificationConsent",
    (SELECT chosen FROM notice_choices c WHERE c."userId" = r."userId")
  FROM (
    SELECT * FROM notice_recipients WHERE "announcementId" = $1 AND ${which}
    ORDER BY "userId" LIMIT $3
  ) r
  JOIN announcements a ON a.id = $1
  JOIN users u ON u.id = r."userId"
  ORDER BY r."userId"`;

const readNamed = statement<Row>(selectParcels('"userId" = ANY($2::uuid[])'));
const readNext = statement<Row>(selectParcels('"userId" > $2'));

const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

export async function readParcels(
  manager: EntityManager,
  { announcementId, userIds, afterUserId = BEFORE_EVERY_ID }: Batch,
  limit: number,
): Promise<Parcel[]> {
  const read = userIds ? readNamed : readNext;
  const rows = await read(manager, announcementId, userIds ?? afterUserId, limit);
  return rows.map(({ chosen, ...row }) => ({ ...row, settings: settingsFrom(chosen) }));
}

const markSent = (column: string): string => `
  UPDATE notice_recipients SET "${column}" = $3
  WHERE "announcementId" = $1 AND "userId" = ANY($2::uuid[])`;

export const markPushed = statement(markSent('pushedAt'));
export const markMailed = statement(markSent('mailedAt'));
