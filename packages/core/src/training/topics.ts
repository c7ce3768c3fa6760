export const trainingTopics = {
  /** To everyone: a club session was added, changed, archived or restored. */
  clubSessions: 'training.club-sessions',
} as const;
