export const trainingTopics = {
  /** To everyone: a club session was added, changed or archived. */
  clubSessions: 'training.club-sessions',
} as const;
