export * from './closure.ts';
export * from './club-info.ts';
export * from './contact-details.ts';
export * from './opening-hours.ts';
export * from './opening-state.ts';
