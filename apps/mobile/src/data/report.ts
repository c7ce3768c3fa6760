/** For the failure of work that nobody waits for. */
export function report(error: unknown): void {
  console.error(error);
}
