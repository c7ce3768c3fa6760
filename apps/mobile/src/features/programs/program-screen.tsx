import { programLength, type Program } from '@spotset/core/programs';
import type { ReactElement } from 'react';
import { useUser } from '../../data';
import type { ScreenProps } from '../../shell';
import { Banner, Button, Card, confirm, Figures, Screen, Text, toast, useAction } from '../../ui';
import { CatalogueScreen } from '../library/catalogue-screen';
import { enrol, leave } from './enrolment-calls';
import { useT } from './locales';
import { ProgramWeeks } from './program-weeks';
import { goalName } from './program-words';
import { ProgressLine, StartNextButton } from './progress-parts';
import { usePrograms } from './use-programs';
import { readProgramUnderWay, useOwnProgress } from './use-progress';

function ProgramDetail({ program }: { program: Program }): ReactElement {
  const t = useT();
  const { id, name, description, weeks, archived } = program;
  const sessions = programLength(program);
  const user = useUser();
  const followed = useOwnProgress();
  const progress = followed?.program.id === id ? followed : undefined;

  const start = useAction(async () => {
    const ended = await readProgramUnderWay(user.id);
    const agreed =
      !ended ||
      ended.id === id ||
      (await confirm({
        title: t('detail.switchTitle', { name }),
        message: t('detail.switchMessage', { name: ended.name }),
        confirmLabel: t('detail.switch'),
      }));
    if (!agreed) return;
    await enrol({ programId: id });
    toast(t('detail.started'));
  });
  const stop = useAction(async () => {
    const agreed = await confirm({
      title: t('detail.leaveTitle', { name }),
      message: t('detail.leaveMessage'),
      confirmLabel: t('detail.leave'),
      danger: true,
    });
    if (agreed && progress) await leave(progress.enrolment);
  });
  const startButton = !archived && (
    <Button
      label={progress ? t('detail.startAgain') : t('detail.start')}
      busy={start.busy}
      onPress={start.run}
    />
  );

  return (
    <Screen
      title={name}
      eyebrow={`${goalName(program.goal)} · ${t(`sex.${program.sex}`)}`}
      gap="lg"
      footer={progress?.next ? <StartNextButton progress={progress} /> : startButton}
    >
      {archived && <Banner message={t('errors.program_archived')} />}
      {progress && !progress.next && <Banner tone="good" title={t('progress.complete')} />}
      {!!description && <Text color="secondary">{description}</Text>}
      <Card gap="lg">
        <Figures
          kind="row"
          figures={[
            { label: t('detail.weeks', { count: weeks }), value: weeks },
            { label: t('detail.perWeek'), value: `${program.sessionsPerWeek}×` },
            { label: t('detail.sessions', { count: sessions }), value: sessions },
          ]}
        />
        {progress && <ProgressLine progress={progress} />}
      </Card>
      <ProgramWeeks program={program} progress={progress} />
      {progress && (
        <Button kind="quiet" label={t('detail.leave')} busy={stop.busy} onPress={stop.run} />
      )}
    </Screen>
  );
}

export function ProgramScreen({ route }: ScreenProps<'Program'>): ReactElement {
  const t = useT();
  return (
    <CatalogueScreen
      view={usePrograms()}
      id={route.params.id}
      title={t('program')}
      notFound={t('detail.notFound')}
    >
      {(program) => <ProgramDetail program={program} />}
    </CatalogueScreen>
  );
}
