import { languages, pickLanguage, type Language } from '@spotset/core';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: languages,
  resources: {},
  initAsync: false,
  interpolation: { escapeValue: false },
  react: { useSuspense: false },
});

/** Each language as its own speakers write it. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
};

export function currentLanguage(): Language {
  return pickLanguage([i18n.language]);
}

export function setLanguage(language: Language): void {
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  useTranslation();
  return currentLanguage();
}
