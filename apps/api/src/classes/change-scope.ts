import {
  changeRefusal,
  classErrors,
  type ChangeScope,
  type ClassSession,
} from '@spotset/core/classes';
import { MoreThanOrEqual, type EntityManager } from 'typeorm';
import { found, Refusal } from '../platform/errors/refusal.js';
import { ClassSeriesEntity } from './class-series.entity.js';
import { ClassSessionEntity } from './class-session.entity.js';
import { lockSessions } from './session.queries.js';

export interface ScopedSession extends ClassSession {
  /** Its week in its series; 0 outside any. */
  week: number;
}

/** What a change to "this one" or to "this and the following" applies to. */
export interface Scope {
  chosen: ScopedSession;
  /** The chosen session, and those after it that can still be changed. */
  sessions: ScopedSession[];
  /** Set when the weeks that are not on the timetable yet change too. */
  series: ClassSeriesEntity | null;
}

export async function lockScope(
  tx: EntityManager,
  id: string,
  scope: ChangeScope,
  now: Date,
): Promise<Scope> {
  const row = found(await tx.findOneBy(ClassSessionEntity, { id }));
  const series =
    scope === 'following' && row.seriesId !== null
      ? await tx.findOne(ClassSeriesEntity, {
          where: { id: row.seriesId },
          lock: { mode: 'for_no_key_update' },
        })
      : null;
  const rows = series
    ? await tx.findBy(ClassSessionEntity, {
        seriesId: series.id,
        seriesWeek: MoreThanOrEqual(row.seriesWeek ?? 0),
      })
    : [row];
  const weeks = new Map(rows.map((one) => [one.id, one.seriesWeek]));
  const sessions = (await lockSessions(tx, [...weeks.keys()])).map((session) => ({
    ...session,
    week: weeks.get(session.id) ?? 0,
  }));

  const chosen = found(sessions.find((session) => session.id === id));
  const refusal = changeRefusal(chosen, now);
  if (refusal) throw new Refusal(classErrors[refusal]);
  return { chosen, series, sessions: sessions.filter((one) => !changeRefusal(one, now)) };
}
