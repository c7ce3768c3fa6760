export * from './enrolment.ts';
export * from './errors.ts';
export * from './program.ts';
export * from './program-rules.ts';
export * from './topics.ts';
