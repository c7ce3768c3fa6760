import type { WorkoutSession } from '@spotset/core/training';
import type { ReactElement } from 'react';
import { navigate, type ScreenProps } from '../../../shell';
import { ListFrame, Row } from '../../../ui';
import { archiveClubSession, saveClubSession } from '../club-session-calls';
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
      onSubmit={(plan) => saveClubSession(session?.id, plan)}
      remove={
        session && {
          label: t('sessions.archive'),
          question: {
            title: t('sessions.archiveTitle', { name: session.name }),
            message: t('sessions.archiveMessage'),
          },
          run: () => archiveClubSession(session.id),
        }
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
  const { club, query } = useWorkoutSessions();
  return (
    <ListFrame
      search
      title={t('sessions.club')}
      query={query}
      items={club}
      row={sessionRow}
      empty={{ icon: 'clipboard-outline', title: t('sessions.noneOfClub') }}
      onOpen={({ id }) => navigate('ClubSessionForm', { id })}
      detail={(session) => <ClubSessionForm session={session} />}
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
