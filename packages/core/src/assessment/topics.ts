export const assessmentTopics = {
  /** To a member's coach and to admins, with `MetricNews`. She herself hears through sync. */
  changed: 'metrics.changed',
} as const;

export interface MetricNews {
  userId: string;
}
