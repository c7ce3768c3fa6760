import { dateInZone, latestByWeek } from '@spotset/core';
import type { ExerciseKind } from '@spotset/core/library';
import { fromKg, measuresByKind, roundTo, type Measure } from '@spotset/core/training';
import { useState, type ReactElement } from 'react';
import { useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import { Card, Chip, ChipRow, LineChart, Text } from '../../../ui';
import type { ExerciseDay } from '../exercise-days';
import { useT } from '../locales';
import { usePreferences } from '../use-preferences';

const WEEKS_IN_A_YEAR = 52;

export function PerformanceChart({
  kind,
  days,
}: {
  kind: ExerciseKind;
  days: ExerciseDay[];
}): ReactElement {
  const t = useT();
  const format = useFormat();
  const { clubTimeZone } = useUser();
  const { unit } = usePreferences();
  const [measure, setMeasure] = useState(measuresByKind[kind][0]);

  const counted: Partial<Record<Measure, string>> = {
    mostReps: t('set.units.reps'),
    longest: t('set.units.seconds'),
  };
  const weeks = latestByWeek(days, ({ date }) => dateInZone(date, clubTimeZone));
  const points = weeks.map(({ date, bests }) => ({
    label: format.date(date, weeks.length > WEEKS_IN_A_YEAR / 2 ? 'medium' : 'dayMonth'),
    value: counted[measure] ? bests[measure] : roundTo(fromKg(Math.abs(bests[measure]), unit), 1),
  }));

  if (points.length < 2) return <Text color="muted">{t('progress.needsMore')}</Text>;
  return (
    <Card padding="lg">
      <ChipRow wrap exclusive label={t('progress.title')}>
        {measuresByKind[kind].map((each) => (
          <Chip
            key={each}
            exclusive
            label={t(`measure.${each}`)}
            selected={each === measure}
            onPress={() => setMeasure(each)}
          />
        ))}
      </ChipRow>
      <LineChart label={t(`measure.${measure}`)} unit={counted[measure] ?? unit} points={points} />
    </Card>
  );
}
