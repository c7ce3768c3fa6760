export * from './coached-member.ts';
export * from './metric-entry.ts';
export * from './metric-rules.ts';
export * from './topics.ts';
