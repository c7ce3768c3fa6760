import type { ReactNode } from 'react';
import { useOnceSynced } from '../../../data/sync';
import { GoneScreen, QueryScreen } from '../../../ui';
import { useT } from '../locales';
import { useOnceNamed } from '../use-once-named';
import { useWorkoutSessions, type KnownSession } from '../use-workout-sessions';

interface WithSessionProps {
  id: string;
  children: (session: KnownSession) => ReactNode;
}

/** Draws a screen once its session is found, among her own or the club's. */
export function WithSession({ id, children }: WithSessionProps): ReactNode {
  const t = useT();
  const {
    own,
    club,
    byId,
    query: { error, refetch },
  } = useWorkoutSessions();
  const data = byId.get(id) ?? (own && club ? null : undefined);
  const query = useOnceNamed(useOnceSynced({ data, error, refetch }));
  return (
    <QueryScreen title={t('sessions.one')} query={query}>
      {(session) => (session ? children(session) : <GoneScreen title={t('sessions.one')} />)}
    </QueryScreen>
  );
}
