import { programSuits } from '@spotset/core/programs';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../data';
import { navigate } from '../../shell';
import { ChoiceField, List, Row, type EmptyProps } from '../../ui';
import { useT } from './locales';
import { NextSessionCard } from './next-session-card';
import { byGoal, goalName, programRow } from './program-words';
import { usePrograms } from './use-programs';

export function ProgramsPane(): ReactElement {
  const t = useT();
  const user = useUser();
  const { offered, query } = usePrograms();
  const [scope, setScope] = useState<'forMe' | 'all'>('forMe');
  // Staff have no goal to filter by.
  const all = scope === 'all' || !user.goal;
  const shown = all ? byGoal(offered) : offered.filter((program) => programSuits(program, user));

  const none: EmptyProps = {
    icon: 'calendar-outline',
    title: t('list.none'),
    message: t('list.noneMessage'),
    action: { label: t('list.buildOwn'), onPress: () => navigate('SessionBuilder') },
  };
  const noneForMe: EmptyProps = {
    icon: 'calendar-outline',
    title: t('list.noneForMe'),
    action: { label: t('list.showAll'), onPress: () => setScope('all') },
  };

  return (
    <List
      items={query.data && shown}
      query={query}
      keyOf={({ id }) => id}
      sectionOf={({ goal }) => goalName(goal)}
      renderItem={(program) => (
        <Row {...programRow(program)} onPress={() => navigate('Program', { id: program.id })} />
      )}
      empty={offered.length > 0 ? noneForMe : none}
      header={
        <>
          <NextSessionCard amongPrograms />
          {user.goal && (
            <ChoiceField
              hideLabel
              label={t('programs')}
              options={[
                { value: 'forMe', label: t('list.forMe') },
                { value: 'all', label: t('list.all') },
              ]}
              value={scope}
              onChange={setScope}
            />
          )}
        </>
      }
    />
  );
}
