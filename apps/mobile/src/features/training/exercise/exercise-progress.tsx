import type { Exercise } from '@spotset/core/library';
import { bestSet, measuresByKind, scoreOf } from '@spotset/core/training';
import type { ReactElement, ReactNode } from 'react';
import { useOnceSynced } from '../../../data/sync';
import { useFormat } from '../../../i18n';
import { Card, Figures, Section, Text } from '../../../ui';
import type { ExerciseDay } from '../exercise-days';
import { useT } from '../locales';
import { useExerciseDays } from '../use-history';
import { useTrainingWords } from '../use-training-words';
import { ExerciseNote } from './exercise-note';
import { PerformanceChart } from './performance-chart';

function Performance({
  exercise: { id, kind },
  days,
}: {
  exercise: Exercise;
  days: ExerciseDay[];
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const words = useTrainingWords();
  const last = days.at(-1);
  const best = bestSet(
    days.flatMap(({ sets }) => sets),
    kind,
  );
  if (!last || !best) return <Text color="secondary">{t('progress.none')}</Text>;

  const [measure] = measuresByKind[kind];
  const figures = [
    { label: t('progress.best'), value: words.effort(best, id) },
    kind === 'weighted'
      ? { label: t(`measure.${measure}`), value: words.score(measure, scoreOf(best, measure)) }
      : { label: t('progress.times'), value: days.length },
  ];
  return (
    <>
      <Figures figures={figures} />
      <Card padding="lg" gap="xs">
        <Text variant="caption" color="muted">
          {t('progress.last', { day: format.day(last.date) })}
        </Text>
        {last.sets.map((set, index) => (
          <Text key={index} variant="row" tabular>
            {words.effort(set, id)}
          </Text>
        ))}
      </Card>
      <PerformanceChart key={kind} kind={kind} days={days} />
    </>
  );
}

/** Her own part of an exercise's detail. */
export function ExerciseProgress({ exercise }: { exercise: Exercise }): ReactNode {
  const t = useT();
  const { data: days } = useOnceSynced(useExerciseDays(exercise.id));
  return (
    days && (
      <Section title={t('progress.title')}>
        <ExerciseNote exerciseId={exercise.id} />
        <Performance exercise={exercise} days={days} />
      </Section>
    )
  );
}
