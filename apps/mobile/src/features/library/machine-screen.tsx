import type { Machine } from '@spotset/core/library';
import type { ReactElement } from 'react';
import { useUser } from '../../data';
import { navigate, replace, Slot, type ScreenProps } from '../../shell';
import { Banner, Button, QueryState, Screen, Section, Stack, Text, VideoPlayer } from '../../ui';
import { mediaUrl } from '../media/media-url';
import { CatalogueScreen } from './catalogue-screen';
import { ExerciseRow } from './exercise-row';
import { useT } from './locales';
import { NumberedSteps } from './numbered-steps';
import { useExercises } from './use-exercises';
import { useMachines } from './use-machines';

function MachineSheet({ machine }: { machine: Machine }): ReactElement {
  const t = useT();
  const { role } = useUser();
  const { id, name } = machine;
  const { offered, query } = useExercises();
  const exercises = offered.filter(({ machineId }) => machineId === id);
  const [firstVideo, ...moreVideos] = machine.videoUrls.map((address, index) => (
    <VideoPlayer
      key={`${index} ${address}`}
      source={mediaUrl(address)}
      title={index === 0 ? name : t('machine.video', { name, number: index + 1 })}
    />
  ));

  return (
    <Screen compact title={name} eyebrow={t('machine.title')}>
      {machine.archived && <Banner message={t('machine.archived')} />}
      {firstVideo}
      <Section title={t('machine.howTo')}>
        <NumberedSteps steps={machine.howTo.split(/\s*\n\s*/)} />
      </Section>
      <Section title={t('machine.why')}>
        <Text color="secondary">{machine.why}</Text>
      </Section>
      {machine.exerciseIds.length > 0 && (
        <Section title={t('exercises')} gap="none">
          <QueryState query={query} skeleton="rows">
            {() =>
              exercises.map((exercise) => (
                <Stack key={exercise.id} gap="sm">
                  <ExerciseRow exercise={exercise} />
                  <Slot name="machineExerciseAction" props={{ exercise }} />
                </Stack>
              ))
            }
          </QueryState>
        </Section>
      )}
      {moreVideos.length > 0 && <Section title={t('machine.moreVideos')}>{moreVideos}</Section>}
      {role === 'member' && !machine.archived && (
        <Button
          kind="secondary"
          icon="construct-outline"
          label={t('machine.report')}
          onPress={() => navigate('NewThread', { topic: 'equipment', machineId: id })}
        />
      )}
    </Screen>
  );
}

export function MachineScreen({ route }: ScreenProps<'Machine'>): ReactElement {
  const t = useT();
  return (
    <CatalogueScreen
      view={useMachines()}
      id={route.params.id}
      title={t('machine.title')}
      notFound={t('machine.notFound')}
      instead={{ label: t('scan.byName'), onPress: () => replace('Machines') }}
    >
      {(machine) => <MachineSheet machine={machine} />}
    </CatalogueScreen>
  );
}
