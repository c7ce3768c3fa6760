export * from './catalogue.ts';
export * from './exercise-rules.ts';
export * from './exercise.ts';
export * from './machine.ts';
export * from './muscle-groups.ts';
export * from './name-search.ts';
export * from './topics.ts';
