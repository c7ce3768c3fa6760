import type { Exercise } from '@spotset/core/library';
import { useState, type ReactElement } from 'react';
import { useOnline } from '../../data';
import { navigate, Slot, type ScreenProps } from '../../shell';
import { Banner, Row, Screen, Section } from '../../ui';
import { MediaPreview } from '../media/media-preview';
import { CatalogueScreen } from './catalogue-screen';
import { equipmentOf } from './exercise-words';
import { MusclesCard } from './figure/muscles-card';
import { useT } from './locales';
import { NumberedSteps } from './numbered-steps';
import { useExercises } from './use-exercises';
import { useMachines } from './use-machines';

function ExerciseDetail({ exercise }: { exercise: Exercise }): ReactElement {
  const t = useT();
  const { name, steps, mistake, machineId } = exercise;
  const [broken, setBroken] = useState<string>();
  // Videos and pictures are streamed, so without the server the figure takes their place.
  const mediaUrl = useOnline() && exercise.mediaUrl !== broken ? exercise.mediaUrl : null;
  const machine = useMachines().offered.find(({ id }) => id === machineId);
  const muscles = (
    <MusclesCard primary={exercise.muscleGroupIds} secondary={exercise.secondaryMuscleGroupIds} />
  );

  return (
    <Screen
      compact
      title={name}
      eyebrow={`${t('exercise.title')} · ${equipmentOf(exercise)}`}
      footer={<Slot name="exerciseActions" props={{ exercise }} />}
    >
      {exercise.archived && <Banner message={t('exercise.archived')} />}
      {mediaUrl ? (
        <MediaPreview address={mediaUrl} title={name} onPictureError={() => setBroken(mediaUrl)} />
      ) : (
        muscles
      )}
      <Section title={t('exercise.steps')} gap="card">
        <NumberedSteps steps={steps} />
        {!!mistake && (
          <Banner
            tone="wait"
            icon="warning-outline"
            title={t('exercise.mistake')}
            message={mistake}
          />
        )}
      </Section>
      {machine && (
        <Section title={t('machine.title')} gap="none">
          <Row
            icon="qr-code-outline"
            title={machine.name}
            subtitle={t('machine.howTo')}
            onPress={() => navigate('Machine', { id: machine.id })}
          />
        </Section>
      )}
      {!!mediaUrl && <Section title={t('exercise.muscles')}>{muscles}</Section>}
      <Slot name="exerciseExtras" props={{ exercise }} />
    </Screen>
  );
}

export function ExerciseScreen({ route }: ScreenProps<'Exercise'>): ReactElement {
  const t = useT();
  return (
    <CatalogueScreen
      view={useExercises()}
      id={route.params.id}
      title={t('exercise.title')}
      notFound={t('exercise.notFound')}
    >
      {(exercise) => <ExerciseDetail exercise={exercise} />}
    </CatalogueScreen>
  );
}
