import { useState, type ReactElement } from 'react';
import { useOnceSynced } from '../../../data/sync';
import { navigate } from '../../../shell';
import {
  Button,
  Chip,
  ChipRow,
  List,
  matchesSearch,
  Row,
  SearchField,
  type EmptyProps,
} from '../../../ui';
import { useT } from '../locales';
import { useWorkoutSessions } from '../use-workout-sessions';
import { sessionRow } from './session-row';

export function SessionsPane(): ReactElement {
  const t = useT();
  const { own: known, club, query } = useWorkoutSessions();
  const own = useOnceSynced(known);
  const [showsClub, setShowsClub] = useState(false);
  const [typed, setTyped] = useState('');

  const create = {
    label: t('sessions.new'),
    icon: 'add',
    onPress: () => navigate('SessionBuilder'),
  } as const;
  const noneOwn: EmptyProps = {
    icon: 'clipboard-outline',
    title: t('sessions.emptyTitle'),
    message: t('sessions.emptyMessage'),
    action: create,
  };
  const header = (
    <>
      <ChipRow wrap exclusive label={t('sessions.tab')}>
        <Chip
          exclusive
          label={t('sessions.mine')}
          selected={!showsClub}
          onPress={() => setShowsClub(false)}
        />
        <Chip
          exclusive
          label={t('sessions.club')}
          selected={showsClub}
          onPress={() => setShowsClub(true)}
        />
      </ChipRow>
      {showsClub && <SearchField value={typed} onChange={setTyped} />}
      {!showsClub && !!own?.length && <Button kind="secondary" {...create} />}
    </>
  );
  return (
    <List
      header={header}
      items={showsClub ? club?.filter(({ name }) => matchesSearch(typed, name)) : own}
      query={showsClub ? query : undefined}
      keyOf={({ id }) => id}
      renderItem={(session) => (
        <Row
          {...sessionRow(session)}
          onPress={() => navigate('WorkoutSession', { id: session.id })}
        />
      )}
      empty={
        showsClub ? { icon: 'search', title: t('sessions.noneOfClub'), action: create } : noneOwn
      }
    />
  );
}
