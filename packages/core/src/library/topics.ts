export const libraryTopics = {
  /** To everyone: an exercise or a machine changed. */
  changed: 'library.changed',
} as const;
