/** A browser scrolls a focused input into view, but not the error under it. */
export function reveal(id: string): void {
  document.getElementById(id)?.scrollIntoView({ block: 'nearest' });
}
