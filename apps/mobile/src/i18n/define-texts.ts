import type { Language } from '@spotset/core';
import { createInstance } from 'i18next';
import { useMemo } from 'react';
import { writeNumber } from './intl';
import { currentLanguage, useLanguage } from './language';
import { localeOf, useRegion } from './region';

export interface TextTree {
  [key: string]: string | TextTree;
}

type WithoutPlural<Key> = Key extends `${infer Stem}_${'zero' | 'one' | 'other'}` ? Stem : Key;

/** The dotted path of each text. `places_one` and `places_other` are the one key `places`. */
export type TextKey<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? WithoutPlural<Key>
    : `${Key}.${TextKey<Tree[Key]>}`;
}[keyof Tree & string];

/** What fills a text's `{{placeholders}}`. `count` also chooses the plural. */
export type TextValues = Record<string, unknown> & { count?: number };

export type Translate<Tree> = (key: TextKey<Tree>, values?: TextValues) => string;

export interface TextSource {
  /** For a key that is not known until it is needed, such as an error's. */
  find: (key: string, values?: TextValues) => string | undefined;
}

export interface Texts<Tree> extends TextSource {
  /** For components: they draw again when the language changes. */
  useT: () => Translate<Tree>;
  /** For everything else, in the language of the moment. */
  t: Translate<Tree>;
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** French and Spanish have a plural form for whole millions, which reads as `other` here. */
function withMillions(tree: TextTree): TextTree {
  const filled: TextTree = {};
  for (const [key, text] of Object.entries(tree)) {
    filled[key] = typeof text === 'string' ? text : withMillions(text);
    if (key.endsWith('_other')) filled[key.replace(/other$/, 'many')] = text;
  }
  return filled;
}

/** By namespace: the texts that i18next has not been given yet, since nothing asked for them. */
const waiting = new Map<string, Partial<Record<Language, TextTree>>>();

function load(lng: Language, ns: string): void {
  const texts = waiting.get(ns)?.[lng];
  if (!texts) return;
  i18n.addResourceBundle(lng, ns, withMillions(texts), false, false, { skipCopy: true });
  delete waiting.get(ns)?.[lng];
}

function translate(lng: Language, ns: string, key: string, values: TextValues = {}): string {
  load(lng, ns);
  const replace: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(values)) {
    replace[name] =
      typeof value === 'number' ? writeNumber(localeOf(lng, useRegion.getState()), value) : value;
  }
  return i18n.t(key, { lng, ns, count: values.count, replace });
}

function find(ns: string, key: string, values?: TextValues): string | undefined {
  const lng = currentLanguage();
  load(lng, ns);
  return i18n.exists(key, { lng, ns, count: values?.count })
    ? translate(lng, ns, key, values)
    : undefined;
}

const plainTexts = new Map<string, string>();

/** Most texts have nothing to fill in, and i18next is slow enough to be felt in a long list. */
function translatePlain(lng: Language, ns: string, key: string): string {
  const id = `${lng} ${ns} ${key}`;
  const text = plainTexts.get(id) ?? translate(lng, ns, key);
  plainTexts.set(id, text);
  return text;
}

/** Makes one namespace known, in every language. English gives the keys that the others need. */
export function defineTexts<Tree extends TextTree>(
  namespace: string,
  locales: { en: Tree } & Record<Language, NoInfer<Tree>>,
): Texts<Tree> {
  waiting.set(namespace, { ...locales });

  const textIn = (lng: Language, key: string, values?: TextValues): string =>
    values ? translate(lng, namespace, key, values) : translatePlain(lng, namespace, key);

  return {
    find: (key, values) => find(namespace, key, values),
    t: (key, values) => textIn(currentLanguage(), key, values),
    useT: function useT() {
      const language = useLanguage();
      return useMemo<Translate<Tree>>(
        () => (key, values) => textIn(language, key, values),
        [language],
      );
    },
  };
}
