import { idSchema, instantSchema, type Instant } from '@spotset/core';
import type { ClassSession } from '@spotset/core/classes';
import type { EntityManager } from 'typeorm';
import { z } from 'zod';
import { readCursor } from '../platform/database/paging.js';
import { statement } from '../platform/database/statement.js';
import { found } from '../platform/errors/refusal.js';

/** A timestamp column, spelled as the API spells an instant. */
export function asInstant(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Selects `ClassSession`s. The table of sessions is `s`. */
export const SELECT_SESSIONS = `
  SELECT s.id, s."classTypeId", s."seriesId", t.name AS "className", t.icon, t."durationMin",
    t."bookingRequired", ${asInstant('s."startAt"')} AS "startAt",
    ${asInstant('s."movedFrom"')} AS "movedFrom", s.room, s."coachId",
    coalesce(
      (SELECT trim(c."firstName" || ' ' || c."lastName") FROM users c WHERE c.id = s."coachId"),
      s."coachName"
    ) AS "coachName",
    s.capacity, s."bookedCount", s."waitlistCount", s.status, s."bookingOpensHours"
  FROM class_sessions s JOIN class_types t ON t.id = s."classTypeId"`;

const byIds = `${SELECT_SESSIONS} WHERE s.id = ANY($1::uuid[]) ORDER BY s.id`;
const select = statement<ClassSession>(byIds);
const selectLocked = statement<ClassSession>(`${byIds} FOR NO KEY UPDATE OF s`);

export async function readSession(tx: EntityManager, id: string): Promise<ClassSession> {
  return found((await select(tx, [id]))[0]);
}

/**
 * Whoever changes a session or its bookings holds its lock. So that nobody deadlocks, a transaction
 * locks members or a series first, and then all its sessions in one call.
 */
export function lockSessions(tx: EntityManager, ids: readonly string[]): Promise<ClassSession[]> {
  return selectLocked(tx, [...new Set(ids)]);
}

export async function lockSession(tx: EntityManager, id: string): Promise<ClassSession> {
  return found((await lockSessions(tx, [id]))[0]);
}

export function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

const startCursorSchema = z.tuple([
  instantSchema.transform((instant) => new Date(instant).toISOString()),
  idSchema,
]);

/** Lists of sessions and of bookings are in the order of the class's start, then of the id. */
export function readStartCursor(cursor: string | undefined): [Instant, string] | [null, null] {
  return readCursor(cursor, startCursorSchema) ?? [null, null];
}
