import type { Language } from '@spotset/core';
import { create } from 'zustand';

const useChosen = create<{ language: Language }>(() => ({ language: 'en' }));

/** Each language as its own speakers write it. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  de: 'Deutsch',
};

export function currentLanguage(): Language {
  return useChosen.getState().language;
}

export function setLanguage(language: Language): void {
  if (language !== currentLanguage()) useChosen.setState({ language });
}

export function useLanguage(): Language {
  return useChosen().language;
}
