export {
  enrolmentQuerySchema,
  enrolmentSchema,
  newEnrolmentSchema,
  type Enrolment,
  type EnrolmentQuery,
  type NewEnrolment,
} from './enrolment.ts';
export { programErrors } from './errors.ts';
export {
  DEFAULT_SESSIONS_PER_WEEK,
  MAX_PROGRAM_SESSIONS,
  newProgramSchema,
  programChangeSchema,
  programSchema,
  programSexes,
  type NewProgram,
  type Program,
  type ProgramChange,
  type ProgramSex,
} from './program.ts';
export {
  indexAfter,
  plannedSession,
  programLength,
  programSuits,
  sessionsOfWeek,
  type PlannedSession,
} from './program-rules.ts';
export { programTopics } from './topics.ts';
