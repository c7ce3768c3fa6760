export { coachedMemberSchema, type CoachedMember } from './coached-member.ts';
export {
  measurementSchemaUntil,
  METRIC_RECORD_TYPE,
  metricEntrySchema,
  metricFieldErrors,
  metricQuerySchema,
  metricRecordSchema,
  metrics,
  newMetricEntrySchema,
  type Measurement,
  type Metric,
  type MetricEntry,
  type MetricQuery,
  type MetricRecord,
  type NewMetricEntry,
} from './metric-entry.ts';
export {
  authorAfter,
  isByCoach,
  latestDateAnywhere,
  oldestFirst,
  weeklyPoints,
  type WeeklyPoint,
} from './metric-rules.ts';
export { assessmentTopics, type MetricNews } from './topics.ts';
