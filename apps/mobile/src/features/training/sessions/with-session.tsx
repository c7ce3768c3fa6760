import type { ReactNode } from 'react';
import { GoneScreen, QueryScreen } from '../../../ui';
import { useT } from '../locales';
import { useWorkoutSessions, type KnownSession } from '../use-workout-sessions';

interface WithSessionProps {
  id: string;
  children: (session: KnownSession) => ReactNode;
}

/** Draws a screen once its session is found, among her own or the club's. */
export function WithSession({ id, children }: WithSessionProps): ReactNode {
  const t = useT();
  const { own, club, byId, query } = useWorkoutSessions();
  const data = byId.get(id) ?? (own && club ? null : undefined);
  return (
    <QueryScreen
      title={t('sessions.one')}
      query={{ data, error: query.error, refetch: query.refetch }}
    >
      {(session) => (session ? children(session) : <GoneScreen title={t('sessions.one')} />)}
    </QueryScreen>
  );
}
