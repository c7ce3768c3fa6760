export type { Feature } from './feature';
export { PHONE_LINK_PREFIX, openLink } from './links';
export { goBack, navigate, navigationRef, openTab, replace, useTabParams } from './navigation';
export { appParts } from './registry';
export type { ScreenProps, TabName } from './routes';
export { Slot, useSlot } from './slot';
export { whenStarted } from './start';
