export const programTopics = {
  /** To everyone: a program changed. */
  changed: 'programs.changed',
  /** To a member: she started or left a program, or was assigned one. */
  enrolment: 'programs.enrolment',
} as const;
