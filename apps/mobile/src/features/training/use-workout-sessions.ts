import type { SessionPlan, WorkoutSession } from '@spotset/core/training';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient, useUser } from '../../data';
import { recordsQuery, useRecords, type LocalRecord } from '../../data/sync';
import { clubSessionsQuery } from './club-session-calls';
import { workoutSessionRecords } from './record-types';

/** One of her own also says where it stands with the server. */
export type KnownSession = WorkoutSession & { local?: LocalRecord<SessionPlan> };

interface WorkoutSessions {
  /** Undefined until they are read. */
  own: KnownSession[] | undefined;
  /** The club's sessions on offer. */
  club: WorkoutSession[] | undefined;
  /** Both, with the archived ones. */
  byId: Map<string, KnownSession>;
  /** Of the club's sessions. */
  query: UseQueryResult<WorkoutSession[]>;
}

export function readOwnSessions(): Promise<void> {
  return queryClient.prefetchQuery(recordsQuery(workoutSessionRecords));
}

export function useWorkoutSessions(): WorkoutSessions {
  const ownerId = useUser().id;
  const query = useQuery(clubSessionsQuery);
  const { data: ofClub } = query;
  const { data: records } = useRecords(workoutSessionRecords);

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
