import { z } from 'zod';
import {
  calendarDateSchema,
  defineErrors,
  failsAs,
  idSchema,
  instantSchema,
  numberSchema,
  pageQuerySchema,
  textSchema,
  wholeNumberSchema,
  type CalendarDate,
} from '../index.ts';

export const metricFieldErrors = defineErrors({
  metric_value_missing: [422, 'An entry needs at least one value.'],
  metric_date_ahead: [422, 'The date may not be in the future.'],
});

const valuesSchema = z.object({
  weightKg: numberSchema(20, 300).nullable().default(null),
  bodyFatPct: numberSchema(2, 70).nullable().default(null),
  waistCm: numberSchema(10, 250).nullable().default(null),
  hipCm: numberSchema(10, 250).nullable().default(null),
  chestCm: numberSchema(10, 250).nullable().default(null),
  armCm: numberSchema(10, 250).nullable().default(null),
  thighCm: numberSchema(10, 250).nullable().default(null),
  restingHr: wholeNumberSchema(30, 220).nullable().default(null),
});

export const metrics = valuesSchema.keyof().options;
export type Metric = (typeof metrics)[number];

const measurementSchema = valuesSchema
  .extend({ date: calendarDateSchema, note: textSchema(1000, 0).default('') })
  .refine(
    (values) => metrics.some((metric) => values[metric] !== null),
    failsAs(metricFieldErrors.metric_value_missing),
  );
/** What someone enters. */
export type Measurement = z.infer<typeof measurementSchema>;

export function measurementSchemaUntil(lastDate: CalendarDate): z.ZodType<Measurement> {
  return measurementSchema.refine(
    ({ date }) => date <= lastDate,
    failsAs(metricFieldErrors.metric_date_ahead, { path: ['date'] }),
  );
}

/** `POST /metrics`. Without `userId`, the entry is the caller's own. */
export const newMetricEntrySchema = measurementSchema.safeExtend({ userId: idSchema.optional() });
export type NewMetricEntry = z.infer<typeof newMetricEntrySchema>;

export const METRIC_RECORD_TYPE = 'metric';

/** An entry in `POST /sync`. The server works out `authorId` itself, whatever is sent. */
export const metricRecordSchema = newMetricEntrySchema.safeExtend({
  authorId: idSchema.nullish(),
  createdAt: instantSchema.optional(),
});
export type MetricRecord = z.infer<typeof metricRecordSchema>;

export const metricEntrySchema = measurementSchema.safeExtend({
  id: idSchema,
  userId: idSchema,
  /** Null once the coach who wrote it has deleted her account. */
  authorId: idSchema.nullable(),
  /** Orders the entries of one day. */
  createdAt: instantSchema,
});
export type MetricEntry = z.infer<typeof metricEntrySchema>;

export const metricQuerySchema = pageQuerySchema.extend({ userId: idSchema.optional() });
export type MetricQuery = z.infer<typeof metricQuerySchema>;
