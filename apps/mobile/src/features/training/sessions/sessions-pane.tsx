import { useState, type ReactElement } from 'react';
import { useOnceSynced } from '../../../data/sync';
import { navigate } from '../../../shell';
import {
  Button,
  ChoiceField,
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
  const { own, club, query } = useWorkoutSessions();
  const ownQuery = useOnceSynced({ data: own, error: null, refetch: () => undefined });
  const [owner, setOwner] = useState<'me' | 'club'>('me');
  const showsClub = owner === 'club';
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
      <ChoiceField
        hideLabel
        label={t('sessions.tab')}
        options={[
          { value: 'me', label: t('sessions.mine') },
          { value: 'club', label: t('sessions.club') },
        ]}
        value={owner}
        onChange={setOwner}
      />
      {showsClub && <SearchField value={typed} onChange={setTyped} />}
      {!showsClub && (!!own?.length || !!ownQuery.error) && <Button kind="secondary" {...create} />}
    </>
  );
  return (
    <List
      header={header}
      items={showsClub ? club?.filter(({ name }) => matchesSearch(typed, name)) : ownQuery.data}
      query={showsClub ? query : ownQuery}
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
