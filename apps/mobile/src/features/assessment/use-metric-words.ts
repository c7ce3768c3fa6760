import type { Metric } from '@spotset/core/assessment';
import { useFormat } from '../../i18n';
import { useT } from './locales';

const units = {
  weightKg: 'kg',
  bodyFatPct: 'percent',
  waistCm: 'cm',
  hipCm: 'cm',
  chestCm: 'cm',
  armCm: 'cm',
  thighCm: 'cm',
  restingHr: 'bpm',
} as const satisfies Record<Metric, string>;

interface MetricWords {
  name(metric: Metric): string;
  unit(metric: Metric): string;
  amount(metric: Metric, value: number): string;
}

export function useMetricWords(): MetricWords {
  const t = useT();
  const format = useFormat();
  const unit = (metric: Metric): string => t(`unit.${units[metric]}`);
  return {
    name: (metric) => t(`metric.${metric}`),
    unit,
    amount: (metric, value) => `${format.number(value)}\u00a0${unit(metric)}`,
  };
}
