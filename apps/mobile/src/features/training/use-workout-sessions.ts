import { MAX_PAGE_SIZE, type Page } from '@spotset/core';
import type { SessionPlan, WorkoutSession } from '@spotset/core/training';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api, refresh, useUser } from '../../data';
import { useRecords, type LocalRecord } from '../../data/sync';
import { sessionRecords } from './record-types';

export const CLUB_SESSIONS_KEY = ['training', 'club-sessions'];

/** One of her own also says where it stands with the server. */
export type KnownSession = WorkoutSession & { local?: LocalRecord<SessionPlan> };

export interface WorkoutSessions {
  /** Undefined until they are read. */
  own: KnownSession[] | undefined;
  /** The club's sessions on offer. */
  club: WorkoutSession[] | undefined;
  /** Both, with the archived ones. */
  byId: Map<string, KnownSession>;
  /** Of the club's sessions. */
  query: UseQueryResult<WorkoutSession[]>;
}

async function fetchClubSessions(cursor?: string): Promise<WorkoutSession[]> {
  const params = { owner: 'club', limit: MAX_PAGE_SIZE, cursor };
  const { items, next } = await api.get<Page<WorkoutSession>>('/workout-sessions', { params });
  return next ? [...items, ...(await fetchClubSessions(next))] : items;
}

export async function saveClubSession(id: string | undefined, plan: SessionPlan): Promise<void> {
  await (id ? api.put(`/workout-sessions/${id}`, plan) : api.post('/workout-sessions', plan));
  await refresh(CLUB_SESSIONS_KEY);
}

export async function archiveClubSession(id: string): Promise<void> {
  await api.delete(`/workout-sessions/${id}`);
  await refresh(CLUB_SESSIONS_KEY);
}

export function useWorkoutSessions(): WorkoutSessions {
  const ownerId = useUser().id;
  const query = useQuery({ queryKey: CLUB_SESSIONS_KEY, queryFn: () => fetchClubSessions() });
  const { data: ofClub } = query;
  const { data: records } = useRecords(sessionRecords);

  const sessions = useMemo(() => {
    const own = records
      ?.map((local) => ({ ...local.record, id: local.id, ownerId, archived: false, local }))
      .sort((a, b) => a.name.localeCompare(b.name));
    const all: KnownSession[] = [...(ofClub ?? []), ...(own ?? [])];
    return {
      own,
      club: ofClub?.filter(({ archived }) => !archived),
      byId: new Map(all.map((session) => [session.id, session])),
    };
  }, [records, ofClub, ownerId]);
  return { ...sessions, query };
}
