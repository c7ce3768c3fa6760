export * from './errors.ts';
export * from './fields.ts';
export * from './history.ts';
export * from './own-records.ts';
export * from './workout-session.ts';
