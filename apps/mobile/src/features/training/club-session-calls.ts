import type { SessionPlan, WorkoutSession } from '@spotset/core/training';
import { queryOptions } from '@tanstack/react-query';
import { api, queryClient, refresh } from '../../data';
import { readAll } from '../../data/read-all';

export const clubSessionsQuery = queryOptions({
  queryKey: ['training', 'club-sessions'],
  queryFn: () => readAll<WorkoutSession>('/workout-sessions', { owner: 'club' }),
});

export function refreshClubSessions(): Promise<void> {
  return refresh(clubSessionsQuery.queryKey);
}

/** From the phone if it is there, and otherwise from the server. */
export async function findClubSession(id: string): Promise<WorkoutSession | undefined> {
  const among = (sessions?: WorkoutSession[]): WorkoutSession | undefined =>
    sessions?.find((session) => session.id === id);
  return (
    among(queryClient.getQueryData(clubSessionsQuery.queryKey)) ??
    among(await queryClient.fetchQuery({ ...clubSessionsQuery, staleTime: 0 }))
  );
}

export async function saveClubSession(id: string | undefined, plan: SessionPlan): Promise<void> {
  await (id ? api.put(`/workout-sessions/${id}`, plan) : api.post('/workout-sessions', plan));
  await refreshClubSessions();
}

export async function changeClubSession(id: string, fields: object): Promise<void> {
  await api.patch(`/workout-sessions/${id}`, fields);
  await refreshClubSessions();
}

export async function archiveClubSession(id: string): Promise<void> {
  await api.delete(`/workout-sessions/${id}`);
  await refreshClubSessions();
}
