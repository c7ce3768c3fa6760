export * from './announcement.ts';
export * from './delivery-rules.ts';
export * from './notice.ts';
export * from './push-channel.ts';
export * from './settings.ts';
