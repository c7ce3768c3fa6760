/** Only some browsers vibrate, and only on a page that has been touched. */
function vibrate(...milliseconds: number[]): void {
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(milliseconds);
}

export const haptics = {
  tick: (): void => vibrate(15),
  success: (): void => vibrate(20, 60, 40),
  warning: (): void => vibrate(120, 80, 120),
};
