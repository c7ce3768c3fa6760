import { foldText } from '../index.ts';

/** Searches all the items that it was made for, or only those `among` them. */
export type NameSearch<Item> = (typed: string, among?: readonly Item[]) => readonly Item[];

function wordsOf(text: string): string[] {
  return foldText(text)
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

/** The text from each of its words on, unspaced: "pull-up bar" gives " pullupbar upbar bar". */
function tailsOf(words: string[]): string {
  return words.map((_, index) => ` ${words.slice(index).join('')}`).join('');
}

/** People type "squats" and "crunches" for what is named in the singular. */
function singularOf(word: string): string {
  return word === 'abs' ? word : word.replace(/(ch|sh|ss|x)es$|(.[^s])s$/, '$1$2');
}

/** Gym shorthand and common spellings, with what the library's names call them. */
const OTHER_NAMES = new Map([
  ['bb', 'barbell'],
  ['db', 'dumbbell'],
  ['dumbell', 'dumbbell'],
  ['flie', 'fly'],
  ['flye', 'fly'],
  ['kb', 'kettlebell'],
  ['ohp', 'overheadpress'],
  ['pressup', 'pushup'],
  ['rdl', 'romaniandeadlift'],
]);

function spelledOut(words: string[]): string[] {
  const whole = OTHER_NAMES.get(singularOf(words.join('')));
  return whole ? [whole] : words.map((word) => OTHER_NAMES.get(singularOf(word)) ?? word);
}

/** The same for any two spellings of one name. */
function identityOf(words: string[]): string {
  return words.map(singularOf).sort().join('');
}

/**
 * Prepares a search that ignores case, accents, hyphens and word order. It answers the exact name
 * first, then names whose words start as typed, then items found with the help of their
 * `keywords`, then names that hold a typed word inside one of theirs ("down" in "pulldown").
 * Within each of these the items keep their order. Words that find nothing are tried as shorthand.
 */
export function createNameSearch<Item extends { name: string }>(
  items: readonly Item[],
  keywordsOf: (item: Item) => string[] = () => [],
): NameSearch<Item> {
  const seenKeywords = new Map<string, string>();
  const keywordTails = (keyword: string): string => {
    const tails = seenKeywords.get(keyword) ?? tailsOf(wordsOf(keyword));
    seenKeywords.set(keyword, tails);
    return tails;
  };
  const entries = new Map(
    items.map((item) => {
      const words = wordsOf(item.name);
      const name = tailsOf(words);
      const all = name + keywordsOf(item).map(keywordTails).join('');
      return [item, { identity: identityOf(words), spaced: words.join(' '), name, all }];
    }),
  );

  const find = (words: string[], among: readonly Item[]): Item[] => {
    const identity = identityOf(words);
    const terms = words.map(singularOf).map((inner) => ({ inner, start: ` ${inner}` }));
    const ranks: [Item[], Item[], Item[], Item[]] = [[], [], [], []];

    for (const item of among) {
      const entry = entries.get(item);
      if (!entry) continue;
      const { spaced, name, all } = entry;
      if (!terms.every(({ start, inner }) => all.includes(start) || spaced.includes(inner)))
        continue;
      if (entry.identity === identity) ranks[0].push(item);
      else if (terms.every(({ start }) => name.includes(start))) ranks[1].push(item);
      else ranks[terms.every(({ start }) => all.includes(start)) ? 2 : 3].push(item);
    }
    return ranks.flat();
  };

  return (typed, among = items) => {
    const words = wordsOf(typed);
    if (words.length === 0) return among;
    const found = find(words, among);
    return found.length > 0 ? found : find(spelledOut(words), among);
  };
}
