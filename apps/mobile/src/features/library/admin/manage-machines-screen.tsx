import type { ReactElement } from 'react';
import { navigate } from '../../../shell';
import { ListFrame } from '../../../ui';
import { useT } from '../locales';
import { machineRow } from '../machine-row';
import { useExercises } from '../use-exercises';
import { useMachines } from '../use-machines';
import { useShelf } from './archive';
import { MachineForm } from './machine-form';
import { PrintLabelsButton } from './print-labels-button';

export function ManageMachinesScreen(): ReactElement {
  const t = useT();
  const view = useMachines();
  const exercises = useExercises().byId;
  const shelf = useShelf(view);
  return (
    <ListFrame
      title={t('machines')}
      query={view.query}
      {...shelf}
      search
      header={
        shelf.items?.some(({ archived }) => !archived) && (
          <PrintLabelsButton label={t('label.printAll')} machines={view.offered} />
        )
      }
      row={(machine) => machineRow(machine, exercises)}
      empty={{
        icon: 'qr-code-outline',
        title: t('scan.none'),
        message: t('machineForm.noneMessage'),
      }}
      onOpen={({ id }) => navigate('MachineForm', { id })}
      detail={({ id }) => <MachineForm machine={view.byId.get(id)} />}
      add={{
        label: t('machineForm.add'),
        onPress: () => navigate('MachineForm'),
        detail: <MachineForm />,
      }}
    />
  );
}
