import { daysBetween } from '@spotset/core';
import {
  metrics,
  weeklyPoints,
  type Metric,
  type MetricRecord,
  type WeeklyPoint,
} from '@spotset/core/assessment';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../i18n';
import { Card, Chip, ChipRow, LineChart, Stack, Text } from '../../ui';
import { useT } from './locales';
import { useMetricWords } from './use-metric-words';

const DAYS_IN_YEAR = 365;

function signOf(change: number): string {
  if (change === 0) return '±';
  return change > 0 ? '+' : '−';
}

function Trend({ metric, points }: { metric: Metric; points: WeeklyPoint[] }): ReactNode {
  const t = useT();
  const format = useFormat();
  const words = useMetricWords();
  const [first, latest] = [points[0], points.at(-1)];
  if (!first || !latest) return null;

  const change = latest.value - first.value;
  const dateStyle = daysBetween(first.date, latest.date) < DAYS_IN_YEAR ? 'dayMonth' : 'medium';
  const hasTrend = points.length > 1;
  return (
    <Card gap="lg">
      <Stack gap="xxs">
        <Text variant="figure">{words.amount(metric, latest.value)}</Text>
        <Text color="secondary">
          {hasTrend
            ? t('trend.since', {
                change: signOf(change) + words.amount(metric, Math.abs(change)),
                date: format.date(first.date),
              })
            : t('trend.needsMore')}
        </Text>
        {!hasTrend && (
          <Text variant="caption" color="muted">
            {t('trend.weekly')}
          </Text>
        )}
      </Stack>
      {hasTrend && (
        <LineChart
          label={words.name(metric)}
          unit={words.unit(metric)}
          points={points.map(({ date, value }) => ({
            label: format.date(date, dateStyle),
            value,
          }))}
        />
      )}
    </Card>
  );
}

/** The weekly chart of whichever measured value is picked. */
export function Trends({ records }: { records: MetricRecord[] }): ReactNode {
  const t = useT();
  const words = useMetricWords();
  const [picked, setPicked] = useState<Metric>();
  const measured = metrics.filter((metric) => records.some((record) => record[metric] !== null));
  const shown = measured.find((metric) => metric === picked) ?? measured[0];
  if (!shown) return null;

  return (
    <>
      <ChipRow exclusive label={t('trend.pick')}>
        {measured.map((metric) => (
          <Chip
            key={metric}
            exclusive
            label={words.name(metric)}
            selected={metric === shown}
            onPress={() => setPicked(metric)}
          />
        ))}
      </ChipRow>
      <Trend metric={shown} points={weeklyPoints(records, shown)} />
    </>
  );
}
