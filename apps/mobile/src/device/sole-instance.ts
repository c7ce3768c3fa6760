import type { SoleInstance } from './sole-instance.types';

/** A phone runs one copy of an app. */
export const soleInstance: SoleInstance = {
  run: (open) => open(),
  useOpenElsewhere: () => false,
  takeOver: () => undefined,
};
