import { createNameSearch } from '@spotset/core/library';
import { useMemo, useState, type ReactElement } from 'react';
import { navigate, openTab } from '../../shell';
import { ListScreen, Row, SearchField, type EmptyProps } from '../../ui';
import { useT } from './locales';
import { machineRow } from './machine-row';
import { useExercises } from './use-exercises';
import { useMachines } from './use-machines';

export function MachinesScreen(): ReactElement {
  const t = useT();
  const { offered, query } = useMachines();
  const exercises = useExercises().byId;
  const [typed, setTyped] = useState('');
  const search = useMemo(
    () =>
      createNameSearch(offered, ({ exerciseIds }) =>
        exerciseIds.map((id) => exercises.get(id)?.name ?? ''),
      ),
    [offered, exercises],
  );

  const noMatch: EmptyProps = {
    icon: 'search',
    title: t('machine.notFound'),
    message: t('scan.noMatchMessage'),
    action: { label: t('browse.clear'), onPress: () => setTyped('') },
  };
  const none: EmptyProps = {
    icon: 'barbell-outline',
    title: t('scan.none'),
    message: t('scan.noneMessage'),
    action: { label: t('exercise.browse'), onPress: () => openTab('Train', { tab: 'exercises' }) },
  };

  return (
    <ListScreen
      title={t('machines')}
      sticky={<SearchField label={t('scan.search')} value={typed} onChange={setTyped} />}
      items={query.data && search(typed)}
      query={query}
      keyOf={({ id }) => id}
      renderItem={(machine) => (
        <Row
          {...machineRow(machine, exercises)}
          onPress={() => navigate('Machine', { id: machine.id })}
        />
      )}
      empty={offered.length > 0 ? noMatch : none}
    />
  );
}
