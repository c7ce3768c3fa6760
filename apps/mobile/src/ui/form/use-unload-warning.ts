/** A phone gives an app no say when it is closed, so there is nothing to ask here. */
export function useUnloadWarning(_active: boolean): void {}
