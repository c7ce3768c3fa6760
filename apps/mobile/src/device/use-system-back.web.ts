/** A browser's Back belongs to its history, which holds only screens. */
export function useSystemBack(_step: (() => void) | undefined): void {
  return undefined;
}
