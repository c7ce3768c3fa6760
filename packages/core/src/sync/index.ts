export * from './last-write.ts';
export * from './protocol.ts';
