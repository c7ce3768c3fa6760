import { defineTexts } from '../../../i18n';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const { useT, t } = defineTexts('sync', { en, fr, es, de });
