/** A browser cannot change the screen's brightness. */
export function holdFullBrightness(): () => void {
  return () => undefined;
}
