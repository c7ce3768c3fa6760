import { languages, type Language } from '@spotset/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { report } from '../../data';
import { remember } from '../../data/device-memory';
import { deviceLanguage, languageNames, setLanguage, useLanguage } from '../../i18n';
import { PickerSheet } from '../../ui';
import { useT } from './locales';

export const languageOptions = languages.map((value) => ({ value, label: languageNames[value] }));

/** Choosing the device's own language goes back to following the device. */
export function chooseLanguage(language: Language): void {
  setLanguage(language);
  remember({ language: language === deviceLanguage() ? null : language }).catch(report);
}

interface LanguageChoiceProps {
  /** Draws what opens the list. */
  children: (currentName: string, open: () => void) => ReactNode;
}

export function LanguageChoice({ children }: LanguageChoiceProps): ReactElement {
  const t = useT();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  return (
    <>
      {children(languageNames[language], () => setOpen(true))}
      {open && (
        <PickerSheet
          title={t('language')}
          options={languageOptions}
          picked={[language]}
          onPick={({ value }) => {
            setOpen(false);
            chooseLanguage(value);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
