import { foldText } from '@spotset/core';

const searchable = (text: string): string => foldText(text).replace(/['’]/g, '');

/** Whether each typed word is somewhere in the texts, whatever the case, accents and apostrophes. */
export function matchesSearch(typed: string, ...texts: (string | null | undefined)[]): boolean {
  const haystack = searchable(texts.join(' '));
  return searchable(typed)
    .split(/[\s-]+/)
    .every((word) => haystack.includes(word));
}
