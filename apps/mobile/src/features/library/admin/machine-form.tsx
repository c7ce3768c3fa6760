import { MAX_MACHINE_VIDEOS, newMachineSchema, type Machine } from '@spotset/core/library';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../shell';
import { Card, FormFrame, QrCode, Section, sizes, Stack, Text } from '../../../ui';
import { MediaListField } from '../../media/media-field';
import { CatalogueScreen } from '../catalogue-screen';
import { useT } from '../locales';
import { machineCatalogue, useMachines } from '../use-machines';
import { ArchivedBanner, removalOf } from './archive';
import { MachineExercisesField } from './machine-exercises-field';
import { PrintLabelsButton } from './print-labels-button';
import { useSave } from './use-save';

function LabelCard({ machine }: { machine: Machine }): ReactElement {
  const t = useT();
  return (
    <Section title={t('label.title')}>
      <Card>
        <Stack align="center">
          <QrCode
            value={machine.qrCode}
            label={t('label.code', { name: machine.name })}
            size={sizes.chart}
          />
          <Text variant="caption" color="muted" align="center">
            {t('label.stays')}
          </Text>
        </Stack>
        <PrintLabelsButton label={t('label.print')} machines={[machine]} />
      </Card>
    </Section>
  );
}

export function MachineForm({ machine }: { machine?: Machine }): ReactElement {
  const t = useT();
  const save = useSave(machineCatalogue, machine);
  return (
    <FormFrame
      title={machine ? t('machineForm.edit') : t('machineForm.add')}
      schema={newMachineSchema}
      defaults={machine ?? {}}
      onSubmit={save}
      remove={removalOf(machineCatalogue, machine, t('machineForm.removeMessage'))}
      fields={[
        !!machine?.archived && {
          type: 'content',
          content: <ArchivedBanner catalogue={machineCatalogue} id={machine.id} />,
        },
        { type: 'text', name: 'name', label: t('admin.name') },
        {
          type: 'text',
          name: 'howTo',
          label: t('machine.howTo'),
          hint: t('machineForm.howToHint'),
          multiline: true,
        },
        { type: 'text', name: 'why', label: t('machine.why'), multiline: true },
        {
          type: 'custom',
          name: 'exerciseIds',
          render: (field) => <MachineExercisesField {...field} machineId={machine?.id} />,
        },
        {
          type: 'custom',
          name: 'videoUrls',
          render: (field) => (
            <MediaListField
              {...field}
              label={t('machineForm.videos')}
              kind="video"
              max={MAX_MACHINE_VIDEOS}
              optional
            />
          ),
        },
      ]}
    >
      {machine && !machine.archived && <LabelCard machine={machine} />}
    </FormFrame>
  );
}

export function MachineFormScreen({ route }: ScreenProps<'MachineForm'>): ReactElement {
  const t = useT();
  const view = useMachines();
  const id = route.params?.id;
  if (!id) return <MachineForm />;
  return (
    <CatalogueScreen
      view={view}
      id={id}
      title={t('machineForm.edit')}
      notFound={t('machine.notFound')}
    >
      {(machine) => <MachineForm machine={machine} />}
    </CatalogueScreen>
  );
}
