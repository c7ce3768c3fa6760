import { defineTexts } from '../define-texts';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const texts = defineTexts('common', { en, fr, es, de });
export const { t } = texts;
