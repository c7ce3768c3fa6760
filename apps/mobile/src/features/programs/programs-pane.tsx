import { programSuits } from '@spotset/core/programs';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../data';
import { navigate } from '../../shell';
import { Chip, ChipRow, List, Row, type EmptyProps } from '../../ui';
import { useT } from './locales';
import { NextSessionCard } from './next-session-card';
import { byGoal, goalName, programRow } from './program-words';
import { usePrograms } from './use-programs';

export function ProgramsPane(): ReactElement {
  const t = useT();
  const user = useUser();
  const { offered, query } = usePrograms();
  const [wantsAll, setWantsAll] = useState(false);
  // Staff have no goal to filter by.
  const all = wantsAll || !user.goal;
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
    action: { label: t('list.showAll'), onPress: () => setWantsAll(true) },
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
            <ChipRow label={t('programs')} exclusive wrap>
              <Chip
                exclusive
                label={t('list.forMe')}
                selected={!all}
                onPress={() => setWantsAll(false)}
              />
              <Chip
                exclusive
                label={t('list.all')}
                selected={all}
                onPress={() => setWantsAll(true)}
              />
            </ChipRow>
          )}
        </>
      }
    />
  );
}
