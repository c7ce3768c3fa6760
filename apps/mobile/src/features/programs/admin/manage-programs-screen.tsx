import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { ListFrame } from '../../../ui';
import { useShelf } from '../../library/admin/archive';
import { useT } from '../locales';
import { byGoal, goalName, programRow } from '../program-words';
import { usePrograms } from '../use-programs';
import { ProgramForm } from './program-form';

export function ManageProgramsScreen(): ReactElement {
  const t = useT();
  const view = usePrograms();
  const { items, filters } = useShelf(view);
  return (
    <ListFrame
      title={t('programs')}
      query={view.query}
      items={items && byGoal(items)}
      search
      filters={filters}
      sectionOf={({ goal }) => goalName(goal)}
      row={programRow}
      empty={{ icon: 'calendar-outline', title: t('list.none') }}
      onOpen={({ id }) => navigate('ProgramForm', { id })}
      detail={({ id }) => <ProgramForm program={view.byId.get(id)} />}
      add={{
        label: t('form.add'),
        onPress: () => navigate('ProgramForm'),
        detail: <ProgramForm />,
      }}
    />
  );
}
