import { defineTexts } from '../../../i18n';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const texts = defineTexts('classes', { en, fr, es, de });
export const { useT, t } = texts;
