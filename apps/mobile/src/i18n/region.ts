import { pickLanguage, type Language } from '@spotset/core';
import { create } from 'zustand';

/** All that decides how dates and numbers are written, besides the language. */
export interface Region {
  /** The device's language tags, most wanted first. */
  deviceLocales: readonly string[];
  deviceTimeZone: string;
  /** The device's own choice, where it tells it. */
  uses24HourClock: boolean | null;
  clubTimeZone: string;
}

export const useRegion = create<Region>(() => ({
  deviceLocales: [],
  deviceTimeZone: 'UTC',
  uses24HourClock: null,
  clubTimeZone: 'UTC',
}));

export function setRegion(changes: Partial<Region>): void {
  const next = { ...useRegion.getState(), ...changes };
  if (JSON.stringify(next) !== JSON.stringify(useRegion.getState())) useRegion.setState(next);
}

export function deviceLanguage(): Language {
  return pickLanguage(useRegion.getState().deviceLocales);
}

/** The language in the device's own variety (`fr-CA`), if it has one. */
export function localeOf(language: Language, { deviceLocales }: Region): string {
  const variety = new RegExp(`^${language}-[A-Z]{2}$`);
  return deviceLocales.find((tag) => variety.test(tag)) ?? (language === 'en' ? 'en-GB' : language);
}
