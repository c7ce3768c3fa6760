import { languages, type Language } from '@spotset/core';
import { useMemo } from 'react';
import { writeNumber } from './intl';
import { currentLanguage, i18n, useLanguage } from './language';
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

export interface Texts<Tree> {
  /** For components: they draw again when the language changes. */
  useT: () => Translate<Tree>;
  /** For everything else, in the language of the moment. */
  t: Translate<Tree>;
}

export const namespaces = new Set<string>();

export function translate(lng: Language, ns: string, key: string, values: TextValues = {}): string {
  const replace: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(values)) {
    replace[name] =
      typeof value === 'number' ? writeNumber(localeOf(lng, useRegion.getState()), value) : value;
  }
  return i18n.t(key, { lng, ns, count: values.count, replace });
}

/** French and Spanish have a plural form for whole millions, which reads as `other` here. */
function withMillions(tree: TextTree): TextTree {
  const filled: TextTree = {};
  for (const [key, text] of Object.entries(tree)) {
    filled[key] = typeof text === 'string' ? text : withMillions(text);
    if (key.endsWith('_other')) filled[key.replace(/other$/, 'many')] = text;
  }
  return filled;
}

/** Makes one namespace known, in every language. English gives the keys that the others need. */
export function defineTexts<Tree extends TextTree>(
  namespace: string,
  locales: { en: Tree } & Record<Language, NoInfer<Tree>>,
): Texts<Tree> {
  namespaces.add(namespace);
  for (const language of languages) {
    i18n.addResourceBundle(language, namespace, withMillions(locales[language]));
  }

  return {
    t: (key, values) => translate(currentLanguage(), namespace, key, values),
    useT: function useT() {
      const language = useLanguage();
      return useMemo<Translate<Tree>>(
        () => (key, values) => translate(language, namespace, key, values),
        [language],
      );
    },
  };
}
