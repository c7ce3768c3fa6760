import { z } from 'zod';

export const languages = ['en', 'fr', 'es', 'de'] as const;
export const languageSchema = z.enum(languages);
export type Language = z.infer<typeof languageSchema>;

/** The first of the wanted tags that Spotset speaks (`fr-CA` is French), or else English. */
export function pickLanguage(wanted: readonly string[]): Language {
  for (const tag of wanted) {
    const base = tag.toLowerCase().split(/[-_]/)[0];
    const spoken = languages.find((language) => language === base);
    if (spoken) return spoken;
  }
  return 'en';
}
