import type { Language } from '@spotset/core';
import { de } from './de.texts.js';
import { en } from './en.texts.js';
import { es } from './es.texts.js';
import { fr } from './fr.texts.js';
import type { NoticeTexts } from './wording.js';

export const noticeTexts: Record<Language, NoticeTexts> = { en, fr, es, de };
