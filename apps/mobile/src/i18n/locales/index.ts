import { defineTexts } from '../define-texts';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const { t } = defineTexts('common', { en, fr, es, de });
