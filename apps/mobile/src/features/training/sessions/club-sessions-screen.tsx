import type { WorkoutSession } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { navigate, type ScreenProps } from '../../../shell';
import { ListFrame, Row } from '../../../ui';
import { ArchivedBanner, useShelf } from '../../library/admin/archive';
import { archiveClubSession, changeClubSession, saveClubSession } from '../club-session-calls';
import { useT } from '../locales';
import { useWorkoutSessions } from '../use-workout-sessions';
import { SessionBuilder } from './session-builder';
import { sessionRow } from './session-row';
import { WithSession } from './with-session';

function ClubSessionForm({ session }: { session?: WorkoutSession }): ReactElement {
  const t = useT();
  return (
    <SessionBuilder
      isNew={!session}
      plan={session}
      notice={
        session?.archived && (
          <ArchivedBanner catalogue={{ change: changeClubSession }} id={session.id} />
        )
      }
      onSubmit={(plan) => saveClubSession(session?.id, plan)}
      remove={
        session && !session.archived
          ? {
              label: t('sessions.archive'),
              question: {
                title: t('sessions.archiveTitle', { name: session.name }),
                message: t('sessions.archiveMessage'),
              },
              run: () => archiveClubSession(session.id),
            }
          : undefined
      }
    />
  );
}

export function ClubSessionScreen({ route }: ScreenProps<'ClubSessionForm'>): ReactElement {
  const id = route.params?.id;
  if (!id) return <ClubSessionForm />;
  return <WithSession id={id}>{(session) => <ClubSessionForm session={session} />}</WithSession>;
}

export function ClubSessionsScreen(): ReactElement {
  const t = useT();
  const { query, byId } = useWorkoutSessions();
  const shelf = useShelf({ query });
  return (
    <ListFrame
      search
      title={t('sessions.club')}
      query={query}
      {...shelf}
      row={sessionRow}
      empty={{ icon: 'clipboard-outline', title: t('sessions.noneOfClub') }}
      onOpen={({ id }) => navigate('ClubSessionForm', { id })}
      detail={({ id }) => <ClubSessionForm session={byId.get(id)} />}
      add={{
        label: t('sessions.new'),
        onPress: () => navigate('ClubSessionForm'),
        detail: <ClubSessionForm />,
      }}
    />
  );
}

export function ClubSessionsRow(): ReactElement {
  const t = useT();
  return (
    <Row
      icon="clipboard-outline"
      title={t('sessions.club')}
      onPress={() => navigate('ClubSessions')}
    />
  );
}
