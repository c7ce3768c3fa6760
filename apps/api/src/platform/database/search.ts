/** A LIKE pattern for text that holds the typed words; `%` and `_` in them stay text. */
export function containsPattern(typed: string): string {
  return `%${typed.replace(/[\\%_]/g, '\\$&')}%`;
}
