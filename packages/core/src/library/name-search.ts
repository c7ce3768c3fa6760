import { foldText } from '../index.ts';

function wordsOf(text: string): string[] {
  return foldText(text)
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** The text from each of its words on, unspaced: "pull-up bar" gives " pullupbar upbar bar". */
function tailsOf(text: string): string {
  return wordsOf(text)
    .map((_, index, words) => ` ${words.slice(index).join('')}`)
    .join('');
}

interface Term {
  anywhere: string;
  atWordStart: string;
}

/** People type "squats" and "crunches" for what is named in the singular. */
function termOf(word: string): Term {
  const singular = word === 'abs' ? word : word.replace(/(..)e?s$/, '$1');
  return { anywhere: singular, atWordStart: ` ${singular}` };
}

/**
 * Prepares a search that ignores case, accents, hyphens and word order. It answers the exact name
 * first, then names whose words start as typed, then other names that hold the words, then items
 * found with the help of their `keywords`. Within each of these the items keep their order.
 */
export function createNameSearch<Item extends { name: string }>(
  items: readonly Item[],
  keywords: (item: Item) => string = () => '',
): (typed: string) => readonly Item[] {
  const entries = items.map((item) => ({
    item,
    name: tailsOf(item.name),
    length: wordsOf(item.name).join('').length,
    keywords: tailsOf(keywords(item)),
  }));

  return (typed) => {
    const words = wordsOf(typed);
    if (words.length === 0) return items;
    const terms = words.map(termOf);
    const typedLength = words.join('').length;
    const ranks: [Item[], Item[], Item[], Item[]] = [[], [], [], []];

    for (const { item, name, length, keywords } of entries) {
      const inName = (term: Term): boolean => name.includes(term.anywhere);
      if (!terms.every((term) => inName(term) || keywords.includes(term.atWordStart))) continue;
      if (!terms.every(inName)) ranks[3].push(item);
      else if (length <= typedLength) ranks[0].push(item);
      else ranks[terms.every((term) => name.includes(term.atWordStart)) ? 1 : 2].push(item);
    }
    return ranks.flat();
  };
}
